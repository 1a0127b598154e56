import type { Sticker } from '../catalogs/catalog';
import { distance, median, pointFrom, type Point } from './geometry';
import type { Clue } from './sighting';

/** Print whose place is known both on the page and in the photo. */
export interface Anchor extends Clue {
  /** On the page, in column widths from its top left. */
  at: Point;
  /** The width of a column in pixels, guessed from the size of the print. */
  pitch: number;
}

/** From a place on the page to a place in the photo. */
export type Grid = (at: Point) => Point;

/** A row's height in column widths. */
export const ROW_HEIGHT = 1.38;
/** How much the direction and size of print count, beside the positions of other anchors. */
const HINT_WEIGHT = 0.015;
/** How far an anchor may lie from where the others put it, in column widths. */
const TOLERANCE = 0.4;

/** A place in a sticker's slot, given as shares of the slot's width and height. */
export function inSlot({ row, column, span }: Sticker, across: number, down: number): Point {
  return { x: column - 1 + across * span, y: (row - 1 + down) * ROW_HEIGHT };
}

function pitchOf(anchors: Anchor[]): number {
  const measured = anchors.flatMap((a) =>
    anchors
      .filter((b) => a.sticker !== b.sticker)
      .map((b) => distance(a.box, b.box) / distance(a.at, b.at)),
  );
  return median(measured.length > 0 ? measured : anchors.map((anchor) => anchor.pitch));
}

/**
 * Fits an affine map afresh around each place asked for, with near anchors weighing most, which
 * follows both perspective and a page that curls. One anchor is enough, by its angle and size.
 */
export function fitGrid(anchors: Anchor[]): Grid {
  const pitch = pitchOf(anchors);
  const ties = anchors.flatMap(({ at, box }) => [
    { at, to: box, weight: 1 },
    ...[-1, 1].flatMap((step) => [
      { at: { x: at.x + step, y: at.y }, to: pointFrom(box, step * pitch, 0), weight: HINT_WEIGHT },
      {
        at: { x: at.x, y: at.y + step },
        to: pointFrom(box, 0, step * pitch),
        weight: HINT_WEIGHT / 3,
      },
    ]),
  ]);
  return (place) => {
    const weights = ties.map((tie) => tie.weight / (1 + distance(tie.at, place) ** 2));
    const total = weights.reduce((sum, weight) => sum + weight, 0);
    const mean = (value: (tie: (typeof ties)[number]) => number): number =>
      ties.reduce((sum, tie, index) => sum + value(tie) * (weights[index] ?? 0), 0) / total;
    const [u, v] = [mean((tie) => tie.at.x), mean((tie) => tie.at.y)];
    const uu = mean((tie) => (tie.at.x - u) ** 2);
    const vv = mean((tie) => (tie.at.y - v) ** 2);
    const uv = mean((tie) => (tie.at.x - u) * (tie.at.y - v));
    const solve = (axis: 'x' | 'y'): number => {
      const byU = mean((tie) => (tie.at.x - u) * tie.to[axis]);
      const byV = mean((tie) => (tie.at.y - v) * tie.to[axis]);
      const slope = (byU * vv - byV * uv) * (place.x - u) + (byV * uu - byU * uv) * (place.y - v);
      return mean((tie) => tie.to[axis]) + slope / (uu * vv - uv * uv);
    };
    return { x: solve('x'), y: solve('y') };
  };
}

/** How far an anchor lies from where the others put it, allowing more the farther off they are. */
function missOf(anchor: Anchor, others: Anchor[]): number {
  const nearest = Math.min(...others.map((other) => distance(other.at, anchor.at)));
  const miss = distance(fitGrid(others)(anchor.at), anchor.box) / pitchOf(others);
  return miss / Math.max(1, nearest * 0.8);
}

/** The anchors that lie as the page has them, dropping misread ones and stray stickers. */
export function agreeing(anchors: Anchor[]): Anchor[] {
  if (new Set(anchors.map((anchor) => anchor.sticker)).size < 2) return anchors;
  const judged = anchors.map((anchor) => {
    const others = anchors.filter((other) => other.sticker !== anchor.sticker);
    const miss = missOf(anchor, others);
    // Among few anchors a wrong one bends every joint fit, so each of the others is also asked alone.
    const alone = others.reduce((sum, other) => sum + Math.min(1, missOf(anchor, [other])), 0);
    const blame = Math.min(TOLERANCE, miss) + alone / others.length - anchor.confidence / 2;
    return { anchor, miss, blame };
  });
  if (judged.every(({ miss }) => miss <= TOLERANCE)) return anchors;
  const [worst] = judged.sort((a, b) => b.blame - a.blame);
  return agreeing(anchors.filter((anchor) => anchor !== worst?.anchor));
}
