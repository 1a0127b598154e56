import { and, desc, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import { stickerSearch } from '@sticker-trade/core/inventory/search';
import type { Listing, ListingPage, ListingSearch } from '@sticker-trade/core/marketplace/listing';
import { mediaUrl } from '@sticker-trade/core/photos/photo';
import { clampRadius } from '@sticker-trade/core/plans/plans';
import { distanceKm, type Point } from '@sticker-trade/core/zones/distance';
import type { Caller } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { newestFirst, pageOf } from '../../platform/db/newest-first';
import { collectorsById, isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { planOf } from '../billing/fragments';
import { isBlocked } from '../blocks/fragments';
import { catalogFor } from '../catalogs/fragments';
import { catalogs, stickers } from '../catalogs/schema';
import { albums } from '../inventory/schema';
import { homeOf, zonesWithin } from '../zones/fragments';
import { zones } from '../zones/schema';
import { isOnSale } from './fragments';
import { listings } from './schema';

/** Whether one of the caller's active albums lacks the listing's sticker. */
function isMissing({ userId }: Caller): SQL<boolean> {
  return sql`exists (select from ${albums} where ${albums.userId} = ${userId}
    and ${albums.catalogId} = ${stickers.catalogId} and ${albums.active}
    and substring(${albums.ownedBits} from ${stickers.position} + 1 for 1) <> B'1')`;
}

/** Every listing that leaves the server passes here, where blocks and standing are checked. */
async function selectListings(caller: Caller, home: Point, where: SQL): Promise<Listing[]> {
  const { catalogId, number, playerName, team, sectionCode } = stickers;
  const rows = await caller.db
    .select({
      listing: listings,
      onSale: isOnSale(caller),
      missing: isMissing(caller),
      sticker: { catalogId, number, playerName, team, sectionCode },
      zone: { lat: zones.lat, lng: zones.lng },
    })
    .from(listings)
    .innerJoin(stickers, eq(stickers.id, listings.stickerId))
    .innerJoin(users, eq(users.id, listings.sellerId))
    .innerJoin(zones, eq(zones.id, users.zoneId))
    .where(and(where, isSocial, not(isBlocked(caller.userId, listings.sellerId))))
    .orderBy(desc(listings.createdAt), desc(listings.id));
  const sellerIds = rows.map(({ listing }) => listing.sellerId);
  const sellers = await collectorsById(caller, sellerIds);
  return rows.map(({ listing: { mediaId, ...listing }, onSale, missing, sticker, zone }) => ({
    ...listing,
    status: listing.status === 'active' && !onSale ? 'removed' : listing.status,
    createdAt: listing.createdAt.toISOString(),
    photoUrl: mediaUrl(mediaId),
    sticker,
    missing,
    seller: found(sellers.get(listing.sellerId)),
    distanceKm: distanceKm(home, zone),
  }));
}

/** Of any status and at any distance, since a chat goes on showing the one it began with. */
export async function readListing(caller: Caller, id: string): Promise<Listing> {
  const home = found(await homeOf(caller, caller.userId));
  const [listing] = await selectListings(caller, home, eq(listings.id, id));
  return found(listing);
}

async function matchesText(caller: Caller, text: string): Promise<SQL> {
  const ids: string[] = [];
  for (const row of await caller.db.select().from(catalogs)) {
    ids.push(...stickerSearch(await catalogFor(caller, row))(text).map(({ id }) => id));
  }
  return sql`${listings.stickerId} = any(${arrayOf('text', ids)})`;
}

async function isNear(caller: Caller, home: Point, radiusKm: number): Promise<SQL> {
  const zoneIds = (await zonesWithin(caller, home, radiusKm)).map(({ id }) => id);
  return sql`${users.zoneId} = any(${arrayOf('text', zoneIds)})`;
}

/** `offset 0` puts the costly checks after the ordering, so they stop once the page is full. */
function isOnPage(caller: Caller, where: SQL | undefined, { mine, cursor }: ListingSearch): SQL {
  const page = newestFirst(listings.createdAt, listings.id, cursor);
  const ordered = sql`select ${listings}.* from ${listings}
    join ${users} on ${users.id} = ${listings.sellerId}
    left join ${stickers} on ${stickers.id} = ${listings.stickerId}
    where ${and(where, page.where, isSocial)} order by ${sql.join(page.orderBy, sql`, `)} offset 0`;
  const checks = and(
    not(isBlocked(caller.userId, listings.sellerId)),
    mine === 'true' ? undefined : isOnSale(caller),
  );
  return sql`${listings.id} = any(array(
    select id from (${ordered}) ${listings} where ${checks} limit ${page.limit}))`;
}

export async function searchListings(caller: Caller, search: ListingSearch): Promise<ListingPage> {
  const { userId } = caller;
  const home = found(await homeOf(caller, userId));
  const [saved] = await caller.db
    .select({ km: users.radiusKm })
    .from(users)
    .where(eq(users.id, userId));
  const radiusKm = clampRadius(await planOf(caller, userId), search.radiusKm ?? saved?.km);
  const where = and(
    search.mine === 'true' ? eq(listings.sellerId, userId) : await isNear(caller, home, radiusKm),
    search.mine === 'false' ? ne(listings.sellerId, userId) : undefined,
    search.missing === 'true' ? isMissing(caller) : undefined,
    search.stickerId ? eq(listings.stickerId, search.stickerId) : undefined,
    search.text?.trim() ? await matchesText(caller, search.text) : undefined,
  );
  const fetched = await selectListings(caller, home, isOnPage(caller, where, search));
  const { rows, next } = pageOf(fetched, ({ createdAt, id }) => [new Date(createdAt), id]);
  return { listings: rows, radiusKm, next };
}
