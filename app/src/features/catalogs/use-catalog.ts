import type { Catalog, CatalogSummary } from '@sticker-trade/core/catalogs/catalog';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { API_ADDRESS, json, send } from '@/platform/api';

export function catalogQuery(id: string | undefined): UseQueryOptions<Catalog> {
  return {
    queryKey: ['catalog', id],
    queryFn: id
      ? () => json<Catalog>(send(`${API_ADDRESS}/catalogs/${encodeURIComponent(id)}`))
      : skipToken,
    staleTime: 10 * MINUTE,
    meta: { keepOffline: true },
  };
}

/** A catalog, kept on the device and refreshed for the operator's corrections. */
export function useCatalog(id: string | undefined): UseQueryResult<Catalog> {
  return useQuery(catalogQuery(id));
}

export function useCatalogs(): UseQueryResult<CatalogSummary[]> {
  return useQuery({
    queryKey: ['catalogs'],
    queryFn: async () =>
      (await json<{ catalogs: CatalogSummary[] }>(send(`${API_ADDRESS}/catalogs`))).catalogs,
    meta: { keepOffline: true },
  });
}
