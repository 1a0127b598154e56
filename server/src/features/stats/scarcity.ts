import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Collection } from '@sticker-trade/core/inventory/copies';
import { countBits, scarcityOf } from '@sticker-trade/core/stats/scarcity';
import type { Stats } from '@sticker-trade/core/stats/stats';
import type { Caller } from '../../platform/context';
import { only, queryRows } from '../../platform/db/database';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isLive } from '../inventory/fragments';
import { albums } from '../inventory/schema';
import { isVisibleTo, searcherOf } from '../matches/fragments';
import { nearTable } from '../zones/fragments';

/** Counts over the same people whom Matches would consider, in one query. */
export async function scarcityNearby(
  caller: Caller,
  catalog: Catalog,
  collection: Collection,
): Promise<Stats['scarcity']> {
  const social = await caller.db.$count(users, and(eq(users.id, caller.userId), isSocial));
  if (social === 0) return { radiusKm: 0, collectors: 0, missing: [], spares: [] };
  const { radiusKm, near } = await searcherOf(caller);

  const bytes = 1 + (Math.max(0, ...catalog.stickers.map(({ position }) => position)) >> 3);
  // The binary form of a bit string is its length in four bytes, then its bits.
  const packed = (bits: SQLWrapper): SQL =>
    sql`coalesce(string_agg(substring(bit_send(${bits}::${sql.raw(`bit(${bytes * 8})`)}) from 5), ''), '')`;
  const { owned, spare } = only(
    await queryRows<Record<'owned' | 'spare', Uint8Array>>(
      caller.db,
      sql`select ${packed(albums.ownedBits)} as owned, ${packed(albums.spareBits)} as spare
        from ${nearTable(near)}
        join ${users} on ${users.zoneId} = near.zone_id and ${isVisibleTo(caller.userId)}
        join ${albums} on ${albums.userId} = ${users.id} and ${albums.catalogId} = ${catalog.id}
        where ${isLive(caller)}`,
    ),
  );
  const collectors = owned.length / bytes;
  const counts = { collectors, owners: countBits(owned, bytes), holders: countBits(spare, bytes) };
  return { radiusKm, collectors, ...scarcityOf(catalog.stickers, collection, counts) };
}
