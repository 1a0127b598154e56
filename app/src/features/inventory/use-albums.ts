import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Album } from '@sticker-trade/core/inventory/albums';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMe } from '@/features/accounts/use-me';
import { useCatalog } from '@/features/catalogs/use-catalog';
import { json } from '@/platform/api';
import { useAlbumPreferences } from './album-preferences';
import { inventoryApi } from './inventory-api';
import { useInventoryState, useInventoryStore } from './use-inventory';

export const ALBUMS_KEY = ['albums'];

/** All of the person's albums. Which are read-only follows the plan at once, with no request. */
export function useAlbums(): UseQueryResult<Album[]> {
  const { plan } = useMe();
  return useQuery({
    queryKey: ALBUMS_KEY,
    queryFn: async () => (await json(inventoryApi.albums.$get())).albums,
    select: (albums) =>
      albums.map((album) => ({
        ...album,
        readOnly: plan === 'free' && album.active && !album.kept,
      })),
    staleTime: MINUTE,
    meta: { keepOffline: true },
  });
}

/** Keeps an album in step with the server while it is on some screen. */
export function useAlbumSync(albumId: string | undefined): UseQueryResult<null> {
  const store = useInventoryStore();
  return useQuery({
    queryKey: ['inventory', albumId],
    queryFn: albumId ? () => store.sync(albumId).then(() => null) : skipToken,
    refetchInterval: MINUTE,
    notifyOnChangeProps: ['error'],
  });
}

export interface OpenAlbum {
  album: Album;
  catalog: Catalog;
}

interface CurrentAlbum extends Partial<OpenAlbum> {
  /** For `QueryView`. Its data is null when the person has no active album. */
  query: Pick<UseQueryResult, 'error' | 'isStale' | 'isFetching' | 'isEnabled'> & {
    data: OpenAlbum | null | undefined;
    refetch: () => Promise<unknown>;
  };
}

/** The album on the Album tab. It is given only once its catalog and its counts are on the device. */
export function useCurrentAlbum(): CurrentAlbum {
  const albums = useAlbums();
  const chosenId = useAlbumPreferences(({ albumId }) => albumId);
  const active = albums.data?.filter((album) => album.active);
  const album = active?.find(({ id }) => id === chosenId) ?? active?.find(({ kept }) => kept);
  const catalog = useCatalog(album?.catalogId);
  const sync = useAlbumSync(album?.id);
  const counted = useInventoryState((state) => state.albums.has(album?.id ?? ''));

  const open = useMemo(
    () => (album && catalog.data && counted ? { album, catalog: catalog.data } : undefined),
    [album, catalog.data, counted],
  );
  const parts = album ? [albums, catalog, sync] : [albums];
  return {
    ...open,
    query: {
      data: active && !album ? null : open,
      error: parts.find(({ error }) => error)?.error ?? null,
      isEnabled: true,
      isStale: true,
      isFetching: false,
      refetch: () =>
        Promise.all(
          parts
            .filter((part) => part === sync || part.isStale)
            .map((part) => part.refetch({ cancelRefetch: false })),
        ),
    },
  };
}
