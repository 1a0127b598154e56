import { eq } from 'drizzle-orm';
import { users } from '../features/accounts/schema';
import type { Scope } from '../platform/context';

/** The opt-out link of a mail, which works without a sign-in. */
export async function stopMail({ db }: Scope, userId: string): Promise<void> {
  await db.update(users).set({ mailEnabled: false }).where(eq(users.id, userId));
}
