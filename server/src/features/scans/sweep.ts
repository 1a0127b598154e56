import { lte } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { KEPT_DAYS } from '@sticker-trade/core/limits/retention';
import { every, type Handler } from '../../platform/jobs/outbox';
import { scans } from './schema';

export const sweepOldScans: Handler = every('sweep-old-scans', DAY, async ({ db, now }) => {
  await db.delete(scans).where(lte(scans.createdAt, after(now, -KEPT_DAYS.scans * DAY)));
});
