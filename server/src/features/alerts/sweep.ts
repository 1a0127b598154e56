import { lt } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { every, type Handler } from '../../platform/jobs/outbox';
import { alerts } from './schema';

/** One new duplicate can alert thousands, and by this age it has long been swapped. */
const KEPT_MS = 60 * DAY;

export const sweepOldAlerts: Handler = every('sweep-old-alerts', DAY, async ({ db, now }) => {
  await db.delete(alerts).where(lt(alerts.createdAt, after(now, -KEPT_MS)));
});
