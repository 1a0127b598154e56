import { and, inArray } from 'drizzle-orm';
import { LIVE_STATUSES, type OfferStatus } from '@sticker-trade/core/offers/transitions';
import { freeSlots, lockChat, lockChatsOf } from '../features/chats/membership';
import { offersWhere } from '../features/offers/fragments';
import { offers } from '../features/offers/schema';
import type { Caller, Scope } from '../platform/context';
import { changeOffer, type Actor } from './step-offer';

export async function closeChats(
  actor: Actor,
  chatIds: string[],
  cancelling: readonly OfferStatus[],
): Promise<void> {
  const ended = and(inArray(offers.chatId, chatIds), inArray(offers.status, [...cancelling]));
  for (const offer of await offersWhere(actor, ended)) {
    await changeOffer(actor, offer, { status: 'cancelled' });
  }
  await freeSlots(actor, chatIds);
}

/** Accepted offers outlive the chat: they can still be completed, cancelled and rated. */
export async function closeChat(caller: Caller, chatId: string): Promise<void> {
  await lockChat(caller, chatId);
  await closeChats(caller, [chatId], ['proposed']);
}

/**
 * Cancels all of a person's live offers and closes their chats, for a suspension or a deletion.
 * Locking that person is enough, since every write to a chat locks both members.
 */
export async function endAllDealings(scope: Scope, userId: string): Promise<void> {
  await closeChats({ ...scope, userId }, await lockChatsOf(scope, userId), LIVE_STATUSES);
}
