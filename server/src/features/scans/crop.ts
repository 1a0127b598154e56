import { fitWithin } from '@sticker-trade/core/photos/photo';
import type { Quad } from '@sticker-trade/core/scan/geometry';
import { frameOf } from '@sticker-trade/core/scan/outline-frame';
import type { Outline } from '@sticker-trade/core/scan/reading';
import sharp, { type Sharp } from 'sharp';
import { warp, type Pixels } from '../../platform/pixels';

const CROP_SIDE = 640;

/** One sticker cut out of the photo, upright and squared. */
export function cropSticker(photo: Pixels, outline: Outline): Sharp {
  const { width, height } = fitWithin(frameOf(outline, photo), CROP_SIDE);
  const corners = outline.map(({ x, y }) => ({ x: x * photo.width, y: y * photo.height })) as Quad;
  return sharp(warp(photo, corners, width, height).data, { raw: { width, height, channels: 3 } });
}
