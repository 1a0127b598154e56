import { eq } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { after } from '@sticker-trade/core/limits/durations';
import {
  AGREED_STATUSES,
  isMeetTimeAllowed,
  RESERVATION_MS,
} from '@sticker-trade/core/offers/transitions';
import { notifyOfStep } from '../features/alerts/chat-alerts';
import { requirePlan } from '../features/billing/fragments';
import { requireOpen, sidesOf, speakIn } from '../features/chats/membership';
import { takeSeq } from '../features/chats/sequence';
import { offersWhere, type StoredOffer } from '../features/offers/fragments';
import { lockOffer, requireStep, updateOffer, type OfferChange } from '../features/offers/offers';
import { offers } from '../features/offers/schema';
import { checkStock } from '../features/offers/stock';
import type { Caller, Scope } from '../platform/context';

/** Whoever caused a change: the caller, or someone being suspended or deleted. */
export type Actor = Scope & { userId: string };

/** The one way in which an offer changes, each time as a step of its chat's sequence. */
export async function changeOffer(
  actor: Actor,
  offer: StoredOffer,
  change: OfferChange,
): Promise<void> {
  await updateOffer(actor, offer, change, await takeSeq(actor, offer.chatId, actor.userId));
}

/** The steps that need nothing but the table's leave, and work in a closed chat too. */
export async function stepOffer(
  caller: Caller,
  offerId: string,
  action: 'decline' | 'cancel' | 'release',
): Promise<void> {
  const offer = await lockOffer(caller, offerId);
  await changeOffer(caller, offer, { status: requireStep(caller, offer, action) });
  if (action === 'decline') await notifyOfStep(caller, offer.chatId, 'declined');
  if (action === 'cancel' && AGREED_STATUSES.includes(offer.status)) {
    await notifyOfStep(caller, offer.chatId, 'cancelled');
  }
}

export async function acceptOffer(caller: Caller, offerId: string): Promise<void> {
  const offer = await lockOffer(caller, offerId);
  const status = requireStep(caller, offer, 'accept');
  await speakIn(caller, await sidesOf(caller, offer.chatId));
  let alreadyOwned = await checkStock(caller, offer);

  const [replaced] = offer.replacesId
    ? await offersWhere(caller, eq(offers.id, offer.replacesId))
    : [];
  if (replaced) {
    // Stickers marked at the meet-up, before the swap was corrected, must not become spares.
    const onTheirWay = new Set([...replaced.give, ...replaced.receive]);
    for (const id of replaced.alreadyOwned) onTheirWay.delete(id);
    alreadyOwned = alreadyOwned.filter((id) => !onTheirWay.has(id));
    if (AGREED_STATUSES.includes(replaced.status)) {
      await changeOffer(caller, replaced, { status: 'cancelled' });
    }
  }
  await changeOffer(caller, offer, { status, alreadyOwned });
  await notifyOfStep(caller, offer.chatId, 'accepted');
}

export async function reserveOffer(caller: Caller, offerId: string, meetAt: Date): Promise<void> {
  const offer = await lockOffer(caller, offerId);
  await requirePlan(caller, 'reservations');
  const status = requireStep(caller, offer, 'reserve');
  if (!isMeetTimeAllowed(meetAt, caller.now)) {
    const message = 'The meet time must be within the next 24 hours';
    refuse({ code: 'invalid', issues: [{ path: 'meetAt', message }] });
  }
  requireOpen(await sidesOf(caller, offer.chatId));
  await checkStock(caller, offer);
  await changeOffer(caller, offer, {
    status,
    meetAt,
    reservedUntil: after(caller.now, RESERVATION_MS),
  });
  await notifyOfStep(caller, offer.chatId, 'reserved');
}
