import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { mayWriteIn, REQUEST_LIMITS, type RequestItem } from '@sticker-trade/core/chats/slots';
import { refuse } from '@sticker-trade/core/errors/failures';
import type { Caller, Scope } from '../../platform/context';
import { publish } from '../../platform/db/bus';
import { only } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { lockUsers } from '../accounts/fragments';
import { planOf } from '../billing/fragments';
import { memberOf, slotsOf, type Member } from './fragments';
import { chatMembers, chats } from './schema';
import { CHAT_CHANGED } from './sequence';

/** Both sides of a chat, read while both people are locked. */
export interface Sides {
  chatId: string;
  mine: Member;
  theirs: Member;
}

const UNANSWERED = { messages: 'unansweredMessages', offers: 'unansweredOffers' } as const;

function rowOf({ chatId, userId }: Member): SQL | undefined {
  return and(eq(chatMembers.chatId, chatId), eq(chatMembers.userId, userId));
}

export async function sidesOf(caller: Caller, chatId: string): Promise<Sides> {
  const mine = await memberOf(caller, chatId);
  const partnerRow = rowOf({ ...mine, userId: mine.partnerId });
  return {
    chatId,
    mine,
    theirs: only(await caller.db.select().from(chatMembers).where(partnerRow)),
  };
}

export async function lockChat(caller: Caller, chatId: string): Promise<Sides> {
  const { partnerId } = await memberOf(caller, chatId);
  await lockUsers(caller, [caller.userId, partnerId]);
  return sidesOf(caller, chatId);
}

export function isOpen({ mine, theirs }: Sides): boolean {
  return mine.slot !== null || theirs.slot !== null;
}

export function requireOpen(sides: Sides): void {
  if (!isOpen(sides)) refuse({ code: 'chat-closed' });
}

export async function chatIdWith(caller: Caller, partnerId: string): Promise<string | undefined> {
  const [member] = await caller.db
    .select({ chatId: chatMembers.chatId })
    .from(chatMembers)
    .where(and(eq(chatMembers.userId, caller.userId), eq(chatMembers.partnerId, partnerId)));
  return member?.chatId;
}

/** A chat in which nobody holds a slot yet. */
export async function insertChat({ db, now, userId }: Caller, partnerId: string): Promise<string> {
  const chatId = newId();
  const [firstId, secondId] = userId < partnerId ? [userId, partnerId] : [partnerId, userId];
  await db
    .insert(chats)
    .values({ id: chatId, firstId, secondId, createdAt: now, lastMessageAt: now });
  await db.insert(chatMembers).values([
    { chatId, userId, partnerId },
    { chatId, userId: partnerId, partnerId: userId },
  ]);
  return chatId;
}

/** Spends one of the caller's slots on the chat, unless it has one. The plan must allow either. */
async function holdSlot(caller: Caller, mine: Member): Promise<void> {
  const plan = await planOf(caller, caller.userId);
  if (!mayWriteIn(plan, await slotsOf(caller, caller.userId), mine.chatId)) {
    refuse({ code: 'plan-limit', limit: 'openChats' });
  }
  if (mine.slot !== null) return;
  const slot = sql`(select coalesce(max(slot), 0) + 1 from ${chatMembers} where user_id = ${caller.userId})`;
  await caller.db.update(chatMembers).set({ slot }).where(rowOf(mine));
}

export async function openChat(caller: Caller, { chatId, mine }: Sides): Promise<void> {
  await holdSlot(caller, mine);
  await caller.db.update(chats).set({ lastMessageAt: caller.now }).where(eq(chats.id, chatId));
  await publish(caller, CHAT_CHANGED, { chatId, change: 'status' });
}

/**
 * The gate before a message, an offer or an acceptance. It spends the caller's slot, which answers
 * the partner's request, or counts the item against the caller's own unanswered one.
 */
export async function speakIn(caller: Caller, sides: Sides, item?: RequestItem): Promise<void> {
  const { mine, theirs } = sides;
  requireOpen(sides);
  await holdSlot(caller, mine);
  if (theirs.unansweredMessages + theirs.unansweredOffers > 0) {
    const answered = { unansweredMessages: 0, unansweredOffers: 0 };
    await caller.db.update(chatMembers).set(answered).where(rowOf(theirs));
  }
  if (!item || theirs.slot !== null) return;

  const sent = mine[UNANSWERED[item]];
  const max = REQUEST_LIMITS[item];
  if (sent >= max) refuse({ code: 'request-full', holds: item, max });
  await caller.db
    .update(chatMembers)
    .set({ [UNANSWERED[item]]: sent + 1 })
    .where(rowOf(mine));
}

/** Locks the person's chats in id order, so that two people leaving at once cannot deadlock. */
export async function lockChatsOf(scope: Scope, userId: string): Promise<string[]> {
  const rows = await scope.db
    .select({ id: chats.id })
    .from(chats)
    .innerJoin(chatMembers, eq(chatMembers.chatId, chats.id))
    .where(eq(chatMembers.userId, userId))
    .orderBy(chats.id)
    .for('no key update', { of: chats });
  return rows.map(({ id }) => id);
}

export async function freeSlots(scope: Scope, chatIds: readonly string[]): Promise<void> {
  const freed = await scope.db
    .update(chatMembers)
    .set({ slot: null })
    .where(and(inArray(chatMembers.chatId, [...chatIds]), isNotNull(chatMembers.slot)))
    .returning({ chatId: chatMembers.chatId });
  for (const chatId of new Set(freed.map((row) => row.chatId))) {
    await publish(scope, CHAT_CHANGED, { chatId, change: 'status' });
  }
}

/** The mark only moves forward, and never past the end of the chat. */
export async function markRead(caller: Caller, chatId: string, seq: number): Promise<void> {
  await lockUsers(caller, [caller.userId]);
  const mine = await memberOf(caller, chatId);
  const chat = only(await caller.db.select().from(chats).where(eq(chats.id, chatId)));
  const readSeq = Math.max(mine.readSeq, Math.min(seq, chat.seq));
  await caller.db.update(chatMembers).set({ readSeq }).where(rowOf(mine));
}
