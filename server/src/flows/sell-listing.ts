import { refuse } from '@sticker-trade/core/errors/failures';
import type { Listing, Sale } from '@sticker-trade/core/marketplace/listing';
import { lockUsers } from '../features/accounts/fragments';
import { markSold } from '../features/marketplace/listings';
import type { Caller } from '../platform/context';
import { changeCopies } from './change-copies';

/** A sale elsewhere takes one spare and counts no trade. */
export async function sellListing(caller: Caller, id: string, { chatId }: Sale): Promise<Listing> {
  if (chatId !== undefined) refuse({ code: 'not-found' });
  await lockUsers(caller, [caller.userId]);
  const listing = await markSold(caller, id);
  await changeCopies(caller, caller.userId, [listing.stickerId], (copies) => copies - 1);
  return listing;
}
