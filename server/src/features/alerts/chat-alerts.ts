import { and, eq, ne } from 'drizzle-orm';
import type { ChatAlertType, OfferAlertType } from '@sticker-trade/core/alerts/alert';
import type { Message, MessageType } from '@sticker-trade/core/chats/message';
import type { Caller, Scope } from '../../platform/context';
import { isChatOf, type Member } from '../chats/fragments';
import { chatMembers, chats } from '../chats/schema';
import { notifier, type NewAlert } from './notifier';
import { alerts } from './schema';
import { mailIfLeftUnread } from './unread-mail';

const PREVIEW_LENGTH = 140;

function typeOf(reader: Member, type: MessageType): ChatAlertType {
  if (type === 'offer') return type;
  if (reader.slot === null) return 'request';
  return type === 'photo' ? 'photo' : 'message';
}

function previewOf(body: string): string {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  return (
    characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '')
  );
}

/** A chat keeps only its latest alert. */
async function alertMember(
  scope: Scope,
  { chatId, userId, partnerId }: Pick<Member, 'chatId' | 'userId' | 'partnerId'>,
  news: Pick<NewAlert, 'type' | 'seq' | 'preview'>,
): Promise<void> {
  await scope.db
    .delete(alerts)
    .where(and(eq(alerts.userId, userId), eq(alerts.subjectId, chatId), ne(alerts.type, 'nearby')));
  await notifier.send(scope, [
    {
      ...news,
      userId,
      fromUserId: partnerId,
      subjectId: chatId,
      more: 0,
      distanceKm: 0,
      buzz: true,
    },
  ]);
}

export async function notifyOfMessage(
  scope: Scope,
  reader: Member,
  message: Message,
): Promise<void> {
  const { userId, chatId } = reader;
  const { seq, body } = message;
  const type = typeOf(reader, message.type);
  await alertMember(scope, reader, { type, seq, preview: previewOf(body) });
  if (type === 'request' || type === 'offer')
    await mailIfLeftUnread(scope, { userId, chatId, seq, type });
}

/** Tells the caller's partner of the step just taken, unless the two are hidden from each other. */
export async function notifyOfStep(
  caller: Caller,
  chatId: string,
  type: OfferAlertType,
): Promise<void> {
  const [chat] = await caller.db
    .select({ userId: chatMembers.partnerId, seq: chats.seq })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .where(and(eq(chats.id, chatId), isChatOf(caller.userId)));
  if (!chat) return;
  const reader = { chatId, userId: chat.userId, partnerId: caller.userId };
  await alertMember(caller, reader, { type, seq: chat.seq, preview: '' });
}
