import { eq, inArray, lt, lte, or, sql } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { after, SECOND } from '@sticker-trade/core/limits/durations';
import { RATE_LIMITS, type RateLimit } from '@sticker-trade/core/limits/limits';
import type { Scope } from './context';
import { only } from './db/database';
import { rateWindows } from './schema';
import { digest } from './secrets';

/**
 * Counts one use against a rate limit, or refuses. The count is in the caller's transaction, so it
 * holds across processes and a refused or retried write costs nothing.
 */
export async function spendRate(scope: Scope, limit: RateLimit, subject: string): Promise<void> {
  const { max, windowMs } = RATE_LIMITS[limit];
  const id = digest(scope, 'rate', limit, subject);
  const ended = lte(rateWindows.endsAt, scope.now);
  const spent = await scope.db
    .insert(rateWindows)
    .values({ id, used: 1, endsAt: after(scope.now, windowMs) })
    .onConflictDoUpdate({
      target: rateWindows.id,
      set: {
        used: sql`case when ${ended} then 1 else ${rateWindows.used} + 1 end`,
        endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
      setWhere: or(ended, lt(rateWindows.used, max)),
    })
    .returning({ id: rateWindows.id });
  if (spent.length > 0) return;

  const { endsAt } = only(await scope.db.select().from(rateWindows).where(eq(rateWindows.id, id)));
  const retryAfterSeconds = Math.ceil((endsAt.getTime() - scope.now.getTime()) / SECOND);
  refuse({ code: 'rate-limit', limit, retryAfterSeconds });
}

/** Drops every count kept for the subjects. One that is being spent right now is left to run out. */
export async function forgetRates(scope: Scope, subjects: readonly string[]): Promise<void> {
  const ids = Object.keys(RATE_LIMITS).flatMap((limit) =>
    subjects.map((subject) => digest(scope, 'rate', limit, subject)),
  );
  const idle = scope.db
    .select({ id: rateWindows.id })
    .from(rateWindows)
    .where(inArray(rateWindows.id, ids))
    .for('update', { skipLocked: true });
  await scope.db.delete(rateWindows).where(inArray(rateWindows.id, idle));
}
