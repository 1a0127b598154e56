import { fitWithin, PHOTO_SIDE } from '@sticker-trade/core/photos/photo';
import { JPEG_QUALITY, type LocalPhoto } from './local-photo';

/** The browser scales, since Expo's web resize is a script loop over every pixel on the main thread. */
export async function shrinkPhoto(uri: string): Promise<LocalPhoto> {
  const whole = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = fitWithin(whole, PHOTO_SIDE);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(whole, 0, 0, width, height);
  whole.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
