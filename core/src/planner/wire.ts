import * as v from 'valibot';
import { collectorSchema } from '../accounts/profile';
import { PLAN_LIMITS } from '../plans/plans';
import { countSchema, idSchema, queryCountSchema } from '../wire/fields';

export const tradePlanQuerySchema = v.object({
  albumId: idSchema,
  /** Without it, as many as the caller's plan allows. */
  partners: v.optional(
    v.pipe(queryCountSchema, v.minValue(1), v.maxValue(PLAN_LIMITS.plannerPartners.pro)),
  ),
});
export type TradePlanQuery = v.InferOutput<typeof tradePlanQuerySchema>;

export const tradePlanSchema = v.object({
  /** The largest swap comes first. Its sides are sticker ids, in album order. */
  swaps: v.array(
    v.object({
      ...collectorSchema.entries,
      distanceKm: countSchema,
      give: v.array(v.string()),
      receive: v.array(v.string()),
    }),
  ),
  radiusKm: countSchema,
});
export type TradePlan = v.InferOutput<typeof tradePlanSchema>;
