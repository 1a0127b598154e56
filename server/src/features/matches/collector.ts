import { and, eq } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import { sparesFor } from '@sticker-trade/core/matches/wants';
import type { CollectorDetail } from '@sticker-trade/core/matches/wire';
import { distanceKm } from '@sticker-trade/core/zones/distance';
import type { Caller } from '../../platform/context';
import { collectorsById } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { homeOf } from '../zones/fragments';
import { zones } from '../zones/schema';
import { isVisibleTo, liveAlbumsOf } from './fragments';

/** It answers at any distance, since chat partners and share links lead here too. */
export async function readCollector(caller: Caller, userId: string): Promise<CollectorDetail> {
  const [theirHome] = await caller.db
    .select({ lat: zones.lat, lng: zones.lng })
    .from(users)
    .innerJoin(zones, eq(zones.id, users.zoneId))
    .where(and(eq(users.id, userId), isVisibleTo(caller.userId)));
  const km = distanceKm(found(theirHome), found(await homeOf(caller, caller.userId)));
  const collector = found((await collectorsById(caller, [userId])).get(userId));
  const live = await liveAlbumsOf(caller, [caller.userId, userId]);
  const albums = live
    .filter((album) => album.userId === caller.userId)
    .flatMap((mine) => {
      const { id, stickers } = mine.catalog;
      const theirs = live.find((album) => album.userId === userId && album.catalog.id === id);
      if (!theirs) return [];
      const theyHave = sparesFor(stickers, theirs, mine).map((sticker) => sticker.id);
      const theyNeed = sparesFor(stickers, mine, theirs).map((sticker) => sticker.id);
      return [{ catalogId: id, theyHave, theyNeed }];
    });
  return { ...collector, distanceKm: km, albums };
}
