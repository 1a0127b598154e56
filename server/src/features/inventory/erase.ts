import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { albums } from './schema';

export async function eraseInventory(scope: Scope, userId: string): Promise<void> {
  await scope.db.delete(albums).where(eq(albums.userId, userId));
}
