import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { messages, socketLeases } from './schema';

/** Partners keep the text of messages. Cards of the person's listings go with the listings. */
export async function eraseChats({ db }: Scope, userId: string): Promise<void> {
  await db.delete(socketLeases).where(eq(socketLeases.userId, userId));
  await db
    .update(messages)
    .set({ listing: null })
    .where(
      and(
        sql`${messages.chatId} in (select chat_id from chat_members where user_id = ${userId})`,
        sql`${messages.listing} ->> 'sellerId' = ${userId}`,
      ),
    );
}
