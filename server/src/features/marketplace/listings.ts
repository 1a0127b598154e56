import { and, eq, sql, type SQL } from 'drizzle-orm';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { sparesOf, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import type {
  Listing,
  ListingChange,
  ListingStatus,
  NewListing,
} from '@sticker-trade/core/marketplace/listing';
import type { Caller, Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { lockUsers } from '../accounts/fragments';
import { requirePlan } from '../billing/fragments';
import { collectionOf } from '../inventory/fragments';
import { requireAllowedWords } from '../moderation/fragments';
import { requireUpload } from '../photos/fragments';
import { readListing } from './browse';
import { isOnSale } from './fragments';
import { listings } from './schema';

async function close({ db }: Scope, which: SQL | undefined, status: ListingStatus): Promise<void> {
  await db
    .update(listings)
    .set({ status })
    .where(and(which, eq(listings.status, 'active')));
}

export async function createListing(caller: Caller, listing: NewListing): Promise<Listing> {
  const { db, now, userId } = caller;
  const { stickerId } = listing;
  await lockUsers(caller, [userId]);
  await requirePlan(caller, 'listings');
  await requireAllowedWords(caller, listing.priceText);
  await requireUpload(caller, listing.mediaId, { purpose: 'listing' });
  const copies = (await collectionOf(caller, userId, [stickerId])).get(stickerId) ?? 0;
  if (sparesOf(copies) === 0) refuse({ code: 'no-spare-to-sell' });

  const same = and(eq(listings.sellerId, userId), eq(listings.stickerId, stickerId));
  const [active] = await db
    .select({ id: listings.id })
    .from(listings)
    .where(and(same, isOnSale(caller)));
  if (active) refuse({ code: 'already-listed', listingId: active.id });
  // One that a lapse of PRO removed still reads `active` in its row.
  await close(caller, same, 'removed');

  const id = newId();
  await db
    .insert(listings)
    .values({ ...listing, id, sellerId: userId, status: 'active', createdAt: now });
  return readListing(caller, id);
}

async function ownListing(caller: Caller, id: string): Promise<Listing> {
  const listing = await readListing(caller, id);
  return found(listing.sellerId === caller.userId ? listing : undefined);
}

async function ownActiveListing(caller: Caller, id: string): Promise<Listing> {
  const listing = await ownListing(caller, id);
  return listing.status === 'active' ? listing : refuse({ code: 'listing-closed' });
}

export async function editListing(
  caller: Caller,
  id: string,
  change: ListingChange,
): Promise<Listing> {
  await lockUsers(caller, [caller.userId]);
  await ownActiveListing(caller, id);
  await requireAllowedWords(caller, change.priceText);
  if (change.mediaId) await requireUpload(caller, change.mediaId, { purpose: 'listing' });
  await caller.db
    .update(listings)
    .set({ ...change, status: 'active' })
    .where(eq(listings.id, id));
  return readListing(caller, id);
}

export async function removeListing(caller: Caller, id: string): Promise<Listing> {
  await lockUsers(caller, [caller.userId]);
  await ownListing(caller, id);
  await close(caller, eq(listings.id, id), 'removed');
  return readListing(caller, id);
}

/** Expects the caller to be locked. */
export async function markSold(caller: Caller, id: string): Promise<Listing> {
  const listing = await ownActiveListing(caller, id);
  await close(caller, eq(listings.id, id), 'sold');
  return { ...listing, status: 'sold' };
}

/** A listing goes with its sticker's last spare, however that went. */
export async function removeSpentListings(
  scope: Scope,
  sellerId: string,
  changes: readonly CopiesChange[],
): Promise<void> {
  const spent = changes
    .filter(({ before, after }) => sparesOf(before) > 0 && sparesOf(after) === 0)
    .map(({ stickerId }) => stickerId);
  if (spent.length === 0) return;
  const ofSpent = sql`${listings.stickerId} = any(${arrayOf('text', spent)})`;
  await close(scope, and(eq(listings.sellerId, sellerId), ofSpent), 'removed');
}
