import type { Size } from '@sticker-trade/core/photos/photo';

/** An upright JPEG on this device: a file on a phone, a blob in a browser. */
export interface LocalPhoto extends Size {
  uri: string;
}

export interface ShelvedPhoto {
  id: string;
  photo: LocalPhoto;
}

export interface UploadRequest {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called with the share of the photo that has left the device, from 0 to 1. */
  onProgress: (share: number) => void;
}

export const JPEG_QUALITY = 0.85;
