import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import type { Collection } from '@sticker-trade/core/inventory/copies';
import type { Caller, Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { isPro } from '../billing/fragments';
import { albums, inventoryItems } from './schema';

export type StoredAlbum = typeof albums.$inferSelect;

/**
 * Whether a row of `albums`, or of an alias of it, is active and not read-only. Only such albums
 * take part in matches and alerts.
 */
export function isLive(
  scope: Scope,
  album: Record<'userId' | 'active' | 'kept', SQLWrapper> = albums,
): SQL<boolean> {
  return sql`(${album.kept} or (${album.active} and ${isPro(scope, album.userId)}))`;
}

/** One of the caller's albums, or a 404. */
export async function ownAlbum(caller: Caller, albumId: string): Promise<StoredAlbum> {
  const [album] = await caller.db
    .select()
    .from(albums)
    .where(and(eq(albums.id, albumId), eq(albums.userId, caller.userId)));
  return found(album);
}

/** Whether the caller can change this album of theirs now. */
export async function isWritable(caller: Caller, album: StoredAlbum): Promise<boolean> {
  if (album.kept) return true;
  const live = await caller.db.$count(albums, and(eq(albums.id, album.id), isLive(caller)));
  return live > 0;
}

/** A person's copies over all their albums: of the given stickers, of one catalog, or of all. */
export async function collectionOf(
  scope: Scope,
  userId: string,
  among?: readonly string[] | { catalogId: string },
): Promise<Collection> {
  const chosen =
    among &&
    ('catalogId' in among
      ? eq(albums.catalogId, among.catalogId)
      : sql`${inventoryItems.stickerId} = any(${arrayOf('text', among)})`);
  const rows = await scope.db
    .select({ stickerId: inventoryItems.stickerId, copies: inventoryItems.copies })
    .from(inventoryItems)
    .innerJoin(albums, eq(albums.id, inventoryItems.albumId))
    .where(and(eq(albums.userId, userId), gt(inventoryItems.copies, 0), chosen));
  return new Map(rows.map(({ stickerId, copies }) => [stickerId, copies]));
}
