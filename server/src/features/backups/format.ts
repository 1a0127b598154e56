import * as v from 'valibot';
import { countSchema } from '@sticker-trade/core/wire/fields';

// A backup is a gzipped tar of, in this order:
//   manifest.json            which migrations made the tables
//   tables/<name>/<n>.json   rows, as arrays of objects
//   photos/<path>            each photo

export const MANIFEST = 'manifest.json';
export const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
export const PHOTO_ENTRY = /^photos\/((?:[\w-]+\/)+[\w-]+\.jpg)$/;

export const manifestSchema = v.object({
  product: v.literal('sticker-trade'),
  /** The number of migrations applied, which is the format's version. */
  migrations: countSchema,
  createdAt: v.string(),
});
export type Manifest = v.InferOutput<typeof manifestSchema>;

export interface Totals {
  rows: number;
  photos: number;
}
