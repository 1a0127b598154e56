import { and, eq, gt, sql } from 'drizzle-orm';
import type { Caller } from '../../platform/context';
import { only } from '../../platform/db/database';
import { passkeys, signIns, users } from '../accounts/schema';
import { alerts, pushDevices } from '../alerts/schema';
import { entitlements } from '../billing/schema';
import { isBlocked } from '../blocks/fragments';
import { blocks } from '../blocks/schema';
import { stickers } from '../catalogs/schema';
import { albums, inventoryItems } from '../inventory/schema';
import { shareLinks } from '../lists/schema';
import { isOnSale } from '../marketplace/fragments';
import { listings } from '../marketplace/schema';
import { reports } from '../moderation/schema';
import { ratings, reputations } from '../ratings/schema';
import { scans, stickerPhotos } from '../scans/schema';
import { zones } from '../zones/schema';
import { columnsOf, photoFile } from './columns';

async function account({ db, userId }: Caller): Promise<object> {
  const profile = await db
    .select({
      ...columnsOf(users, 'id', 'email', 'displayName', 'adult', 'createdAt', 'lastSeenAt'),
      settings: columnsOf(users, 'theme', 'language', 'alertsEnabled', 'mailEnabled', 'radiusKm'),
      zone: columnsOf(zones, 'id', 'label', 'lat', 'lng'),
      reputation: columnsOf(
        reputations,
        'completedTrades',
        'partnerCount',
        'ratingCount',
        'starsTotal',
      ),
    })
    .from(users)
    .leftJoin(zones, eq(zones.id, users.zoneId))
    .leftJoin(reputations, eq(reputations.userId, users.id))
    .where(eq(users.id, userId));
  return {
    ...only(profile),
    devices: await db
      .select({
        ...columnsOf(signIns, 'device', 'createdAt', 'lastUsedAt'),
        push: pushDevices.channel,
      })
      .from(signIns)
      .leftJoin(pushDevices, eq(pushDevices.signInId, signIns.id))
      .where(eq(signIns.userId, userId)),
    passkeys: await db
      .select(columnsOf(passkeys, 'device', 'createdAt', 'lastUsedAt'))
      .from(passkeys)
      .where(eq(passkeys.userId, userId)),
    proPeriods: await db
      .select(columnsOf(entitlements, 'source', 'startedAt', 'expiresAt'))
      .from(entitlements)
      .where(eq(entitlements.userId, userId)),
    blocks: await db
      .select(columnsOf(blocks, 'blockedId', 'createdAt'))
      .from(blocks)
      .where(eq(blocks.blockerId, userId)),
    reports: await db
      .select(columnsOf(reports, 'kind', 'subjectId', 'reason', 'note', 'createdAt'))
      .from(reports)
      .where(eq(reports.reporterId, userId)),
  };
}

async function collections({ db, userId }: Caller): Promise<object[]> {
  const mine = await db
    .select({
      ...columnsOf(albums, 'id', 'catalogId', 'active', 'createdAt'),
      sharedSince: shareLinks.createdAt,
    })
    .from(albums)
    .leftJoin(shareLinks, eq(shareLinks.albumId, albums.id))
    .where(eq(albums.userId, userId))
    .orderBy(albums.createdAt);
  const owned = (albumId: string): Promise<object[]> =>
    db
      .select({
        ...columnsOf(stickers, 'id', 'number', 'playerName', 'team'),
        copies: inventoryItems.copies,
        photo: photoFile(stickerPhotos.mediaId),
      })
      .from(inventoryItems)
      .innerJoin(stickers, eq(stickers.id, inventoryItems.stickerId))
      .leftJoin(
        stickerPhotos,
        and(eq(stickerPhotos.albumId, albumId), eq(stickerPhotos.stickerId, stickers.id)),
      )
      .where(and(eq(inventoryItems.albumId, albumId), gt(inventoryItems.copies, 0)))
      .orderBy(stickers.sortOrder);
  const filled = [];
  for (const album of mine) filled.push({ ...album, stickers: await owned(album.id) });
  return filled;
}

function sales(caller: Caller): Promise<object[]> {
  return caller.db
    .select({
      ...columnsOf(listings, 'id', 'stickerId', 'priceText', 'currency', 'createdAt'),
      number: stickers.number,
      onSale: isOnSale(caller),
      sold: eq(listings.status, 'sold'),
      photo: photoFile(listings.mediaId),
    })
    .from(listings)
    .innerJoin(stickers, eq(stickers.id, listings.stickerId))
    .where(eq(listings.sellerId, caller.userId))
    .orderBy(listings.createdAt);
}

async function stars({ db, userId }: Caller): Promise<object> {
  const shown = columnsOf(ratings, 'offerId', 'stars', 'comment', 'createdAt');
  const comment = sql`case when not ${isBlocked(userId, ratings.raterId)} then ${ratings.comment} end`;
  return {
    given: await db.select(shown).from(ratings).where(eq(ratings.raterId, userId)),
    received: await db
      .select({ ...shown, comment })
      .from(ratings)
      .where(eq(ratings.rateeId, userId)),
  };
}

function readings({ db, userId }: Caller): Promise<object[]> {
  return db
    .select({
      ...columnsOf(scans, 'albumId', 'status', 'reading', 'createdAt'),
      photo: photoFile(scans.mediaId),
    })
    .from(scans)
    .where(eq(scans.userId, userId))
    .orderBy(scans.createdAt);
}

/** Alerts about chats only repeat their messages. */
function nearbyAlerts({ db, userId }: Caller): Promise<object[]> {
  return db
    .select({ stickerId: alerts.subjectId, ...columnsOf(alerts, 'more', 'createdAt') })
    .from(alerts)
    .where(and(eq(alerts.userId, userId), eq(alerts.type, 'nearby')))
    .orderBy(alerts.id);
}

/** The files of an export, apart from chats and photos. */
export const RECORDS: Record<string, (caller: Caller) => Promise<object>> = {
  'account.json': account,
  'albums.json': collections,
  'listings.json': sales,
  'ratings.json': stars,
  'scans.json': readings,
  'alerts.json': nearbyAlerts,
};
