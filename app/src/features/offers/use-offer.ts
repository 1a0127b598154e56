import type { NewOffer, TradeOffer } from '@sticker-trade/core/offers/offer';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { refreshMe } from '@/features/accounts/use-me';
import { refreshChats } from '@/features/chats/chats-api';
import { useInventory } from '@/features/inventory/use-inventory';
import { json } from '@/platform/api';
import { haptics } from '@/platform/haptics';
import { offersApi, useAgreedOffers } from './use-agreed-offers';

/** An accepted offer is on the device already, so it opens with no connection. */
export function useOffer(id: string): UseQueryResult<TradeOffer> {
  const saved = useAgreedOffers().find((offer) => offer.id === id);
  return useQuery<TradeOffer>({
    queryKey: ['offers', 'one', id],
    queryFn: () => json(offersApi.offers[':id'].$get({ param: { id } })),
    initialData: saved,
    initialDataUpdatedAt: 0,
  });
}

export function backToChat({ chatId }: { chatId: string }): void {
  router.dismissTo(`/chats/${chatId}`);
}

/** The server must know of every tap before it checks or moves stickers, so the queue goes first. */
function useOfferWrite<Input>(
  write: (input: Input) => Promise<TradeOffer>,
  onDone?: (offer: TradeOffer) => void,
): UseMutationResult<TradeOffer, Error, Input> {
  const inventory = useInventory();
  return useMutation({
    mutationFn: async (input: Input) => {
      await inventory.flush();
      return write(input);
    },
    onSuccess: (offer) => {
      haptics.success();
      if (offer.status === 'completed') void Promise.allSettled([inventory.pull(), refreshMe()]);
      onDone?.(offer);
    },
    onSettled: refreshChats,
    meta: { inlineError: true },
  });
}

export type OfferStep = 'accept' | 'decline' | 'cancel' | 'release' | 'complete';

export function useOfferStep(
  id: string,
  onDone?: (offer: TradeOffer) => void,
): UseMutationResult<TradeOffer, Error, OfferStep> {
  return useOfferWrite(
    (step: OfferStep) => json(offersApi.offers[':id'][step].$post({ param: { id } })),
    onDone,
  );
}

export function useProposal(id: string): UseMutationResult<TradeOffer, Error, NewOffer> {
  return useOfferWrite(
    (offer: NewOffer) => json(offersApi.chats[':id'].offers.$post({ param: { id }, json: offer })),
    backToChat,
  );
}

export function useReservation(id: string): UseMutationResult<TradeOffer, Error, Date> {
  return useOfferWrite(
    (meetAt: Date) =>
      json(
        offersApi.offers[':id'].reserve.$post({
          param: { id },
          json: { meetAt: meetAt.toISOString() },
        }),
      ),
    backToChat,
  );
}
