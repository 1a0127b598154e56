import { and, eq, not, sql } from 'drizzle-orm';
import { found } from '@sticker-trade/core/errors/failures';
import { progressOf } from '@sticker-trade/core/inventory/progress';
import { groupBySection } from '@sticker-trade/core/inventory/sections';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { tradesByMonth } from '@sticker-trade/core/stats/months';
import { expectedPackets, packetSizeOf, packetsSaved } from '@sticker-trade/core/stats/packets';
import { TOP_PARTNERS, type Stats } from '@sticker-trade/core/stats/stats';
import type { Caller } from '../../platform/context';
import { collectorsById } from '../accounts/fragments';
import { requirePlan } from '../billing/fragments';
import { isBlockedOrSuspended } from '../blocks/fragments';
import { catalogOf } from '../catalogs/fragments';
import { collectionOf, ownAlbum } from '../inventory/fragments';
import { involves } from '../offers/fragments';
import { offers } from '../offers/schema';
import { scarcityNearby } from './scarcity';

export async function readStats(
  caller: Caller,
  albumId: string,
  utcOffsetMinutes: number,
): Promise<Stats> {
  const { catalogId } = await ownAlbum(caller, albumId);
  await requirePlan(caller, 'stats');
  const catalog = found(await catalogOf(caller, catalogId));
  const collection = await collectionOf(caller, caller.userId, { catalogId });
  const trades = await caller.db
    .select()
    .from(offers)
    .where(and(involves(caller.userId), eq(offers.status, 'completed')));

  const broughtByTrades = new Set(
    trades.flatMap((trade) => {
      const alreadyOwned = new Set(trade.alreadyOwned);
      return swapFor(trade, caller.userId).receive.filter((id) => !alreadyOwned.has(id));
    }),
  );
  const traded = catalog.stickers.filter(({ id }) => broughtByTrades.has(id));
  const gained = progressOf(traded, collection).owned;
  const { total, missing } = progressOf(catalog.stickers, collection);
  const size = packetSizeOf(catalogId);
  const completions = trades.flatMap(({ completedAt }) => completedAt ?? []);

  return {
    sections: groupBySection(catalog).map(({ section: { code }, stickers }) => ({
      code,
      owned: progressOf(stickers, collection).owned,
      total: stickers.length,
    })),
    tradesByMonth: tradesByMonth(completions, caller.now, utcOffsetMinutes),
    topPartners: await topPartners(caller),
    packets: {
      size,
      gained,
      expected: Math.round(expectedPackets(total, missing, size)),
      saved: Math.round(packetsSaved(total, missing, gained, size)),
    },
    scarcity: await scarcityNearby(caller, catalog, collection),
  };
}

async function topPartners(caller: Caller): Promise<Stats['topPartners']> {
  const partner = sql<string>`(case when ${offers.fromUserId} = ${caller.userId}
    then ${offers.toUserId} else ${offers.fromUserId} end)`;
  const top = await caller.db
    .select({ userId: partner, trades: sql<number>`count(*)::int` })
    .from(offers)
    .where(
      and(
        involves(caller.userId),
        eq(offers.status, 'completed'),
        not(isBlockedOrSuspended(caller.userId, partner)),
      ),
    )
    .groupBy(sql`1`)
    .orderBy(sql`2 desc, max(${offers.completedAt}) desc, 1`)
    .limit(TOP_PARTNERS);
  const collectors = await collectorsById(
    caller,
    top.map(({ userId }) => userId),
  );
  return top.map(({ userId, trades }) => ({ collector: found(collectors.get(userId)), trades }));
}
