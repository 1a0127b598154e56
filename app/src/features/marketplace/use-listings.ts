import type { Listing, ListingPage, ListingSearch } from '@sticker-trade/core/marketplace/listing';
import type { MarketplaceRoutes } from '@sticker-trade/server/features/marketplace/routes';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useInventory } from '@/features/inventory/use-inventory';
import { apiClient, json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { usePages } from '@/platform/use-pages';

export const listingsApi = apiClient<MarketplaceRoutes>().listings;

export function useListings(
  search: Pick<ListingSearch, 'text' | 'missing' | 'mine' | 'stickerId'>,
): UseInfiniteQueryResult<InfiniteData<ListingPage>> {
  return usePages(
    ['listings', search],
    (cursor) => json(listingsApi.$get({ query: { ...search, cursor } })),
    { keepPrevious: true },
  );
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: ['listings', id],
    queryFn: () => json(listingsApi[':id'].$get({ param: { id } })),
  });
}

/** Any step of a listing. Queued taps go first, since the server judges it by the seller's spares. */
export function useListingStep<Input = void>(
  step: (input: Input) => Promise<{ json: () => Promise<Listing> }>,
): UseMutationResult<Listing, Error, Input> {
  const inventory = useInventory();
  return useMutation({
    async mutationFn(input: Input) {
      await inventory.flush();
      return json(step(input));
    },
    onSuccess: (listing) => queryClient.setQueryData(['listings', listing.id], listing),
    onSettled() {
      void inventory.pull();
      void queryClient.invalidateQueries({ queryKey: ['listings'] });
    },
  });
}
