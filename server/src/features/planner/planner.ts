import { and, eq, gt, sql } from 'drizzle-orm';
import { AWAY_AFTER_MS } from '@sticker-trade/core/accounts/activity';
import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { hasBit } from '@sticker-trade/core/inventory/bits';
import { after } from '@sticker-trade/core/limits/durations';
import { PLANNER_CANDIDATES, planSwaps } from '@sticker-trade/core/planner/plan-swaps';
import type { TradePlan, TradePlanQuery } from '@sticker-trade/core/planner/wire';
import { PLAN_LIMITS } from '@sticker-trade/core/plans/plans';
import type { Caller } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { collectorsById } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { requirePlan } from '../billing/fragments';
import { collectionOf, ownAlbum } from '../inventory/fragments';
import { albums, inventoryItems } from '../inventory/schema';
import { liveAlbumsOf, rankMatches, searcherOf } from '../matches/fragments';
import { commitmentsOf, type Commitments } from '../offers/fragments';

/**
 * People's copies. Bits tell 0, 1 or 2, which is all that a partner's one swap needs, except where a
 * spare is promised: only those stickers' rows are read.
 */
async function copiesOf(
  caller: Caller,
  catalog: Catalog,
  userIds: readonly string[],
  commitments: (userId: string) => Commitments,
): Promise<Map<string, Map<string, number>>> {
  const copies = new Map<string, Map<string, number>>();
  for (const { userId, owned, spare, catalog: theirs } of await liveAlbumsOf(caller, userIds)) {
    if (theirs.id !== catalog.id) continue;
    const counts = new Map<string, number>();
    for (const { id, position } of catalog.stickers) {
      if (hasBit(owned, position)) counts.set(id, hasBit(spare, position) ? 2 : 1);
    }
    copies.set(userId, counts);
  }
  const promised = userIds.flatMap((userId) =>
    [...commitments(userId).promised.keys()].map((id) => ({ userId, id })),
  );
  if (promised.length === 0) return copies;
  const pairs = sql`select * from unnest(${arrayOf(
    'text',
    promised.map(({ userId }) => userId),
  )}, ${arrayOf(
    'text',
    promised.map(({ id }) => id),
  )})`;
  const rows = await caller.db
    .select({ userId: albums.userId, id: inventoryItems.stickerId, count: inventoryItems.copies })
    .from(inventoryItems)
    .innerJoin(albums, eq(albums.id, inventoryItems.albumId))
    .where(
      and(
        eq(albums.catalogId, catalog.id),
        sql`(${albums.userId}, ${inventoryItems.stickerId}) in (${pairs})`,
      ),
    );
  for (const { userId, id, count } of rows) copies.get(userId)?.set(id, count);
  return copies;
}

/** Plans one album's swaps. People who have been away are left out: a plan needs them to turn up. */
export async function planTrades(
  caller: Caller,
  { albumId, partners }: TradePlanQuery,
): Promise<TradePlan> {
  const { catalogId } = await ownAlbum(caller, albumId);
  if (partners) await requirePlan(caller, 'plannerPartners', partners - 1);
  const searcher = await searcherOf(caller);
  const { radiusKm, plan } = searcher;
  const album = searcher.albums.find(({ catalog }) => catalog.id === catalogId);
  if (!album) return { swaps: [], radiusKm };

  const filter = gt(users.lastSeenAt, after(caller.now, -AWAY_AFTER_MS));
  const ranked = await rankMatches(
    caller,
    { ...searcher, albums: [album] },
    { sort: 'swap', limit: PLANNER_CANDIDATES, filter },
  );
  const matches = ranked.filter(({ theyHave, theyNeed }) => theyHave > 0 && theyNeed > 0);
  const userIds = matches.map(({ userId }) => userId);
  const commitments = await commitmentsOf(caller, [caller.userId, ...userIds]);
  const copies = await copiesOf(caller, album.catalog, userIds, commitments);
  const planned = planSwaps(
    album.catalog.stickers,
    {
      copies: await collectionOf(caller, caller.userId, { catalogId }),
      ...commitments(caller.userId),
    },
    userIds.map((userId) => ({
      userId,
      copies: copies.get(userId) ?? new Map<string, number>(),
      ...commitments(userId),
    })),
    partners ?? PLAN_LIMITS.plannerPartners[plan],
  );

  const collectors = await collectorsById(
    caller,
    planned.map(({ userId }) => userId),
  );
  const swaps = planned.flatMap((swap) => {
    const collector = collectors.get(swap.userId);
    const match = matches.find(({ userId }) => userId === swap.userId);
    return collector && match ? [{ ...collector, ...swap, distanceKm: match.distanceKm }] : [];
  });
  return { swaps, radiusKm };
}
