import type { NewRating, Rating } from '@sticker-trade/core/ratings/rating';
import { lockOffer } from '../features/offers/offers';
import { addRating } from '../features/ratings/ratings';
import type { Caller } from '../platform/context';

/** A block does not stand in the way: nobody escapes a rating by blocking their partner. */
export async function rateTrade(
  caller: Caller,
  offerId: string,
  given: NewRating,
): Promise<Rating> {
  return addRating(caller, await lockOffer(caller, offerId), given);
}
