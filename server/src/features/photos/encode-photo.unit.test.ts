import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { pngClaiming } from '../../testing/photos';
import { encodePhoto } from './encode-photo';

const plain = (width, height, background = 'green') =>
  sharp({ create: { width, height, channels: 4, background } });

const noisy = () =>
  sharp({
    create: {
      width: 300,
      height: 300,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

async function pixel(jpeg, left, top) {
  return [...(await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

const failureOf = (bytes) => encodePhoto(bytes).catch((error) => error.failure);

describe('encodePhoto', () => {
  it('turns a sideways photo upright and drops its GPS position', async () => {
    const redLeftHalf = await plain(100, 100, 'red').png().toBuffer();
    const sideways = await plain(200, 100, 'blue')
      .composite([{ input: redLeftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '20/1 40/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(sideways).metadata()).exif).toBeDefined();

    const { jpeg, width, height } = await encodePhoto(sideways);

    expect([width, height]).toEqual([100, 200]);
    expect((await pixel(jpeg, 50, 20))[0]).toBeGreaterThan(200);
    expect((await pixel(jpeg, 50, 180))[2]).toBeGreaterThan(200);
    const { exif, xmp, icc, orientation } = await sharp(jpeg).metadata();
    expect([exif, xmp, icc, orientation]).toEqual([undefined, undefined, undefined, undefined]);
  });

  it.each(['jpeg', 'png', 'webp'])('stores a large %s as a JPEG of 1600 px', async (format) => {
    const photo = await encodePhoto(await plain(2000, 500).toFormat(format).toBuffer());
    expect(await sharp(photo.jpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 400,
    });
  });

  it('puts white behind what is transparent', async () => {
    const { jpeg } = await encodePhoto(await plain(20, 20, '#00000000').png().toBuffer());
    expect(await pixel(jpeg, 5, 5)).toEqual([255, 255, 255]);
  });

  it.each(['jpeg', 'png', 'webp'])('refuses a truncated %s as damaged', async (format) => {
    const whole = await noisy().toFormat(format).toBuffer();
    for (const length of [20, whole.length >> 1]) {
      expect(await failureOf(whole.subarray(0, length))).toEqual({ code: 'image-damaged' });
    }
  });

  it.each([
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
    ['text', Buffer.from('MEX 1, MEX 2')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['empty', Buffer.alloc(0)],
  ])('refuses a %s file by its content', async (_, bytes) => {
    expect(await failureOf(bytes)).toMatchObject({ code: 'image-unsupported' });
  });

  it('refuses a pixel bomb from its header alone, naming the limit', async () => {
    expect(await failureOf(await pngClaiming(10_000, 5001))).toEqual({
      code: 'too-large',
      limit: 'imagePixels',
      max: 50_000_000,
    });
    expect(await failureOf(await pngClaiming(10, 4_000_000))).toMatchObject({ limit: 'imageSide' });
  });
});
