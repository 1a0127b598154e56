import { and, eq, exists, gt, gte, sql, type SQL } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import {
  MATCHES_PER_PAGE,
  type MatchFilters,
  type MatchPage,
  type MatchQuery,
} from '@sticker-trade/core/matches/wire';
import { planAllows, TRADES_FOR_BADGE } from '@sticker-trade/core/plans/plans';
import type { Caller } from '../../platform/context';
import { collectorsById } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isPro } from '../billing/fragments';
import { isSeller } from '../marketplace/fragments';
import { reputations } from '../ratings/schema';
import { rankMatches, searcherOf } from './fragments';

/** Undefined when no filter is on. Someone unrated reaches no minimum rating. */
function filterOf(caller: Caller, filters: MatchFilters): SQL | undefined {
  const { minRating, verifiedOnly, sellersOnly } = filters;
  const { starsTotal, ratingCount, completedTrades, userId } = reputations;
  const hasReputation = (...conditions: SQL[]): SQL =>
    exists(
      caller.db
        .select()
        .from(reputations)
        .where(and(eq(userId, users.id), ...conditions)),
    );
  return and(
    minRating
      ? hasReputation(
          gt(ratingCount, 0),
          sql`${starsTotal} >= ${minRating}::numeric * ${ratingCount}`,
        )
      : undefined,
    verifiedOnly
      ? and(hasReputation(gte(completedTrades, TRADES_FOR_BADGE)), isPro(caller, users.id))
      : undefined,
    sellersOnly ? isSeller(caller, users.id) : undefined,
  );
}

export async function listMatches(caller: Caller, query: MatchQuery): Promise<MatchPage> {
  const { sort = 'swap', limit = MATCHES_PER_PAGE, cursor } = query;
  const searcher = await searcherOf(caller, query.radiusKm);
  const filter = filterOf(caller, query);
  if (filter && !planAllows(searcher.plan, 'matchFilters')) {
    refuse({ code: 'plan-limit', limit: 'matchFilters' });
  }
  const ranked = await rankMatches(caller, searcher, { sort, limit: limit + 1, cursor, filter });
  const page = ranked.slice(0, limit);
  const collectors = await collectorsById(
    caller,
    page.map(({ userId }) => userId),
  );
  return {
    matches: page.flatMap(({ userId, distanceKm, theyHave, theyNeed }) => {
      const collector = collectors.get(userId);
      const score = theyHave + theyNeed;
      return collector ? [{ ...collector, distanceKm, theyHave, theyNeed, score }] : [];
    }),
    radiusKm: searcher.radiusKm,
    next: ranked.length > limit ? (page.at(-1)?.cursor ?? null) : null,
  };
}
