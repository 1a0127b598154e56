import { type Plan, planAllows } from '../plans/plans';

/** What a chat holds from one member until the other answers. */
export const REQUEST_LIMITS = { messages: 3, offers: 1 } as const;
export type RequestItem = keyof typeof REQUEST_LIMITS;

/**
 * Whether a member may write in a chat, given the chats in which they hold a slot, oldest first.
 * A chat without a slot needs a free one. After a downgrade only the oldest slots stay writable.
 */
export function mayWriteIn(plan: Plan, slotChatIds: readonly string[], chatId: string): boolean {
  const place = slotChatIds.indexOf(chatId);
  return planAllows(plan, 'openChats', place === -1 ? slotChatIds.length : place);
}

export const CHAT_STAGES = ['request-sent', 'request-received', 'talking', 'closed'] as const;
export type ChatStage = (typeof CHAT_STAGES)[number];

/** Where a chat stands for one member. Slots tell it all, since closing frees both. */
export function stageOf(iHoldSlot: boolean, theyHoldSlot: boolean): ChatStage {
  if (iHoldSlot) return theyHoldSlot ? 'talking' : 'request-sent';
  return theyHoldSlot ? 'request-received' : 'closed';
}
