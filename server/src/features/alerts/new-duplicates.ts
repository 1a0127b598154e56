import { and, eq, gt, sql } from 'drizzle-orm';
import { DUPLICATES_PAUSE_MS } from '@sticker-trade/core/alerts/alert';
import type { CopiesChange } from '@sticker-trade/core/inventory/copies';
import { after } from '@sticker-trade/core/limits/durations';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { transact } from '../../platform/db/transact';
import { defineJob, enqueue, handle, type Handler } from '../../platform/jobs/outbox';
import { alertNeighbours } from './nearby';
import { newDuplicates } from './schema';

const ANNOUNCE = defineJob<{ userId: string }>('announce-duplicates');

function announceAfter(scope: Scope, userId: string, addedAt: Date): Promise<void> {
  const runAt = after(addedAt, DUPLICATES_PAUSE_MS);
  return enqueue(scope, ANNOUNCE, { userId }, { key: userId, runAt });
}

/** Notes spares that went from none to some. Each call puts their one announcement off again. */
export async function noteNewDuplicates(
  scope: Scope,
  userId: string,
  changes: readonly CopiesChange[],
): Promise<void> {
  const ids = changes
    .filter((change) => change.before < 2 && change.after >= 2)
    .map(({ stickerId }) => stickerId);
  if (ids.length === 0) return;
  await scope.db.execute(sql`insert into ${newDuplicates} (user_id, sticker_id, added_at)
    select distinct ${userId}::text, id, ${scope.now.toISOString()}::timestamptz
    from unnest(${arrayOf('text', ids)}) as id
    on conflict (user_id, sticker_id) do update set added_at = excluded.added_at`);
  await announceAfter(scope, userId, scope.now);
}

export const announceDuplicates: Handler = handle(
  ANNOUNCE,
  (outside, { userId }) =>
    transact(outside, async (scope) => {
      const { db, now } = scope;
      // Keeps out the deletion of an account, which takes this lock for itself alone.
      await db.execute(sql`select pg_advisory_xact_lock_shared(hashtext('announce-duplicates'))`);
      const theirs = eq(newDuplicates.userId, userId);
      const recent = gt(newDuplicates.addedAt, after(now, -DUPLICATES_PAUSE_MS));
      // Writes can commit in another order than their times, which leaves the job set too early.
      const [fresh] = await db.select().from(newDuplicates).where(and(theirs, recent)).limit(1);
      if (fresh) return announceAfter(scope, userId, fresh.addedAt);
      const due = await db
        .delete(newDuplicates)
        .where(and(theirs, sql`not ${recent}`))
        .returning();
      await alertNeighbours(
        scope,
        userId,
        due.map(({ stickerId }) => stickerId),
      );
    }),
  // They wait for each other inside a transaction, where several would use up the connections.
  { oneAtATime: true },
);
