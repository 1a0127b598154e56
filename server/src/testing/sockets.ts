import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { StreamFrame } from '@sticker-trade/core/chats/stream';

export interface TestSocket {
  frames: StreamFrame[];
  /** Resolves once that many frames have arrived. */
  received: (count: number) => Promise<StreamFrame[]>;
  /** Resolves to the close code. */
  closed: Promise<number>;
  close: () => Promise<number>;
}

/** Joins a chat's stream. A refusal rejects with "Unexpected server response: <status>". */
export async function joinChat(
  origin: string,
  chatId: string,
  token?: string,
  { asBrowser = false } = {},
): Promise<TestSocket> {
  const url = `${origin.replace('http', 'ws')}/api/chats/${chatId}/stream`;
  const socket =
    token && asBrowser
      ? new WebSocket(url, ['bearer', token])
      : new WebSocket(url, { headers: token ? { Authorization: `Bearer ${token}` } : {} });
  const frames: StreamFrame[] = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString()) as StreamFrame));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    frames,
    closed,
    async received(count) {
      while (frames.length < count) await once(socket, 'message');
      return frames;
    },
    close() {
      socket.close();
      return closed;
    },
  };
}
