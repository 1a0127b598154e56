import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { users } from '../accounts/schema';
import { listings } from '../marketplace/schema';
import { chatMembers, chats, messages, socketLeases } from './schema';

/** Partners keep the text of messages. Cards of the person's listings go with the listings. */
export async function eraseChats({ db }: Scope, userId: string): Promise<void> {
  const theirChats = db
    .select({ id: chatMembers.chatId })
    .from(chatMembers)
    .where(eq(chatMembers.userId, userId));
  const theirListings = db
    .select({ id: listings.id })
    .from(listings)
    .where(eq(listings.sellerId, userId));
  await db.delete(socketLeases).where(eq(socketLeases.userId, userId));
  await db
    .update(messages)
    .set({ listing: null })
    .where(
      and(
        inArray(messages.chatId, theirChats),
        sql`${messages.listing} ->> 'sellerId' = ${userId}`,
      ),
    );
  await db
    .update(chats)
    .set({ listingId: null })
    .where(and(inArray(chats.id, theirChats), inArray(chats.listingId, theirListings)));
}

/** The person's chats with people who are already deleted. Nobody will be left to keep them. */
export async function chatsWithTheDeleted({ db }: Scope, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: chatMembers.chatId })
    .from(chatMembers)
    .innerJoin(users, eq(users.id, chatMembers.partnerId))
    .where(and(eq(chatMembers.userId, userId), isNotNull(users.deletedAt)));
  return rows.map(({ id }) => id);
}

export async function removeChats({ db }: Scope, chatIds: readonly string[]): Promise<void> {
  const ids = arrayOf('text', chatIds);
  await db.delete(messages).where(sql`${messages.chatId} = any(${ids})`);
  await db.delete(chatMembers).where(sql`${chatMembers.chatId} = any(${ids})`);
  await db.delete(chats).where(sql`${chats.id} = any(${ids})`);
}
