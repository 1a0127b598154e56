import { SECOND } from '@sticker-trade/core/limits/durations';
import { useEffect, useEffectEvent, useRef } from 'react';
import { refreshMe } from '@/features/accounts/use-me';
import { useInventory } from '@/features/inventory/use-inventory';
import { useAgreedOffers } from '@/features/offers/use-agreed-offers';
import { useSending } from '@/platform/use-sending';
import { refreshChats, useInbox } from './chats-api';
import { useOutbox } from './outbox';

const POLL_MS = 15 * SECOND;

/**
 * Sends the outbox, and watches all of a person's chats with one small poll. It keeps their accepted
 * offers on the device for the meet-up, and fetches the album when one may have been completed.
 */
export function ChatSync(): null {
  useSending(useOutbox());
  const inventory = useInventory();
  const version = useInbox(POLL_MS)?.version;
  const agreed = useAgreedOffers();
  const seen = useRef({ version, agreed });

  useEffect(() => {
    if (seen.current.version !== undefined && seen.current.version !== version) void refreshChats();
    seen.current.version = version;
  }, [version]);

  const onTradeEnded = useEffectEvent(() => {
    void Promise.allSettled([inventory.pull(), refreshMe()]);
  });
  useEffect(() => {
    const ended = seen.current.agreed.some(({ id }) => !agreed.some((offer) => offer.id === id));
    seen.current.agreed = agreed;
    if (ended) onTradeEnded();
  }, [agreed]);
  return null;
}
