import { lte } from 'drizzle-orm';
import { HOUR } from '@sticker-trade/core/limits/durations';
import { every, type Handler } from './jobs/outbox';
import { idempotencyKeys, rateWindows } from './schema';

export const sweepExpiredRows: Handler = every('sweep-expired-rows', HOUR, async ({ db, now }) => {
  await db.delete(idempotencyKeys).where(lte(idempotencyKeys.expiresAt, now));
  await db.delete(rateWindows).where(lte(rateWindows.endsAt, now));
});
