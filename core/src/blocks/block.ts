import * as v from 'valibot';
import { idSchema, instantSchema } from '../wire/fields';

export const newBlockSchema = v.object({ userId: idSchema });

export const blockPageSchema = v.object({
  blocks: v.array(
    v.object({ userId: v.string(), displayName: v.string(), createdAt: instantSchema }),
  ),
  next: v.nullable(v.string()),
});
export type BlockPage = v.InferOutput<typeof blockPageSchema>;
