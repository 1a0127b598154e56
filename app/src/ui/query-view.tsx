import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useOnline } from '@/platform/online';
import { ErrorState, LoadingState, OfflineState } from './states';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isStale' | 'isFetching' | 'isEnabled'> & {
    refetch: () => Promise<unknown>;
  };
  /** Shows "You're offline" even over data from earlier, which would mislead. */
  needsNetwork?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading, offline or error state. It refreshes on coming back to the screen. */
export function QueryView<Data>({
  query,
  needsNetwork,
  children,
}: QueryViewProps<Data>): ReactNode {
  const online = useOnline();
  const focused = useIsFocused();
  const refresh = useEffectEvent(() => {
    if (query.isEnabled && query.isStale && !query.isFetching) void query.refetch();
  });
  useEffect(() => {
    if (focused) refresh();
  }, [focused]);

  if (!online && (needsNetwork || query.data === undefined)) return <OfflineState />;
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <LoadingState />;
}
