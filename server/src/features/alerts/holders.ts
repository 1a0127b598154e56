import { eq, sql } from 'drizzle-orm';
import type { Holders } from '@sticker-trade/core/alerts/alert';
import { found } from '@sticker-trade/core/errors/failures';
import type { Caller } from '../../platform/context';
import { queryRows } from '../../platform/db/database';
import { collectorsById } from '../accounts/fragments';
import { catalogOf } from '../catalogs/fragments';
import { stickers } from '../catalogs/schema';
import { albums } from '../inventory/schema';
import { nearestAlbums, searcherOf } from '../matches/fragments';

const PAGE_SIZE = 30;

/** Who has a spare of the sticker now, within the caller's saved radius. */
export async function holdersOf(
  caller: Caller,
  stickerId: string,
  offset: number,
): Promise<Holders> {
  const [row] = await caller.db.select().from(stickers).where(eq(stickers.id, stickerId));
  const catalog = await catalogOf(caller, found(row).catalogId);
  const sticker = found(catalog?.stickers.find(({ id }) => id === stickerId));
  const { near } = await searcherOf(caller);

  const hasSpare = sql`${albums.catalogId} = ${sticker.catalogId}
    and substring(${albums.spareBits} from ${sticker.position + 1}::int for 1) = B'1'`;
  const rows = await queryRows<{ id: string; km: number }>(
    caller.db,
    sql`select user_id as id, km
      from (${nearestAlbums(caller, near, hasSpare, offset + PAGE_SIZE + 1)}) holder offset ${offset}`,
  );
  const page = rows.slice(0, PAGE_SIZE);
  const collectors = await collectorsById(
    caller,
    page.map(({ id }) => id),
  );
  return {
    sticker,
    holders: page.map(({ id, km }) => ({ ...found(collectors.get(id)), distanceKm: km })),
    next: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
