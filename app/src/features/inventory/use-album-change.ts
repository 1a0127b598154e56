import type { Album, NewAlbum } from '@sticker-trade/core/inventory/albums';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { inventoryApi } from './inventory-api';
import { ALBUMS_KEY } from './use-albums';
import { useInventory } from './use-inventory';

export type AlbumChange =
  ({ kind: 'start' } & NewAlbum) | { kind: 'put-aside' | 'keep'; id: string };

export function useAlbumChange(): UseMutationResult<Album, Error, AlbumChange> {
  const { flush } = useInventory();
  const { albums } = inventoryApi;
  return useMutation({
    mutationFn: async (change) => {
      await flush();
      return change.kind === 'start'
        ? json(albums.$post({ json: { catalogId: change.catalogId, replace: change.replace } }))
        : json(albums[':id'][change.kind].$post({ param: { id: change.id } }));
    },
    onSuccess: async () => {
      // Matches, the plan and the market all follow from which albums are active.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      await queryClient.refetchQueries({ queryKey: ALBUMS_KEY });
    },
  });
}
