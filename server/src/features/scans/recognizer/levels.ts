import { clamp } from '@sticker-trade/core/scan/geometry';
import type { Pixels } from '../../../platform/pixels';

/** Not a multiple of three, so that every colour is sampled. */
const STRIDE = 5;

/** The darkest and lightest levels, leaving out the odd speck. */
export function levelsOf({ data }: Pixels): { dark: number; light: number } {
  const counts = new Uint32Array(256);
  const samples = Math.ceil(data.length / STRIDE);
  for (let at = 0; at < data.length; at += STRIDE) {
    const level = data[at] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let seen = 0;
  let dark = 0;
  let light = 0;
  counts.forEach((count, level) => {
    if (seen <= 0.01 * samples) dark = level;
    if (seen <= 0.99 * samples) light = level;
    seen += count;
  });
  return { dark, light: Math.max(light, dark + 24) };
}

/** The models' input: blue, green and red planes, with `dark` at `-gain` and `light` at `gain`. */
export function planesOf({ data }: Pixels, dark: number, light: number, gain = 1): Float32Array {
  const size = data.length / 3;
  const planes = new Float32Array(data.length);
  const levels = Float32Array.from(
    { length: 256 },
    (_, level) => gain * clamp((2 * (level - dark)) / (light - dark) - 1, -1, 1),
  );
  for (let at = 0; at < size; at++) {
    planes[at] = levels[data[3 * at + 2] ?? 0] ?? 0;
    planes[size + at] = levels[data[3 * at + 1] ?? 0] ?? 0;
    planes[2 * size + at] = levels[data[3 * at] ?? 0] ?? 0;
  }
  return planes;
}
