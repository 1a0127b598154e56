import { passesFilter, type Filter } from '@sticker-trade/core/inventory/filters';
import { stickerSearch } from '@sticker-trade/core/inventory/search';
import { groupBySection, type SectionGroup } from '@sticker-trade/core/inventory/sections';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { NO_COPIES } from './inventory-store';
import type { OpenAlbum } from './use-albums';
import { useInventoryState, useInventoryStore } from './use-inventory';

/**
 * What the grid shows. The filter looks at the counts as they were when it was chosen, so a tapped
 * cell stays where it is. It looks again when the person returns, or a sync brings a change.
 */
export function useShownGroups(
  { album, catalog }: OpenAlbum,
  filter: Filter,
  query: string | undefined,
): SectionGroup[] {
  const store = useInventoryStore();
  const arrivals = useInventoryState((state) => state.arrivals);
  const moment = [filter, query, arrivals, useIsFocused()].join('/');
  const [seen, setSeen] = useState({ moment, collection: store.collection(album.id) });
  if (seen.moment !== moment) setSeen({ moment, collection: store.collection(album.id) });
  const collection = filter === 'all' ? NO_COPIES : seen.collection;

  const searching = query !== undefined;
  const search = useMemo(() => searching && stickerSearch(catalog), [catalog, searching]);
  return useMemo(() => {
    const found = search && query ? search(query) : catalog.stickers;
    const passing = found.filter(({ id }) => passesFilter(filter, collection.get(id) ?? 0));
    return groupBySection(catalog, passing);
  }, [catalog, collection, filter, query, search]);
}
