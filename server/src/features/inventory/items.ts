import { and, eq, gt, sql } from 'drizzle-orm';
import { bitsAfter } from '@sticker-trade/core/inventory/bits';
import { sparesOf, statusOf, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import type { Row } from '@sticker-trade/core/inventory/settle-edits';
import type { Inventory } from '@sticker-trade/core/inventory/wire';
import type { Caller, Scope } from '../../platform/context';
import { arrayOf, queryRows } from '../../platform/db/database';
import { stickers } from '../catalogs/schema';
import { ownAlbum, type StoredAlbum } from './fragments';
import { albums, inventoryItems } from './schema';

/** A sticker of some catalog, with the person's row for it, which counts as zeros when absent. */
export interface Slot extends Row {
  stickerId: string;
  catalogId: string;
  position: number;
}

/** An id that names no sticker gives no slot. */
export function readSlots(
  scope: Scope,
  userId: string,
  stickerIds: readonly string[],
): Promise<Slot[]> {
  return queryRows<Slot>(
    scope.db,
    sql`select s.id as "stickerId", s.catalog_id as "catalogId", s.position,
        coalesce(i.copies, 0)::int as copies, coalesce(i.stamp, 0)::float8 as stamp
      from ${stickers} s
      left join ${albums} a on a.catalog_id = s.catalog_id and a.user_id = ${userId}
      left join ${inventoryItems} i on i.album_id = a.id and i.sticker_id = s.id
      where s.id = any(${arrayOf('text', stickerIds)})`,
  );
}

export interface Rewrite {
  slot: Slot;
  row: Row;
}

/** Stores rows, the album's next version and its bit strings in one statement. */
export async function writeRows(
  scope: Scope,
  album: StoredAlbum,
  rewrites: readonly Rewrite[],
): Promise<CopiesChange[]> {
  const changes = rewrites.map(({ slot: { stickerId, position, copies }, row }) => ({
    ...{ stickerId, position, stamp: row.stamp },
    ...{ before: copies, after: row.copies },
  }));
  const bits = bitsAfter({ owned: album.ownedBits, spare: album.spareBits }, changes);
  const column = (type: 'text' | 'int' | 'bigint', name: 'stickerId' | 'after' | 'stamp') =>
    arrayOf(
      type,
      changes.map((change) => change[name]),
    );
  await scope.db.execute(sql`
    with album as (
      update ${albums} set version = version + 1,
        owned_bits = ${bits.owned}::varbit, spare_bits = ${bits.spare}::varbit
      where id = ${album.id} returning id, version)
    insert into ${inventoryItems} (album_id, version, sticker_id, copies, stamp)
    select album.id, album.version, item.* from album,
      unnest(${column('text', 'stickerId')}, ${column('int', 'after')}, ${column('bigint', 'stamp')}) item
    on conflict (album_id, sticker_id) do update
      set copies = excluded.copies, stamp = excluded.stamp, version = excluded.version`);
  return changes.map(({ stickerId, before, after }) => ({ stickerId, before, after }));
}

/**
 * The stickers held or, with `since`, every row changed after that version. The version is read
 * before the rows, so a write in between is sent twice and never missed.
 */
export async function pullInventory(
  caller: Caller,
  albumId: string,
  since?: number,
): Promise<Inventory> {
  const { version } = await ownAlbum(caller, albumId);
  const reset = since !== undefined && since > version;
  const wanted =
    since === undefined
      ? gt(inventoryItems.copies, 0)
      : gt(inventoryItems.version, reset ? 0 : since);
  const { stickerId, copies, stamp } = inventoryItems;
  const rows = await caller.db
    .select({ stickerId, copies, stamp })
    .from(inventoryItems)
    .where(and(eq(inventoryItems.albumId, albumId), wanted));
  const items = rows.map((row) => ({
    ...row,
    status: statusOf(row.copies),
    dupCount: sparesOf(row.copies),
    updatedAt: new Date(row.stamp).toISOString(),
  }));
  return { items, version, reset, serverTime: caller.now.getTime() };
}
