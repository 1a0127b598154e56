import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { HOUR } from '@sticker-trade/core/limits/durations';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import type { Random } from '../../features/demo/packets';
import type { Request } from './fleet';

export interface Member {
  userId: string;
  token: string;
  albumId: string;
  /** The others stay free throughout, so their limits must hold at every moment. */
  buysPro: boolean;
}

/** Few enough that trades keep colliding. */
export const STICKERS = NATIONAL_TEAMS.stickers.slice(20, 32).map(({ id }) => id);

/** What the collectors know, from the answers they got. It is often out of date, as a phone is. */
export interface World {
  members: Member[];
  chats: Map<string, Member[]>;
  offers: Map<string, TradeOffer>;
}

export interface Operation extends Request {
  kind: string;
  member: Member;
  partner?: Member;
}

const WEIGHTS = {
  edit: 14,
  chat: 7,
  close: 2,
  message: 7,
  offer: 20,
  accept: 12,
  decline: 1,
  cancel: 2,
  reserve: 4,
  release: 2,
  complete: 18,
  rating: 5,
  block: 1,
  unblock: 4,
  purchase: 1,
};
const DECK = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
  Array.from({ length: weight }, () => kind as keyof typeof WEIGHTS),
);

/** The statuses of the offers at which a step is aimed. */
const AIMS: Record<string, string[]> = {
  accept: ['proposed'],
  decline: ['proposed'],
  cancel: ['proposed', 'accepted', 'reserved'],
  reserve: ['accepted'],
  release: ['reserved'],
  complete: ['accepted', 'reserved'],
  rating: ['completed'],
};

export function pick<T>(items: readonly T[], random: Random): T | undefined {
  return items[Math.floor(random() * items.length)];
}

/** A random write, or nothing when what it needs does not exist yet. */
export function nextOperation(world: World, random: Random, key: string): Operation | undefined {
  const kind = pick(DECK, random) ?? 'edit';
  const by = (member: Member | undefined, path: string, body?: object): Operation | undefined =>
    member && { kind, key, member, token: member.token, method: 'post', path, body };

  const aims = AIMS[kind];
  if (aims) {
    const offer = pick(
      [...world.offers.values()].filter(({ status }) => aims.includes(status)),
      random,
    );
    const members = world.chats.get(offer?.chatId ?? '') ?? [];
    const actors = members.filter(
      ({ userId }) => kind !== 'accept' || userId !== offer?.fromUserId,
    );
    const body = {
      meetAt: new Date(Date.now() + HOUR).toISOString(),
      stars: 1 + Math.floor(5 * random()),
    };
    return by(pick(actors, random), `/offers/${offer?.id}/${kind}`, body);
  }
  if (kind === 'close' || kind === 'message' || kind === 'offer') {
    const [id, members = []] = pick([...world.chats], random) ?? [];
    const member = pick(members, random);
    if (kind === 'close') return by(member, `/chats/${id}/close`);
    if (kind === 'message') return by(member, `/chats/${id}/messages`, { body: key });
    const [give, ...receive] = new Set([0, 1].map(() => pick(STICKERS, random)));
    const agreed = [...world.offers.values()].find(
      (offer) => offer.chatId === id && offer.status === 'accepted',
    );
    return by(member, `/chats/${id}/offers`, {
      give: [give],
      receive,
      replacesId: random() < 0.2 ? agreed?.id : undefined,
    });
  }

  const member = pick(world.members, random);
  if (kind === 'purchase')
    return by(member?.buysPro ? member : undefined, '/billing/purchase', { planId: 'pro-monthly' });
  if (kind === 'edit') {
    const edit = {
      stickerId: pick(STICKERS, random),
      copies: pick([0, 1, 2, 2, 3, 4, 5], random),
      stamp: Number.MAX_SAFE_INTEGER,
    };
    return by(member, `/albums/${member?.albumId}/inventory`, { edits: [edit] });
  }
  const partner = pick(
    world.members.filter((other) => other !== member),
    random,
  );
  const operation = by(member, kind === 'chat' ? '/chats' : '/blocks', { userId: partner?.userId });
  if (!operation) return undefined;
  return kind === 'unblock'
    ? { ...operation, method: 'delete', path: `/blocks/${partner?.userId}` }
    : { ...operation, partner };
}
