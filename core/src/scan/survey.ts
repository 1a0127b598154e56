import type { Sticker } from '../catalogs/catalog';
import { findCodes } from './codes';
import { boxOf, contains, distance } from './geometry';
import type { Lexicon } from './lexicon';
import { findNames } from './names';
import { inAlbumOrder, type PlacedSlot } from './pages';
import { type PhotoText } from './photo-text';
import { findPlainNumbers, printAround } from './plain-numbers';
import { SURE } from './reading';
import { DOUBTFUL, looseBack, looseFront, type Clue, type Sighting } from './sighting';
import { crowns, isOnFront, judgePage } from './slots';

/** What a photo holds, in pixels and copy by copy. */
export interface Survey {
  sightings: Sighting[];
  empty: Set<Sticker>;
  /** The slots in view, when the photo is of an album page. */
  slots: PlacedSlot[];
}

/** A page prints team codes beside flags and fixtures, so a back lying on it must be this clear. */
const CLEAR = 0.95;

function doubted<T extends Clue>(clue: T): T {
  return { ...clue, confidence: Math.min(clue.confidence, DOUBTFUL) };
}

/** Sorts the print in a photo into backs, fronts, stuck stickers and empty slots. */
export function survey(photo: PhotoText, lexicon: Lexicon): Survey {
  const names = findNames(photo.lines, lexicon);
  const { codes, labels, prefixes } = findCodes(photo.lines, lexicon);
  const plain = findPlainNumbers(photo, lexicon);
  const numbers = [...codes, ...plain];
  const ordered = inAlbumOrder(numbers);

  // A back has no name and a front no number. A number above its own name is a slot's label, and
  // so are numbers in album order with no other print.
  const isLabel = (number: Clue): boolean =>
    names.some((name) => name.sticker === number.sticker && crowns(number.box, name.box)) ||
    (ordered.includes(number) && printAround(number.box, photo.lines).length === 0);
  const oneLineLabels = numbers.filter(isLabel).map((label) => ({ ...label, confidence: SURE }));
  const page = judgePage(
    photo,
    { names, prefixes, labels: [...labels, ...oneLineLabels] },
    lexicon,
  );
  const { empty, slots } = page;
  const onPage = slots.length > 0 || empty.size > 0;

  const fronts = names
    .filter((name) => !empty.has(name.sticker) && !slots.some(({ box }) => contains(box, name.box)))
    .map(looseFront)
    .map((front) => (!onPage && isOnFront(photo, front) ? front : doubted(front)));
  const known = [...fronts, ...codes.map(looseBack)].map(({ corners }) => boxOf(corners));
  const mayBeBack = (number: Clue): boolean =>
    plain.includes(number)
      ? !onPage && !known.some((sticker) => contains(sticker, number.box))
      : !onPage || number.confidence >= CLEAR;
  const backs = numbers
    .filter((number) => !empty.has(number.sticker) && mayBeBack(number))
    .map((number) => looseBack(onPage || ordered.includes(number) ? doubted(number) : number));

  return { sightings: distinct([...page.stuck, ...fronts, ...backs]), empty, slots };
}

/** Two copies print alike, so print of another size on the same sticker is not a second one. */
function isSameCopy(a: Sighting, b: Sighting): boolean {
  const [small, large] = a.box.width < b.box.width ? [a, b] : [b, a];
  const isEcho =
    large.box.width > 1.5 * small.box.width && contains(boxOf(large.corners), small.box);
  return isEcho || distance(a.box, b.box) < 0.7 * a.box.height || contains(large.box, small.box);
}

/** Print that was read twice is one copy. */
function distinct(sightings: Sighting[]): Sighting[] {
  const kept: Sighting[] = [];
  for (const next of [...sightings].sort((a, b) => b.confidence - a.confidence)) {
    const repeats = kept.some((earlier) =>
      earlier.sticker === next.sticker
        ? isSameCopy(earlier, next)
        : earlier.confidence >= SURE &&
          next.placement === 'loose' &&
          contains(earlier.box, next.box),
    );
    if (!repeats) kept.push(next);
  }
  return kept;
}
