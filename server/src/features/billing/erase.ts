import { eq } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { entitlements, storeCustomers } from './schema';

export async function eraseBilling({ db }: Scope, userId: string): Promise<void> {
  await db.delete(entitlements).where(eq(entitlements.userId, userId));
  await db.delete(storeCustomers).where(eq(storeCustomers.userId, userId));
}
