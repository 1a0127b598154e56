import { and, eq, sql, type SQL } from 'drizzle-orm';
import { BUZZ_GAP_MS } from '@sticker-trade/core/alerts/alert';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { hasBit } from '@sticker-trade/core/inventory/bits';
import { after } from '@sticker-trade/core/limits/durations';
import { PLAN_LIMITS, quotaMonth, type PlanLimit } from '@sticker-trade/core/plans/plans';
import { boundsAround } from '@sticker-trade/core/zones/bounds';
import type { Point } from '@sticker-trade/core/zones/distance';
import type { Scope } from '../../platform/context';
import { arrayOf, queryRows } from '../../platform/db/database';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isPro } from '../billing/fragments';
import { catalogOf } from '../catalogs/fragments';
import { isLive } from '../inventory/fragments';
import { albums } from '../inventory/schema';
import { isVisibleTo } from '../matches/fragments';
import { homeOf, nearTable, zonesWithin, type NearZone } from '../zones/fragments';
import { notifier, type NewAlert } from './notifier';
import { alertedStickers, alertLogs } from './schema';

interface News {
  fromUserId: string;
  near: NearZone[];
  catalog: Catalog;
  positions: Set<number>;
}

interface Interest {
  userId: string;
  km: number;
  count: number;
  position: number;
  buzz: boolean;
}

/** Whether the plan of a row of `users` lets the value through. The free plan needs no look-up. */
function isWithin(scope: Scope, value: SQL, limit: PlanLimit): SQL {
  const { free, pro } = PLAN_LIMITS[limit];
  return sql`(${value} <= ${free}::float8
    or (${value} <= ${String(pro)}::float8 and ${isPro(scope, users.id)}))`;
}

/** One statement finds everyone who is missing any of the stickers, and marks those as told today. */
function findAndMark(
  scope: Scope,
  { fromUserId, near, catalog, positions }: News,
): Promise<Interest[]> {
  const { now } = scope;
  const length = Math.max(...catalog.stickers.map(({ position }) => position)) + 1;
  const bits = sql.raw(`bit(${length})`);
  const news = Array.from({ length }, (_, at) => (positions.has(at) ? '1' : '0')).join('');
  const today = now.toISOString().slice(0, 10);
  const sent = sql`case when ${alertLogs.month} = ${quotaMonth(now)} then ${alertLogs.sent} else 0 end`;
  const listens = and(
    isVisibleTo(fromUserId),
    eq(users.alertsEnabled, true),
    isLive(scope),
    sql`near.km <= coalesce(${users.radiusKm}, near.km)`,
    isWithin(scope, sql`near.km`, 'radiusKm'),
    isWithin(scope, sql`${sent} + 1`, 'alertsPerMonth'),
  );
  return queryRows<Interest>(
    scope.db,
    sql`with listeners as (
        select ${users.id} as user_id, ${albums.id} as album_id, near.km, ${alertLogs.buzzedAt},
          coalesce(${alertedStickers.bits}, B'0')::${bits} as told,
          ${news}::varbit::${bits} & ~${albums.ownedBits}::${bits} as wanted
        from ${nearTable(near)}
        join ${users} on ${users.zoneId} = near.zone_id
        join ${albums} on ${albums.userId} = ${users.id} and ${albums.catalogId} = ${catalog.id}
        left join ${alertLogs} on ${alertLogs.userId} = ${users.id}
        left join ${alertedStickers}
          on ${alertedStickers.albumId} = ${albums.id} and ${alertedStickers.day} = ${today}
        where ${listens}
      ), interested as (
        select *, wanted & ~told as fresh from listeners where bit_count(wanted & ~told) > 0
      ), marked as (
        insert into ${alertedStickers} (album_id, day, bits)
        select album_id, ${today}::date, told | fresh from interested
        on conflict (album_id) do update set day = excluded.day, bits = excluded.bits
      )
      select user_id as "userId", km, bit_count(fresh)::int as count,
        position(B'1' in fresh) - 1 as position,
        coalesce(buzzed_at <= ${after(now, -BUZZ_GAP_MS).toISOString()}, true) as buzz
      from interested`,
  );
}

async function logAlerts({ db, now }: Scope, list: NewAlert[]): Promise<void> {
  const userIds = arrayOf(
    'text',
    list.map(({ userId }) => userId),
  );
  const buzzes = arrayOf(
    'boolean',
    list.map(({ buzz }) => buzz),
  );
  await db.execute(sql`insert into ${alertLogs} as logs (user_id, month, sent, buzzed_at)
    select user_id, ${quotaMonth(now)}::text, 1, case when buzz then ${now.toISOString()}::timestamptz end
    from unnest(${userIds}, ${buzzes}) as told(user_id, buzz)
    on conflict (user_id) do update set month = excluded.month,
      sent = case when logs.month = excluded.month then logs.sent + 1 else 1 end,
      buzzed_at = coalesce(excluded.buzzed_at, logs.buzzed_at)`);
}

/**
 * Announcements that could share a neighbour take turns, so that two cannot both spend that person's
 * last alert. Each locks the degrees of latitude that it reaches, which leaves other cities free.
 */
async function takeTurn({ db }: Scope, home: Point): Promise<void> {
  const { south, north } = boundsAround(home, PLAN_LIMITS.radiusKm.pro);
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('announce-duplicates'), degree)
    from generate_series(${Math.floor(south)}::int, ${Math.floor(north)}::int) degree`);
}

/** Gives each neighbour one alert about those of the stickers that are still spare and that they lack. */
export async function alertNeighbours(
  scope: Scope,
  fromUserId: string,
  stickerIds: string[],
): Promise<void> {
  const offered = await scope.db
    .select({ catalogId: albums.catalogId, spareBits: albums.spareBits })
    .from(albums)
    .innerJoin(users, eq(users.id, albums.userId))
    .where(and(eq(users.id, fromUserId), isSocial, isLive(scope)));
  const home = await homeOf(scope, fromUserId);
  if (!home || offered.length === 0) return;
  await takeTurn(scope, home);
  const near = await zonesWithin(scope, home, PLAN_LIMITS.radiusKm.pro);
  const added = new Set(stickerIds);

  const byPerson = new Map<string, NewAlert>();
  for (const { catalogId, spareBits } of offered) {
    const catalog = await catalogOf(scope, catalogId);
    const spares = catalog?.stickers.filter(
      ({ id, position }) => added.has(id) && hasBit(spareBits, position),
    );
    if (!catalog || !spares?.length) continue;
    const idAt = new Map(spares.map(({ id, position }) => [position, id]));
    const news = { fromUserId, near, catalog, positions: new Set(idAt.keys()) };
    for (const { userId, km, count, position, buzz } of await findAndMark(scope, news)) {
      const earlier = byPerson.get(userId);
      byPerson.set(userId, {
        userId,
        fromUserId,
        type: 'nearby',
        subjectId: idAt.get(position) ?? '',
        more: earlier ? earlier.more + count : count - 1,
        distanceKm: km,
        preview: '',
        seq: 0,
        buzz,
      });
    }
  }
  if (byPerson.size === 0) return;
  await logAlerts(scope, [...byPerson.values()]);
  await notifier.send(scope, [...byPerson.values()]);
}
