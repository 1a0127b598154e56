import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decode } from '../../../platform/pixels';
import { surfaceOf } from './surface';

const NAME = { x: 50, y: 80, width: 60, height: 10, angle: 0 };

const band = (top, height, fill) =>
  `<rect y="${top}" width="100" height="${height}" fill="${fill}"/>`;
const letters = (ink) =>
  `<path d="M22 80H78" stroke="${ink}" stroke-width="6" stroke-dasharray="2 2"/>`;

async function surface(shapes, glare = 0) {
  const svg = Buffer.from(`<svg width="100" height="100">${shapes.join('')}</svg>`);
  const image = sharp(svg)
    .flatten({ background: 'ivory' })
    .linear(1 - glare, 255 * glare);
  return surfaceOf(await decode(await image.png().toBuffer(), 100));
}

test.each([
  ['in an empty slot', true, [letters('grey')]],
  ['in an empty slot, under a hand', true, [band(0, 55, 'peru'), letters('grey')]],
  ['on a bar under a white shirt', false, [band(74, 12, 'teal'), letters('ivory')]],
  ['on a bar of the colour of the shirt', false, [band(40, 46, 'teal'), letters('ivory')]],
  ['under a white shirt, over a caption', false, [band(85, 9, 'maroon'), letters('black')]],
  ['on a white bar under a shirt', false, [band(40, 34, 'crimson'), letters('black')]],
])('a name %s is on open paper: %s', async (_, expected, shapes) => {
  expect((await surface(shapes)).isOnOpenPaper(NAME)).toBe(expected);
});

test('glare does not make a picture flatter', async () => {
  const shades = [0, 1, 2, 3, 4].map((step) => band(20 * step, 20, `hsl(0, 0%, ${18 * step}%)`));
  const whole = { x: 50, y: 50, width: 100, height: 100, angle: 0 };
  expect((await surface(shades)).flatness(whole)).toBeCloseTo(0.4);
  expect((await surface(shades, 0.5)).flatness(whole)).toBeCloseTo(0.4);
});
