import { inArray } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { PHOTO_SIDE } from '@sticker-trade/core/photos/photo';
import {
  bestCopy,
  copiesAfterScan,
  mayReplace,
  seenIn,
} from '@sticker-trade/core/scan/confirmation';
import type { Copy, FoundSticker } from '@sticker-trade/core/scan/reading';
import type { Choice, ConfirmedScan } from '@sticker-trade/core/scan/scan';
import { toJpeg } from '../features/photos/encode-photo';
import { media } from '../features/photos/schema';
import {
  deletePhotos,
  draftOf,
  recordPhotos,
  withFiles,
  type Draft,
} from '../features/photos/store';
import { cropSticker } from '../features/scans/crop';
import {
  catalogOfScan,
  lockScan,
  ownScan,
  requireStickers,
  requireWritableAlbum,
  updateScan,
  type StoredScan,
} from '../features/scans/scans';
import { photosIn, placePhotos } from '../features/scans/sticker-photos';
import type { Caller, Commit } from '../platform/context';
import { decode } from '../platform/pixels';
import { changeCopies } from './change-copies';

type Crop = Draft & { stickerId: string; face: Copy['face'] };

/** Applies the choices once, and keeps each chosen sticker's crop. Results left out are rejected. */
export async function confirmScan(
  caller: Caller,
  commit: Commit<ConfirmedScan>,
  id: string,
  choices: readonly Choice[],
): Promise<ConfirmedScan> {
  const crops = await cropsOf(caller, await ownScan(caller, id), choices);
  return withFiles(caller, crops, () =>
    commit(async (locked) => {
      const scan = await lockScan(locked, id);
      if (scan.status !== 'read') refuse({ code: 'scan-closed' });
      if (choices.length > 0) await requireWritableAlbum(locked, scan.albumId);
      const chosen = new Map(choices.map((choice) => [choice.stickerId, choice]));
      const stickerIds = [...chosen.keys()];
      requireStickers(await catalogOfScan(locked, scan), stickerIds);

      await updateScan(locked, id, { status: 'confirmed' });
      await keepCrops(locked, scan.albumId, crops);
      const changes = await changeCopies(locked, locked.userId, stickerIds, (copies, stickerId) => {
        const choice = chosen.get(stickerId);
        if (!choice) return copies;
        return choice.copies ?? copiesAfterScan(copies, choice.as, seenIn(resultsOf(scan, choice)));
      });
      return { changes };
    }),
  );
}

function resultsOf({ reading }: StoredScan, choice: Choice): FoundSticker[] {
  const readAs = new Set(choice.readAs ?? [choice.stickerId]);
  return reading.results.filter(({ stickerId }) => readAs.has(stickerId));
}

async function cropsOf(
  caller: Caller,
  scan: StoredScan,
  choices: readonly Choice[],
): Promise<Crop[]> {
  if (scan.status !== 'read' || !scan.photo || choices.length === 0) return [];
  const jpeg = await caller.files.get(scan.photo.path);
  if (!jpeg) return [];
  const pixels = await decode(jpeg, PHOTO_SIDE);
  const crops: Crop[] = [];
  for (const choice of choices) {
    const copy = bestCopy(resultsOf(scan, choice));
    if (!copy) continue;
    const crop = await toJpeg(cropSticker(pixels, copy.outline));
    const draft = draftOf(caller, { purpose: 'scan' }, crop);
    crops.push({ ...draft, stickerId: choice.stickerId, face: copy.face });
  }
  return crops;
}

async function keepCrops(caller: Caller, albumId: string, crops: readonly Crop[]): Promise<void> {
  const placed = await photosIn(caller, albumId);
  const kept = crops.filter(({ stickerId, face }) => mayReplace(face, placed.get(stickerId)?.face));
  const replaced = kept.flatMap(({ stickerId }) => placed.get(stickerId)?.mediaId ?? []);
  await deletePhotos(caller, inArray(media.id, replaced));
  await recordPhotos(caller, kept);
  await placePhotos(
    caller,
    kept.map(({ stickerId, face, row }) => ({ albumId, stickerId, face, mediaId: row.id })),
  );
}
