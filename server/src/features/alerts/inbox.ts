import { and, eq, lt, lte, not, sql } from 'drizzle-orm';
import type { AlertPage } from '@sticker-trade/core/alerts/alert';
import { planAllows, quotaMonth } from '@sticker-trade/core/plans/plans';
import { DONE, type Done } from '@sticker-trade/core/wire/fields';
import type { Caller } from '../../platform/context';
import { isSocial, lockUsers } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { planOf } from '../billing/fragments';
import { isBlocked } from '../blocks/fragments';
import { isUnread, readAlerts } from './read-alerts';
import { alertLogs, alerts } from './schema';

const PAGE_SIZE = 50;
/** A badge shows no more than "99+". */
const MOST_UNREAD = 100;

export async function listAlerts(caller: Caller, before?: number): Promise<AlertPage> {
  const { db, now, userId } = caller;
  const mine = and(eq(alerts.userId, userId), not(isBlocked(userId, alerts.fromUserId)));
  const older = before === undefined ? undefined : lt(alerts.id, before);
  const found = await readAlerts(caller, and(mine, older), PAGE_SIZE + 1);
  const page = found.slice(0, PAGE_SIZE);
  const fromVisible = sql`(select ${isSocial} from ${users} where ${users.id} = ${alerts.fromUserId})`;
  const unread = await db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(mine, isUnread, fromVisible))
    .limit(MOST_UNREAD);
  const [log] = await db
    .select()
    .from(alertLogs)
    .where(and(eq(alertLogs.userId, userId), eq(alertLogs.month, quotaMonth(now))));
  return {
    alerts: page,
    next: found.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null,
    unread: unread.length,
    capped:
      log !== undefined && !planAllows(await planOf(caller, userId), 'alertsPerMonth', log.sent),
  };
}

export async function markAlertsRead(caller: Caller, upTo: number): Promise<Done> {
  await lockUsers(caller, [caller.userId]);
  await caller.db
    .update(alerts)
    .set({ read: true })
    .where(and(eq(alerts.userId, caller.userId), lte(alerts.id, upTo), not(alerts.read)));
  return DONE;
}
