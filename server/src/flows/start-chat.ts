import { and, eq, inArray, not } from 'drizzle-orm';
import type { ChatStart } from '@sticker-trade/core/chats/chat';
import { refuse } from '@sticker-trade/core/errors/failures';
import { clampRadius } from '@sticker-trade/core/plans/plans';
import { distanceKm } from '@sticker-trade/core/zones/distance';
import { isSocial, lockUsers } from '../features/accounts/fragments';
import { users } from '../features/accounts/schema';
import { planOf } from '../features/billing/fragments';
import { isBlocked } from '../features/blocks/fragments';
import { chatIdWith, insertChat, isOpen, openChat, sidesOf } from '../features/chats/membership';
import { isShareLinkOf } from '../features/lists/fragments';
import { zones } from '../features/zones/schema';
import type { Caller } from '../platform/context';
import { spendRate } from '../platform/rates';

/** Someone who is hidden from the caller gets the same 404 as nobody at all. */
async function kilometresTo(caller: Caller, userId: string): Promise<number> {
  const [one, other] = await caller.db
    .select({ lat: zones.lat, lng: zones.lng })
    .from(users)
    .innerJoin(zones, eq(zones.id, users.zoneId))
    .where(and(inArray(users.id, [caller.userId, userId]), isSocial, not(isBlocked(caller.userId, users.id))));
  return one && other ? distanceKm(one, other) : refuse({ code: 'not-found' });
}

async function requireInRange(caller: Caller, km: number): Promise<void> {
  if (km <= clampRadius(await planOf(caller, caller.userId))) return;
  refuse(km <= clampRadius('pro') ? { code: 'plan-limit', limit: 'radiusKm' } : { code: 'not-found' });
}

/** Start trade and Contact: finds the pair's one chat, reopens it, or makes it. Returns its id. */
export async function startChat(caller: Caller, { userId, shareToken }: ChatStart): Promise<string> {
  if (userId === caller.userId) {
    refuse({ code: 'invalid', issues: [{ path: 'userId', message: 'A chat needs two people' }] });
  }
  await lockUsers(caller, [caller.userId, userId]);
  const km = await kilometresTo(caller, userId);

  let chatId = await chatIdWith(caller, userId);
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
  return chatId;
}
