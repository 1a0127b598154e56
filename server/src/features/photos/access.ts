import { and, eq, not, or } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import type { Caller } from '../../platform/context';
import { isBlocked } from '../blocks/fragments';
import { media } from './schema';

/** A scan is its owner's alone, a chat photo is for the members, and a block hides the rest. */
export async function readPhoto(caller: Caller, id: string): Promise<Buffer> {
  const { db, files, userId } = caller;
  const shared = and(eq(media.purpose, 'listing'), not(isBlocked(userId, media.ownerId)));
  const [photo] = await db
    .select({ path: media.path })
    .from(media)
    .where(and(eq(media.id, id), or(eq(media.ownerId, userId), shared)));
  return found(await files.get(found(photo).path));
}
