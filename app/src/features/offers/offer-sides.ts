import type { OfferSticker, TradeOffer } from '@sticker-trade/core/offers/offer';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { useMemo } from 'react';
import { useMe } from '@/features/accounts/use-me';

export const SIDES = ['give', 'get'] as const;
export type Side = (typeof SIDES)[number];

/** What I give and what I get, each in album order. */
export function useSides(offer: TradeOffer): Record<Side, OfferSticker[]> {
  const myId = useMe().id;
  return useMemo(() => {
    const given = new Set(swapFor(offer, myId).give);
    return {
      give: offer.stickers.filter(({ id }) => given.has(id)),
      get: offer.stickers.filter(({ id }) => !given.has(id)),
    };
  }, [offer, myId]);
}
