import {
  boxFrom,
  boxOf,
  cornersOf,
  offsetFrom,
  pointFrom,
  type Box,
  type Point,
  type Quad,
} from '@sticker-trade/core/scan/geometry';
import type { Sighting } from '@sticker-trade/core/scan/sighting';
import { warp, type Pixels } from '../../../platform/pixels';
import { bestPair, crossing, SIDE, sideFinder, type Edges, type Side } from './straight-edges';

/** How many cells of the search's square the guessed outline spans. */
const GUESS = 72;
/** A step in colour this large is a full edge, so that a long faint edge beats a short bold one. */
const FULL_EDGE = 40;
/** The photo's own border is likely, but not certain, to be where a sticker that it cuts ends. */
const BORDER_EDGE = 0.55;

/** How far the outline may be from the guess: its size, and its shift as a share of that size. */
const FREEDOM = {
  loose: { smallest: 0.58, largest: 1.4, shift: 0.12 },
  stuck: { smallest: 0.85, largest: 1.12, shift: 0.2 },
};

function edgesOf(photo: Pixels, area: Box): { upright: Edges; level: Edges } {
  const { data } = warp(photo, cornersOf(area), SIDE, SIDE);
  const inside = new Uint8Array(SIDE * SIDE).map((_, at) => {
    const { x, y } = cellToPhoto(area, { x: (at % SIDE) + 0.5, y: Math.floor(at / SIDE) + 0.5 });
    return Number(x >= 0 && y >= 0 && x <= photo.width && y <= photo.height);
  });
  function strength(before: number, after: number): number {
    if (inside[before] !== inside[after]) return BORDER_EDGE;
    let change = 0;
    for (let channel = 0; channel < 3 && inside[before]; channel++) {
      const step = (data[3 * before + channel] ?? 0) - (data[3 * after + channel] ?? 0);
      change = Math.max(change, Math.abs(step));
    }
    return Math.min(1, change / FULL_EDGE);
  }
  const [upright, level] = [new Float32Array(SIDE * SIDE), new Float32Array(SIDE * SIDE)];
  for (let y = 1; y < SIDE - 1; y++) {
    for (let x = 1; x < SIDE - 1; x++) {
      const at = y * SIDE + x;
      const sideways = strength(at - 1, at + 1);
      const downwards = strength(at - SIDE, at + SIDE);
      // A true edge changes across itself and not along itself, unlike print and texture.
      upright[x * SIDE + y] = Math.max(0, sideways - 0.6 * downwards);
      level[at] = Math.max(0, downwards - 0.6 * sideways);
    }
  }
  return { upright, level };
}

function cellToPhoto(area: Box, { x, y }: Point): Point {
  return pointFrom(area, (x / SIDE - 0.5) * area.width, (y / SIDE - 0.5) * area.height);
}

/** Moves an outline that was guessed from print onto the sticker's edges in the photo. */
export function snapOutline(photo: Pixels, { corners, box, placement }: Sighting): Quad {
  const guess = boxOf(corners);
  const area = boxFrom(guess, 0, 0, (guess.width * SIDE) / GUESS, (guess.height * SIDE) / GUESS);
  const edges = edgesOf(photo, area);
  const [upright, level] = [sideFinder(edges.upright), sideFinder(edges.level)];
  // A sticker of another size still has its print in the same place on it.
  const print = offsetFrom(guess, box);
  const startOf = (share: number, size: number): number =>
    SIDE / 2 + share * GUESS - (share + 0.5) * size;
  const { smallest, largest, shift } = FREEDOM[placement];

  let best = { corners, score: 1.2 };
  for (let size = Math.round(smallest * GUESS); size <= largest * GUESS; size += 2) {
    const top = Math.max(0, Math.round(startOf(print.down / guess.height, size)));
    const left = startOf(print.along / guess.width, size);
    const sides = bestPair((at) => upright(at, top, Math.min(SIDE, top + size)), left, size, shift);
    const [from, to] = [Math.max(0, sides.from), Math.min(SIDE, sides.to)];
    const ends = bestPair((at) => level(at, from, to), top, size, 0.7 * shift);
    // Of two frames, one inside the other, the outer is the sticker.
    const score =
      sides.score + ends.score + (placement === 'loose' ? 0.5 * Math.log(size / GUESS) : 0);
    if (score <= best.score) continue;
    const corner = (a: Side, b: Side): Point => cellToPhoto(area, crossing(a, b));
    best = {
      score,
      corners: [
        corner(sides.first, ends.first),
        corner(sides.second, ends.first),
        corner(sides.second, ends.second),
        corner(sides.first, ends.second),
      ],
    };
  }
  return best.corners;
}
