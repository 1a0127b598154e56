import type { Point } from '@sticker-trade/core/scan/geometry';

/** Edges are sought on a square of this many cells a side. */
export const SIDE = 160;
const SLANTS = [0, -0.02, 0.02, -0.045, 0.045, -0.07, 0.07, -0.1, 0.1];

/** The strength of edges that run along one axis: a row of cells for each position across it. */
export type Edges = Float32Array;

/** A side of the outline: where it crosses the middle of the square, and how it leans. */
export interface Side {
  at: number;
  slant: number;
  strength: number;
}

/** Gives the best line through `at`, halfway between `from` and `to`, in constant time. */
export function sideFinder(edges: Edges): (at: number, from: number, to: number) => Side {
  const running = SLANTS.map((slant) => {
    const sums = new Float32Array(SIDE * (SIDE + 1));
    for (let at = 0; at < SIDE; at++) {
      for (let along = 0; along < SIDE; along++) {
        const edge = edges[Math.round(at + slant * (along - SIDE / 2)) * SIDE + along] ?? 0;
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

export function crossing(upright: Side, level: Side): Point {
  const middle = SIDE / 2;
  const x =
    (upright.at - middle + upright.slant * (level.at - middle)) / (1 - upright.slant * level.slant);
  return { x: middle + x + 0.5, y: level.at + level.slant * x + 0.5 };
}

export interface Pair {
  first: Side;
  second: Side;
  from: number;
  to: number;
  score: number;
}

/** The strongest pair of opposite sides `size` apart, the first of them near `start`. */
export function bestPair(
  side: (at: number) => Side,
  start: number,
  size: number,
  shift: number,
): Pair {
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
  if (!best) return { first: side(start), second: side(start + size), from: 0, to: SIDE, score: 0 };
  return {
    ...best,
    first: outermost(side, best.first, best.from, -1),
    second: outermost(side, best.second, best.to, 1),
  };
}

/** A side moved out to a second edge just beyond it: the paper around a sticker's printed frame. */
function outermost(side: (at: number) => Side, found: Side, at: number, outwards: number): Side {
  const beyond = [4, 3, 2].map((step) => side(at + outwards * step));
  return beyond.find((next) => next.strength > Math.max(0.6, 0.8 * found.strength)) ?? found;
}
