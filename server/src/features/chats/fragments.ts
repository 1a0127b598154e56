import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import type { Caller, Scope } from '../../platform/context';
import { users } from '../accounts/schema';
import { isBlocked } from '../blocks/fragments';
import { chatMembers } from './schema';

export type Member = typeof chatMembers.$inferSelect;

/**
 * The rows of `chat_members` that the person can see. A block hides a chat, and so does a partner
 * who is suspended or has withdrawn the age declaration. One with a deleted partner stays readable.
 */
export function isChatOf(userId: string): SQL<boolean> {
  return sql`(${chatMembers.userId} = ${userId}
    and not ${isBlocked(userId, chatMembers.partnerId)}
    and exists (select from ${users} where ${users.id} = ${chatMembers.partnerId}
      and ((${users.adult} and ${users.suspendedAt} is null) or ${users.deletedAt} is not null)))`;
}

/** The caller's side of a chat, or a 404. */
export async function memberOf(caller: Caller, chatId: string): Promise<Member> {
  const [member] = await caller.db
    .select()
    .from(chatMembers)
    .where(and(eq(chatMembers.chatId, chatId), isChatOf(caller.userId)));
  return found(member);
}

/** The chats in which the person holds a slot, oldest first. */
export async function slotsOf(scope: Scope, userId: string): Promise<string[]> {
  const rows = await scope.db
    .select({ chatId: chatMembers.chatId })
    .from(chatMembers)
    .where(and(isChatOf(userId), isNotNull(chatMembers.slot)))
    .orderBy(chatMembers.slot);
  return rows.map(({ chatId }) => chatId);
}
