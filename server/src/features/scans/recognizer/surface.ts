import { boxFrom, cornersOf, type Box } from '@sticker-trade/core/scan/geometry';
import type { Surface } from '@sticker-trade/core/scan/photo-text';
import { warp, type Pixels } from '../../../platform/pixels';
import { levelsOf } from './levels';

const SIDE = 20;
/** Colours nearer than this share of the range of levels count as one. */
const ALIKE = 0.13;

type Colour = Uint8Array;

interface Sample {
  colours: Colour[];
  light: number;
  /** How far apart two levels may be and still count as one. */
  reach: number;
}

function sample(photo: Pixels, area: Box): Sample {
  const patch = warp(photo, cornersOf(area), SIDE, SIDE);
  const { light } = levelsOf(patch);
  // Glare lifts the blacks and draws all colours together, so the range starts at the darkest nearby.
  const around = boxFrom(area, 0, 0, 2 * area.width, 2 * area.width);
  const veil = Math.min(light / 2, levelsOf(warp(photo, cornersOf(around), SIDE, SIDE)).dark);
  const colours = Array.from({ length: SIDE * SIDE }, (_, at) =>
    patch.data.subarray(3 * at, 3 * at + 3),
  );
  return { colours, light, reach: ALIKE * (light - veil) };
}

function shareOf(colours: Colour[]): number {
  return colours.length / (SIDE * SIDE);
}

function unlike(colours: Colour[], other: Colour, reach: number): Colour[] {
  return colours.filter((colour) =>
    colour.some((level, channel) => Math.abs(level - (other[channel] ?? 0)) >= reach),
  );
}

/** The commonest colour, and the samples that are not of it. */
function commonest(colours: Colour[], reach: number): { colour: Colour; rest: Colour[] } {
  return colours
    .filter((_, index) => index % 7 === 0)
    .map((colour) => ({ colour, rest: unlike(colours, colour, reach) }))
    .reduce((best, next) => (next.rest.length < best.rest.length ? next : best), {
      colour: new Uint8Array(3),
      rest: colours,
    });
}

export function surfaceOf(photo: Pixels): Surface {
  return {
    flatness(area) {
      const { colours, reach } = sample(photo, area);
      return 1 - shareOf(commonest(commonest(colours, reach).rest, reach).rest);
    },
    isOnOpenPaper(line) {
      const { width, height } = line;
      const { light } = sample(photo, line);
      const reach = ALIKE * light;
      const above = sample(photo, boxFrom(line, 0, -1.1 * height, 0.7 * width, height));
      const below = sample(photo, boxFrom(line, 0, 0.65 * height, 0.4 * width, 0.2 * height));
      const { colour, rest } = commonest(above.colours, reach);
      const isPale = Math.min(...colour) > light / 2 && Math.max(...colour) > light - reach;
      return isPale && shareOf(rest) < 0.1 && shareOf(unlike(below.colours, colour, reach)) < 0.4;
    },
  };
}
