import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { scans } from './schema';

export async function eraseScans(scope: Scope, userId: string): Promise<void> {
  await scope.db.delete(scans).where(eq(scans.userId, userId));
}
