import { and, eq, ne } from 'drizzle-orm';
import type { ChatAlertType } from '@sticker-trade/core/alerts/alert';
import type { MessageType } from '@sticker-trade/core/chats/message';
import type { Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import type { Member } from '../chats/fragments';
import { chats } from '../chats/schema';
import { notifier } from './notifier';
import { alerts } from './schema';
import { mailIfLeftUnread } from './unread-mail';

const PREVIEW_LENGTH = 140;

interface News {
  type: MessageType | 'accepted';
  body?: string;
}

function typeOf(reader: Member, { type }: News): ChatAlertType {
  if (type === 'offer' || type === 'accepted') return type;
  if (reader.slot === null) return 'request';
  return type === 'photo' ? 'photo' : 'message';
}

function previewOf(body = ''): string {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  return (
    characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '')
  );
}

/** Tells a member of the step that their partner has just taken. A chat keeps only its latest alert. */
export async function notifyChat(scope: Scope, reader: Member, news: News): Promise<void> {
  const { chatId, userId, partnerId } = reader;
  const type = typeOf(reader, news);
  const { seq } = only(
    await scope.db.select({ seq: chats.seq }).from(chats).where(eq(chats.id, chatId)),
  );
  await scope.db
    .delete(alerts)
    .where(and(eq(alerts.userId, userId), eq(alerts.subjectId, chatId), ne(alerts.type, 'nearby')));
  await notifier.send(scope, [
    {
      userId,
      fromUserId: partnerId,
      type,
      subjectId: chatId,
      seq,
      preview: previewOf(news.body),
      more: 0,
      distanceKm: 0,
      buzz: true,
    },
  ]);
  if (type === 'request' || type === 'offer')
    await mailIfLeftUnread(scope, { userId, chatId, seq, type });
}
