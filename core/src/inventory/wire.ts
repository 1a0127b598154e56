import * as v from 'valibot';
import { countSchema, idSchema, instantSchema, queryCountSchema } from '../wire/fields';
import { MAX_COPIES, STICKER_STATUSES } from './copies';

export const copiesSchema = v.pipe(countSchema, v.maxValue(MAX_COPIES));

export const editSchema = v.object({
  /** With an id, sending the edit again has no further effect and gets the first answer. */
  id: v.optional(idSchema),
  stickerId: idSchema,
  /** The resulting count, never a difference. */
  copies: copiesSchema,
  /** When the edit was made, in epoch milliseconds by the server's clock. */
  stamp: v.pipe(v.number(), v.finite(), v.minValue(0)),
});
export type Edit = v.InferOutput<typeof editSchema>;

export const syncRequestSchema = v.object({
  edits: v.array(editSchema),
  /** The album's version on the device. The reply then holds every row changed after it. */
  since: v.optional(countSchema),
});
export type SyncRequest = v.InferOutput<typeof syncRequestSchema>;

export const pullQuerySchema = v.object({ since: v.optional(queryCountSchema) });

export const EDIT_OUTCOMES = ['applied', 'lost', 'read-only', 'unknown-sticker'] as const;
export type EditOutcome = (typeof EDIT_OUTCOMES)[number];

export const editResultSchema = v.object({
  id: v.optional(v.string()),
  stickerId: v.string(),
  /** `lost` means that a later change to the sticker had already arrived. */
  outcome: v.picklist(EDIT_OUTCOMES),
});
export type EditResult = v.InferOutput<typeof editResultSchema>;

export const inventoryItemSchema = v.object({
  stickerId: v.string(),
  status: v.picklist(STICKER_STATUSES),
  dupCount: countSchema,
  copies: countSchema,
  stamp: countSchema,
  updatedAt: instantSchema,
});
export type InventoryItem = v.InferOutput<typeof inventoryItemSchema>;

export const inventorySchema = v.object({
  /** A sticker that is absent is missing, or unchanged when `since` was given. */
  items: v.array(inventoryItemSchema),
  version: countSchema,
  /** The device was ahead of the server, as after a restore: `items` replace all that it holds. */
  reset: v.boolean(),
  /** Epoch milliseconds, from which a device learns how far off its clock is. */
  serverTime: countSchema,
});
export type Inventory = v.InferOutput<typeof inventorySchema>;

export const syncReplySchema = v.object({
  /** One for each edit, in the same order. */
  results: v.array(editResultSchema),
  ...inventorySchema.entries,
});
export type SyncReply = v.InferOutput<typeof syncReplySchema>;
