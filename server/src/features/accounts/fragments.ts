import { and, eq, isNull, ne, isNotNull, sql, type SQL } from 'drizzle-orm';
import { activityOf } from '@sticker-trade/core/accounts/activity';
import type { Collector } from '@sticker-trade/core/accounts/profile';
import { refuse } from '@sticker-trade/core/errors/failures';
import { isVerified } from '@sticker-trade/core/plans/plans';
import type { Caller, Scope } from '../../platform/context';
import type { Topic } from '../../platform/db/bus';
import { arrayOf } from '../../platform/db/database';
import { isPro } from '../billing/fragments';
import { reputations } from '../ratings/schema';
import { zones } from '../zones/schema';
import { users } from './schema';

export type User = typeof users.$inferSelect;

/** One sign-in has ended or, without `signInId`, all of the person's. Open sockets must close. */
export const SIGN_IN_ENDED: Topic<{ userId: string; signInId?: string }> = {
  name: 'sign-in-ended',
};

export const isInGoodStanding = sql<boolean>`${and(isNull(users.deletedAt), isNull(users.suspendedAt))}`;

export const hasProfile = sql<boolean>`${and(ne(users.displayName, ''), isNotNull(users.zoneId))}`;

/** Whether a row of `users` sees and is seen in matches, chats, alerts and the marketplace. */
export const isSocial: SQL<boolean> = sql`${and(eq(users.adult, true), hasProfile, isInGoodStanding)}`;

/**
 * Locks people's rows in id order, which is what keeps writes from deadlocking. Call it once, first,
 * with everyone the write affects, and check the rules after it.
 */
export async function lockUsers(
  scope: Scope | Caller,
  userIds: readonly string[],
): Promise<User[]> {
  const locked = await scope.db
    .select()
    .from(users)
    .where(sql`${users.id} = any(${arrayOf('text', userIds)})`)
    .orderBy(users.id)
    .for('no key update');
  const caller = locked.find(({ id }) => 'userId' in scope && id === scope.userId);
  if (caller?.deletedAt ?? caller?.suspendedAt) refuse({ code: 'unauthenticated' });
  return locked;
}

/** What others may see of these people, by id, in one query. */
export async function collectorsById(
  scope: Scope,
  userIds: readonly string[],
): Promise<Map<string, Collector>> {
  const rows = await scope.db
    .select({
      userId: users.id,
      displayName: users.displayName,
      lastSeenAt: users.lastSeenAt,
      deletedAt: users.deletedAt,
      zoneLabel: zones.label,
      reputation: reputations,
      pro: isPro(scope, users.id),
    })
    .from(users)
    .leftJoin(zones, eq(zones.id, users.zoneId))
    .leftJoin(reputations, eq(reputations.userId, users.id))
    .where(sql`${users.id} = any(${arrayOf('text', userIds)})`);
  return new Map(
    rows.map(({ userId, displayName, zoneLabel, reputation, pro, lastSeenAt, deletedAt }) => [
      userId,
      {
        userId,
        displayName,
        zoneLabel: zoneLabel ?? '',
        ...standingOf(reputation, pro),
        lastActive: deletedAt ? 'away' : activityOf(lastSeenAt, scope.now),
        deleted: deletedAt !== null,
      },
    ]),
  );
}

type Standing = Pick<
  Collector,
  'ratingAvg' | 'ratingCount' | 'completedTrades' | 'partnerCount' | 'verified'
>;

export function standingOf(
  reputation: typeof reputations.$inferSelect | null,
  pro: boolean,
): Standing {
  const {
    starsTotal = 0,
    ratingCount = 0,
    completedTrades = 0,
    partnerCount = 0,
  } = reputation ?? {};
  return {
    ratingAvg: ratingCount === 0 ? 0 : starsTotal / ratingCount,
    ratingCount,
    completedTrades,
    partnerCount,
    verified: isVerified(pro ? 'pro' : 'free', completedTrades),
  };
}
