import type { Sticker } from '../catalogs/catalog';
import { findCodes } from './codes';
import { boxFrom, boxOf, contains, distance, offsetFrom, type Box } from './geometry';
import type { Lexicon } from './lexicon';
import { findNames } from './names';
import { inAlbumOrder, placeSlots, type PlacedSlot } from './pages';
import { printKey, liesUnder, type PhotoText } from './photo-text';
import { findPlainNumbers, printAround } from './plain-numbers';
import { SURE } from './reading';
import { DOUBTFUL, looseBack, looseFront, type Clue, type Sighting } from './sighting';

/** What a photo holds, in pixels and copy by copy. */
export interface Survey {
  sightings: Sighting[];
  empty: Set<Sticker>;
  /** The slots in view, when the photo is of an album page. */
  slots: PlacedSlot[];
}

/** An area flatter than this is bare paper, and one less flat than `PICTURE` holds a picture. */
const PAPER = 0.8;
const PICTURE = 0.68;
/** The confidence of a sticker that only the page's layout speaks for. */
const BY_LAYOUT = 0.5;

function doubted<T extends Clue>(clue: T): T {
  return { ...clue, confidence: Math.min(clue.confidence, DOUBTFUL) };
}

/** Whether a label is printed where an empty slot has it, above the name. */
function crowns(label: Box, name: Box): boolean {
  const { along, down } = offsetFrom(name, label);
  const size = Math.max(label.height, name.height);
  return Math.abs(along) < 1.5 * size && -down > size && -down < 11 * size;
}

function middleOf(box: Box): Box {
  return boxFrom(box, 0, -0.05 * box.height, 0.66 * box.width, 0.66 * box.height);
}

/** Without pixels, the line of figures under a name is all that tells a front from its slot. */
function showsPicture(photo: PhotoText, name: Clue, area: Box, onPage: boolean): boolean {
  const captioned = photo.lines.some((line) => liesUnder(name.box, line.box));
  const flatness = photo.flatness?.(middleOf(area));
  if (flatness === undefined) return captioned;
  return flatness < (onPage ? PICTURE : PAPER) || (captioned && !onPage);
}

function judgeSlot(
  photo: PhotoText,
  slot: PlacedSlot,
  names: Clue[],
): Sighting | 'empty' | 'unseen' {
  const { sticker, box, corners } = slot;
  const name = names.find((clue) => clue.sticker === sticker && contains(box, clue.box));
  const flatness = photo.flatness?.(middleOf(box));
  if (flatness !== undefined && flatness >= PAPER) return name ? 'empty' : 'unseen';
  // The layout and a name that agree are two cues, so even a blurred name is enough.
  const confirmed = name && showsPicture(photo, name, box, true);
  const confidence = confirmed ? Math.max(name.confidence, 0.7) : BY_LAYOUT;
  return { sticker, confidence, box, corners, face: 'front', placement: 'stuck' };
}

/** Sorts the print in a photo into backs, fronts, stuck stickers and empty slots. */
export function survey(photo: PhotoText, lexicon: Lexicon): Survey {
  const { lines } = photo;
  const names = findNames(lines, lexicon);
  const found = findCodes(lines, lexicon);
  const plain = findPlainNumbers(lines, lexicon).filter(
    (number) => !found.prefixes.some((prefix) => liesUnder(prefix.box, number.box)),
  );
  const numbers = [...found.codes, ...plain];

  // A back has no name and a front no number: print with both, or with nothing else, is a slot.
  const ordered = inAlbumOrder(numbers);
  const isLabel = (number: Clue): boolean =>
    names.some((name) => name.sticker === number.sticker && crowns(number.box, name.box)) ||
    (ordered.includes(number) && printAround(number.box, lines).length === 0);
  const labels = [...found.labels, ...numbers.filter(isLabel)];
  const isCrowned = (name: Clue): boolean =>
    found.prefixes.some(
      ({ letters, box }) =>
        printKey(name.sticker.number).startsWith(letters) && crowns(box, name.box),
    ) && !showsPicture(photo, name, boxOf(looseFront(name).corners), true);
  const empty = new Set(
    [...labels.filter((label) => label.confidence >= SURE), ...names.filter(isCrowned)].map(
      (clue) => clue.sticker,
    ),
  );

  const placed = placeSlots(labels, names, lexicon.stickers);
  const slots = placed.filter(
    ({ box }) => box.x > 0 && box.y > 0 && box.x < photo.width && box.y < photo.height,
  );
  const stuck: Sighting[] = [];
  for (const slot of slots.filter(({ sticker }) => !empty.has(sticker))) {
    const letters = found.prefixes.some(
      ({ letters, box }) =>
        printKey(slot.sticker.number).startsWith(letters) && contains(slot.box, box),
    );
    const verdict = letters ? 'empty' : judgeSlot(photo, slot, names);
    if (verdict === 'empty') empty.add(slot.sticker);
    else if (verdict !== 'unseen') stuck.push(verdict);
  }

  const onPage = placed.length > 0 || empty.size > 0;
  const inSlots = (clue: Clue): boolean => placed.some(({ box }) => contains(box, clue.box));
  const fronts = names
    .filter((name) => !inSlots(name) && !empty.has(name.sticker))
    .map(looseFront)
    .map((front) =>
      !onPage && showsPicture(photo, front, boxOf(front.corners), false) ? front : doubted(front),
    );
  const isShirtNumber = (number: Clue): boolean =>
    plain.includes(number) && fronts.some((front) => contains(boxOf(front.corners), number.box));
  const backs = numbers
    .filter((number) => !labels.includes(number) && !empty.has(number.sticker))
    .filter((number) => !isShirtNumber(number) && !(onPage && plain.includes(number)))
    .map((number) => looseBack(onPage || ordered.includes(number) ? doubted(number) : number));

  return { sightings: distinct([...stuck, ...fronts, ...backs]), empty, slots };
}

/** Print that was read twice, or repeated on one sticker, is one copy. */
function distinct(sightings: Sighting[]): Sighting[] {
  const kept: Sighting[] = [];
  for (const next of [...sightings].sort((a, b) => b.confidence - a.confidence)) {
    const repeats = kept.some((earlier) =>
      earlier.sticker === next.sticker
        ? distance(earlier.box, next.box) < 0.7 * earlier.box.height
        : earlier.confidence >= SURE &&
          next.placement === 'loose' &&
          contains(earlier.box, next.box),
    );
    if (!repeats) kept.push(next);
  }
  return kept;
}
