import type { Sticker } from '../catalogs/catalog';
import { boxOf, contains, type Box, type Quad } from './geometry';
import { agreeing, fitGrid, inSlot, type Anchor, type Grid } from './page-grid';
import { printKey } from './photo-text';
import { SURE } from './reading';
import type { Clue } from './sighting';

/** A slot of the album, found in the photo by the catalog's layout. */
export interface PlacedSlot {
  sticker: Sticker;
  corners: Quad;
  box: Box;
}

/** How far down its slot a label and a name are printed. */
const LABEL_DOWN = 0.2;
const NAME_DOWN = 0.8;
/** Loose stickers can lie in album order by chance, but hardly this many. */
const NAMES_FOR_A_PAGE = 4;
/** More than a page can print: the rest would only be repeats, and fitting them is slow. */
const MOST_ANCHORS = 30;

function labelAnchor(label: Clue): Anchor {
  return { ...label, at: inSlot(label.sticker, 0.5, LABEL_DOWN), pitch: 3.1 * label.box.width };
}

function nameAnchor(name: Clue): Anchor {
  const pitch = (23 * name.box.width) / (printKey(name.sticker.playerName).length + 1.5);
  return { ...name, at: inSlot(name.sticker, 0.47, NAME_DOWN), pitch };
}

function place(sticker: Sticker, grid: Grid): PlacedSlot {
  // A wide sticker is an ordinary one on its side, in the middle of its cells.
  const [side, top, bottom] = sticker.span > 1 ? [0.17, 0.01, 0.72] : [0.02, 0.01, 0.97];
  const corners: Quad = [
    grid(inSlot(sticker, side, top)),
    grid(inSlot(sticker, 1 - side, top)),
    grid(inSlot(sticker, 1 - side, bottom)),
    grid(inSlot(sticker, side, bottom)),
  ];
  return { sticker, corners, box: boxOf(corners) };
}

function usable(clues: Clue[], page: number): Clue[] {
  return clues.filter(
    ({ sticker, confidence }) => sticker.page === page && sticker.span === 1 && confidence >= SURE,
  );
}

function pagesOf(clues: Clue[]): number[] {
  return [...new Set(clues.map((clue) => clue.sticker.page))];
}

function stickersIn(anchors: Anchor[]): number {
  return new Set(anchors.map((anchor) => anchor.sticker)).size;
}

/** The numbers that lie as the slots of one page do, four or more together. */
export function inAlbumOrder(numbers: Clue[]): Clue[] {
  return pagesOf(numbers).flatMap((page) => {
    const onPage = numbers.filter((clue) => clue.sticker.page === page).slice(0, MOST_ANCHORS);
    if (onPage.length < NAMES_FOR_A_PAGE) return [];
    const anchors = agreeing(onPage.map(labelAnchor));
    return stickersIn(anchors) >= Math.max(NAMES_FOR_A_PAGE, 0.75 * onPage.length) ? onPage : [];
  });
}

/** Every slot of each page that shows itself by an empty slot's label or by names in album order. */
export function placeSlots(labels: Clue[], names: Clue[], stickers: Sticker[]): PlacedSlot[] {
  const pages = pagesOf([...labels, ...names]).flatMap((page) => {
    const labelled = usable(labels, page).map(labelAnchor);
    const named = usable(names, page).map(nameAnchor);
    const anchors = agreeing([...labelled, ...named].slice(0, MOST_ANCHORS));
    const needed = labels.length > 0 ? 2 : Math.max(NAMES_FOR_A_PAGE, 0.75 * named.length);
    const isPage = anchors.some((a) => labelled.includes(a)) || stickersIn(anchors) >= needed;
    if (!isPage) return [];
    const grid = fitGrid(anchors);
    const slots = stickers.filter((sticker) => sticker.page === page).map((s) => place(s, grid));
    return [{ anchors, slots }];
  });
  // A label misread as one of the facing page's, as 7 for 17, would lay that page over this one.
  const isMirage = (anchors: Anchor[]): boolean =>
    pages.some(
      (other) =>
        stickersIn(other.anchors) > stickersIn(anchors) &&
        anchors.every(({ box }) => other.slots.some((slot) => contains(slot.box, box))),
    );
  return pages.filter(({ anchors }) => !isMirage(anchors)).flatMap(({ slots }) => slots);
}
