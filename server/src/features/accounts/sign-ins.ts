import { and, desc, eq } from 'drizzle-orm';
import type { Language } from '@sticker-trade/core/accounts/profile';
import type { SignedInDevice } from '@sticker-trade/core/accounts/sign-in';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { DONE, type Done } from '@sticker-trade/core/wire/fields';
import type { Caller, Scope } from '../../platform/context';
import { publish } from '../../platform/db/bus';
import { only } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { SIGN_IN_ENDED } from './fragments';
import { signIns, users } from './schema';
import type { SignIn } from './tokens';

/** The id of the account with this address, which is made if there is none. */
export async function accountFor(
  { db, now }: Scope,
  email: string,
  language: Language,
): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ id: newId(), email, language, createdAt: now, lastSeenAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return only(rows).id;
}

export async function startSignIn(
  { db, now }: Scope,
  userId: string,
  device: string,
): Promise<SignIn> {
  const user = only(
    await db.update(users).set({ lastSeenAt: now }).where(eq(users.id, userId)).returning(),
  );
  if (user.deletedAt) refuse({ code: 'unauthenticated' });
  if (user.suspendedAt) refuse({ code: 'suspended' });
  const signInId = newId();
  await db
    .insert(signIns)
    .values({ id: signInId, userId, device, createdAt: now, lastUsedAt: now });
  return { userId, signInId };
}

export async function endSignIn(caller: Caller, signInId: string): Promise<Done> {
  const { db, userId } = caller;
  const [ended] = await db
    .delete(signIns)
    .where(and(eq(signIns.id, signInId), eq(signIns.userId, userId)))
    .returning({ id: signIns.id });
  await publish(caller, SIGN_IN_ENDED, { userId, signInId: found(ended).id });
  return DONE;
}

export async function listSignIns({ db, userId, signInId }: Caller): Promise<SignedInDevice[]> {
  const rows = await db
    .select()
    .from(signIns)
    .where(eq(signIns.userId, userId))
    .orderBy(desc(eq(signIns.id, signInId)), desc(signIns.lastUsedAt));
  return rows.map(({ id, device, createdAt, lastUsedAt }) => ({
    id,
    device,
    current: id === signInId,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}
