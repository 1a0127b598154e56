import type { Message, NewMessage } from '@sticker-trade/core/chats/message';
import { notifyOfMessage } from '../features/alerts/chat-alerts';
import { lockChat, speakIn, type Sides } from '../features/chats/membership';
import { insertMessage, sentEarlier, type MessageContent } from '../features/chats/messages';
import { requireUpload } from '../features/photos/fragments';
import type { Caller } from '../platform/context';
import { spendRate } from '../platform/rates';

/** Every message, offer card and listing card passes through here on its way to the partner. */
export async function postMessage(
  caller: Caller,
  { chatId, theirs }: Sides,
  content: MessageContent,
): Promise<Message> {
  await spendRate(caller, 'messages', caller.userId);
  const message = await insertMessage(caller, chatId, content);
  await notifyOfMessage(caller, theirs, message);
  return message;
}

export async function sendMessage(
  caller: Caller,
  chatId: string,
  { body, mediaId, clientId }: NewMessage,
): Promise<Message> {
  const sides = await lockChat(caller, chatId);
  // A device may retry for longer than an idempotency key is kept.
  const earlier = clientId && (await sentEarlier(caller, chatId, clientId));
  if (earlier) return earlier;
  await speakIn(caller, sides, 'messages');
  if (mediaId) await requireUpload(caller, mediaId, { purpose: 'chat', chatId });
  return postMessage(caller, sides, { type: mediaId ? 'photo' : 'text', body, mediaId, clientId });
}
