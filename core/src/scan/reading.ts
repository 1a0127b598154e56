import * as v from 'valibot';
import { idSchema } from '../wire/fields';

/** A result from here up is shown checked. An ambiguous reading always scores below it. */
export const SURE = 0.6;

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const cornerSchema = v.object({ x: fractionSchema, y: fractionSchema });

/**
 * A sticker's corners as fractions of the photo's width and height, so that they hold at any size.
 * They run clockwise from the sticker's own top left, however it lies.
 */
export const outlineSchema = v.strictTuple([
  cornerSchema,
  cornerSchema,
  cornerSchema,
  cornerSchema,
]);
export type Outline = v.InferOutput<typeof outlineSchema>;

export const copySchema = v.object({
  outline: outlineSchema,
  /** The clockwise turn of the photo, in degrees, that stands this copy upright. */
  rotation: v.pipe(v.number(), v.minValue(0), v.maxValue(360)),
  face: v.picklist(['back', 'front']),
  placement: v.picklist(['loose', 'stuck']),
});
export type Copy = v.InferOutput<typeof copySchema>;

export const foundStickerSchema = v.object({
  stickerId: idSchema,
  confidence: fractionSchema,
  /** Each copy in the photo, the most surely read first. */
  copies: v.pipe(v.array(copySchema), v.minLength(1)),
});
export type FoundSticker = v.InferOutput<typeof foundStickerSchema>;

/** What one photo shows. Both lists are in album order and name a sticker once. */
export const readingSchema = v.object({
  results: v.array(foundStickerSchema),
  /** The ids of album slots seen to be empty. */
  emptySlots: v.array(idSchema),
});
export type Reading = v.InferOutput<typeof readingSchema>;
