import { eq, or } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { alertLogs, alerts, newDuplicates, unreadMails } from './schema';

/** Push addresses go with the person's sign-ins, and the day's alerted stickers with their albums. */
export async function eraseAlerts({ db }: Scope, userId: string): Promise<void> {
  await db.delete(alerts).where(or(eq(alerts.userId, userId), eq(alerts.fromUserId, userId)));
  await db.delete(alertLogs).where(eq(alertLogs.userId, userId));
  await db.delete(unreadMails).where(eq(unreadMails.userId, userId));
  await db.delete(newDuplicates).where(eq(newDuplicates.userId, userId));
}
