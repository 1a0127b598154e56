import { DAY, SECOND } from '@sticker-trade/core/limits/durations';
import { QueryClient } from '@tanstack/react-query';
import { keepQueries, SAVED_QUERIES } from './saved-queries';
import { accountStorage } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keepOffline` saves the data on the device, to be shown at the next start before any request. */
    queryMeta: { keepOffline?: boolean };
    /** `inlineError` tells that the screen shows the failure itself, so no toast does. */
    mutationMeta: { inlineError?: boolean };
  }
}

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

/** Replaces the cache with one account's saved queries, and saves theirs from then on. */
export async function restoreQueries(userId: string): Promise<void> {
  emptyCache();
  stopSaving = await keepQueries(queryClient, accountStorage(userId));
}

export async function forgetQueries(userId: string): Promise<void> {
  emptyCache();
  await accountStorage(userId).clear(SAVED_QUERIES);
}
