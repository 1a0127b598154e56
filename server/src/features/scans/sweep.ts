import { lte } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { every, type Handler } from '../../platform/jobs/outbox';
import { scans } from './schema';

/** Longer than any month, since a month's rows are its quota. */
const KEPT_MS = 40 * DAY;

export const sweepOldScans: Handler = every('sweep-old-scans', DAY, async ({ db, now }) => {
  await db.delete(scans).where(lte(scans.createdAt, after(now, -KEPT_MS)));
});
