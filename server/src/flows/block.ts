import { refuse } from '@sticker-trade/core/errors/failures';
import { LIVE_STATUSES } from '@sticker-trade/core/offers/transitions';
import { lockUsers } from '../features/accounts/fragments';
import { insertBlock } from '../features/blocks/blocks';
import { chatIdWith } from '../features/chats/membership';
import { CHAT_CHANGED } from '../features/chats/sequence';
import type { Caller } from '../platform/context';
import { publish } from '../platform/db/bus';
import { closeChats } from './close-chat';

export async function block(caller: Caller, userId: string): Promise<void> {
  if (userId === caller.userId) {
    refuse({ code: 'invalid', issues: [{ path: 'userId', message: 'You cannot block yourself' }] });
  }
  const locked = await lockUsers(caller, [caller.userId, userId]);
  if (!locked.some(({ id, deletedAt }) => id === userId && !deletedAt))
    refuse({ code: 'not-found' });
  await insertBlock(caller, userId);

  const chatId = await chatIdWith(caller, userId);
  if (!chatId) return;
  await publish(caller, CHAT_CHANGED, { chatId, change: 'hidden' });
  await closeChats(caller, [chatId], LIVE_STATUSES);
}
