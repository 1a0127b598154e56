import * as v from 'valibot';
import { collectorSchema } from '../accounts/profile';
import { tradeOfferSchema } from '../offers/offer';
import { countSchema, idSchema, instantSchema } from '../wire/fields';
import { messageSchema } from './message';
import { CHAT_STAGES } from './slots';

export const chatStartSchema = v.object({
  userId: idSchema,
  /** Contact: a listing of that person's, which the chat shows as a card. */
  listingId: v.optional(idSchema),
  /** The token of that person's share link, which reaches them at any distance. */
  shareToken: v.optional(idSchema),
});
export type ChatStart = v.InferOutput<typeof chatStartSchema>;

export const startedChatSchema = v.object({ id: v.string() });

/** What the chat's offers are waiting for, most pressing first. */
export const TRADE_PROMPTS = ['answer', 'rate', 'reserved', 'agreed', 'waiting'] as const;

export const chatSchema = v.object({
  id: v.string(),
  memberIds: v.array(v.string()),
  status: v.picklist(['open', 'closed']),
  stage: v.picklist(CHAT_STAGES),
  partner: collectorSchema,
  listingId: v.nullable(v.string()),
  /** The caller's plan has no slot for this chat, so they can read it but not write in it. */
  readOnly: v.boolean(),
  /** What the caller has sent that the partner has not answered, while the chat was a request. */
  unanswered: v.object({ messages: countSchema, offers: countSchema }),
  unread: countSchema,
  prompt: v.nullable(v.picklist(TRADE_PROMPTS)),
  seq: countSchema,
  lastMessage: v.nullable(messageSchema),
  lastMessageAt: instantSchema,
});
export type Chat = v.InferOutput<typeof chatSchema>;

export const chatDetailSchema = v.object({
  ...chatSchema.entries,
  /** Live offers, and completed ones that the caller has yet to rate. */
  offers: v.array(tradeOfferSchema),
  /** Messages that the operator took down, perhaps after this device had read them. */
  removedIds: v.array(v.string()),
});
export type ChatDetail = v.InferOutput<typeof chatDetailSchema>;

export const chatPageSchema = v.object({
  chats: v.array(chatSchema),
  next: v.nullable(v.string()),
});
export type ChatPage = v.InferOutput<typeof chatPageSchema>;

export const inboxSchema = v.object({
  unread: countSchema,
  slotsUsed: countSchema,
  /** Changes whenever any of the caller's chats does, so that one small poll watches them all. */
  version: v.string(),
});
export type Inbox = v.InferOutput<typeof inboxSchema>;

export const readMarkSchema = v.object({ seq: countSchema });
