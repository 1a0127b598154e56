import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { listings } from './schema';

export async function eraseListings(scope: Scope, userId: string): Promise<void> {
  await scope.db.delete(listings).where(eq(listings.sellerId, userId));
}
