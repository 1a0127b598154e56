import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { PHOTO_SIDE } from '@sticker-trade/core/photos/photo';
import { contains, median, type Box } from '@sticker-trade/core/scan/geometry';
import { lexiconOf } from '@sticker-trade/core/scan/lexicon';
import { readingOf } from '@sticker-trade/core/scan/match';
import { printKey } from '@sticker-trade/core/scan/photo-text';
import { SURE, type Reading } from '@sticker-trade/core/scan/reading';
import { survey, type Survey } from '@sticker-trade/core/scan/survey';
import { decode } from '../../../platform/pixels';
import { detectLines } from './detect-lines';
import { loadModels } from './models';
import { isGuide, LEGIBLE, readBoxes } from './read-boxes';
import { createLineReader, type ReadLine } from './read-line';
import { snapOutline } from './snap-outline';
import { surfaceOf } from './surface';
import { worthReading } from './worth-reading';

export type PhotoReader = (image: Uint8Array, catalog: Catalog) => Promise<Reading>;

/** The longer side at which a photo is first searched for text, unless it is a small photo. */
const FIRST_SIDE = 960;
const SMALLEST_SIDE = 480;
const CLOSER = 1.75;
const FARTHER = 0.5;
/** The detector starts to miss lines that it sees lower than this, in pixels. */
const SMALL_TEXT = 17;
/** Past this angle, in radians, the detector starts to break lines up or run them together. */
const ASKEW = 0.4;
const QUARTER = Math.PI / 2;
const OTHER_WAYS = [QUARTER, QUARTER / 2, -QUARTER / 2];

function isSure({ sightings, empty }: Survey): boolean {
  return empty.size > 0 || sightings.some((sighting) => sighting.confidence >= SURE);
}

/** The direction in which most of the print runs. */
function mainAngle(lines: ReadLine[]): number {
  const support = ({ box }: ReadLine): number =>
    lines
      .filter((line) => Math.cos(line.box.angle - box.angle) > Math.cos(ASKEW / 2))
      .reduce((sum, line) => sum + line.confidence ** 4 * line.text.length, 0);
  const angle =
    lines.map((line) => ({ line, support: support(line) })).sort((a, b) => b.support - a.support)[0]
      ?.line.box.angle ?? 0;
  return Math.cos(angle) < Math.cos(ASKEW) ? angle : 0;
}

function isWithin(inner: Box, outer: Box): boolean {
  return contains(outer, inner) && inner.width < 1.2 * outer.width;
}

/** Whether a closer search may find more: in a slot that is still open, or in print this small. */
function leavesDoubt(found: Survey, scale: number): boolean {
  const sure = found.sightings.filter((sighting) => sighting.confidence >= SURE);
  if (found.slots.length > 0) return sure.length + found.empty.size < found.slots.length;
  return median(sure.map(({ box }) => box.height)) * scale < SMALL_TEXT;
}

/** Whether fronts lie every which way, so that others may lie at angles not yet searched. */
function isScattered({ sightings }: Survey): boolean {
  const angles = sightings
    .filter(
      (seen) => seen.confidence >= SURE && seen.face === 'front' && seen.placement === 'loose',
    )
    .map(({ box }) => box.angle);
  return angles.some((a) => angles.some((b) => Math.cos(a - b) < Math.cos(1.5 * ASKEW)));
}

export async function createPhotoReader(): Promise<PhotoReader> {
  const models = await loadModels();
  const readerOf = createLineReader(models);

  return async (image, catalog) => {
    const photo = await decode(image, PHOTO_SIDE);
    const lexicon = lexiconOf(catalog);
    const read = readerOf(photo);
    let lines: ReadLine[] = [];
    const surface = surfaceOf(photo);

    /** Adds what the detector finds at another size, without reading legible lines again. */
    async function addLines(scale: number, angle: number): Promise<void> {
      const boxes = worthReading(await detectLines(models, photo, scale, angle)).filter(
        (box) => !lines.some((line) => line.confidence >= LEGIBLE && isWithin(box, line.box)),
      );
      const added = await readBoxes(read, boxes, lines, lexicon);
      // A piece of a line can spell another sticker, as MEX 1 is a piece of MEX 19.
      const isPiece = (piece: ReadLine): boolean =>
        added.some(
          (line) =>
            line.confidence >= LEGIBLE &&
            isWithin(piece.box, line.box) &&
            line.box.height < 1.5 * piece.box.height &&
            printKey(line.text).length > printKey(piece.text).length,
        );
      lines = [...lines.filter((line) => !isPiece(line)), ...added];
    }

    async function search(scale: number): Promise<Survey> {
      const angle = mainAngle(lines.filter(isGuide));
      await addLines(scale, angle);
      const truer = mainAngle(lines);
      if (Math.cos(truer - angle) < Math.cos(ASKEW)) await addLines(scale, truer);
      return survey({ ...photo, lines, surface }, lexicon);
    }

    async function searchTurned(scale: number, turns: number[]): Promise<Survey> {
      const angle = mainAngle(lines);
      for (const turn of turns) await addLines(scale, angle + turn);
      return survey({ ...photo, lines, surface }, lexicon);
    }

    const side = Math.max(photo.width, photo.height);
    const scale = Math.min(FIRST_SIDE, Math.max(side, SMALLEST_SIDE)) / side;
    let found = await search(scale);

    // From afar, blurred print looks sharp and a large lone digit looks like text.
    const hasPlainNumbers = lexicon.plainNumbers.size > lexicon.codes.length;
    if (!isSure(found) || hasPlainNumbers) found = await search(FARTHER * scale);
    const closest = leavesDoubt(found, scale) ? CLOSER * scale : scale;
    if (closest > scale) found = await search(closest);
    if (!isSure(found)) found = await searchTurned(scale, [QUARTER]);
    if (isScattered(found)) found = await searchTurned(closest, OTHER_WAYS);

    const sightings = found.sightings.map((seen) => ({
      ...seen,
      corners: snapOutline(photo, seen),
    }));
    return readingOf({ ...found, sightings }, photo, catalog);
  };
}
