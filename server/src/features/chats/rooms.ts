import type { WebSocket } from 'ws';
import { HEARTBEAT_MS, type StreamFrame } from '@sticker-trade/core/chats/stream';
import { scopeOf, type Context } from '../../platform/context';
import { RECONNECTED } from '../../platform/db/bus';
import { logFault } from '../../platform/log';
import { SIGN_IN_ENDED } from '../accounts/fragments';
import { eventsAfter } from './messages';
import { CHAT_CHANGED } from './sequence';
import { LEASE_RENEWAL_MS, releaseLeases, renewLeases, standingLeases } from './socket-leases';

const POLICY_VIOLATION = 1008;
const TRY_AGAIN = 1013;
/** A reader this far behind is dropped, and catches up by polling. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export interface Admission {
  leaseId: string;
  chatId: string;
  userId: string;
  signInId: string;
  /** The last step of the chat's sequence that this socket has no need of. */
  seq: number;
}

interface Guest extends Admission {
  socket: WebSocket;
}

interface Room {
  guests: Set<Guest>;
  reading: boolean;
  behind: boolean;
}

export interface Rooms {
  join: (admission: Admission, socket: WebSocket) => void;
  stop: () => Promise<void>;
}

/**
 * This process's sockets, by chat. An event is read and serialised once per room, in order, and an
 * idle socket costs no query of its own.
 */
export function openRooms(context: Context): Rooms {
  const rooms = new Map<string, Room>();
  const everyone = (): Guest[] => [...rooms.values()].flatMap((room) => [...room.guests]);
  const chores = new Set<Promise<void>>();

  function inBackground(work: Promise<void>): void {
    const chore = work
      .catch((error: unknown) => logFault(context.log, error, 'serving chat sockets'))
      .finally(() => chores.delete(chore));
    chores.add(chore);
  }

  function send({ socket }: Guest, text: string): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(text);
  }

  function tell(guests: Iterable<Guest>, frame: StreamFrame): void {
    const text = JSON.stringify(frame);
    for (const guest of guests) send(guest, text);
  }

  async function deliver(chatId: string, room: Room): Promise<void> {
    room.behind = true;
    if (room.reading) return;
    room.reading = true;
    try {
      while (room.behind && room.guests.size > 0) {
        room.behind = false;
        const from = Math.min(...[...room.guests].map(({ seq }) => seq));
        const { events, more } = await eventsAfter(scopeOf(context), chatId, from);
        for (const event of events) {
          const next = [...room.guests].filter(({ seq }) => seq === event.seq - 1);
          for (const guest of next) guest.seq = event.seq;
          tell(next, event);
        }
        room.behind ||= more;
      }
    } catch (error) {
      for (const { socket } of room.guests) socket.close(TRY_AGAIN);
      throw error;
    } finally {
      room.reading = false;
    }
  }

  /** Closes the sockets whose right to listen ended without this process hearing of it. */
  async function dropRevoked(guests: readonly Guest[]): Promise<void> {
    const standing = await standingLeases(
      context,
      guests.map(({ leaseId }) => leaseId),
    );
    for (const { leaseId, socket } of guests) {
      if (!standing.has(leaseId)) socket.close(POLICY_VIOLATION);
    }
  }

  const subscriptions = [
    context.bus.subscribe(CHAT_CHANGED, ({ chatId, change }) => {
      const room = rooms.get(chatId);
      if (!room) return;
      if (change === 'events') inBackground(deliver(chatId, room));
      else if (change === 'status') tell(room.guests, { type: 'chat-updated' });
      else for (const { socket } of room.guests) socket.close(POLICY_VIOLATION);
    }),
    context.bus.subscribe(SIGN_IN_ENDED, ({ userId, signInId }) => {
      for (const guest of everyone()) {
        const ended = signInId ? guest.signInId === signInId : guest.userId === userId;
        if (ended) guest.socket.close(POLICY_VIOLATION);
      }
    }),
    // Anything may have been missed, a sign-out too. Clients come back and are checked afresh.
    context.bus.subscribe(RECONNECTED, () => {
      for (const { socket } of everyone()) socket.close(TRY_AGAIN);
    }),
  ];

  const renewal = setInterval(() => {
    const guests = everyone();
    if (guests.length === 0) return;
    const leaseIds = guests.map(({ leaseId }) => leaseId);
    inBackground(renewLeases(scopeOf(context), leaseIds).then(() => dropRevoked(guests)));
  }, LEASE_RENEWAL_MS);

  /** Each socket keeps its own time: thousands of pings at once would hold messages up. */
  function keepAlive(guest: Guest): void {
    const { socket } = guest;
    let answered = true;
    const timer = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      if (socket.protocol !== '') tell([guest], { type: 'heartbeat' });
    }, HEARTBEAT_MS).unref();
    socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
  }

  return {
    join(admission, socket) {
      const { chatId, leaseId } = admission;
      const guest = { ...admission, socket };
      const room = rooms.get(chatId) ?? { guests: new Set(), reading: false, behind: false };
      rooms.set(chatId, room);
      room.guests.add(guest);
      keepAlive(guest);
      socket.on('close', () => {
        if (!room.guests.delete(guest) || !rooms.has(chatId)) return;
        if (room.guests.size === 0) rooms.delete(chatId);
        inBackground(releaseLeases(context, [leaseId]));
      });
      // Between admission and now, the chat may have moved on or the sign-in ended.
      inBackground(dropRevoked([guest]).then(() => deliver(chatId, room)));
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearInterval(renewal);
      inBackground(
        releaseLeases(
          context,
          everyone().map(({ leaseId }) => leaseId),
        ),
      );
      rooms.clear();
      await Promise.all(chores);
    },
  };
}
