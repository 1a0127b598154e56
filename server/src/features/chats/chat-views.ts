import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  TRADE_PROMPTS,
  type Chat,
  type ChatDetail,
  type ChatPage,
  type Inbox,
} from '@sticker-trade/core/chats/chat';
import { mayWriteIn, stageOf } from '@sticker-trade/core/chats/slots';
import { found } from '@sticker-trade/core/errors/failures';
import { LIVE_STATUSES } from '@sticker-trade/core/offers/transitions';
import type { Caller } from '../../platform/context';
import { only } from '../../platform/db/database';
import { newestFirst, pageOf } from '../../platform/db/newest-first';
import { collectorsById } from '../accounts/fragments';
import { planOf } from '../billing/fragments';
import { awaitsRatingBy, describeOffers, isAgreed, isHeld, offersWhere } from '../offers/fragments';
import { offerChanges, offers } from '../offers/schema';
import { isChatOf, slotsOf } from './fragments';
import { toMessage } from './messages';
import { chatMembers, chats, messages } from './schema';

const partners = alias(chatMembers, 'partners');
const lastMessages = alias(messages, 'last_messages');

/** A new offer counts once, by its card, and its later steps count one each. */
const unread = sql<number>`case when ${chats.seq} = ${chatMembers.readSeq} then 0 else
  ${chats.seq} - ${chatMembers.readSeq} - (select count(*)::int from ${offerChanges}
    where ${offerChanges.chatId} = ${chats.id} and ${offerChanges.seq} > ${chatMembers.readSeq}
      and ${offerChanges.status} in ('proposed', 'countered')) end`;

/** The place in `TRADE_PROMPTS` of the most pressing thing that a chat's offers wait for. */
function promptRank(caller: Caller): SQL<number | null> {
  const proposed = eq(offers.status, 'proposed');
  const when = {
    answer: and(proposed, eq(offers.toUserId, caller.userId)),
    rate: awaitsRatingBy(caller.userId),
    reserved: isHeld(caller),
    agreed: isAgreed,
    waiting: proposed,
  };
  const cases = TRADE_PROMPTS.map((prompt, rank) => sql`when ${when[prompt]} then ${rank}::int`);
  return sql`(select min(case ${sql.join(cases, sql` `)} end) from ${offers}
    where ${offers.chatId} = ${chats.id})`;
}

async function chatsWhere(caller: Caller, where?: SQL, cursor?: string): Promise<ChatPage> {
  const paging = newestFirst(chats.lastMessageAt, chats.id, cursor);
  const lastSeq = sql`(select max(${messages.seq}) from ${messages} where ${messages.chatId} = ${chats.id})`;
  const fetched = await caller.db
    .select({
      chat: chats,
      mine: chatMembers,
      theirSlot: partners.slot,
      last: lastMessages,
      unread,
      promptRank: promptRank(caller),
    })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .innerJoin(
      partners,
      and(eq(partners.chatId, chats.id), eq(partners.userId, chatMembers.partnerId)),
    )
    .leftJoin(lastMessages, and(eq(lastMessages.chatId, chats.id), eq(lastMessages.seq, lastSeq)))
    .where(and(isChatOf(caller.userId), where, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { rows, next } = pageOf(fetched, ({ chat }) => [chat.lastMessageAt, chat.id]);
  const partnerIds = rows.map(({ mine }) => mine.partnerId);
  const people = await collectorsById(caller, partnerIds);
  const plan = await planOf(caller, caller.userId);
  const slots = await slotsOf(caller, caller.userId);

  const described = rows.map(({ chat, mine, last, ...row }): Chat => {
    const stage = stageOf(mine.slot !== null, row.theirSlot !== null);
    return {
      id: chat.id,
      memberIds: [chat.firstId, chat.secondId],
      status: stage === 'closed' ? 'closed' : 'open',
      stage,
      partner: found(people.get(mine.partnerId)),
      listingId: chat.listingId,
      readOnly: stage !== 'closed' && !mayWriteIn(plan, slots, chat.id),
      unanswered: { messages: mine.unansweredMessages, offers: mine.unansweredOffers },
      unread: row.unread,
      prompt: TRADE_PROMPTS[row.promptRank ?? -1] ?? null,
      seq: chat.seq,
      lastMessage: last && toMessage(last),
      lastMessageAt: chat.lastMessageAt.toISOString(),
    };
  });
  return { chats: described, next };
}

export function listChats(caller: Caller, cursor?: string): Promise<ChatPage> {
  return chatsWhere(caller, undefined, cursor);
}

export async function readChat(caller: Caller, chatId: string): Promise<ChatDetail> {
  const summary = found((await chatsWhere(caller, eq(chats.id, chatId))).chats[0]);
  const removed = await caller.db
    .select({ id: messages.id })
    .from(messages)
    .where(sql`${messages.chatId} = ${chatId} and ${messages.type} = 'removed'`);
  const chat = { ...summary, removedIds: removed.map(({ id }) => id) };
  if (!chat.prompt) return { ...chat, offers: [] };
  const waiting = or(inArray(offers.status, [...LIVE_STATUSES]), awaitsRatingBy(caller.userId));
  const stored = await offersWhere(caller, and(eq(offers.chatId, chatId), waiting));
  return { ...chat, offers: await describeOffers(caller, stored) };
}

export async function readInbox(caller: Caller): Promise<Inbox> {
  const state = sql`concat_ws(':', ${chats.id}, ${chats.seq}, ${chatMembers.slot}, ${partners.slot})`;
  return only(
    await caller.db
      .select({
        unread: sql<number>`coalesce(sum(${unread}), 0)::int`,
        slotsUsed: sql<number>`count(${chatMembers.slot})::int`,
        version: sql<string>`coalesce(sum(hashtext(${state})), 0)::text`,
      })
      .from(chatMembers)
      .innerJoin(chats, eq(chats.id, chatMembers.chatId))
      .innerJoin(
        partners,
        and(eq(partners.chatId, chats.id), eq(partners.userId, chatMembers.partnerId)),
      )
      .where(isChatOf(caller.userId)),
  );
}
