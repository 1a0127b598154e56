import { PLAN_LIMITS } from '@sticker-trade/core/plans/plans';
import type { Audit, OfferRow } from './audit';
import type { Member } from './operations';

// Each check replays the audit and yields what it finds wrong. None uses the product's own rules.

function movesOf(offer: OfferRow): { stickerId: string; giver: string; taker: string }[] {
  const [from, to] = [offer.from_user_id, offer.to_user_id];
  return [
    ...offer.give.map((stickerId) => ({ stickerId, giver: from, taker: to })),
    ...offer.receive.map((stickerId) => ({ stickerId, giver: to, taker: from })),
  ];
}

export function completions({ offers }: Audit): Audit['offers'] {
  return offers.filter(({ after }) => after.status === 'completed');
}

/** A trade moves one copy of each sticker, once, unless the giver was short or the taker had marked it. */
export function* checkCopies(audit: Audit, members: Member[]): Generator<string> {
  const owners = new Map(members.map(({ albumId, userId }) => [albumId, userId]));
  const changed = new Map<string, [number, number][]>();
  for (const { tx, before, after } of audit.inventory_items) {
    const key = `${tx} ${owners.get(after.album_id)} ${after.sticker_id}`;
    changed.set(key, [...(changed.get(key) ?? []), [before?.copies ?? 0, after.copies]]);
  }
  const applied = new Set<string>();
  for (const { tx, after: offer } of completions(audit)) {
    if (applied.has(offer.id)) yield `Offer ${offer.id} was applied twice`;
    applied.add(offer.id);
    for (const { stickerId, giver, taker } of movesOf(offer)) {
      const [gave, ...gaveAgain] = changed.get(`${tx} ${giver} ${stickerId}`) ?? [];
      const [took, ...tookAgain] = changed.get(`${tx} ${taker} ${stickerId}`) ?? [];
      if (!gave || !took || gaveAgain.length + tookAgain.length > 0) {
        yield `Offer ${offer.id} did not move ${stickerId} exactly once`;
        continue;
      }
      const shortfall = gave[0] < 2;
      const marked = took[0] > 0 && !offer.already_owned.includes(stickerId);
      if (gave[1] !== gave[0] - (shortfall ? 0 : 1))
        yield `Offer ${offer.id} took a giver from ${gave.join(' to ')}`;
      if (took[1] !== took[0] + (marked ? 0 : 1))
        yield `Offer ${offer.id} took a receiver from ${took.join(' to ')}`;
    }
  }
}

/** No offer is made, accepted or reserved with a sticker that another chat holds. */
export function* checkHolds({ offers }: Audit, members: Member[]): Generator<string> {
  const reserved = new Map<string, OfferRow>();
  const mayBePro = new Set(members.filter(({ buysPro }) => buysPro).map(({ userId }) => userId));
  const claimsOf = (offer: OfferRow): string[] =>
    movesOf(offer).map(({ giver, stickerId }) => `${giver} ${stickerId}`);
  for (const { before, after } of offers) {
    const step = `${before?.status ?? 'new'} to ${after.status}`;
    if (['new to proposed', 'proposed to accepted', 'accepted to reserved'].includes(step)) {
      const held = [...reserved.values()]
        .filter(({ chat_id }) => chat_id !== after.chat_id)
        .flatMap(claimsOf);
      if (claimsOf(after).some((claim) => held.includes(claim)))
        yield `Offer ${after.id} went ${step} on a held sticker`;
    }
    if (before && !['proposed', 'accepted', 'reserved'].includes(before.status))
      yield `Offer ${after.id} went ${step}`;
    if (after.status !== 'reserved') reserved.delete(after.id);
    else if (mayBePro.has(after.from_user_id) || mayBePro.has(after.to_user_id))
      reserved.set(after.id, after);
    else yield `Two free collectors reserved offer ${after.id}`;
  }
}

export function* checkSlots({ chat_members }: Audit, members: Member[]): Generator<string> {
  const slots = new Map(
    members.filter(({ buysPro }) => !buysPro).map(({ userId }) => [userId, new Set<string>()]),
  );
  for (const { after } of chat_members) {
    const held = slots.get(after.user_id);
    if (after.slot === null) held?.delete(after.chat_id);
    else if (held && held.add(after.chat_id).size > PLAN_LIMITS.openChats.free)
      yield `A free collector held ${held.size} chats`;
  }
}
