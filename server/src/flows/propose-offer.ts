import { and, eq } from 'drizzle-orm';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import type { NewOffer, TradeOffer } from '@sticker-trade/core/offers/offer';
import { AGREED_STATUSES, statusAfter } from '@sticker-trade/core/offers/transitions';
import { lockChat, speakIn } from '../features/chats/membership';
import { takeSeq } from '../features/chats/sequence';
import { offersWhere, proposedIn } from '../features/offers/fragments';
import { insertOffer, readOffer } from '../features/offers/offers';
import { offers } from '../features/offers/schema';
import { checkStock, requireKnownStickers } from '../features/offers/stock';
import type { Caller } from '../platform/context';
import { postMessage } from './send-message';
import { changeOffer } from './step-offer';

async function requireReplaceable(caller: Caller, chatId: string, offerId: string): Promise<void> {
  const [offer] = await offersWhere(caller, and(eq(offers.id, offerId), eq(offers.chatId, chatId)));
  const { status } = found(offer);
  if (!AGREED_STATUSES.includes(status)) refuse({ code: 'offer-stale', status });
}

/** From the recipient of the chat's proposed offer this is a counter, and replaces what that did. */
export async function proposeOffer(
  caller: Caller,
  chatId: string,
  { give, receive, replacesId }: NewOffer,
): Promise<TradeOffer> {
  const sides = await lockChat(caller, chatId);
  await requireKnownStickers(caller, [...give, ...receive]);
  await speakIn(caller, sides, 'offers');

  const [waiting] = await offersWhere(caller, proposedIn(chatId));
  // A correction can be countered for as long as it can be accepted.
  if (replacesId && replacesId !== waiting?.replacesId) {
    await requireReplaceable(caller, chatId, replacesId);
  }
  if (waiting) {
    const status =
      statusAfter(waiting, 'counter', caller.userId) ?? refuse({ code: 'offer-pending' });
    await changeOffer(caller, waiting, { status });
  }
  const draft = {
    chatId,
    fromUserId: caller.userId,
    toUserId: sides.theirs.userId,
    give,
    receive,
    replacesId: replacesId === undefined ? (waiting?.replacesId ?? null) : replacesId,
  };
  await checkStock(caller, draft);
  const offerId = await insertOffer(caller, draft, await takeSeq(caller, chatId, caller.userId));
  await postMessage(caller, sides, { type: 'offer', offerId });
  return readOffer(caller, offerId);
}
