import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { Db } from './database';

export const BUS_CHANNEL = 'sticker_trade';

export interface Topic<Payload> {
  name: string;
  /** Never set: it only carries the payload's type. */
  payload?: Payload;
}

/** Wakes every server process. Delivery is at most once, so a payload only says what to read. */
export interface Bus {
  /** Returns the function that unsubscribes. */
  subscribe: <Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void) => () => void;
}

/** The listening connection was lost and is back: anything may have been missed meanwhile. */
export const RECONNECTED: Topic<null> = { name: 'reconnected' };

/** Publishes when the transaction commits. PostgreSQL takes payloads under 8,000 bytes. */
export async function publish<Payload>(
  { db }: { db: Db },
  topic: Topic<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await db.execute(sql`select pg_notify(${BUS_CHANNEL}, ${encode(topic, payload)})`);
}

export function encode<Payload>(topic: Topic<Payload>, payload: Payload): string {
  return JSON.stringify([topic.name, payload]);
}

/** A bus, and the function through which an engine feeds it notifications. */
export function createBus(): { bus: Bus; receive: (notification: string) => void } {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    bus: {
      subscribe: ({ name }, listener) => {
        emitter.on(name, listener);
        return () => void emitter.off(name, listener);
      },
    },
    receive: (notification) => {
      const [name, payload] = JSON.parse(notification) as [string, unknown];
      emitter.emit(name, payload);
    },
  };
}
