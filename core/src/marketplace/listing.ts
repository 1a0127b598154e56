import { code as currencyByCode } from 'currency-codes';
import * as v from 'valibot';
import { collectorSchema } from '../accounts/profile';
import { stickerSchema } from '../catalogs/catalog';
import { SIZE_LIMITS } from '../limits/limits';
import { cursorQuerySchema } from '../wire/cursor';
import {
  countSchema,
  idSchema,
  instantSchema,
  queryCountSchema,
  textSchema,
  typedLine,
} from '../wire/fields';

export const LISTING_STATUSES = ['active', 'sold', 'removed'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const priceTextSchema = typedLine(1, SIZE_LIMITS.priceLength);

export const currencySchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.check(
    (code) => currencyByCode(code) !== undefined,
    'Not an ISO 4217 currency code, such as MXN',
  ),
);

const termsEntries = { mediaId: idSchema, priceText: priceTextSchema, currency: currencySchema };

export const newListingSchema = v.object({ stickerId: idSchema, ...termsEntries });
export type NewListing = v.InferOutput<typeof newListingSchema>;

export const listingChangeSchema = v.partial(v.object(termsEntries));
export type ListingChange = v.InferOutput<typeof listingChangeSchema>;

/** With a chat, the sticker goes to its other member as a one-sided offer. */
export const saleSchema = v.object({ chatId: v.optional(idSchema) });
export type Sale = v.InferOutput<typeof saleSchema>;

const flagSchema = v.optional(v.picklist(['true', 'false']));

export const listingSearchSchema = v.object({
  /** Words of a sticker's number, team or player. */
  text: v.optional(v.pipe(textSchema, v.maxLength(100))),
  /** Only stickers that the caller's albums lack. */
  missing: flagSchema,
  /** `true` gives only the caller's own, sold and removed ones too; `false` only other people's. */
  mine: flagSchema,
  radiusKm: v.optional(queryCountSchema),
  stickerId: v.optional(idSchema),
  ...cursorQuerySchema.entries,
});
export type ListingSearch = v.InferOutput<typeof listingSearchSchema>;

export const listingSchema = v.object({
  id: v.string(),
  sellerId: v.string(),
  stickerId: v.string(),
  photoUrl: v.string(),
  priceText: v.string(),
  currency: v.string(),
  status: v.picklist(LISTING_STATUSES),
  createdAt: instantSchema,
  sticker: v.pick(stickerSchema, ['catalogId', 'number', 'playerName', 'team', 'sectionCode']),
  seller: collectorSchema,
  distanceKm: countSchema,
  /** Whether one of the caller's albums lacks this sticker. */
  missing: v.boolean(),
});
export type Listing = v.InferOutput<typeof listingSchema>;

/** Newest first. `next` is null on the last page. */
export const listingPageSchema = v.object({
  listings: v.array(listingSchema),
  radiusKm: countSchema,
  next: v.nullable(v.string()),
});
export type ListingPage = v.InferOutput<typeof listingPageSchema>;
