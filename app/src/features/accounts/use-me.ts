import type { Me, ProfileChange } from '@sticker-trade/core/accounts/profile';
import { queryOptions, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { API_ADDRESS, json, send } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { MINUTE } from '@sticker-trade/core/limits/durations';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => json<Me>(send(`${API_ADDRESS}/me`)),
  staleTime: MINUTE,
  meta: { keepOffline: true },
});

/** The signed-in person. The route guard shows no screen until this is known. */
export function useMe(): Me {
  const { data } = useQuery(meQuery);
  // Signing out empties the cache a moment before the screens unmount.
  const [first] = useState(data);
  const me = data ?? first;
  if (!me) throw new Error('useMe is only for screens behind the route guard');
  return me;
}

/** Call after anything that changes the plan, the quota or the reputation. */
export function refreshMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
}

export function useUpdateMe(): UseMutationResult<Me, Error, ProfileChange> {
  return useMutation({
    mutationFn: (change) => json<Me>(send(`${API_ADDRESS}/me`, { method: 'PATCH', json: change })),
    scope: { id: 'me' },
    onSuccess: async (me, change) => {
      await queryClient.cancelQueries({ queryKey: meQuery.queryKey });
      queryClient.setQueryData(meQuery.queryKey, me);
      // Who is near, and who may be seen at all, follow from these two.
      if (change.zoneId !== undefined || change.adult !== undefined)
        void queryClient.invalidateQueries();
    },
  });
}
