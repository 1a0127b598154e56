import type { SharedList } from '@sticker-trade/core/lists/share-link';
import type { ListRoutes } from '@sticker-trade/server/features/lists/routes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient, json } from '@/platform/api';

export const listsApi = apiClient<ListRoutes>();

export function useSharedList(token: string): UseQueryResult<SharedList> {
  return useQuery({
    queryKey: ['shared-list', token],
    queryFn: () =>
      json(
        listsApi['shared-lists'][':token'].$get({ param: { token: encodeURIComponent(token) } }),
      ),
  });
}
