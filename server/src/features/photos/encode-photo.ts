import sharp, { type Sharp } from 'sharp';
import { refuse } from '@sticker-trade/core/errors/failures';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { PHOTO_SIDE, type Size } from '@sticker-trade/core/photos/photo';

export interface EncodedPhoto extends Size {
  jpeg: Buffer;
}

/** Checked before any decoder runs, so that libvips' SVG, TIFF and HEIF loaders never see an upload. */
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;

export async function toJpeg(image: Sharp): Promise<EncodedPhoto> {
  const { data, info } = await image.jpeg({ quality: 85 }).toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

function damaged(): never {
  return refuse({ code: 'image-damaged' });
}

/**
 * An upload as it is stored: an upright sRGB JPEG of at most 1600 px with no metadata.
 * The kind and the size are judged from the header, before a pixel is decoded.
 */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('latin1', 0, 12))) {
    refuse({ code: 'image-unsupported', message: 'Send a JPEG, PNG or WebP image' });
  }
  // Many phones write JPEGs that draw a harmless warning, which sharp's default would refuse.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(damaged);
  if (width * height > SIZE_LIMITS.imagePixels) {
    refuse({ code: 'too-large', limit: 'imagePixels', max: SIZE_LIMITS.imagePixels });
  }
  if (Math.max(width, height) > SIZE_LIMITS.imageSide) {
    refuse({ code: 'too-large', limit: 'imageSide', max: SIZE_LIMITS.imageSide });
  }
  return toJpeg(
    image
      .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' }),
  ).catch(damaged);
}
