// An empty slot prints a sticker's number and name too. Nothing here calls a sticker stuck at 0.6
// or more unless its name was read where the layout puts it, on something that is not bare paper.
import type { Sticker } from '../catalogs/catalog';
import type { CodeClues } from './codes';
import { boxFrom, boxOf, contains, offsetFrom, type Box } from './geometry';
import type { Lexicon } from './lexicon';
import { placeSlots, type PlacedSlot } from './pages';
import { liesUnder, printKey, type PhotoText } from './photo-text';
import { SURE } from './reading';
import { looseFront, type Clue, type Sighting } from './sighting';

interface PageClues extends Pick<CodeClues, 'labels' | 'prefixes'> {
  names: Clue[];
}

export interface JudgedPage {
  slots: PlacedSlot[];
  stuck: Sighting[];
  empty: Set<Sticker>;
}

/** Steps of flatness: surely bare paper, probably paper, and below the last surely a picture. */
const BARE = 0.88;
const PAPER = 0.82;
const PICTURE = 0.68;
/** The confidence of a sticker that only the layout speaks for, and the least when a name agrees. */
const BY_LAYOUT = 0.5;
const BY_LAYOUT_AND_NAME = 0.7;

/** Whether a label is printed where an empty slot has it, above the name. */
export function crowns(label: Box, name: Box): boolean {
  const { along, down } = offsetFrom(name, label);
  const size = Math.max(label.height, name.height);
  return Math.abs(along) < 1.5 * size && -down > size && -down < 11 * size;
}

function flatnessWithin(photo: PhotoText, box: Box): number | undefined {
  return photo.surface?.flatness(
    boxFrom(box, 0, -0.05 * box.height, 0.66 * box.width, 0.66 * box.height),
  );
}

function frontAround(name: Clue): Box {
  return boxOf(looseFront(name).corners);
}

/** A front prints a line of figures or a club under the name, and its slot does not. */
function isCaptioned({ lines }: PhotoText, name: Clue): boolean {
  return lines.some((line) => printKey(line.text).length >= 4 && liesUnder(name.box, line.box));
}

/** A hand over an empty slot looks like a picture too, but leaves the name on open paper. */
function isOnPicture(photo: PhotoText, name: Clue, area: Box): boolean {
  const flatness = flatnessWithin(photo, area);
  if (flatness === undefined) return isCaptioned(photo, name);
  return flatness < PICTURE && !photo.surface?.isOnOpenPaper(name.box);
}

/** Whether a name that is on no page belongs to a sticker. */
export function isOnFront(photo: PhotoText, name: Clue): boolean {
  if (isCaptioned(photo, name)) return true;
  const flatness = flatnessWithin(photo, frontAround(name)) ?? 1;
  return flatness < PAPER && !photo.surface?.isOnOpenPaper(name.box);
}

function prefixesOf(sticker: Sticker, { prefixes }: PageClues): Box[] {
  const key = printKey(sticker.number);
  return prefixes.filter(({ letters }) => key.startsWith(letters)).map(({ box }) => box);
}

function namesEmptySlot(photo: PhotoText, name: Clue, clues: PageClues): boolean {
  const area = frontAround(name);
  if (prefixesOf(name.sticker, clues).some((letters) => crowns(letters, name.box))) {
    return !isOnPicture(photo, name, area);
  }
  if ((flatnessWithin(photo, area) ?? 0) < BARE || isCaptioned(photo, name)) return false;
  // Among loose fronts, one that looks blank has caught the light.
  const fronts = clues.names.filter((other) => isOnFront(photo, other));
  return clues.labels.length > 0 || fronts.length <= clues.names.length / 2;
}

/** The sticker in a slot, or nothing when the slot shows a part of its label or bare paper. */
function stickerIn(photo: PhotoText, slot: PlacedSlot, clues: PageClues): Sighting | undefined {
  const { sticker, box } = slot;
  const name = clues.names.find((clue) => clue.sticker === sticker && contains(box, clue.box));
  const flatness = flatnessWithin(photo, box);
  const digits = sticker.number.replace(/\D/g, '');
  const showsLetters = prefixesOf(sticker, clues).some((letters) => contains(box, letters));
  // On a picture, the digits are a shirt number.
  const showsDigits =
    (flatness ?? 1) >= PICTURE &&
    photo.lines.some((line) => line.text === digits && contains(box, line.box));
  const showsName = name && photo.surface?.isOnOpenPaper(name.box) && !isCaptioned(photo, name);
  if (showsLetters || showsDigits || showsName || (flatness ?? 0) >= PAPER) return undefined;

  const isConfirmed = name && isOnPicture(photo, name, box);
  const confidence = isConfirmed ? Math.max(name.confidence, BY_LAYOUT_AND_NAME) : BY_LAYOUT;
  return { ...slot, confidence, face: 'front', placement: 'stuck' };
}

export function judgePage(photo: PhotoText, clues: PageClues, lexicon: Lexicon): JudgedPage {
  const slots = placeSlots(clues.labels, clues.names, lexicon.stickers).filter(
    ({ box }) => box.x > 0 && box.y > 0 && box.x < photo.width && box.y < photo.height,
  );
  const isInPlace = (label: Clue): boolean => {
    const around = slots.filter((slot) => contains(slot.box, label.box));
    return around.length === 0 || around.some((slot) => slot.sticker === label.sticker);
  };
  const empty = new Set(
    [
      ...clues.labels.filter((label) => label.confidence >= SURE && isInPlace(label)),
      ...clues.names.filter((name) => namesEmptySlot(photo, name, clues)),
    ].map((clue) => clue.sticker),
  );
  const stuck: Sighting[] = [];
  for (const slot of slots.filter(({ sticker }) => !empty.has(sticker))) {
    const sighting = stickerIn(photo, slot, clues);
    if (sighting) stuck.push(sighting);
    else empty.add(slot.sticker);
  }
  return { slots, stuck, empty };
}
