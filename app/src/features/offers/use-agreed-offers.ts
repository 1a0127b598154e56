import { MINUTE } from '@sticker-trade/core/limits/durations';
import type { AgreedOffer, OfferPage, TradeOffer } from '@sticker-trade/core/offers/offer';
import { swapFor } from '@sticker-trade/core/offers/stock';
import type { OfferRoutes } from '@sticker-trade/server/features/offers/routes';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMe } from '@/features/accounts/use-me';
import { apiClient, json } from '@/platform/api';
import { useServerNow } from '@/platform/use-server-now';

export const offersApi = apiClient<OfferRoutes>();

const NONE: readonly AgreedOffer[] = [];

async function fetchAgreedOffers(): Promise<AgreedOffer[]> {
  const offers: AgreedOffer[] = [];
  let cursor: string | undefined;
  do {
    const page: OfferPage = await json(offersApi.offers.$get({ query: { cursor } }));
    offers.push(...page.offers);
    cursor = page.next ?? undefined;
  } while (cursor);
  return offers;
}

/** My accepted and reserved offers. They are kept on the device, for a meet-up with no signal. */
export function useAgreedOffers(): readonly AgreedOffer[] {
  const { adult } = useMe();
  const { data } = useQuery({
    queryKey: ['offers', 'agreed'],
    queryFn: fetchAgreedOffers,
    enabled: adult,
    meta: { keepOffline: true },
  });
  return adult && data ? data : NONE;
}

/** A reservation ends by the clock, so no event tells of it. */
export function standingAt<Offer extends TradeOffer>(offer: Offer, now: number): Offer {
  if (!offer.reservedUntil || Date.parse(offer.reservedUntil) > now) return offer;
  return { ...offer, status: 'accepted', reservedUntil: null, meetAt: null };
}

/** The ids of my stickers that a reservation holds. */
export function useReservedStickers(): ReadonlySet<string> {
  const myId = useMe().id;
  const offers = useAgreedOffers();
  const now = useServerNow(offers.some(({ status }) => status === 'reserved') && MINUTE);
  const held = offers
    .filter((offer) => standingAt(offer, now).status === 'reserved')
    .flatMap((offer) => swapFor(offer, myId).give);
  const key = JSON.stringify(held);
  return useMemo(() => new Set(JSON.parse(key) as string[]), [key]);
}
