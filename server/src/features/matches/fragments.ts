import { and, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { AWAY_AFTER_MS } from '@sticker-trade/core/accounts/activity';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { found } from '@sticker-trade/core/errors/failures';
import type { AlbumBits } from '@sticker-trade/core/inventory/bits';
import { after } from '@sticker-trade/core/limits/durations';
import { wantsOf } from '@sticker-trade/core/matches/wants';
import type { MatchOrder } from '@sticker-trade/core/matches/wire';
import { clampRadius, type Plan } from '@sticker-trade/core/plans/plans';
import type { Caller, Scope } from '../../platform/context';
import { arrayOf, queryRows } from '../../platform/db/database';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isPro } from '../billing/fragments';
import { isBlocked } from '../blocks/fragments';
import { catalogFor } from '../catalogs/fragments';
import { catalogs } from '../catalogs/schema';
import { isLive } from '../inventory/fragments';
import { albums } from '../inventory/schema';
import { nearTable, zonesWithin, type NearZone } from '../zones/fragments';
import { zones } from '../zones/schema';

export interface LiveAlbum extends AlbumBits {
  userId: string;
  catalog: Catalog;
}

/** These people's albums that take part in matches, oldest first. */
export async function liveAlbumsOf(scope: Scope, userIds: readonly string[]): Promise<LiveAlbum[]> {
  const rows = await scope.db
    .select({ userId: albums.userId, owned: albums.ownedBits, spare: albums.spareBits, catalogs })
    .from(albums)
    .innerJoin(catalogs, eq(catalogs.id, albums.catalogId))
    .where(and(sql`${albums.userId} = any(${arrayOf('text', userIds)})`, isLive(scope)))
    .orderBy(albums.createdAt, albums.id);
  const live: LiveAlbum[] = [];
  for (const { catalogs: row, ...album } of rows) {
    live.push({ ...album, catalog: await catalogFor(scope, row) });
  }
  return live;
}

/** Who searches, with what, and where. */
export interface Searcher {
  plan: Plan;
  radiusKm: number;
  near: NearZone[];
  albums: LiveAlbum[];
}

/** The radius is clamped to the plan. Without one, the caller's saved radius counts. */
export async function searcherOf(caller: Caller, askedKm?: number): Promise<Searcher> {
  const [row] = await caller.db
    .select({
      lat: zones.lat,
      lng: zones.lng,
      savedKm: users.radiusKm,
      pro: isPro(caller, users.id),
    })
    .from(users)
    .innerJoin(zones, eq(zones.id, users.zoneId))
    .where(eq(users.id, caller.userId));
  const { savedKm, pro, ...home } = found(row);
  const plan = pro ? 'pro' : 'free';
  const radiusKm = clampRadius(plan, askedKm ?? savedKm);
  const near = await zonesWithin(caller, home, radiusKm);
  return { plan, radiusKm, near, albums: await liveAlbumsOf(caller, [caller.userId]) };
}

/** Whether a row of `users` is someone else whom this person may see. */
export function isVisibleTo(userId: string): SQL<boolean> {
  return sql`${and(isSocial, ne(users.id, userId), not(isBlocked(userId, users.id)))}`;
}

export interface RankedMatch {
  userId: string;
  distanceKm: number;
  theyHave: number;
  theyNeed: number;
  /** Gives the matches after this one. */
  cursor: string;
}

export interface Ranking {
  sort: MatchOrder;
  limit: number;
  cursor?: string;
  /** A further condition on the row of `users`. */
  filter?: SQL;
}

/** Joins each person's album of one catalog. The casts pad stored bits to the catalog's length. */
function overlap(caller: Caller, mine: LiveAlbum, name: SQL): SQL {
  const { missing, spare } = wantsOf(mine.catalog.stickers, mine);
  const spareCount = spare.replaceAll('0', '').length;
  const bits = sql.raw(`bit(${missing.length})`);
  return sql`left join lateral (
    select bit_count(${albums.spareBits}::${bits} & ${missing}::${bits})::int as have,
      ${spareCount}::int - bit_count(${albums.ownedBits}::${bits} & ${spare}::${bits})::int as need
    from ${albums}
    where ${albums.userId} = ${users.id} and ${albums.catalogId} = ${mine.catalog.id}
      and ${isLive(caller)}
    offset 0) ${name} on true`;
}

function isAfter(cursor: string): SQL {
  const parts = cursor.split('.');
  const numbers = parts.slice(0, 4).map((part) => sql`${Number(part)}::int`);
  return sql`(away, swap, score, km, id) > (${sql.join(numbers, sql`, `)}, ${parts.slice(4).join('.')})`;
}

/**
 * The best matches, exact over everyone in range. Each `offset 0` keeps its subquery whole, so the
 * plan is always zone, then people, then album, by index: its cost follows the people in range, not
 * the size of the tables, and each count is computed once.
 */
export async function rankMatches(
  caller: Caller,
  searcher: Searcher,
  { sort, limit, cursor, filter }: Ranking,
): Promise<RankedMatch[]> {
  if (searcher.albums.length === 0) return [];
  const name = (index: number): SQL => sql.raw(`album_${index}`);
  const joins = searcher.albums.map((mine, index) => overlap(caller, mine, name(index)));
  const total = (count: SQL): SQL =>
    sql.join(
      joins.map((_, index) => sql`coalesce(${name(index)}.${count}, 0)`),
      sql` + `,
    );
  const awaySince = after(caller.now, -AWAY_AFTER_MS).toISOString();
  // Counts that rank higher when greater are negated, so that one row comparison pages the order.
  const ranked = sql`
    select person.away, ${sort === 'swap' ? sql`-least(have, need)` : sql`0`} as swap,
      -(have + need) as score, near.km, person.id collate "C" as id, have, need
    from ${nearTable(searcher.near)}
    cross join lateral (
      select ${users.id}, (${users.lastSeenAt} <= ${awaySince})::int as away,
        ${total(sql`have`)} as have, ${total(sql`need`)} as need
      from ${users} ${sql.join(joins, sql` `)}
      where ${users.zoneId} = near.zone_id and ${and(isVisibleTo(caller.userId), filter)}
      offset 0) person`;
  return queryRows<RankedMatch>(
    caller.db,
    sql`select id as "userId", km as "distanceKm", have as "theyHave", need as "theyNeed",
        concat_ws('.', away, swap, score, km, id) as cursor
      from (
        select * from (${ranked}) ranked
        where score < 0 and ${cursor ? isAfter(cursor) : sql`true`}
        order by away, swap, score, km, id limit ${limit}) page
      order by away, swap, score, km, id`,
  );
}
