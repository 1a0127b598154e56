import { and, eq, ne } from 'drizzle-orm';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import type { OfferPage, TradeOffer } from '@sticker-trade/core/offers/offer';
import {
  statusAfter,
  type OfferAction,
  type OfferStatus,
} from '@sticker-trade/core/offers/transitions';
import type { Caller, Scope } from '../../platform/context';
import { only } from '../../platform/db/database';
import { newestFirst, pageOf } from '../../platform/db/newest-first';
import { newId } from '../../platform/ids';
import { isSocial, lockUsers } from '../accounts/fragments';
import { users } from '../accounts/schema';
import {
  describeOffers,
  involves,
  isAgreed,
  offersById,
  offersWhere,
  type StoredOffer,
} from './fragments';
import { offerChanges, offers } from './schema';

async function ownOffer(caller: Caller, offerId: string): Promise<StoredOffer> {
  const [offer] = await offersWhere(caller, and(eq(offers.id, offerId), involves(caller.userId)));
  return found(offer);
}

export async function readOffer(caller: Caller, offerId: string): Promise<TradeOffer> {
  return only(await describeOffers(caller, [await ownOffer(caller, offerId)]));
}

export async function listAgreedOffers(caller: Caller, cursor?: string): Promise<OfferPage> {
  const paging = newestFirst(offers.createdAt, offers.id, cursor);
  const isPartner = and(involves(users.id), ne(users.id, caller.userId), isSocial);
  const fetched = await caller.db
    .select({ id: offers.id, createdAt: offers.createdAt, partnerName: users.displayName })
    .from(offers)
    .innerJoin(users, isPartner)
    .where(and(involves(caller.userId), isAgreed, paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { rows, next } = pageOf(fetched, ({ createdAt, id }) => [createdAt, id]);
  const names = new Map(rows.map(({ id, partnerName }) => [id, partnerName]));
  const oldestFirst = await offersById(caller, [...names.keys()]);
  return {
    offers: oldestFirst
      .reverse()
      .map((offer) => ({ ...offer, partnerName: names.get(offer.id) ?? '' })),
    next,
  };
}

/** Locks both members, and gives the offer as it stands under that lock. */
export async function lockOffer(caller: Caller, offerId: string): Promise<StoredOffer> {
  const { fromUserId, toUserId } = await ownOffer(caller, offerId);
  await lockUsers(caller, [fromUserId, toUserId]);
  return ownOffer(caller, offerId);
}

/** The status to which the caller's step leads, or a 409. */
export function requireStep(caller: Caller, offer: StoredOffer, action: OfferAction): OfferStatus {
  return (
    statusAfter(offer, action, caller.userId) ??
    refuse({ code: 'offer-stale', status: offer.status })
  );
}

export type OfferDraft = Pick<
  StoredOffer,
  'chatId' | 'fromUserId' | 'toUserId' | 'give' | 'receive' | 'replacesId'
>;

export async function insertOffer(scope: Scope, draft: OfferDraft, seq: number): Promise<string> {
  const id = newId();
  const status = 'proposed';
  await scope.db.insert(offers).values({ ...draft, id, status, seq, createdAt: scope.now });
  await scope.db.insert(offerChanges).values({ chatId: draft.chatId, seq, offerId: id, status });
  return id;
}

/** Everything about an offer that can change. Its stickers never do. */
export type OfferChange = Pick<StoredOffer, 'status'> &
  Partial<
    Pick<StoredOffer, 'alreadyOwned' | 'reservedUntil' | 'meetAt' | 'completedBy' | 'completedAt'>
  >;

export async function updateOffer(
  scope: Scope,
  { id, chatId }: StoredOffer,
  change: OfferChange,
  seq: number,
): Promise<void> {
  await scope.db
    .update(offers)
    .set({ ...change, seq })
    .where(eq(offers.id, id));
  await scope.db.insert(offerChanges).values({ chatId, seq, offerId: id, status: change.status });
}
