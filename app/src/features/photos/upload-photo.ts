import { MINUTE } from '@sticker-trade/core/limits/durations';
import type { Media, UploadTarget } from '@sticker-trade/core/photos/photo';
import { API_ADDRESS, json, send } from '@/platform/api';
import type { LocalPhoto } from '@/platform/local-photo';
import { sendPhoto } from '@/platform/send-photo';

/** One try at delivering a queued photo. */
export interface Attempt {
  /**
   * An idempotency key. It stays the same after a lost reply, so that Retry has no second effect,
   * and changes after a refusal, so that Retry is judged afresh.
   */
  id: string;
  /** The same on every try. */
  photoId: string;
  photo: LocalPhoto;
  onProgress: (share: number) => void;
}

export function uploadPhoto<Reply>(
  { id, photo, onProgress }: Attempt,
  method: 'POST' | 'PUT',
  path: string,
): Promise<Reply> {
  const reply = send(API_ADDRESS + path, {
    method,
    headers: { 'Content-Type': 'image/jpeg', 'Idempotency-Key': `${id}:${path}` },
    timeout: 3 * MINUTE,
    fetch: (request) => {
      const { url, headers, signal } = request as Request;
      const named = Object.fromEntries(headers.entries());
      return sendPhoto(photo, { method, url, headers: named, signal, onProgress });
    },
  });
  return json<Reply>(reply);
}

export function uploadMedia(attempt: Attempt, target: UploadTarget): Promise<Media> {
  return uploadPhoto(attempt, 'POST', `/media?${new URLSearchParams(target).toString()}`);
}
