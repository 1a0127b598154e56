import { and, eq, not, sql } from 'drizzle-orm';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import type { NewRating, Rating, RatingPage } from '@sticker-trade/core/ratings/rating';
import type { Caller, Scope } from '../../platform/context';
import { newestFirst, pageOf } from '../../platform/db/newest-first';
import { newId } from '../../platform/ids';
import { isSocial } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { isBlocked, isBlockedOrSuspended } from '../blocks/fragments';
import { requireAllowedWords } from '../moderation/fragments';
import type { StoredOffer } from '../offers/fragments';
import { offers } from '../offers/schema';
import { ratings, reputations } from './schema';

function toRating({ createdAt, ...rating }: typeof ratings.$inferSelect): Rating {
  return { ...rating, createdAt: createdAt.toISOString() };
}

/** Counts a trade that has just been stored as completed, for both members. */
export async function countTrade(scope: Scope, offer: StoredOffer): Promise<void> {
  const together = await scope.db.$count(
    offers,
    and(eq(offers.chatId, offer.chatId), eq(offers.status, 'completed')),
  );
  const partnerCount = together === 1 ? 1 : 0;
  await scope.db
    .insert(reputations)
    .values(
      [offer.fromUserId, offer.toUserId].map((userId) => ({
        userId,
        completedTrades: 1,
        partnerCount,
      })),
    )
    .onConflictDoUpdate({
      target: reputations.userId,
      set: {
        completedTrades: sql`${reputations.completedTrades} + 1`,
        partnerCount: sql`${reputations.partnerCount} + ${partnerCount}`,
      },
    });
}

/** Both members must be locked. */
export async function addRating(
  caller: Caller,
  offer: StoredOffer,
  given: NewRating,
): Promise<Rating> {
  const { db, userId, now } = caller;
  if (offer.status !== 'completed') refuse({ code: 'offer-stale', status: offer.status });
  const rateeId = offer.fromUserId === userId ? offer.toUserId : offer.fromUserId;
  const [ratee] = await db.select().from(users).where(eq(users.id, rateeId));
  if (ratee?.deletedAt) refuse({ code: 'not-found' });
  await requireAllowedWords(caller, given.comment);

  const [rating] = await db
    .insert(ratings)
    .values({ ...given, id: newId(), offerId: offer.id, raterId: userId, rateeId, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!rating) refuse({ code: 'already-rated' });
  await db
    .update(reputations)
    .set({
      starsTotal: sql`${reputations.starsTotal} + ${given.stars}`,
      ratingCount: sql`${reputations.ratingCount} + 1`,
    })
    .where(eq(reputations.userId, rateeId));
  return toRating(rating);
}

/** Ratings by someone who is hidden from the caller are left out, though their stars still count. */
export async function listRatings(
  caller: Caller,
  rateeId: string,
  cursor?: string,
): Promise<RatingPage> {
  const [ratee] = await caller.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, rateeId), isSocial, not(isBlocked(caller.userId, rateeId))));
  const paging = newestFirst(ratings.createdAt, ratings.id, cursor);
  const fetched = await caller.db
    .select({ rating: ratings, raterName: users.displayName })
    .from(ratings)
    .innerJoin(users, eq(users.id, ratings.raterId))
    .where(
      and(
        eq(ratings.rateeId, found(ratee).id),
        not(isBlockedOrSuspended(caller.userId, ratings.raterId)),
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { rows, next } = pageOf(fetched, ({ rating }) => [rating.createdAt, rating.id]);
  return {
    ratings: rows.map(({ rating, raterName }) => ({ ...toRating(rating), raterName })),
    next,
  };
}
