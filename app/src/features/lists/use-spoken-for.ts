import type { Collection } from '@sticker-trade/core/inventory/copies';
import { freeSpares } from '@sticker-trade/core/offers/even-swap';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { useMemo } from 'react';
import { useMe } from '@/features/accounts/use-me';
import { useAgreedOffers, useReservedStickers } from '@/features/offers/use-agreed-offers';

/** The stickers of which I have no spare left to give, once my agreed offers are kept. */
export function useSpokenFor(copies: Collection): ReadonlySet<string> {
  const myId = useMe().id;
  const offers = useAgreedOffers();
  const held = useReservedStickers();
  return useMemo(() => {
    const promised = new Map<string, number>();
    for (const id of offers.flatMap((offer) => swapFor(offer, myId).give))
      promised.set(id, (promised.get(id) ?? 0) + 1);
    return new Set(
      [...promised.keys()].filter((id) => freeSpares({ copies, promised, held }, id) === 0),
    );
  }, [copies, offers, held, myId]);
}
