import * as v from 'valibot';
import { countSchema, idSchema } from '../wire/fields';

/** The album's link, or null while it has none. */
export const shareLinkSchema = v.object({ token: v.nullable(v.string()) });
export type ShareLink = v.InferOutput<typeof shareLinkSchema>;

export const tokenParamSchema = v.object({ token: idSchema });

/** All that a link shows. It never holds a zone. */
export const sharedListSchema = v.object({
  userId: v.string(),
  displayName: v.string(),
  catalogId: v.string(),
  /** By sticker id. A sticker that is absent is missing. */
  copies: v.record(v.string(), countSchema),
});
export type SharedList = v.InferOutput<typeof sharedListSchema>;
