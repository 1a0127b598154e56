import { gt } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { runningBackups } from './schema';

/** While this is true no photo's file may be removed: the backup's snapshot may still need it. */
export async function isBackupRunning({ db, now }: Scope): Promise<boolean> {
  return (await db.$count(runningBackups, gt(runningBackups.until, now))) > 0;
}
