import { sparesOf } from '../inventory/copies';
import type { Swap, Trader } from './even-swap';

export interface Shortage {
  stickerId: string;
  ownerId: string;
  reason: 'no-spare' | 'reserved';
}

/** A shortage as an error names it. */
export interface ShortSticker extends Shortage {
  number: string;
  ownerName: string;
}

export interface OfferTerms extends Swap {
  fromUserId: string;
  toUserId: string;
}

/** The offer as one of its two members sees it. */
export function swapFor(offer: Swap & { fromUserId: string }, userId: string): Swap {
  return offer.fromUserId === userId
    ? { give: offer.give, receive: offer.receive }
    : { give: offer.receive, receive: offer.give };
}

/** The stickers that their owner cannot give. A promise is no obstacle, but a reservation is. */
export function shortagesOf(
  ownerId: string,
  owner: Trader,
  stickerIds: readonly string[],
): Shortage[] {
  return stickerIds.flatMap((stickerId): Shortage[] => {
    if (sparesOf(owner.copies.get(stickerId) ?? 0) === 0) {
      return [{ stickerId, ownerId, reason: 'no-spare' }];
    }
    return owner.held?.has(stickerId) ? [{ stickerId, ownerId, reason: 'reserved' }] : [];
  });
}
