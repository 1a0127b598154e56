import { and, eq, inArray, not } from 'drizzle-orm';
import type { ChatStart } from '@sticker-trade/core/chats/chat';
import type { ListingCard } from '@sticker-trade/core/chats/message';
import { found, refuse } from '@sticker-trade/core/errors/failures';
import { clampRadius } from '@sticker-trade/core/plans/plans';
import { distanceKm } from '@sticker-trade/core/zones/distance';
import { isSocial, lockUsers } from '../features/accounts/fragments';
import { users } from '../features/accounts/schema';
import { planOf } from '../features/billing/fragments';
import { isBlocked } from '../features/blocks/fragments';
import { stickers } from '../features/catalogs/schema';
import {
  chatIdWith,
  insertChat,
  isOpen,
  openChat,
  sidesOf,
  speakIn,
} from '../features/chats/membership';
import { chatRow } from '../features/chats/messages';
import { isShareLinkOf } from '../features/lists/fragments';
import { isOnSale } from '../features/marketplace/fragments';
import { listings } from '../features/marketplace/schema';
import { zones } from '../features/zones/schema';
import type { Caller } from '../platform/context';
import { spendRate } from '../platform/rates';
import { postMessage } from './send-message';

/** Someone who is hidden from the caller gets the same 404 as nobody at all. */
async function kilometresTo(caller: Caller, userId: string): Promise<number> {
  const [one, other] = await caller.db
    .select({ lat: zones.lat, lng: zones.lng })
    .from(users)
    .innerJoin(zones, eq(zones.id, users.zoneId))
    .where(
      and(
        inArray(users.id, [caller.userId, userId]),
        isSocial,
        not(isBlocked(caller.userId, users.id)),
      ),
    );
  return one && other ? distanceKm(one, other) : refuse({ code: 'not-found' });
}

async function requireInRange(caller: Caller, km: number): Promise<void> {
  if (km <= clampRadius(await planOf(caller, caller.userId))) return;
  refuse(
    km <= clampRadius('pro') ? { code: 'plan-limit', limit: 'radiusKm' } : { code: 'not-found' },
  );
}

async function listingCard(
  caller: Caller,
  sellerId: string,
  listingId: string,
): Promise<ListingCard> {
  const [card] = await caller.db
    .select({
      listingId: listings.id,
      sellerId: listings.sellerId,
      stickerId: stickers.id,
      number: stickers.number,
      name: stickers.playerName,
      priceText: listings.priceText,
      currency: listings.currency,
    })
    .from(listings)
    .innerJoin(stickers, eq(stickers.id, listings.stickerId))
    .where(and(eq(listings.id, listingId), eq(listings.sellerId, sellerId), isOnSale(caller)));
  return found(card);
}

/** Start trade and Contact: finds the pair's one chat, reopens it, or makes it. Returns its id. */
export async function startChat(
  caller: Caller,
  { userId, shareToken, listingId }: ChatStart,
): Promise<string> {
  if (userId === caller.userId) {
    refuse({ code: 'invalid', issues: [{ path: 'userId', message: 'A chat needs two people' }] });
  }
  await lockUsers(caller, [caller.userId, userId]);
  const km = await kilometresTo(caller, userId);

  let chatId = await chatIdWith(caller, userId);
  const isNew = !chatId;
  if (!chatId) {
    const invited = shareToken && (await isShareLinkOf(caller, userId, shareToken));
    if (!invited) await requireInRange(caller, km);
    chatId = await insertChat(caller, userId);
  }
  const sides = await sidesOf(caller, chatId);
  if (!isOpen(sides)) {
    await openChat(caller, sides);
    await spendRate(caller, 'newChats', caller.userId);
  }
  if (listingId && (await chatRow(caller, chatId)).listingId !== listingId) {
    const listing = await listingCard(caller, userId, listingId);
    // Only the card that begins a chat is free, or closing and reopening would send any number.
    if (!isNew) await speakIn(caller, await sidesOf(caller, chatId), 'messages');
    await postMessage(caller, sides, { type: 'listing', listing });
  }
  return chatId;
}
