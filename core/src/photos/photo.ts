import * as v from 'valibot';
import { countSchema, idSchema } from '../wire/fields';

/** The longest side of any photo, on its way up and in storage. */
export const PHOTO_SIDE = 1600;

export interface Size {
  width: number;
  height: number;
}

/** The size with its longest side brought down to `side`. Nothing is ever enlarged. */
export function fitWithin({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export const uploadTargetSchema = v.variant('purpose', [
  v.object({ purpose: v.literal('listing') }),
  v.object({ purpose: v.literal('chat'), chatId: idSchema }),
]);
export type UploadTarget = v.InferOutput<typeof uploadTargetSchema>;

export const mediaSchema = v.object({
  id: v.string(),
  /** Relative to the server, and readable only with the caller's token. */
  url: v.string(),
  width: countSchema,
  height: countSchema,
});
export type Media = v.InferOutput<typeof mediaSchema>;

export function mediaUrl(mediaId: string): string {
  return `/api/media/${mediaId}`;
}
