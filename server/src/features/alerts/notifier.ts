import { sql } from 'drizzle-orm';
import type { PushDevice } from '@sticker-trade/core/alerts/push-device';
import type { Done } from '@sticker-trade/core/wire/fields';
import type { Caller, Scope } from '../../platform/context';
import { arrayOf, queryRows } from '../../platform/db/database';
import { registerDevice } from './devices';
import { queuePushes } from './push-queue';
import { alerts } from './schema';

export type NewAlert = Omit<typeof alerts.$inferSelect, 'id' | 'read' | 'createdAt'>;

export interface Notifier {
  register(caller: Caller, device: PushDevice): Promise<Done>;
  /** Tells many people at once, in the caller's transaction, and gives the ids of their alerts. */
  send(scope: Scope, list: readonly NewAlert[]): Promise<number[]>;
}

/** Writes the alerts that the app polls for, which takes no address. */
const localNotifier: Pick<Notifier, 'send'> = {
  async send({ db, now }, list) {
    const column = (type: 'text' | 'int' | 'boolean', name: keyof NewAlert) =>
      arrayOf(
        type,
        list.map((alert) => alert[name]),
      );
    const rows = await queryRows<{ id: number }>(
      db,
      sql`insert into ${alerts}
          (user_id, from_user_id, type, subject_id, more, distance_km, preview, seq, buzz, created_at)
        select *, ${now.toISOString()}::timestamptz from unnest(
          ${column('text', 'userId')}, ${column('text', 'fromUserId')}, ${column('text', 'type')},
          ${column('text', 'subjectId')}, ${column('int', 'more')}, ${column('int', 'distanceKm')},
          ${column('text', 'preview')}, ${column('int', 'seq')}, ${column('boolean', 'buzz')})
        returning id::float8`,
    );
    return rows.map(({ id }) => id);
  },
};

/** The local notifier, and then a push to each phone and browser that has registered. */
export const notifier: Notifier = {
  register: registerDevice,
  async send(scope, list) {
    const ids = await localNotifier.send(scope, list);
    await queuePushes(scope, ids);
    return ids;
  },
};
