import { and, eq, exists, not, or } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import type { Caller } from '../../platform/context';
import { isBlockedOrSuspended } from '../blocks/fragments';
import { isChatOf } from '../chats/fragments';
import { chatMembers } from '../chats/schema';
import { media } from './schema';

/** A scan is its owner's alone, a chat photo is for the members, and a block hides the rest. */
export async function readPhoto(caller: Caller, id: string): Promise<Buffer> {
  const { db, files, userId } = caller;
  const onSale = and(
    eq(media.purpose, 'listing'),
    not(isBlockedOrSuspended(userId, media.ownerId)),
  );
  const membership = and(eq(chatMembers.chatId, media.chatId), isChatOf(userId));
  const inMyChat = exists(db.select().from(chatMembers).where(membership));
  const [photo] = await db
    .select({ path: media.path })
    .from(media)
    .where(and(eq(media.id, id), or(eq(media.ownerId, userId), onSale, inMyChat)));
  return found(await files.get(found(photo).path));
}
