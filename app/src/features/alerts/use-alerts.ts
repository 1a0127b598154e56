import type { AlertPage, Holders } from '@sticker-trade/core/alerts/alert';
import { SECOND } from '@sticker-trade/core/limits/durations';
import type { AlertRoutes } from '@sticker-trade/server/features/alerts/routes';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMe } from '@/features/accounts/use-me';
import { apiClient, json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

export const api = apiClient<AlertRoutes>();

const POLL_MS = 30 * SECOND;
const LATEST = ['alerts', 'latest'];

/** The newest page, polled while the app is in the foreground. */
export function useLatestAlerts(): UseQueryResult<AlertPage> {
  const { adult } = useMe();
  return useQuery({
    queryKey: LATEST,
    queryFn: () => json(api.alerts.$get({ query: {} })),
    enabled: adult,
    refetchInterval: POLL_MS,
  });
}

export function useAlertPages(): UseInfiniteQueryResult<AlertPage[]> {
  return useInfiniteQuery({
    queryKey: ['alerts', 'pages'],
    queryFn: ({ pageParam }) => json(api.alerts.$get({ query: { before: pageParam?.toString() } })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages,
    staleTime: 0,
    refetchInterval: POLL_MS,
    meta: { keepOffline: true },
  });
}

export async function markAlertsRead(upTo: number): Promise<void> {
  await json(api.alerts.read.$post({ json: { upTo } }));
  await queryClient.invalidateQueries({ queryKey: LATEST });
}

export function useHolderPages(id: string): UseInfiniteQueryResult<Holders[]> {
  return useInfiniteQuery({
    queryKey: ['alerts', 'holders', id],
    queryFn: ({ pageParam }) =>
      json(
        api.stickers[':id'].holders.$get({
          param: { id: encodeURIComponent(id) },
          query: { offset: String(pageParam) },
        }),
      ),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages,
    staleTime: 0,
  });
}
