import type {
  CollectorDetail,
  MatchFilters,
  MatchOrder,
  MatchPage,
} from '@sticker-trade/core/matches/wire';
import type { MatchRoutes } from '@sticker-trade/server/features/matches/routes';
import {
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useInventory } from '@/features/inventory/use-inventory';
import { apiClient, json } from '@/platform/api';
import { usePages } from '@/platform/use-pages';

const api = apiClient<MatchRoutes>();

export interface MatchSearch extends MatchFilters {
  radiusKm: number;
  sort: MatchOrder;
}

/** Sends waiting taps first, so that counts include them. Their failure has its own notice. */
function useSettled(): () => Promise<void> {
  const inventory = useInventory();
  return () => inventory.flush().catch(() => undefined);
}

export function useMatches(search: MatchSearch): UseInfiniteQueryResult<InfiniteData<MatchPage>> {
  const settled = useSettled();
  const query = Object.fromEntries(
    Object.entries(search).flatMap(([name, value]) => (value ? [[name, String(value)]] : [])),
  );
  return usePages(['matches', query], async (cursor): Promise<MatchPage> => {
    await settled();
    return json(api.matches.$get({ query: { ...query, cursor } }));
  });
}

export function useCollector(id: string): UseQueryResult<CollectorDetail> {
  const settled = useSettled();
  return useQuery({
    queryKey: ['matches', 'collector', id],
    queryFn: async (): Promise<CollectorDetail> => {
      await settled();
      return json(api.collectors[':id'].$get({ param: { id: encodeURIComponent(id) } }));
    },
  });
}
