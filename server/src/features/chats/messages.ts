import { and, asc, desc, eq, gt, lt, lte } from 'drizzle-orm';
import {
  MESSAGES_PER_PAGE,
  type ChatEvent,
  type EventPage,
  type HistoryPage,
  type HistoryQuery,
  type Message,
} from '@sticker-trade/core/chats/message';
import type { Caller, Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { offersById } from '../offers/fragments';
import { offerChanges } from '../offers/schema';
import { memberOf } from './fragments';
import { chats, messages } from './schema';
import { takeSeq } from './sequence';

export type MessageContent = Pick<Message, 'type'> &
  Partial<Pick<Message, 'body' | 'offerId' | 'mediaId' | 'listing' | 'clientId'>>;

export function toMessage(row: typeof messages.$inferSelect): Message {
  const { id, chatId, seq, senderId, type, body, offerId, mediaId, listing, clientId } = row;
  const sentAt = row.sentAt.toISOString();
  return { id, chatId, seq, senderId, type, body, offerId, mediaId, listing, clientId, sentAt };
}

export async function insertMessage(
  caller: Caller,
  chatId: string,
  content: MessageContent,
): Promise<Message> {
  const seq = await takeSeq(caller, chatId, caller.userId);
  const row = { ...content, id: newId(), chatId, seq, senderId: caller.userId, sentAt: caller.now };
  if (content.listing) {
    const { listingId } = content.listing;
    await caller.db.update(chats).set({ listingId }).where(eq(chats.id, chatId));
  }
  return toMessage(only(await caller.db.insert(messages).values(row).returning()));
}

/** The caller's message that was sent under this id from their device, if it has arrived before. */
export async function sentEarlier(
  caller: Caller,
  chatId: string,
  clientId: string,
): Promise<Message | undefined> {
  const [row] = await caller.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        eq(messages.clientId, clientId),
        eq(messages.senderId, caller.userId),
      ),
    );
  return row && toMessage(row);
}

export async function chatRow(scope: Scope, chatId: string): Promise<typeof chats.$inferSelect> {
  return only(await scope.db.select().from(chats).where(eq(chats.id, chatId)));
}

export async function readHistory(
  caller: Caller,
  chatId: string,
  { before, after }: HistoryQuery,
): Promise<HistoryPage> {
  await memberOf(caller, chatId);
  const { seq } = await chatRow(caller, chatId);
  const forwards = after !== undefined;
  const rows = await caller.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        gt(messages.seq, after ?? 0),
        lt(messages.seq, Math.min(before ?? Infinity, seq + 1)),
      ),
    )
    .orderBy(forwards ? asc(messages.seq) : desc(messages.seq))
    .limit(MESSAGES_PER_PAGE + 1);
  const page = rows.slice(0, MESSAGES_PER_PAGE).map(toMessage);
  return {
    messages: forwards ? page : page.reverse(),
    offers: await offersById(
      caller,
      page.flatMap(({ offerId }) => offerId ?? []),
    ),
    more: rows.length > page.length,
    seq,
  };
}

/** Everything up to the chat's number is committed, so a range read after that number has no gap. */
export async function eventsAfter(scope: Scope, chatId: string, after: number): Promise<EventPage> {
  const { seq } = await chatRow(scope, chatId);
  const last = Math.min(seq, after + MESSAGES_PER_PAGE);
  if (last <= after) return { events: [], more: false };
  const within = (table: typeof messages | typeof offerChanges) =>
    and(eq(table.chatId, chatId), gt(table.seq, after), lte(table.seq, last));

  const sent = await scope.db.select().from(messages).where(within(messages));
  const events = sent.map((row): ChatEvent => ({
    type: 'message',
    seq: row.seq,
    message: toMessage(row),
  }));
  if (events.length < last - after) {
    const changes = await scope.db.select().from(offerChanges).where(within(offerChanges));
    for (const offer of await offersById(
      scope,
      changes.map(({ offerId }) => offerId),
    )) {
      for (const change of changes.filter(({ offerId }) => offerId === offer.id)) {
        events.push({ type: 'offer-updated', seq: change.seq, offer });
      }
    }
  }
  return { events: events.sort((a, b) => a.seq - b.seq), more: last < seq };
}

export async function readEvents(
  caller: Caller,
  chatId: string,
  after: number,
): Promise<EventPage> {
  await memberOf(caller, chatId);
  return eventsAfter(caller, chatId, after);
}
