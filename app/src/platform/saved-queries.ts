import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import type { Storage } from './storage';

export const SAVED_QUERIES = 'query/';

/**
 * In characters. Browsers give a site about 5 MB, and Android 6 MB with at most 2 MB in one value.
 * Copies of the server's data keep to this share, so that they never leave a tap without room.
 */
export const SAVED_QUERIES_ROOM = 1_500_000;

/**
 * Fills the cache from storage, and saves `keepOffline` queries until the returned function is
 * called. Each is saved alone, so that a small change never rewrites a whole catalog.
 */
export async function keepQueries(client: QueryClient, storage: Storage): Promise<() => void> {
  const cache = client.getQueryCache();
  const sizes = new Map<string, number>();
  for (const [key, text] of await storage.entries(SAVED_QUERIES)) {
    hydrate(client, JSON.parse(text) as DehydratedState);
    sizes.set(key.slice(SAVED_QUERIES.length), text.length);
  }
  // What was saved is shown at once, but is never taken for fresh.
  await client.invalidateQueries({ refetchType: 'none' });

  /** What a screen is using stays first, and then what was fetched last. */
  function beyondRoom(): string[] {
    const inUse = (hash: string): number => Number(cache.get(hash)?.isActive() ?? false);
    const fetchedAt = (hash: string): number => cache.get(hash)?.state.dataUpdatedAt ?? 0;
    let room = SAVED_QUERIES_ROOM;
    return [...sizes]
      .sort(([a], [b]) => inUse(b) - inUse(a) || fetchedAt(b) - fetchedAt(a))
      .flatMap(([hash, size]) => {
        if (size > room) return hash;
        room -= size;
        return [];
      });
  }

  async function save(query: Query): Promise<void> {
    const text = JSON.stringify(
      dehydrate(client, {
        shouldDehydrateQuery: (other) => other === query,
        shouldDehydrateMutation: () => false,
      }),
    );
    sizes.set(query.queryHash, text.length);
    const dropped = beyondRoom();
    for (const hash of dropped) sizes.delete(hash);
    await Promise.all([
      storage.removeItems(dropped.map((hash) => SAVED_QUERIES + hash)),
      sizes.has(query.queryHash) && storage.setItem(SAVED_QUERIES + query.queryHash, text),
    ]);
  }

  return cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.meta?.keepOffline) save(event.query as Query).catch(console.warn);
  });
}
