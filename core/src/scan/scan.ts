import * as v from 'valibot';
import { MAX_COPIES } from '../inventory/copies';
import { MINUTE } from '../limits/durations';
import { SIZE_LIMITS } from '../limits/limits';
import { mediaSchema } from '../photos/photo';
import { countSchema, idSchema } from '../wire/fields';
import { KEEP_AS } from './confirmation';
import { readingSchema } from './reading';

/** A scan that has given no results by then is refunded. */
export const SCAN_WAIT_MS = 10 * MINUTE;

export const newScanSchema = v.object({
  albumId: idSchema,
  /** The device's name for the photo. Sending it again resumes that scan and costs no second one. */
  photoKey: v.optional(idSchema),
});
export type NewScan = v.InferOutput<typeof newScanSchema>;

export const startedScanSchema = v.object({ id: v.string() });

function namesEachOnce(list: { stickerId: string }[]): boolean {
  return new Set(list.map(({ stickerId }) => stickerId)).size === list.length;
}

/** What the phone's own reader found. */
export const deviceReadingSchema = v.pipe(
  readingSchema,
  v.check(({ results }) => namesEachOnce(results), 'A sticker is named twice'),
  v.check(
    ({ results }) => results.flatMap(({ copies }) => copies).length <= SIZE_LIMITS.scanStickers,
    `A photo holds at most ${SIZE_LIMITS.scanStickers} stickers`,
  ),
);

/** With no results, the scan has been refunded and its photo was not kept. */
export const scanSchema = v.object({
  id: v.string(),
  ...readingSchema.entries,
  photo: v.nullable(mediaSchema),
});
export type Scan = v.InferOutput<typeof scanSchema>;

export const unconfirmedScanSchema = v.object({ scan: v.nullable(scanSchema) });

const choiceSchema = v.object({
  stickerId: idSchema,
  as: v.picklist(KEEP_AS),
  /** The resulting count, when it was edited. */
  copies: v.optional(v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_COPIES))),
  /** The results that show this sticker, when a wrong one was corrected by typing. */
  readAs: v.optional(v.array(idSchema)),
});
export type Choice = v.InferOutput<typeof choiceSchema>;

export const confirmationSchema = v.object({
  choices: v.pipe(
    v.array(choiceSchema),
    v.maxLength(SIZE_LIMITS.scanStickers),
    v.check((choices) => namesEachOnce(choices), 'A sticker is named twice'),
  ),
});

export const confirmedScanSchema = v.object({
  changes: v.array(v.object({ stickerId: v.string(), before: countSchema, after: countSchema })),
});
export type ConfirmedScan = v.InferOutput<typeof confirmedScanSchema>;

export const stickerPhotosSchema = v.object({
  photos: v.array(v.object({ stickerId: v.string(), url: v.string() })),
});
export type StickerPhotos = v.InferOutput<typeof stickerPhotosSchema>;
