import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { publish, type Topic } from '../../platform/db/bus';
import { only } from '../../platform/db/database';
import { chatMembers, chats } from './schema';

/** `events`: its sequence grew. `status`: it was closed or reopened. `hidden`: a block. */
export const CHAT_CHANGED: Topic<{ chatId: string; change: 'events' | 'status' | 'hidden' }> = {
  name: 'chat-changed',
};

/**
 * Takes the chat's next number for something that `actorId` did, and wakes its sockets on commit.
 * The row stays locked until then, so numbers are committed in order and without gaps.
 */
export async function takeSeq(scope: Scope, chatId: string, actorId: string): Promise<number> {
  const { seq } = only(
    await scope.db
      .update(chats)
      .set({ seq: sql`${chats.seq} + 1`, lastMessageAt: scope.now })
      .where(eq(chats.id, chatId))
      .returning({ seq: chats.seq }),
  );
  await scope.db
    .update(chatMembers)
    .set({ readSeq: seq })
    .where(and(eq(chatMembers.chatId, chatId), eq(chatMembers.userId, actorId)));
  await publish(scope, CHAT_CHANGED, { chatId, change: 'events' });
  return seq;
}
