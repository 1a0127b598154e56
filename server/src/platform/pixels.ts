import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { clamp, type Quad } from '@sticker-trade/core/scan/geometry';
import sharp from 'sharp';

/** Red, green and blue bytes, row after row. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Upright by its EXIF tag, and never enlarged. */
export async function decode(image: Uint8Array, maxSide: number): Promise<Pixels> {
  const { data, info } = await sharp(image, {
    limitInputPixels: SIZE_LIMITS.imagePixels,
    failOn: 'error',
  })
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function resize(source: Pixels, width: number, height: number): Promise<Pixels> {
  const data = await sharp(source.data, {
    raw: { width: source.width, height: source.height, channels: 3 },
  })
    .resize(width, height, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  return { data, width, height };
}

/** Stretches four corners to an upright rectangle. Past the photo's edge, the edge is repeated. */
export function warp(source: Pixels, [a, b, c, d]: Quad, width: number, height: number): Pixels {
  const data = new Uint8Array(width * height * 3);
  const from = source.data;
  const stride = source.width * 3;
  let out = 0;
  for (let row = 0; row < height; row++) {
    const down = (row + 0.5) / height;
    const startX = a.x + (d.x - a.x) * down;
    const startY = a.y + (d.y - a.y) * down;
    const stepX = (b.x + (c.x - b.x) * down - startX) / width;
    const stepY = (b.y + (c.y - b.y) * down - startY) / width;
    for (let column = 0.5; column < width; column++) {
      const x = clamp(startX + stepX * column - 0.5, 0, source.width - 1.001);
      const y = clamp(startY + stepY * column - 0.5, 0, source.height - 1.001);
      const right = x - Math.floor(x);
      const below = y - Math.floor(y);
      const first = Math.floor(y) * stride + Math.floor(x) * 3;
      for (let at = first; at < first + 3; at++) {
        const upper = (from[at] ?? 0) * (1 - right) + (from[at + 3] ?? 0) * right;
        const lower = (from[at + stride] ?? 0) * (1 - right) + (from[at + stride + 3] ?? 0) * right;
        data[out++] = upper * (1 - below) + lower * below + 0.5;
      }
    }
  }
  return { data, width, height };
}
