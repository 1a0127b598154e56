import { and, eq } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { found } from '@sticker-trade/core/errors/failures';
import { mediaUrl, type Media, type UploadTarget } from '@sticker-trade/core/photos/photo';
import type { Caller } from '../../platform/context';
import { reportPhotos } from '../moderation/schema';
import { media } from './schema';

export type StoredPhoto = typeof media.$inferSelect;

export function toMedia({ id, width, height }: StoredPhoto): Media {
  return { id, url: mediaUrl(id), width, height };
}

/** The caller's own upload for this very use, or a 404. The lock keeps the clean-up off it. */
export async function requireUpload(
  caller: Caller,
  mediaId: string,
  target: UploadTarget,
): Promise<StoredPhoto> {
  const [photo] = await caller.db
    .select()
    .from(media)
    .where(
      and(
        eq(media.id, mediaId),
        eq(media.ownerId, caller.userId),
        eq(media.purpose, target.purpose),
        target.purpose === 'chat' ? eq(media.chatId, target.chatId) : undefined,
      ),
    )
    .for('key share');
  return found(photo);
}

/** Every file that the store must have: those of photos, and those that reports hold as evidence. */
export const keptFiles = new QueryBuilder()
  .select({ path: media.path })
  .from(media)
  .union(new QueryBuilder().select({ path: reportPhotos.path }).from(reportPhotos))
  .as('kept_files');
