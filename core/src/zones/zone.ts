import * as v from 'valibot';
import { textSchema } from '../wire/fields';

export const MAX_LABEL_LENGTH = 150;

export const zoneSchema = v.object({
  id: v.string(),
  /** From the place outwards, such as `Americana, Guadalajara, Jalisco, Mexico`. */
  label: v.string(),
  lat: v.number(),
  lng: v.number(),
  /** True for the model-labelled neighbourhoods, which are placed to about 1.5 km. */
  approximate: v.boolean(),
});
export type Zone = v.InferOutput<typeof zoneSchema>;

export const zoneQuerySchema = v.object({
  text: v.pipe(textSchema, v.maxLength(MAX_LABEL_LENGTH)),
});
export const zoneListSchema = v.object({ zones: v.array(zoneSchema) });
