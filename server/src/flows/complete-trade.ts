import { copiesAfterGiving, copiesAfterReceiving } from '@sticker-trade/core/offers/completion';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { notifyOfStep } from '../features/alerts/chat-alerts';
import { offersWhere, proposedIn, type StoredOffer } from '../features/offers/fragments';
import { lockOffer, requireStep } from '../features/offers/offers';
import { countTrade } from '../features/ratings/ratings';
import type { Caller, Scope } from '../platform/context';
import { changeCopies } from './change-copies';
import { changeOffer } from './step-offer';

async function moveStickers(scope: Scope, offer: StoredOffer, userId: string): Promise<void> {
  const { give, receive } = swapFor(offer, userId);
  const given = new Set(give);
  const alreadyOwned = new Set(offer.alreadyOwned);
  await changeCopies(scope, userId, [...give, ...receive], (copies, id) =>
    given.has(id) ? copiesAfterGiving(copies) : copiesAfterReceiving(copies, alreadyOwned.has(id)),
  );
}

/**
 * Records one member's word that the trade happened, so stock never blocks it. The second member's
 * applies it, exactly once: both are locked, and a completed offer takes no further step.
 */
export async function completeTrade(caller: Caller, offerId: string): Promise<void> {
  const offer = await lockOffer(caller, offerId);
  const status = requireStep(caller, offer, 'complete');
  if (offer.completedBy.includes(caller.userId)) return;
  const completedBy = [...offer.completedBy, caller.userId];
  if (status !== 'completed') {
    await changeOffer(caller, offer, { status, completedBy });
    return notifyOfStep(caller, offer.chatId, 'marked');
  }

  // A correction still waiting for its answer would otherwise move the same stickers again.
  const [waiting] = await offersWhere(caller, proposedIn(offer.chatId));
  if (waiting?.replacesId === offer.id) await changeOffer(caller, waiting, { status: 'cancelled' });

  await changeOffer(caller, offer, { status, completedBy, completedAt: caller.now });
  for (const userId of completedBy) await moveStickers(caller, offer, userId);
  await countTrade(caller, offer);
  await notifyOfStep(caller, offer.chatId, 'completed');
}
