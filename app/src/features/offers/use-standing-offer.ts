import { SECOND } from '@sticker-trade/core/limits/durations';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import { useServerNow } from '@/platform/use-server-now';
import { standingAt } from './use-agreed-offers';

/** The offer as it stands, drawn again as its reservation runs down. */
export function useStandingOffer(stored: TradeOffer): { offer: TradeOffer; now: number } {
  const now = useServerNow(stored.status === 'reserved' && SECOND);
  return { offer: standingAt(stored, now), now };
}
