import { lt } from 'drizzle-orm';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { KEPT_DAYS } from '@sticker-trade/core/limits/retention';
import { every, type Handler } from '../../platform/jobs/outbox';
import { alerts } from './schema';

export const sweepOldAlerts: Handler = every('sweep-old-alerts', DAY, async ({ db, now }) => {
  await db.delete(alerts).where(lt(alerts.createdAt, after(now, -KEPT_DAYS.alerts * DAY)));
});
