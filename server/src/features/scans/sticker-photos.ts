import { desc, eq, sql } from 'drizzle-orm';
import { mediaUrl } from '@sticker-trade/core/photos/photo';
import type { StickerPhotos } from '@sticker-trade/core/scan/scan';
import type { Caller } from '../../platform/context';
import { requirePlan } from '../billing/fragments';
import { ownAlbum } from '../inventory/fragments';
import { media } from '../photos/schema';
import { stickerPhotos } from './schema';

type StickerPhoto = typeof stickerPhotos.$inferSelect;

export async function photosIn(
  { db }: Caller,
  albumId: string,
): Promise<Map<string, StickerPhoto>> {
  const rows = await db.select().from(stickerPhotos).where(eq(stickerPhotos.albumId, albumId));
  return new Map(rows.map((row) => [row.stickerId, row]));
}

export async function placePhotos({ db }: Caller, rows: StickerPhoto[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insert(stickerPhotos)
    .values(rows)
    .onConflictDoUpdate({
      target: [stickerPhotos.albumId, stickerPhotos.stickerId],
      set: { mediaId: sql`excluded.media_id`, face: sql`excluded.face` },
    });
}

/** The newest first. Everyone's crops are kept, so they are there on the day PRO starts. */
export async function listStickerPhotos(caller: Caller, albumId: string): Promise<StickerPhotos> {
  await ownAlbum(caller, albumId);
  await requirePlan(caller, 'virtualAlbum');
  const rows = await caller.db
    .select({ stickerId: stickerPhotos.stickerId, mediaId: media.id })
    .from(stickerPhotos)
    .innerJoin(media, eq(media.id, stickerPhotos.mediaId))
    .where(eq(stickerPhotos.albumId, albumId))
    .orderBy(desc(media.createdAt), stickerPhotos.stickerId);
  return { photos: rows.map(({ stickerId, mediaId }) => ({ stickerId, url: mediaUrl(mediaId) })) };
}
