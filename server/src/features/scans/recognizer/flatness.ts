import { cornersOf, type Box } from '@sticker-trade/core/scan/geometry';
import { warp, type Pixels } from '../../../platform/pixels';
import { levelsOf } from './levels';

const SIDE = 20;
/** Colours nearer than this share of the brightest level count as one. */
const ALIKE = 0.13;

type Colour = Uint8Array;

/** The share of an area that its two commonest colours cover: high on paper, low on a portrait. */
export function flatnessOf(photo: Pixels, area: Box): number {
  const patch = warp(photo, cornersOf(area), SIDE, SIDE);
  const reach = ALIKE * levelsOf(patch).light;
  const alike = (a: Colour, b: Colour): boolean =>
    a.every((level, channel) => Math.abs(level - (b[channel] ?? 0)) < reach);
  const withoutCommonest = (colours: Colour[]): Colour[] =>
    colours
      .filter((_, index) => index % 7 === 0)
      .map((candidate) => colours.filter((colour) => !alike(colour, candidate)))
      .reduce((fewest, rest) => (rest.length < fewest.length ? rest : fewest), colours);
  const all = Array.from({ length: SIDE * SIDE }, (_, at) =>
    patch.data.subarray(3 * at, 3 * at + 3),
  );
  return 1 - withoutCommonest(withoutCommonest(all)).length / all.length;
}
