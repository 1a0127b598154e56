import { and, eq, notInArray, or } from 'drizzle-orm';
import type { Scope } from '../../platform/context';
import { chatMembers } from '../chats/schema';
import { blocks } from './schema';

/** A chat partner's block stays: without it, the messages that it hides would come back. */
export async function eraseBlocks({ db }: Scope, userId: string): Promise<void> {
  const partners = db
    .select({ id: chatMembers.partnerId })
    .from(chatMembers)
    .where(eq(chatMembers.userId, userId));
  const byStranger = and(eq(blocks.blockedId, userId), notInArray(blocks.blockerId, partners));
  await db.delete(blocks).where(or(eq(blocks.blockerId, userId), byStranger));
}
