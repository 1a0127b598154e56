import { and, eq, ne, not, sql } from 'drizzle-orm';
import type { Holders } from '@sticker-trade/core/alerts/alert';
import { found } from '@sticker-trade/core/errors/failures';
import { clampRadius } from '@sticker-trade/core/plans/plans';
import type { Caller } from '../../platform/context';
import { only, queryRows } from '../../platform/db/database';
import { collectorsById, isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { planOf } from '../billing/fragments';
import { isBlocked } from '../blocks/fragments';
import { catalogOf } from '../catalogs/fragments';
import { stickers } from '../catalogs/schema';
import { isLive } from '../inventory/fragments';
import { albums } from '../inventory/schema';
import { homeOf, nearTable, zonesWithin } from '../zones/fragments';

const PAGE_SIZE = 30;

/** Who has a spare of the sticker now, within the caller's saved radius. */
export async function holdersOf(
  caller: Caller,
  stickerId: string,
  offset: number,
): Promise<Holders> {
  const { db, userId } = caller;
  const [row] = await db.select().from(stickers).where(eq(stickers.id, stickerId));
  const catalog = await catalogOf(caller, found(row).catalogId);
  const sticker = found(catalog?.stickers.find(({ id }) => id === stickerId));
  const me = only(await db.select().from(users).where(eq(users.id, userId)));
  const radiusKm = clampRadius(await planOf(caller, userId), me.radiusKm);
  const near = await zonesWithin(caller, found(await homeOf(caller, userId)), radiusKm);

  const rows = await queryRows<{ id: string; km: number }>(
    db,
    sql`select ${users.id}, near.km from ${nearTable(near)}
      join ${users} on ${users.zoneId} = near.zone_id
      join ${albums} on ${albums.userId} = ${users.id} and ${albums.catalogId} = ${sticker.catalogId}
      where substring(${albums.spareBits} from ${sticker.position + 1}::int for 1) = B'1'
        and ${and(ne(users.id, userId), isSocial, isLive(caller), not(isBlocked(userId, users.id)))}
      order by near.km, ${users.id} limit ${PAGE_SIZE + 1} offset ${offset}`,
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
