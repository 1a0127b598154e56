import * as v from 'valibot';
import { countSchema } from '../wire/fields';

export const stickerSchema = v.object({
  id: v.string(),
  catalogId: v.string(),
  /** As printed, such as `MEX 1`. Compare numbers with `numberKey`. */
  number: v.string(),
  /** Empty until the operator imports a checklist. */
  playerName: v.string(),
  team: v.string(),
  sectionCode: v.string(),
  foil: v.boolean(),
  /** The sticker's permanent place in bit strings, from 0. It says nothing of album order. */
  position: countSchema,
  /** Where the album prints it. Pages, rows and columns count from 1; `span` is in columns. */
  page: countSchema,
  row: countSchema,
  column: countSchema,
  span: countSchema,
});
export type Sticker = v.InferOutput<typeof stickerSchema>;

export const sectionSchema = v.object({ code: v.string(), name: v.string() });
export type Section = v.InferOutput<typeof sectionSchema>;

export const catalogSummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  totalStickers: countSchema,
  /** True until the operator imports a checklist over a starter whose numbering is a guess. */
  provisional: v.boolean(),
});
export type CatalogSummary = v.InferOutput<typeof catalogSummarySchema>;

/** Sections and stickers are in album order. Retired stickers are left out. */
export const catalogSchema = v.object({
  ...catalogSummarySchema.entries,
  sections: v.array(sectionSchema),
  stickers: v.array(stickerSchema),
});
export type Catalog = v.InferOutput<typeof catalogSchema>;
