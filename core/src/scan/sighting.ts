import type { Sticker } from '../catalogs/catalog';
import { boxFrom, cornersOf, type Box, type Quad } from './geometry';
import { printKey } from './photo-text';
import type { Copy } from './reading';

/** A piece of print that names a sticker. It may be on the sticker, or on its empty slot. */
export interface Clue {
  sticker: Sticker;
  confidence: number;
  box: Box;
}

/** One copy of a sticker in the photo, with its corners in pixels. */
export interface Sighting extends Clue, Pick<Copy, 'face' | 'placement'> {
  corners: Quad;
}

/** The most that a reading scores while another explanation of it remains. */
export const DOUBTFUL = 0.55;
/** Below this a guess is not worth showing. */
export const WORTH_SHOWING = 0.3;
/** A sticker's height over its width. */
export const STICKER_SHAPE = 65 / 49;

/** Where print usually lies on a sticker, as shares of its width and height. */
const CODE_AT = { x: 0.8, y: 0.08 };
const NUMBER_AT = { x: 0.5, y: 0.25 };
const NAME_AT = { x: 0.45, y: 0.82 };

function around(clue: Clue, shortSide: number, at: { x: number; y: number }): Quad {
  const longSide = shortSide * STICKER_SHAPE;
  const [width, height] = clue.sticker.span > 1 ? [longSide, shortSide] : [shortSide, longSide];
  return cornersOf(boxFrom(clue.box, (0.5 - at.x) * width, (0.5 - at.y) * height, width, height));
}

export function looseBack(clue: Clue): Sighting {
  const { width, height } = clue.box;
  const characters = printKey(clue.sticker.number).length;
  const corners = /^\d+$/.test(clue.sticker.number)
    ? around(clue, 4.5 * height, NUMBER_AT)
    : around(clue, (26 * width) / (characters + 1), CODE_AT);
  return { ...clue, corners, face: 'back', placement: 'loose' };
}

export function looseFront(clue: Clue): Sighting {
  const { width } = clue.box;
  const characters = printKey(clue.sticker.playerName).length;
  const corners = around(clue, Math.max(1.25 * width, (28 * width) / (characters + 1.5)), NAME_AT);
  return { ...clue, corners, face: 'front', placement: 'loose' };
}
