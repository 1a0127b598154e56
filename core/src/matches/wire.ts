import * as v from 'valibot';
import { collectorSchema } from '../accounts/profile';
import { countSchema, idSchema, queryCountSchema } from '../wire/fields';

/** `swap` is "Best swap": the smaller direction first. `score` is "Most matches". */
export const MATCH_ORDERS = ['swap', 'score'] as const;
export type MatchOrder = (typeof MATCH_ORDERS)[number];

export const MATCHES_PER_PAGE = 50;
export const MAX_MATCHES_PER_PAGE = 200;

const decimalSchema = v.pipe(
  v.string(),
  v.regex(/^\d+(\.\d+)?$/, 'Expected a number that is not negative'),
  v.transform(Number),
);
const flagSchema = v.pipe(
  v.picklist(['true', 'false']),
  v.transform((flag) => flag === 'true'),
);

/** A match's place in the order: four whole numbers and the collector's id. */
const cursorSchema = v.pipe(
  idSchema,
  v.regex(/^(-?\d{1,9}\.){4}./, 'Expected the next of an earlier page'),
);

/** A parameter with nothing after its `=` is one left out. The reference sees only `meaning`. */
function given<Schema extends v.GenericSchema<string, unknown>>(schema: Schema, meaning: string) {
  return v.optional(
    v.pipe(
      v.string(),
      v.description(meaning),
      v.transform((text) => text || undefined),
      v.optional<v.GenericSchema<string, v.InferOutput<Schema>>>(schema),
    ),
  );
}

export const matchQuerySchema = v.object({
  radiusKm: given(decimalSchema, 'Clamped to the plan. Without it, the saved radius counts'),
  sort: given(v.picklist(MATCH_ORDERS), '`swap`, the default, or `score`'),
  minRating: given(v.pipe(decimalSchema, v.maxValue(5)), 'From 0 to 5 stars'),
  verifiedOnly: given(flagSchema, '`true` or `false`'),
  sellersOnly: given(flagSchema, '`true` or `false`'),
  limit: given(
    v.pipe(queryCountSchema, v.minValue(1), v.maxValue(MAX_MATCHES_PER_PAGE)),
    `From 1 to ${MAX_MATCHES_PER_PAGE}, and ${MATCHES_PER_PAGE} by default`,
  ),
  cursor: given(cursorSchema, 'The `next` of the page before'),
});
export type MatchQuery = v.InferOutput<typeof matchQuerySchema>;
export type MatchFilters = Pick<MatchQuery, 'minRating' | 'verifiedOnly' | 'sellersOnly'>;

export const matchSchema = v.object({
  ...collectorSchema.entries,
  distanceKm: countSchema,
  /** Their spares that the caller is missing. */
  theyHave: countSchema,
  /** The caller's spares that they are missing. */
  theyNeed: countSchema,
  score: countSchema,
});
export type Match = v.InferOutput<typeof matchSchema>;

export const matchPageSchema = v.object({
  matches: v.array(matchSchema),
  /** The radius that was really used. */
  radiusKm: countSchema,
  next: v.nullable(v.string()),
});
export type MatchPage = v.InferOutput<typeof matchPageSchema>;

export const collectorDetailSchema = v.object({
  ...collectorSchema.entries,
  distanceKm: countSchema,
  /** Each catalog that is active for both, with sticker ids in album order. */
  albums: v.array(
    v.object({
      catalogId: v.string(),
      theyHave: v.array(v.string()),
      theyNeed: v.array(v.string()),
    }),
  ),
});
export type CollectorDetail = v.InferOutput<typeof collectorDetailSchema>;
