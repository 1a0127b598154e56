import { fitWithin, PHOTO_SIDE } from '@sticker-trade/core/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, type LocalPhoto } from './local-photo';

/** Any picture that the device can open, HEIC too, as a JPEG of at most 1600 px. */
export async function shrinkPhoto(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Only the decoded picture has its upright size; the picker may report it sideways.
    const whole = await context.renderAsync();
    const size = fitWithin(whole, PHOTO_SIDE);
    whole.release();
    const small = await context.resize(size).renderAsync();
    const photo = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    small.release();
    return photo;
  } finally {
    context.release();
  }
}
