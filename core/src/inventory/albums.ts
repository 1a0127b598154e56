import * as v from 'valibot';
import { countSchema, idSchema, instantSchema } from '../wire/fields';

export const newAlbumSchema = v.object({
  catalogId: idSchema,
  /** Puts aside the album that the free plan keeps writable, in the same step. */
  replace: v.optional(v.boolean()),
});
export type NewAlbum = v.InferOutput<typeof newAlbumSchema>;

export const albumSchema = v.object({
  id: v.string(),
  userId: v.string(),
  catalogId: v.string(),
  /** False once put aside. It keeps everything, and can be activated again. */
  active: v.boolean(),
  /** Active, but beyond the one album that the free plan keeps writable. */
  readOnly: v.boolean(),
  /** The one that stays writable on the free plan. */
  kept: v.boolean(),
  /** Stickers owned, as far as the server knows. */
  owned: countSchema,
  createdAt: instantSchema,
});
export type Album = v.InferOutput<typeof albumSchema>;

export const albumListSchema = v.object({ albums: v.array(albumSchema) });

export function isWritable(album: Pick<Album, 'active' | 'readOnly'>): boolean {
  return album.active && !album.readOnly;
}
