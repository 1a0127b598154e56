import * as v from 'valibot';
import { stickerSchema } from '../catalogs/catalog';
import { SIZE_LIMITS } from '../limits/limits';
import { countSchema, idSchema, instantSchema } from '../wire/fields';
import { OFFER_STATUSES } from './transitions';

const sideSchema = v.optional(
  v.pipe(
    v.array(idSchema),
    v.maxLength(
      SIZE_LIMITS.offerSideStickers,
      `A side of an offer holds at most ${SIZE_LIMITS.offerSideStickers} stickers`,
    ),
  ),
  [],
);

export const newOfferSchema = v.pipe(
  v.object({
    give: sideSchema,
    receive: sideSchema,
    /**
     * An accepted or reserved offer of the same chat, which is cancelled if this is accepted.
     * Left out, a counter replaces whatever the countered offer did. Null replaces nothing.
     */
    replacesId: v.nullish(idSchema),
  }),
  v.check(({ give, receive }) => give.length + receive.length > 0, 'An offer needs a sticker'),
  v.check(
    ({ give, receive }) => new Set([...give, ...receive]).size === give.length + receive.length,
    'A sticker can be in an offer only once',
  ),
);
export type NewOffer = v.InferOutput<typeof newOfferSchema>;

/** ISO 8601, in which seconds may be left out. A time with no offset could be anywhere's. */
const meetTimeSchema = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d(:?\d\d)?)$/,
    'Expected a time with its offset, such as 2030-06-11T17:30-06:00',
  ),
  v.transform((time) => time.replace(/[+-]\d\d$/, '$&:00')),
);

export const reservationSchema = v.object({ meetAt: meetTimeSchema });

export const offerStickerSchema = v.pick(stickerSchema, [
  'id',
  'catalogId',
  'number',
  'playerName',
  'team',
  'sectionCode',
  'foil',
]);
export type OfferSticker = v.InferOutput<typeof offerStickerSchema>;

/** `give` and `receive` are from the sender's point of view. */
export const tradeOfferSchema = v.object({
  id: v.string(),
  chatId: v.string(),
  fromUserId: v.string(),
  toUserId: v.string(),
  give: v.array(v.string()),
  receive: v.array(v.string()),
  /** The stickers of both sides in album order, so that an offer can be read with no catalog. */
  stickers: v.array(offerStickerSchema),
  status: v.picklist(OFFER_STATUSES),
  replacesId: v.nullable(v.string()),
  reservedUntil: v.nullable(instantSchema),
  meetAt: v.nullable(instantSchema),
  completedBy: v.array(v.string()),
  ratedBy: v.array(v.string()),
  /** The place of its latest change in the chat's sequence. */
  seq: countSchema,
  createdAt: instantSchema,
});
export type TradeOffer = v.InferOutput<typeof tradeOfferSchema>;

const agreedOfferSchema = v.object({ ...tradeOfferSchema.entries, partnerName: v.string() });
export type AgreedOffer = v.InferOutput<typeof agreedOfferSchema>;

export const offerPageSchema = v.object({
  offers: v.array(agreedOfferSchema),
  next: v.nullable(v.string()),
});
export type OfferPage = v.InferOutput<typeof offerPageSchema>;

const spareSchema = v.object({
  ...offerStickerSchema.entries,
  /** `promised` when accepted offers already count on every spare. */
  state: v.picklist(['free', 'promised', 'reserved']),
  /** The other member is missing it, and no accepted offer brings it. */
  wanted: v.boolean(),
});
export type Spare = v.InferOutput<typeof spareSchema>;

/** What the two members of a chat could put in an offer, in album order. */
export const chatSparesSchema = v.object({
  mine: v.array(spareSchema),
  theirs: v.array(spareSchema),
});
export type ChatSpares = v.InferOutput<typeof chatSparesSchema>;

/** The stickers of the offer about to be replaced count as free. */
export const sparesQuerySchema = v.object({ replacesId: v.optional(idSchema) });
