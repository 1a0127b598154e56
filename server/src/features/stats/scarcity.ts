import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Collection } from '@sticker-trade/core/inventory/copies';
import { countBits, scarcityOf } from '@sticker-trade/core/stats/scarcity';
import type { Stats } from '@sticker-trade/core/stats/stats';
import type { Caller } from '../../platform/context';
import { only, queryRows } from '../../platform/db/database';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { albums } from '../inventory/schema';
import { nearestAlbums, searcherOf } from '../matches/fragments';

/** Enough to tell what is scarce, and it keeps the count as quick in a large city as in a town. */
const MOST_COLLECTORS = 1000;

/** Counts over the nearest of the people whom Matches would consider, in one query. */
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
  const packed = (bits: SQL): SQL =>
    sql`coalesce(string_agg(substring(bit_send(${bits}::${sql.raw(`bit(${bytes * 8})`)}) from 5), ''), '')`;
  const nearest = nearestAlbums(caller, near, eq(albums.catalogId, catalog.id), MOST_COLLECTORS);
  const { owned, spare, farthestKm } = only(
    await queryRows<{ owned: Uint8Array; spare: Uint8Array; farthestKm: number }>(
      caller.db,
      sql`select ${packed(sql`owned_bits`)} as owned, ${packed(sql`spare_bits`)} as spare,
          max(km) as "farthestKm"
        from (${nearest}) album`,
    ),
  );
  const collectors = owned.length / bytes;
  const counts = { collectors, owners: countBits(owned, bytes), holders: countBits(spare, bytes) };
  return {
    radiusKm: collectors === MOST_COLLECTORS ? Math.max(1, farthestKm) : radiusKm,
    collectors,
    ...scarcityOf(catalog.stickers, collection, counts),
  };
}
