import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { contains, median, type Box } from '@sticker-trade/core/scan/geometry';
import { lexiconOf } from '@sticker-trade/core/scan/lexicon';
import { readingOf } from '@sticker-trade/core/scan/match';
import { SURE, type Reading } from '@sticker-trade/core/scan/reading';
import { survey, type Survey } from '@sticker-trade/core/scan/survey';
import { detectLines } from './detect-lines';
import { flatnessOf } from './flatness';
import { loadModels } from './models';
import { decode } from '../../../platform/pixels';
import { LEGIBLE, readBoxes } from './read-boxes';
import { createLineReader, type ReadLine } from './read-line';
import { snapOutline } from './snap-outline';

export type PhotoReader = (image: Uint8Array, catalog: Catalog) => Promise<Reading>;

const PHOTO_SIDE = 1600;
/** The longer side at which a photo is first searched for text, and the range of later searches. */
const FIRST_SIDE = 960;
const SMALLEST_SIDE = 480;
const LARGEST_SIDE = 1920;
/** The detector starts to miss lines that it sees lower than this, in pixels. */
const SMALL_TEXT = 17;
/** Bounds the work on a photo of a newspaper. The tallest lines are the ones kept. */
const MOST_BOXES = 400;

function isSure({ sightings, empty }: Survey): boolean {
  return empty.size > 0 || sightings.some((sighting) => sighting.confidence >= SURE);
}

export async function createPhotoReader(): Promise<PhotoReader> {
  const models = await loadModels();
  const readerOf = createLineReader(models);

  return async (image, catalog) => {
    const photo = await decode(image, PHOTO_SIDE);
    const lexicon = lexiconOf(catalog);
    const read = readerOf(photo);
    const photoSide = Math.max(photo.width, photo.height);
    const flatness = (area: Box): number => flatnessOf(photo, area);
    let lines: ReadLine[] = [];

    /** Adds what the detector finds at another size, without reading legible lines again. */
    async function search(side: number): Promise<Survey> {
      const boxes = (await detectLines(models, photo, side / photoSide))
        .filter(
          (box) => !lines.some((line) => line.confidence >= LEGIBLE && contains(line.box, box)),
        )
        .sort((a, b) => b.height - a.height)
        .slice(0, MOST_BOXES);
      lines = [...lines, ...(await readBoxes(read, boxes, lines, lexicon))];
      const found = survey({ width: photo.width, height: photo.height, lines, flatness }, lexicon);
      return found;
    }

    const firstSide = Math.min(FIRST_SIDE, Math.max(photoSide, SMALLEST_SIDE));
    let found = await search(firstSide);
    const printHeight = median(found.sightings.map(({ box }) => box.height));
    const isSmall = (printHeight * firstSide) / photoSide < SMALL_TEXT;
    if (!isSure(found) || isSmall || found.slots.length > 0) {
      found = await search(Math.min(LARGEST_SIDE, 1.75 * firstSide));
    }
    // Blurred print that is large looks sharper from afar.
    if (!isSure(found)) found = await search(0.6 * firstSide);
    const sightings = found.sightings.map((seen) => ({
      ...seen,
      corners: snapOutline(photo, seen),
    }));
    return readingOf({ ...found, sightings }, photo, catalog);
  };
}
