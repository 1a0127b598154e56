import { eq, or, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { alertLogs, alerts, newDuplicates, unreadMails } from './schema';

/** Push addresses go with the person's sign-ins, and the day's alerted stickers with their albums. */
export async function eraseAlerts({ db }: Scope, userId: string): Promise<void> {
  // An announcement locks nobody, so one under way must end before its alerts can be seen.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('announce-duplicates'))`);
  await db.delete(alerts).where(or(eq(alerts.userId, userId), eq(alerts.fromUserId, userId)));
  await db.delete(alertLogs).where(eq(alertLogs.userId, userId));
  await db.delete(unreadMails).where(eq(unreadMails.userId, userId));
  await db.delete(newDuplicates).where(eq(newDuplicates.userId, userId));
}
