import { and, eq, getTableColumns, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Trader } from '@sticker-trade/core/offers/even-swap';
import type { OfferSticker, TradeOffer } from '@sticker-trade/core/offers/offer';
import { swapFor } from '@sticker-trade/core/offers/stock';
import { AGREED_STATUSES, type OfferStatus } from '@sticker-trade/core/offers/transitions';
import type { Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { users } from '../accounts/schema';
import { stickers } from '../catalogs/schema';
import { ratings } from '../ratings/schema';
import { offers } from './schema';

export type StoredOffer = typeof offers.$inferSelect;

/** Whether a row of `offers` holds its stickers. The clock alone ends a reservation. */
export function isHeld(scope: Scope): SQL<boolean> {
  return sql`(${offers.status} = 'reserved' and ${offers.reservedUntil} > ${scope.now.toISOString()})`;
}

export function offerStatus(scope: Scope): SQL<OfferStatus> {
  return sql`case when ${offers.status} = 'reserved' and not ${isHeld(scope)}
    then 'accepted' else ${offers.status} end`;
}

export const isAgreed: SQL = inArray(offers.status, [...AGREED_STATUSES]);

export function involves(userId: SQLWrapper | string): SQL<boolean> {
  return sql`(${offers.fromUserId} = ${userId} or ${offers.toUserId} = ${userId})`;
}

/** Whether a row of `offers` is a trade that the person has yet to rate, and still can. */
export function awaitsRatingBy(userId: string): SQL<boolean> {
  return sql`(${offers.status} = 'completed'
    and not exists (select from ${ratings}
      where ${ratings.offerId} = ${offers.id} and ${ratings.raterId} = ${userId})
    and not exists (select from ${users}
      where ${users.id} in (${offers.fromUserId}, ${offers.toUserId}) and ${users.deletedAt} is not null))`;
}

/** Offers, oldest first, each with the status it has now. */
export function offersWhere(scope: Scope, where: SQL | undefined): Promise<StoredOffer[]> {
  return scope.db
    .select({ ...getTableColumns(offers), status: offerStatus(scope) })
    .from(offers)
    .where(where)
    .orderBy(offers.createdAt, offers.seq);
}

export const offerStickerColumns = {
  id: stickers.id,
  catalogId: stickers.catalogId,
  number: stickers.number,
  playerName: stickers.playerName,
  team: stickers.team,
  sectionCode: stickers.sectionCode,
  foil: stickers.foil,
};

/** In album order. */
export function offerStickers(
  scope: Scope,
  ids: readonly string[],
  where?: SQL,
): Promise<OfferSticker[]> {
  return scope.db
    .select(offerStickerColumns)
    .from(stickers)
    .where(and(sql`${stickers.id} = any(${arrayOf('text', ids)})`, where))
    .orderBy(stickers.catalogId, stickers.sortOrder);
}

export async function describeOffers(
  scope: Scope,
  stored: readonly StoredOffer[],
): Promise<TradeOffer[]> {
  if (stored.length === 0) return [];
  const named = await offerStickers(
    scope,
    stored.flatMap(({ give, receive }) => [...give, ...receive]),
  );
  const completedIds = stored.filter(({ status }) => status === 'completed').map(({ id }) => id);
  const rated =
    completedIds.length === 0
      ? []
      : await scope.db.select().from(ratings).where(inArray(ratings.offerId, completedIds));

  return stored.map((offer) => {
    const { id, chatId, fromUserId, toUserId, give, receive, status, seq } = offer;
    const included = new Set([...give, ...receive]);
    const whileReserved = (at: Date | null): string | null =>
      at && status === 'reserved' ? at.toISOString() : null;
    return {
      ...{ id, chatId, fromUserId, toUserId, give, receive, status, seq },
      stickers: named.filter((sticker) => included.has(sticker.id)),
      replacesId: offer.replacesId,
      reservedUntil: whileReserved(offer.reservedUntil),
      meetAt: whileReserved(offer.meetAt),
      completedBy: offer.completedBy,
      ratedBy: rated.filter(({ offerId }) => offerId === id).map(({ raterId }) => raterId),
      createdAt: offer.createdAt.toISOString(),
    };
  });
}

export async function offersById(scope: Scope, ids: readonly string[]): Promise<TradeOffer[]> {
  if (ids.length === 0) return [];
  return describeOffers(scope, await offersWhere(scope, inArray(offers.id, [...ids])));
}

export type Commitments = Required<Omit<Trader, 'copies'>>;

/**
 * What people have promised, have under reservation and expect to get, over the accepted and
 * reserved offers that pass `among`. Add their `copies` to make a `Trader`. It takes one query.
 */
export async function commitmentsOf(
  scope: Scope,
  userIds: readonly string[],
  among?: SQL,
): Promise<(userId: string) => Commitments> {
  const people = arrayOf('text', userIds);
  const theirs = or(
    sql`${offers.fromUserId} = any(${people})`,
    sql`${offers.toUserId} = any(${people})`,
  );
  // A trade with someone who is now hidden can be neither seen nor finished, so it promises nothing.
  const binding = sql`(${isHeld(scope)} or not exists (select from ${users}
    where ${users.id} in (${offers.fromUserId}, ${offers.toUserId}) and not ${users.adult}))`;
  const none = () => ({
    promised: new Map<string, number>(),
    held: new Set<string>(),
    expected: new Set<string>(),
  });
  const byPerson = new Map(userIds.map((userId) => [userId, none()]));

  for (const offer of await offersWhere(scope, and(isAgreed, theirs, binding, among))) {
    for (const userId of [offer.fromUserId, offer.toUserId]) {
      const person = byPerson.get(userId);
      if (!person) continue;
      const { give, receive } = swapFor(offer, userId);
      for (const id of give) {
        person.promised.set(id, (person.promised.get(id) ?? 0) + 1);
        if (offer.status === 'reserved') person.held.add(id);
      }
      for (const id of receive) person.expected.add(id);
    }
  }
  return (userId) => byPerson.get(userId) ?? none();
}

export function proposedIn(chatId: string): SQL | undefined {
  return and(eq(offers.chatId, chatId), eq(offers.status, 'proposed'));
}
