import * as v from 'valibot';
import { SIZE_LIMITS } from '../limits/limits';
import { countSchema, instantSchema, typedText } from '../wire/fields';

export const MAX_STARS = 5;

export const newRatingSchema = v.object({
  stars: v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_STARS)),
  comment: v.nullish(typedText(0, SIZE_LIMITS.commentLength), ''),
});
export type NewRating = v.InferOutput<typeof newRatingSchema>;

export const ratingSchema = v.object({
  id: v.string(),
  offerId: v.string(),
  raterId: v.string(),
  rateeId: v.string(),
  stars: countSchema,
  comment: v.string(),
  createdAt: instantSchema,
});
export type Rating = v.InferOutput<typeof ratingSchema>;

export const ratingPageSchema = v.object({
  /** Newest first. A rater who deleted their account has an empty name. */
  ratings: v.array(v.object({ ...ratingSchema.entries, raterName: v.string() })),
  next: v.nullable(v.string()),
});
export type RatingPage = v.InferOutput<typeof ratingPageSchema>;
