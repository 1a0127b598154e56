import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { publish } from '../../platform/db/bus';
import { digest } from '../../platform/secrets';
import { SIGN_IN_ENDED, type User } from './fragments';
import { emailCodes, passkeys, signIns, users } from './schema';

/** Every column goes back to its default, so that a new one cannot be forgotten. */
const EMPTIED = Object.fromEntries(
  Object.keys(getTableColumns(users)).map((column) => [column, sql`default`]),
);

export async function eraseAccount(scope: Scope, { id, email }: User): Promise<void> {
  const { db, now } = scope;
  // A code that is locked is being spent, by a sign-in that waits for this very transaction.
  const waitingCode = db
    .select({ address: emailCodes.address })
    .from(emailCodes)
    .where(eq(emailCodes.address, digest(scope, 'address', email ?? '')))
    .for('update', { skipLocked: true });
  await db.delete(emailCodes).where(inArray(emailCodes.address, waitingCode));
  await db.delete(passkeys).where(eq(passkeys.userId, id));
  await db.delete(signIns).where(eq(signIns.userId, id));
  await db
    .update(users)
    .set({ ...EMPTIED, id, createdAt: now, lastSeenAt: now, deletedAt: now })
    .where(eq(users.id, id));
  await publish(scope, SIGN_IN_ENDED, { userId: id });
}
