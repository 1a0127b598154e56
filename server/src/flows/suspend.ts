import { and, eq, isNull } from 'drizzle-orm';
import { lockUsers, SIGN_IN_ENDED } from '../features/accounts/fragments';
import { signIns, users } from '../features/accounts/schema';
import { lockChatsOf } from '../features/chats/membership';
import { CHAT_CHANGED } from '../features/chats/sequence';
import type { Scope } from '../platform/context';
import { publish } from '../platform/db/bus';
import { endAllDealings } from './close-chat';

/** Everything that the person has stays, but for their sign-ins, chat slots and live offers. */
export async function suspend(scope: Scope, userId: string): Promise<void> {
  const { db, now } = scope;
  await lockUsers(scope, [userId]);
  await endAllDealings(scope, userId);
  await db
    .update(users)
    .set({ suspendedAt: now })
    .where(and(eq(users.id, userId), isNull(users.suspendedAt)));
  await db.delete(signIns).where(eq(signIns.userId, userId));
  await publish(scope, SIGN_IN_ENDED, { userId });
  for (const chatId of await lockChatsOf(scope, userId)) {
    await publish(scope, CHAT_CHANGED, { chatId, change: 'hidden' });
  }
}

export async function reinstate({ db }: Scope, userId: string): Promise<void> {
  await db.update(users).set({ suspendedAt: null }).where(eq(users.id, userId));
}
