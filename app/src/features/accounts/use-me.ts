import type { Me, ProfileChange } from '@sticker-trade/core/accounts/profile';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { queryOptions, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { accountsApi } from './accounts-api';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: (): Promise<Me> => json(accountsApi.me.$get()),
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

export async function saveMe(change: ProfileChange): Promise<Me> {
  const me = await json(accountsApi.me.$patch({ json: change }));
  // Who is near, and who may be seen at all, follow from these two.
  if (change.zoneId !== undefined || change.adult !== undefined) {
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  }
  // A read still on its way could be older than this reply.
  await queryClient.cancelQueries({ queryKey: meQuery.queryKey });
  queryClient.setQueryData(meQuery.queryKey, me);
  return me;
}

export function useUpdateMe(): UseMutationResult<Me, Error, ProfileChange> {
  return useMutation({ mutationFn: saveMe, scope: { id: 'me' } });
}
