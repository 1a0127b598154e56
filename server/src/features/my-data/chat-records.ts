import { and, eq, gt, sql } from 'drizzle-orm';
import { swapFor } from '@sticker-trade/core/offers/stock';
import type { Caller } from '../../platform/context';
import { users } from '../accounts/schema';
import { isChatOf } from '../chats/fragments';
import { chatMembers, messages } from '../chats/schema';
import { describeOffers, offersWhere } from '../offers/fragments';
import { offers } from '../offers/schema';
import { columnsOf, photoFile } from './columns';

const MESSAGES_PER_READ = 1000;

export interface OwnChat {
  id: string;
  partnerId: string;
  /** Null when the app hides the chat. The export then holds only the person's own messages. */
  partnerName: string | null;
}

export function ownChats({ db, userId }: Caller): Promise<OwnChat[]> {
  return db
    .select({
      id: chatMembers.chatId,
      partnerId: chatMembers.partnerId,
      partnerName: sql<string | null>`case when ${isChatOf(userId)} then ${users.displayName} end`,
    })
    .from(chatMembers)
    .innerJoin(users, eq(users.id, chatMembers.partnerId))
    .where(eq(chatMembers.userId, userId))
    .orderBy(chatMembers.chatId);
}

/** Oldest first. A partner's photos stay theirs. */
export async function* messagesIn({ db, userId }: Caller, chat: OwnChat): AsyncGenerator<object> {
  const shown = chat.partnerName === null ? eq(messages.senderId, userId) : undefined;
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { seq: number }[] = await db
      .select({
        ...columnsOf(messages, 'seq', 'sentAt', 'type', 'body', 'offerId', 'listing'),
        mine: eq(messages.senderId, userId),
        photo: sql`case when ${messages.senderId} = ${userId} then ${photoFile(messages.mediaId)} end`,
      })
      .from(messages)
      .where(and(eq(messages.chatId, chat.id), gt(messages.seq, after), shown))
      .orderBy(messages.seq)
      .limit(MESSAGES_PER_READ);
    yield* rows;
    after = rows[MESSAGES_PER_READ - 1]?.seq;
  }
}

/** From the person's own side, by sticker number. */
export async function offersIn(caller: Caller, chat: OwnChat): Promise<object[]> {
  const stored = await offersWhere(caller, eq(offers.chatId, chat.id));
  return (await describeOffers(caller, stored)).map((offer) => {
    const { id, status, createdAt } = offer;
    const numbers = new Map(offer.stickers.map((sticker) => [sticker.id, sticker.number]));
    const named = (ids: readonly string[]): object[] =>
      ids.map((stickerId) => ({ stickerId, number: numbers.get(stickerId) }));
    const { give, receive } = swapFor(offer, caller.userId);
    const mine = offer.fromUserId === caller.userId;
    return { id, createdAt, status, mine, give: named(give), receive: named(receive) };
  });
}
