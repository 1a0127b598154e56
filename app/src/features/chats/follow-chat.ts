import type { ChatEvent } from '@sticker-trade/core/chats/message';
import { HEARTBEAT_MS, type StreamFrame } from '@sticker-trade/core/chats/stream';
import { SECOND } from '@sticker-trade/core/limits/durations';
import { API_ADDRESS, json, NetworkFailure } from '@/platform/api';
import { chatsApi } from './chats-api';

const POLL_MS = 2 * SECOND;
const LONGEST_RECONNECT_MS = 30 * SECOND;

interface Reader {
  /** The last step of the sequence that the reader has. */
  seq: () => number;
  onEvents: (events: readonly ChatEvent[]) => void;
  /** Something outside the sequence may have changed, such as the chat closing. */
  onChanged: () => void;
}

export interface Following {
  /** Fetches whatever lies beyond the reader's place. */
  catchUp: () => void;
  stop: () => void;
}

/**
 * Feeds a chat's events to a reader: by socket while one is open, and by polling while it is not.
 * Opening a socket, and any gap in the sequence, also cause one poll, so nothing is missed.
 */
export function followChat(id: string, token: string, reader: Reader): Following {
  let socket: WebSocket | undefined;
  let live = false;
  let stopped = false;
  let behind = false;
  let polling = false;
  let reconnectMs = SECOND;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function catchUp(): Promise<void> {
    behind = true;
    if (polling) return;
    polling = true;
    try {
      while (behind && !stopped) {
        behind = false;
        const query = { after: String(reader.seq()) };
        const page = await json(chatsApi.chats[':id'].events.$get({ param: { id }, query }));
        reader.onEvents(page.events);
        behind ||= page.more;
      }
    } catch (error) {
      behind = true;
      if (!(error instanceof NetworkFailure)) reader.onChanged();
    } finally {
      polling = false;
    }
  }

  function hangUp(): void {
    clearTimeout(timer);
    live = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnectLater(): void {
    hangUp();
    // Spread out, so that a restarted server is not met by everyone at once.
    timer = setTimeout(connect, reconnectMs * (1 + Math.random()));
    reconnectMs = Math.min(2 * reconnectMs, LONGEST_RECONNECT_MS);
  }

  /** A weak signal can kill a connection without closing it. */
  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(reconnectLater, HEARTBEAT_MS + 10 * SECOND);
  }

  function connect(): void {
    const address = `${API_ADDRESS.replace(/^http/, 'ws')}/chats/${encodeURIComponent(id)}/stream`;
    socket = new WebSocket(address, ['bearer', token]);
    expectHeartbeat();
    socket.onclose = reconnectLater;
    socket.onopen = () => {
      live = true;
      reconnectMs = SECOND;
      void catchUp();
    };
    socket.onmessage = ({ data }: { data: string }) => {
      expectHeartbeat();
      const frame = JSON.parse(data) as StreamFrame;
      if (frame.type === 'chat-updated') reader.onChanged();
      if (!('seq' in frame)) return;
      if (frame.seq > reader.seq() + 1) void catchUp();
      else reader.onEvents([frame]);
    };
  }

  connect();
  const poll = setInterval(() => void ((!live || behind) && catchUp()), POLL_MS);
  return {
    catchUp: () => void catchUp(),
    stop() {
      stopped = true;
      clearInterval(poll);
      hangUp();
    },
  };
}
