import { and, eq, inArray } from 'drizzle-orm';
import type { Listing, Sale } from '@sticker-trade/core/marketplace/listing';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { LIVE_STATUSES } from '@sticker-trade/core/offers/transitions';
import { lockUsers } from '../features/accounts/fragments';
import { lockChat } from '../features/chats/membership';
import { markSold } from '../features/marketplace/listings';
import { offersWhere } from '../features/offers/fragments';
import { offers } from '../features/offers/schema';
import type { Caller } from '../platform/context';
import { changeCopies } from './change-copies';
import { proposeOffer } from './propose-offer';

/** A live offer that already hands the sticker over is the sale, and a second would move two. */
async function offerOnce(caller: Caller, chatId: string, stickerId: string): Promise<void> {
  const live = await offersWhere(
    caller,
    and(eq(offers.chatId, chatId), inArray(offers.status, [...LIVE_STATUSES])),
  );
  if (live.some((offer) => swapFor(offer, caller.userId).give.includes(stickerId))) return;
  await proposeOffer(caller, chatId, { give: [stickerId], receive: [], replacesId: null });
}

/**
 * A sale to a chat partner is a one-sided offer, and the spare moves when both complete it.
 * A sale elsewhere takes one spare at once and counts no trade.
 */
export async function sellListing(caller: Caller, id: string, { chatId }: Sale): Promise<Listing> {
  await (chatId ? lockChat(caller, chatId) : lockUsers(caller, [caller.userId]));
  const listing = await markSold(caller, id);
  if (chatId) await offerOnce(caller, chatId, listing.stickerId);
  else await changeCopies(caller, caller.userId, [listing.stickerId], (copies) => copies - 1);
  return listing;
}
