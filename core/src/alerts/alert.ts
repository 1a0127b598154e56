import * as v from 'valibot';
import { collectorSchema } from '../accounts/profile';
import { stickerSchema } from '../catalogs/catalog';
import { MINUTE, SECOND } from '../limits/durations';
import { countSchema, instantSchema, queryCountSchema } from '../wire/fields';

/** How long someone must stop adding duplicates before their neighbours hear of them. */
export const DUPLICATES_PAUSE_MS = 15 * SECOND;
/** The least time between two buzzes about nearby stickers. */
export const BUZZ_GAP_MS = 15 * MINUTE;
/** How long a request or an offer stays unread before someone without push is mailed. */
export const UNREAD_MAIL_DELAY_MS = 15 * MINUTE;

/** The Android channel that the app makes, and that pushes name. */
export const ALERT_CHANNEL = 'default';

/** `marked` is the first of the two marks that complete a trade. */
const OFFER_ALERT_TYPES = [
  'accepted',
  'declined',
  'cancelled',
  'reserved',
  'marked',
  'completed',
] as const;
export type OfferAlertType = (typeof OFFER_ALERT_TYPES)[number];

export const CHAT_ALERT_TYPES = [
  'request',
  'message',
  'photo',
  'offer',
  ...OFFER_ALERT_TYPES,
] as const;
export type ChatAlertType = (typeof CHAT_ALERT_TYPES)[number];

export const alertDataSchema = v.variant('type', [
  v.object({ type: v.literal('nearby'), stickerId: v.string() }),
  v.object({ type: v.picklist(CHAT_ALERT_TYPES), chatId: v.string() }),
]);
export type AlertData = v.InferOutput<typeof alertDataSchema>;

export const alertSchema = v.object({
  /** Later alerts have greater ids. */
  id: countSchema,
  title: v.string(),
  body: v.string(),
  data: alertDataSchema,
  /** False for an alert that only waits in the list. */
  buzz: v.boolean(),
  read: v.boolean(),
  createdAt: instantSchema,
});
export type Alert = v.InferOutput<typeof alertSchema>;

export const alertQuerySchema = v.object({
  before: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}$/), v.transform(Number))),
});

export const alertPageSchema = v.object({
  alerts: v.array(alertSchema),
  /** The `before` of the next page, or null on the last. */
  next: v.nullable(countSchema),
  /** Counted up to 100. */
  unread: countSchema,
  /** Whether the plan has no nearby alert left this month. */
  capped: v.boolean(),
});
export type AlertPage = v.InferOutput<typeof alertPageSchema>;

export const alertsReadSchema = v.object({ upTo: countSchema });

export const holdersQuerySchema = v.object({ offset: v.optional(queryCountSchema, '0') });

/** The collectors in range who have a spare of one sticker, nearest first. */
export const holdersSchema = v.object({
  sticker: stickerSchema,
  holders: v.array(v.object({ ...collectorSchema.entries, distanceKm: countSchema })),
  next: v.nullable(countSchema),
});
export type Holders = v.InferOutput<typeof holdersSchema>;

/** The screen that a tap on the alert opens. */
export function alertPath(data: AlertData): string {
  return data.type === 'nearby'
    ? `/alerts/${encodeURIComponent(data.stickerId)}`
    : `/chats/${encodeURIComponent(data.chatId)}`;
}

/** Notifications with one tag replace each other, so a busy chat takes one line of the tray. */
export function alertTag(data: AlertData): string {
  return data.type === 'nearby' ? 'nearby' : `chat-${data.chatId}`;
}
