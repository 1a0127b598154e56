import * as v from 'valibot';
import { SIZE_LIMITS } from '../limits/limits';
import { tradeOfferSchema } from '../offers/offer';
import { countSchema, idSchema, instantSchema, queryCountSchema, typedText } from '../wire/fields';

/** `removed` stands in the place of a message that the operator took down. */
export const MESSAGE_TYPES = ['text', 'photo', 'offer', 'listing', 'removed'] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

export const MESSAGES_PER_PAGE = 100;

export const newMessageSchema = v.pipe(
  v.object({
    body: v.optional(typedText(0, SIZE_LIMITS.messageLength), ''),
    mediaId: v.optional(idSchema),
    /** Echoed in the message, so that the sending device can tell it from its pending copy. */
    clientId: v.optional(idSchema),
  }),
  v.check(({ body, mediaId }) => body !== '' || mediaId !== undefined, 'The message is empty'),
);
export type NewMessage = v.InferOutput<typeof newMessageSchema>;

/** A listing as it stood when Contact was tapped. */
export const listingCardSchema = v.object({
  listingId: v.string(),
  sellerId: v.string(),
  stickerId: v.string(),
  number: v.string(),
  name: v.string(),
  priceText: v.string(),
  currency: v.string(),
});
export type ListingCard = v.InferOutput<typeof listingCardSchema>;

export const messageSchema = v.object({
  id: v.string(),
  chatId: v.string(),
  seq: countSchema,
  senderId: v.string(),
  type: v.picklist(MESSAGE_TYPES),
  body: v.string(),
  offerId: v.nullable(v.string()),
  /** Null in a photo message whose picture has been deleted. */
  mediaId: v.nullable(v.string()),
  listing: v.nullable(listingCardSchema),
  clientId: v.nullable(v.string()),
  sentAt: instantSchema,
});
export type Message = v.InferOutput<typeof messageSchema>;

/** With neither bound, a page holds the latest messages. */
export const historyQuerySchema = v.object({
  before: v.optional(queryCountSchema),
  after: v.optional(queryCountSchema),
});
export type HistoryQuery = v.InferOutput<typeof historyQuerySchema>;

export const historyPageSchema = v.object({
  /** Oldest first. */
  messages: v.array(messageSchema),
  /** The offers that these messages name. */
  offers: v.array(tradeOfferSchema),
  /** More messages lie beyond this page: newer ones with `after`, otherwise older ones. */
  more: v.boolean(),
  /** The chat's sequence when the page was read: follow its events from here. */
  seq: countSchema,
});
export type HistoryPage = v.InferOutput<typeof historyPageSchema>;

/** One step of a chat's gapless sequence. An offer travels as it stands now. */
export const chatEventSchema = v.variant('type', [
  v.object({ type: v.literal('message'), seq: countSchema, message: messageSchema }),
  v.object({ type: v.literal('offer-updated'), seq: countSchema, offer: tradeOfferSchema }),
]);
export type ChatEvent = v.InferOutput<typeof chatEventSchema>;

export const eventsQuerySchema = v.object({ after: v.optional(queryCountSchema, '0') });

export const eventPageSchema = v.object({ events: v.array(chatEventSchema), more: v.boolean() });
export type EventPage = v.InferOutput<typeof eventPageSchema>;
