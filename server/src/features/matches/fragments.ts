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

/**
 * The nearest albums that meet a condition and whose owners the caller may see, as
 * `(km, user_id, owned_bits, spare_bits)`. Each `offset 0` keeps a step apart and in order, so that
 * no zone is read and no owner looked up beyond the limit.
 */
export function nearestAlbums(
  caller: Caller,
  near: NearZone[],
  condition: SQL,
  limit: number,
): SQL {
  const inZone = sql`select user_id, owned_bits, spare_bits from ${albums}
    where ${albums.zoneId} = near.zone_id and ${condition} and ${isLive(caller)}
    order by user_id offset 0`;
  return sql`select km, album.*
    from (select * from ${nearTable(near)} order by km, zone_id offset 0) near, lateral (
      select album.* from (${inZone}) album, lateral (select from ${users}
        where ${users.id} = album.user_id and ${isVisibleTo(caller.userId)} offset 0) owner
      order by user_id limit ${limit}) album
    order by km, zone_id, user_id limit ${limit}`;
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

/** The albums of one catalog in the zone at hand. The casts pad stored bits to the catalog's length. */
function overlaps(caller: Caller, mine: LiveAlbum): SQL {
  const { missing, spare } = wantsOf(mine.catalog.stickers, mine);
  const spareCount = spare.replaceAll('0', '').length;
  const bits = sql.raw(`bit(${missing.length})`);
  return sql`select ${albums.userId} as id,
      bit_count(${albums.spareBits}::${bits} & ${missing}::${bits})::int as have,
      ${spareCount}::int - bit_count(${albums.ownedBits}::${bits} & ${spare}::${bits})::int as need
    from ${albums}
    where ${albums.zoneId} = near.zone_id and ${albums.catalogId} = ${mine.catalog.id}
      and ${isLive(caller)}`;
}

/**
 * Everyone in range with a score. `offset 0` keeps the subquery whole, so that albums are read zone by
 * zone through an index, however large the table, and each count is computed once. Counts that rank
 * higher when greater are negated, so that one row comparison pages the order.
 */
function candidatesOf(caller: Caller, searcher: Searcher, sort: MatchOrder): SQL {
  const each = searcher.albums.map((mine) => overlaps(caller, mine));
  const all = sql.join(each, sql` union all `);
  const totals =
    each.length === 1
      ? all
      : sql`select id, sum(have)::int as have, sum(need)::int as need from (${all}) album group by id`;
  return sql`select ${sort === 'swap' ? sql`-least(have, need)` : sql`0`} as swap,
      -(have + need) as score, near.km, id collate "C" as id, have, need
    from ${nearTable(searcher.near)} cross join lateral (${totals} offset 0) person
    where have + need > 0`;
}

function isAfter(cursor: string | undefined, away: SQL): SQL {
  if (!cursor) return sql`true`;
  const parts = cursor.split('.');
  const numbers = sql.join(
    parts.slice(0, 4).map((part) => sql`${Number(part)}::int`),
    sql`, `,
  );
  return sql`(${away}, swap, score, km, id) > (${numbers}, ${parts.slice(4).join('.')})`;
}

/** A shortlist this many times a page nearly always holds a page of people who can be shown. */
const SHORTLIST_PAGES = 4;
/** A filter lets few through. Owners are looked up only until the page is full. */
const MORE_FOR_A_FILTER = 2000;

/**
 * The best matches, exact over everyone in range. Looking people up costs more than comparing their
 * albums, so only the best albums' owners are tried first. If they fill the page with people who are
 * not away, nobody else could rank higher; otherwise everyone is looked up.
 */
export async function rankMatches(
  caller: Caller,
  searcher: Searcher,
  { sort, limit, cursor, filter }: Ranking,
): Promise<RankedMatch[]> {
  if (searcher.albums.length === 0) return [];
  const awaySince = after(caller.now, -AWAY_AFTER_MS).toISOString();
  const pageFrom = (candidates: SQL, condition: SQL): Promise<RankedMatch[]> =>
    queryRows(
      caller.db,
      sql`select id as "userId", km as "distanceKm", have as "theyHave", need as "theyNeed",
          concat_ws('.', away, swap, score, km, id) as cursor
        from (${candidates}) candidate cross join lateral (
          select (${users.lastSeenAt} <= ${awaySince})::int as away from ${users}
          where ${users.id} = candidate.id collate "default"
            and ${and(isVisibleTo(caller.userId), filter)}
          offset 0) owner
        where ${condition}
        order by away, swap, score, km, id limit ${limit}`,
    );

  const everyone = candidatesOf(caller, searcher, sort);
  const shortlist = sql`select * from (${everyone}) everyone where ${isAfter(cursor, sql`0`)}
    order by swap, score, km, id limit ${SHORTLIST_PAGES * limit + (filter ? MORE_FOR_A_FILTER : 0)}`;
  const page = await pageFrom(shortlist, sql`away = 0`);
  return page.length === limit ? page : pageFrom(everyone, isAfter(cursor, sql`away`));
}
