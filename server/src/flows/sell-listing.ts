import type { Listing, Sale } from '@sticker-trade/core/marketplace/listing';
import { lockUsers } from '../features/accounts/fragments';
import { lockChat } from '../features/chats/membership';
import { markSold } from '../features/marketplace/listings';
import type { Caller } from '../platform/context';
import { changeCopies } from './change-copies';
import { proposeOffer } from './propose-offer';

/**
 * A sale to a chat partner is a one-sided offer, and the spare moves when both complete it.
 * A sale elsewhere takes one spare at once and counts no trade.
 */
export async function sellListing(caller: Caller, id: string, { chatId }: Sale): Promise<Listing> {
  await (chatId ? lockChat(caller, chatId) : lockUsers(caller, [caller.userId]));
  const listing = await markSold(caller, id);
  const give = [listing.stickerId];
  if (chatId) await proposeOffer(caller, chatId, { give, receive: [] });
  else await changeCopies(caller, caller.userId, give, (copies) => copies - 1);
  return listing;
}
