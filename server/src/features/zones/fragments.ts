import { and, between, eq, gte, lte, or, sql, type SQL } from 'drizzle-orm';
import { boundsAround } from '@sticker-trade/core/zones/bounds';
import { distanceKm, type Point } from '@sticker-trade/core/zones/distance';
import type { Context } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { users } from '../accounts/schema';
import { zones } from './schema';

export interface NearZone {
  id: string;
  km: number;
}

/** The point of a person's zone, if they have picked one. It must never reach another person. */
export async function homeOf({ db }: Context, userId: string): Promise<Point | undefined> {
  const [home] = await db
    .select({ lat: zones.lat, lng: zones.lng })
    .from(users)
    .innerJoin(zones, eq(zones.id, users.zoneId))
    .where(eq(users.id, userId));
  return home;
}

/** Every zone within the radius, with the distance that people are shown. */
export async function zonesWithin(
  { db }: Context,
  centre: Point,
  radiusKm: number,
): Promise<NearZone[]> {
  const { south, north, west, east } = boundsAround(centre, radiusKm);
  const sides = (west <= east ? and : or)(gte(zones.lng, west), lte(zones.lng, east));
  const boxed = await db
    .select({ id: zones.id, lat: zones.lat, lng: zones.lng })
    .from(zones)
    .where(and(between(zones.lat, south, north), sides));
  return boxed
    .map((zone) => ({ id: zone.id, km: distanceKm(centre, zone) }))
    .filter(({ km }) => km <= radiusKm);
}

/** Those zones as a table to select from or join: `near(zone_id, km)`. */
export function nearTable(near: readonly NearZone[]): SQL {
  const ids = near.map(({ id }) => id);
  const distances = near.map(({ km }) => km);
  return sql`unnest(${arrayOf('text', ids)}, ${arrayOf('int', distances)}) as near(zone_id, km)`;
}
