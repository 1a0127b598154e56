import {
  boxFrom,
  boxOf,
  contains,
  cornersOf,
  offsetFrom,
  pointFrom,
  type Box,
  type Point,
  type Quad,
} from '@sticker-trade/core/scan/geometry';
import type { Sighting } from '@sticker-trade/core/scan/sighting';
import { warp, type Pixels } from '../../../platform/pixels';

/** The search runs on a square of this many cells, in which the guessed outline is `GUESS` wide. */
const SIDE = 160;
const GUESS = 72;
/** A step in colour this large is a full edge, so that a long faint edge beats a short bold one. */
const FULL_EDGE = 40;
/** The photo's own border is likely, but not certain, to be where a sticker that it cuts ends. */
const BORDER_EDGE = 0.55;
const SLANTS = [0, -0.02, 0.02, -0.045, 0.045, -0.07, 0.07, -0.1, 0.1];

/** How far the outline may be from the guess: its size, and its shift as a share of that size. */
const FREEDOM = {
  loose: { smallest: 0.58, largest: 1.4, shift: 0.12 },
  stuck: { smallest: 0.85, largest: 1.12, shift: 0.2 },
};

/** The strength of edges that run along one axis, by position across it and then along it. */
type Edges = (across: number, along: number) => number;

function edgesOf(photo: Pixels, area: Box): { upright: Edges; level: Edges } {
  const { data } = warp(photo, cornersOf(area), SIDE, SIDE);
  const whole = { ...photo, x: photo.width / 2, y: photo.height / 2, angle: 0 };
  const inside = Array.from({ length: SIDE * SIDE }, (_, at) =>
    contains(whole, cellToPhoto(area, { x: (at % SIDE) + 0.5, y: Math.floor(at / SIDE) + 0.5 })),
  );
  const strengths = (step: number): Float32Array =>
    Float32Array.from(inside, (_, at) => {
      const [before, after] = [at - step, at + step];
      if (!inside[before] || !inside[after])
        return inside[before] || inside[after] ? BORDER_EDGE : 0;
      const change = (channel: number): number =>
        Math.abs((data[3 * before + channel] ?? 0) - (data[3 * after + channel] ?? 0));
      return Math.min(1, Math.max(change(0), change(1), change(2)) / FULL_EDGE);
    });
  const [sideways, downwards] = [strengths(1), strengths(SIDE)];
  // A true edge changes across itself and not along itself, unlike print and texture.
  const only = (a: Float32Array, b: Float32Array, at: number): number =>
    Math.max(0, (a[at] ?? 0) - 0.6 * (b[at] ?? 0));
  return {
    upright: (x, y) => only(sideways, downwards, y * SIDE + x),
    level: (y, x) => only(downwards, sideways, y * SIDE + x),
  };
}

function cellToPhoto(area: Box, { x, y }: Point): Point {
  return pointFrom(area, (x / SIDE - 0.5) * area.width, (y / SIDE - 0.5) * area.height);
}

/** A side of the outline: where it crosses the middle of the square, and how it leans. */
interface Side {
  at: number;
  slant: number;
  strength: number;
}

/** Gives the best line through `at`, halfway between `from` and `to`, in constant time. */
function sideFinder(edges: Edges): (at: number, from: number, to: number) => Side {
  const running = SLANTS.map((slant) => {
    const sums = new Float32Array(SIDE * (SIDE + 1));
    for (let at = 0; at < SIDE; at++) {
      for (let along = 0; along < SIDE; along++) {
        const edge = edges(Math.round(at + slant * (along - SIDE / 2)), along);
        sums[at * (SIDE + 1) + along + 1] = (sums[at * (SIDE + 1) + along] ?? 0) + edge;
      }
    }
    return { slant, sums };
  });
  return (middle, from, to) => {
    let best = { at: middle, slant: 0, strength: 0 };
    for (const { slant, sums } of running) {
      const at = Math.round(middle - (slant * (from + to - SIDE)) / 2);
      const sum = (sums[at * (SIDE + 1) + to] ?? 0) - (sums[at * (SIDE + 1) + from] ?? 0);
      const strength = sum / (to - from) - Math.abs(slant);
      if (strength > best.strength) best = { at, slant, strength };
    }
    return best;
  };
}

function crossing(upright: Side, level: Side): Point {
  const middle = SIDE / 2;
  const x =
    (upright.at - middle + upright.slant * (level.at - middle)) / (1 - upright.slant * level.slant);
  return { x: middle + x + 0.5, y: level.at + level.slant * x + 0.5 };
}

/** The strongest pair of opposite sides `size` apart, the first of them near `start`. */
function bestPair(side: (at: number) => Side, start: number, size: number, shift: number): Pair {
  let best: Pair | undefined;
  for (let step = -Math.round(shift * size); step <= shift * size; step++) {
    const from = Math.round(start) + step;
    const first = side(from);
    for (let to = from + size - 2; to <= from + size + 2; to++) {
      const second = side(to);
      const score = first.strength + second.strength - (1.5 * Math.abs(step)) / size;
      if (!best || score > best.score) best = { first, second, from, to, score };
    }
  }
  return best ?? { first: side(start), second: side(start + size), from: 0, to: SIDE, score: 0 };
}

interface Pair {
  first: Side;
  second: Side;
  from: number;
  to: number;
  score: number;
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
