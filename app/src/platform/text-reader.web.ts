import type { PhotoText } from '@sticker-trade/core/scan/photo-text';

/** A browser has no text reader of its own, so the server's reading is the only one. */
export function readText(): Promise<PhotoText | undefined> {
  return Promise.resolve(undefined);
}
