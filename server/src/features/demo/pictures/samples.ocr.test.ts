import { CHAMPIONS_LEAGUE } from '@sticker-trade/core/catalogs/starters';
import { SURE } from '@sticker-trade/core/scan/reading';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { createRecognizer } from '../../scans/recognizer/recognizer';
import { albumPage, front, numberedBack } from './artwork';
import { cornersOnTable, photograph } from './camera';
import { SAMPLE_CATALOG, sampleSticker } from './sample-album';
import { drawSample, SAMPLE_PHOTOS } from './samples';

const recognizer = createRecognizer({ workers: 1 });
afterAll(() => recognizer.close());

async function read(image, catalog = SAMPLE_CATALOG) {
  const { results, emptySlots } = await recognizer.recognize(await image, catalog);
  const numberOf = (id) => catalog.stickers.find((sticker) => sticker.id === id).number;
  const sure = results.filter((result) => result.confidence >= SURE);
  return {
    results,
    copies: sure.flatMap((result) => result.copies),
    present: sure.flatMap((result) => result.copies.map(() => numberOf(result.stickerId))).sort(),
    emptySlots: emptySlots.map(numberOf),
  };
}

test.each([
  ['fronts', 'front', 'loose'],
  ['backs', 'back', 'loose'],
  ['table', 'back', 'loose'],
  ['page', 'front', 'stuck'],
])('the sample photo "%s" gives exactly what it shows', async (name, face, placement) => {
  const found = await read(drawSample(name));

  expect(found.present).toEqual([...SAMPLE_PHOTOS[name].present].sort());
  expect(found.emptySlots).toEqual(SAMPLE_PHOTOS[name].emptySlots);
  for (const copy of found.copies) expect(copy).toMatchObject({ face, placement });
});

test('a dark, askew photo of an empty page gives empty slots and no sticker', async () => {
  const things = [{ artwork: albumPage(3, []), x: 450, y: 450, width: 680, degrees: 105 }];
  const page = await photograph({ width: 900, height: 900, things });
  const found = await read(sharp(page).linear(0.35).jpeg({ quality: 50 }).toBuffer());

  expect(found.results).toEqual([]);
  expect(found.emptySlots).toHaveLength(10);
});

test('plain numbers are told from seasons and batch codes, upside down too', async () => {
  const things = [
    ['128', -8],
    ['66', 180],
    ['7', 4],
  ].map(([number, degrees], index) => ({
    artwork: numberedBack(number),
    x: 170 + 310 * index,
    y: 250,
    width: 240,
    degrees,
  }));
  const found = await read(photograph({ width: 960, height: 520, things }), CHAMPIONS_LEAGUE);
  expect(found.present).toEqual(['128', '66', '7']);
});

test("an outline lies on the sticker's corners, from its own top left", async () => {
  const thing = {
    artwork: front(sampleSticker('VAL 4')),
    x: 330,
    y: 300,
    width: 300,
    degrees: 125,
  };
  const [copy] = (await read(photograph({ width: 640, height: 640, things: [thing] }))).copies;

  expect(Math.abs(copy.rotation - (360 - 125))).toBeLessThan(3);
  cornersOnTable(thing).forEach(({ x, y }, index) => {
    const corner = copy.outline[index];
    expect(Math.hypot(corner.x * 640 - x, corner.y * 640 - y)).toBeLessThan(0.05 * thing.width);
  });
});

test('a bare table and a single pixel hold nothing', async () => {
  const pixel = sharp({ create: { width: 1, height: 1, channels: 4, background: 'red' } });
  for (const image of [
    photograph({ width: 480, height: 360, things: [] }),
    pixel.png().toBuffer(),
  ]) {
    expect(await read(image)).toMatchObject({ results: [], emptySlots: [] });
  }
});

test('bytes that are no image reject', async () => {
  await expect(read(Buffer.from('MEX 1'))).rejects.toThrow('unsupported image format');
});
