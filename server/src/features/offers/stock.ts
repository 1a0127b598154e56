import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { freeSpares, type Trader } from '@sticker-trade/core/offers/even-swap';
import type { ChatSpares, Spare } from '@sticker-trade/core/offers/offer';
import { shortagesOf, type OfferTerms } from '@sticker-trade/core/offers/stock';
import type { Caller, Scope } from '../../platform/context';
import { collectorsById } from '../accounts/fragments';
import { stickers } from '../catalogs/schema';
import { collectionOf, isLive } from '../inventory/fragments';
import { albums, inventoryItems } from '../inventory/schema';
import { commitmentsOf, isHeld, offerStickerColumns, offerStickers } from './fragments';
import { offers } from './schema';

export async function requireKnownStickers(scope: Scope, ids: readonly string[]): Promise<void> {
  const known = await offerStickers(scope, ids, eq(stickers.retired, false));
  if (known.length === ids.length) return;
  refuse({ code: 'invalid', issues: [{ path: '', message: 'A sticker is in no catalog' }] });
}

/**
 * Refuses unless both people can give their side, naming each sticker that one of them cannot.
 * Returns the stickers that their receiver already owns.
 */
export async function checkStock(
  scope: Scope,
  { chatId, fromUserId, toUserId, give, receive }: OfferTerms & { chatId: string },
): Promise<string[]> {
  const members = [fromUserId, toUserId];
  const heldElsewhere = and(isHeld(scope), ne(offers.chatId, chatId));
  const commitments = await commitmentsOf(scope, members, heldElsewhere);
  const traderOf = async (userId: string): Promise<Trader> => ({
    ...commitments(userId),
    copies: await collectionOf(scope, userId, [...give, ...receive]),
  });
  const sender = await traderOf(fromUserId);
  const recipient = await traderOf(toUserId);

  const shortages = new Map(
    [...shortagesOf(fromUserId, sender, give), ...shortagesOf(toUserId, recipient, receive)].map(
      (shortage) => [shortage.stickerId, shortage],
    ),
  );
  if (shortages.size > 0) {
    const owners = await collectorsById(scope, members);
    const named = (await offerStickers(scope, [...shortages.keys()])).flatMap(({ id, number }) => {
      const shortage = shortages.get(id);
      if (!shortage) return [];
      return { ...shortage, number, ownerName: owners.get(shortage.ownerId)?.displayName ?? '' };
    });
    refuse({ code: 'stickers-short', stickers: named });
  }
  return [
    ...give.filter((id) => recipient.copies.has(id)),
    ...receive.filter((id) => sender.copies.has(id)),
  ];
}

/** What the caller and a partner could offer each other. The partner shows their live albums only. */
export async function sparesBetween(
  caller: Caller,
  { chatId, partnerId }: { chatId: string; partnerId: string },
  replacesId = '',
): Promise<ChatSpares> {
  const members = [caller.userId, partnerId];
  const commitments = await commitmentsOf(caller, members, ne(offers.id, replacesId));
  const holds = await commitmentsOf(
    caller,
    members,
    and(isHeld(caller), ne(offers.chatId, chatId)),
  );
  const live = await caller.db
    .select({ userId: albums.userId, catalogId: albums.catalogId })
    .from(albums)
    .where(and(inArray(albums.userId, members), isLive(caller)));

  async function sideOf(
    userId: string,
  ): Promise<Trader & { userId: string; catalogIds: string[] }> {
    return {
      ...commitments(userId),
      userId,
      held: holds(userId).held,
      copies: await collectionOf(caller, userId),
      catalogIds: live.filter((album) => album.userId === userId).map((album) => album.catalogId),
    };
  }
  const me = await sideOf(caller.userId);
  const partner = await sideOf(partnerId);

  async function sparesOf(giver: typeof me, taker: typeof me): Promise<Spare[]> {
    const rows = await caller.db
      .select(offerStickerColumns)
      .from(inventoryItems)
      .innerJoin(albums, eq(albums.id, inventoryItems.albumId))
      .innerJoin(stickers, eq(stickers.id, inventoryItems.stickerId))
      .where(
        and(
          eq(albums.userId, giver.userId),
          inArray(albums.catalogId, giver.catalogIds),
          gt(inventoryItems.copies, 1),
          eq(stickers.retired, false),
        ),
      )
      .orderBy(stickers.catalogId, stickers.sortOrder);
    return rows.map((sticker) => {
      const unlessHeld = freeSpares(giver, sticker.id) > 0 ? 'free' : 'promised';
      return {
        ...sticker,
        state: giver.held?.has(sticker.id) ? 'reserved' : unlessHeld,
        wanted:
          taker.catalogIds.includes(sticker.catalogId) &&
          !taker.copies.has(sticker.id) &&
          !taker.expected?.has(sticker.id),
      };
    });
  }
  return { mine: await sparesOf(me, partner), theirs: await sparesOf(partner, me) };
}
