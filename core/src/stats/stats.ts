import * as v from 'valibot';
import { collectorSchema } from '../accounts/profile';
import { countSchema } from '../wire/fields';

export const STATS_MONTHS = 12;
export const TOP_PARTNERS = 5;

const MINUTES_IN_14_HOURS = 840;

export const statsQuerySchema = v.object({
  /** How far ahead of UTC the person's clock is, so that months end at their midnight. */
  utcOffsetMinutes: v.optional(
    v.pipe(
      v.string(),
      v.decimal(),
      v.transform(Number),
      v.minValue(-MINUTES_IN_14_HOURS),
      v.maxValue(MINUTES_IN_14_HOURS),
    ),
    '0',
  ),
});

export const scarceStickerSchema = v.object({
  stickerId: v.string(),
  /** Collectors in range with a spare of it. */
  holders: countSchema,
  /** Collectors in range who are missing it. */
  seekers: countSchema,
});
export type ScarceSticker = v.InferOutput<typeof scarceStickerSchema>;

export const statsSchema = v.object({
  sections: v.array(v.object({ code: v.string(), owned: countSchema, total: countSchema })),
  /** The last twelve months, oldest first, over all albums. */
  tradesByMonth: v.array(v.object({ month: v.string(), trades: countSchema })),
  topPartners: v.array(v.object({ collector: collectorSchema, trades: countSchema })),
  packets: v.object({
    size: countSchema,
    /** On average, to finish with no more trades. */
    expected: countSchema,
    /** New stickers of this album that came from trades, and the packets that they saved. */
    gained: countSchema,
    saved: countSchema,
  }),
  scarcity: v.object({
    radiusKm: countSchema,
    collectors: countSchema,
    /** Each list is whole, scarcest first. */
    missing: v.array(scarceStickerSchema),
    spares: v.array(scarceStickerSchema),
  }),
});
export type Stats = v.InferOutput<typeof statsSchema>;
