import type { Catalog } from '../catalogs/catalog';
import { boxOf, clamp, mapQuad } from './geometry';
import { lexiconOf } from './lexicon';
import type { PhotoText } from './photo-text';
import { SURE, type Copy, type Reading } from './reading';
import type { Sighting } from './sighting';
import { survey, type Survey } from './survey';

type Size = Pick<PhotoText, 'width' | 'height'>;

function copyOf({ corners, face, placement }: Sighting, { width, height }: Size): Copy {
  const degrees = Math.round((-boxOf(corners).angle * 180) / Math.PI);
  return {
    outline: mapQuad(corners, ({ x, y }) => ({
      x: Math.round(clamp(x / width, 0, 1) * 1e4) / 1e4,
      y: Math.round(clamp(y / height, 0, 1) * 1e4) / 1e4,
    })),
    rotation: (degrees + 360) % 360,
    face,
    placement,
  };
}

/** Gathers copies by sticker. A doubtful copy never raises the count of a sure result. */
export function readingOf({ sightings, empty }: Survey, size: Size, catalog: Catalog): Reading {
  const results = catalog.stickers.flatMap((sticker) => {
    const seen = sightings.filter((sighting) => sighting.sticker === sticker);
    if (seen.length === 0) return [];
    const confidence = Math.max(...seen.map((sighting) => sighting.confidence));
    const copies = seen
      .filter((sighting) => confidence < SURE || sighting.confidence >= SURE)
      .map((sighting) => copyOf(sighting, size));
    return [{ stickerId: sticker.id, confidence: Math.floor(confidence * 100) / 100, copies }];
  });
  const emptySlots = catalog.stickers.filter((sticker) => empty.has(sticker)).map(({ id }) => id);
  return { results, emptySlots };
}

/** The stickers and empty slots that the lines of a photo name. */
export function matchLines(photo: PhotoText, catalog: Catalog): Reading {
  return readingOf(survey(photo, lexiconOf(catalog)), photo, catalog);
}
