import { DAY, SECOND } from '@sticker-trade/core/limits/durations';
import { dehydrate, hydrate, QueryClient, type DehydratedState } from '@tanstack/react-query';
import { accountStorage } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keepOffline` saves the data on the device, to be shown at the next start before any request. */
    queryMeta: { keepOffline?: boolean };
    /** `inlineError` tells that the screen shows the failure itself, so no toast does. */
    mutationMeta: { inlineError?: boolean };
  }
}

const PREFIX = 'query/';

/** Retries belong to the transport, which keeps a write's idempotency key across them. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 2 * SECOND, gcTime: 7 * DAY },
    // A write fails at once when offline, rather than fire by surprise later.
    mutations: { networkMode: 'always' },
  },
});

let stopSaving: (() => void) | undefined;

function emptyCache(): void {
  stopSaving?.();
  queryClient.clear();
}

/**
 * Replaces the cache with one account's saved queries, and saves theirs from then on. Each is saved
 * alone, so that a small change never rewrites a whole catalog.
 */
export async function restoreQueries(userId: string): Promise<void> {
  emptyCache();
  const storage = accountStorage(userId);
  for (const [, saved] of await storage.entries(PREFIX)) {
    hydrate(queryClient, JSON.parse(saved) as DehydratedState);
  }
  // What was saved is shown at once, but is never taken for fresh.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!event.query.meta?.keepOffline) return;
    const state = dehydrate(queryClient, {
      shouldDehydrateQuery: (query) => query === event.query,
      shouldDehydrateMutation: () => false,
    });
    storage.setItem(PREFIX + event.query.queryHash, JSON.stringify(state)).catch(console.warn);
  });
}

export async function forgetQueries(userId: string): Promise<void> {
  emptyCache();
  await accountStorage(userId).clear(PREFIX);
}
