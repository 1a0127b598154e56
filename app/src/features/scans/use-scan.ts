import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { CopiesChange } from '@sticker-trade/core/inventory/copies';
import { matchLines } from '@sticker-trade/core/scan/match';
import type { Reading } from '@sticker-trade/core/scan/reading';
import type { Choice, Scan } from '@sticker-trade/core/scan/scan';
import type { ScanRoutes } from '@sticker-trade/server/features/scans/routes';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshMe } from '@/features/accounts/use-me';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useInventory } from '@/features/inventory/use-inventory';
import { uploadPhoto } from '@/features/photos/upload-photo';
import { useUploadQueue, type UploadQueue } from '@/features/photos/use-upload-queue';
import { apiClient, json, refusalOf } from '@/platform/api';
import type { LocalPhoto } from '@/platform/local-photo';
import { queryClient } from '@/platform/query-client';
import { readText } from '@/platform/text-reader';

const api = apiClient<ScanRoutes>();

export interface ShownScan extends Scan {
  /** The photo as this device has it, which spares a download. */
  local?: LocalPhoto;
  /** Only the phone has read it so far. */
  fromDevice?: boolean;
}

async function show(albumId: string, scan: ShownScan | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['scan', albumId] });
  queryClient.setQueryData(['scan', albumId], scan);
}

/** The scan under review. One that was left unconfirmed comes back, also after a restart. */
export function useShownScan(albumId: string): UseQueryResult<ShownScan | null> {
  return useQuery({
    queryKey: ['scan', albumId],
    queryFn: async () => (await json(api.albums[':id'].scan.$get({ param: { id: albumId } }))).scan,
    staleTime: Infinity,
    refetchOnMount: 'always',
  });
}

async function readOnDevice(photo: LocalPhoto, catalog: Catalog): Promise<Reading | undefined> {
  const text = await readText(photo);
  return text && matchLines(text, catalog);
}

function report({ id, results, emptySlots }: Scan): Promise<unknown> {
  return api.scan[':id'].reading.$put({ param: { id }, json: { results, emptySlots } });
}

/** Takes the quota, shows the phone's own reading at once, and lets the server's complete it. */
export function useScanQueue({ album, catalog }: OpenAlbum): UploadQueue {
  return useUploadQueue(`scan:${album.id}`, async (attempt) => {
    const local = attempt.photo;
    try {
      const start = { albumId: album.id, photoKey: attempt.photoId };
      const { id } = await json(api.scan.$post({ json: start }));
      const reading = await readOnDevice(local, catalog);
      if (reading?.results.length) {
        const scan = { id, ...reading, photo: null, local, fromDevice: true };
        await show(album.id, scan);
        await report(scan);
      }
      const scan = await uploadPhoto<Scan>(attempt, 'PUT', `/scan/${id}/photo`);
      await show(album.id, { ...scan, local });
    } finally {
      void refreshMe();
    }
  });
}

/** With no choices, it discards the scan. */
export function useConfirmScan(
  albumId: string,
  scan: ShownScan,
): UseMutationResult<CopiesChange[], Error, Choice[]> {
  const inventory = useInventory();
  return useMutation({
    async mutationFn(choices) {
      await inventory.flush();
      if (scan.fromDevice) await report(scan);
      const confirmation = { param: { id: scan.id }, json: { choices } };
      const { changes } = await json(api.scan[':id'].confirm.$post(confirmation));
      return changes.filter(({ before, after }) => before !== after);
    },
    async onSettled(_, error) {
      // A scan that has closed may have been confirmed by a request whose reply was lost.
      if (error && !refusalOf(error, 'scan-closed')) return;
      void queryClient.invalidateQueries({ queryKey: ['sticker-photos', albumId] });
      await inventory.pull();
      await show(albumId, null);
    },
  });
}
