import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { reports } from './schema';

/** Reports outlive both people, so that leaving erases no evidence. They stop naming the reporter. */
export async function eraseReports({ db }: Scope, userId: string): Promise<void> {
  await db.update(reports).set({ reporterId: null }).where(eq(reports.reporterId, userId));
}
