import type { Sticker } from '../catalogs/catalog';
import { type Collection, sparesOf } from '../inventory/copies';

export type SwapSticker = Pick<Sticker, 'id' | 'foil'>;

/** Sticker ids, from the point of view of the person who proposes the swap. */
export interface Swap {
  give: string[];
  receive: string[];
}

export interface Trader {
  copies: Collection;
  /** Spares already promised in accepted offers, by sticker id. */
  promised?: ReadonlyMap<string, number>;
  /** Stickers under a reservation, which are out of reach whatever their count. */
  held?: ReadonlySet<string>;
  /** Stickers that an accepted offer already brings, and so are no longer wanted. */
  expected?: ReadonlySet<string>;
}

/** The spares of a sticker that are neither promised nor held. */
export function freeSpares(trader: Trader, stickerId: string): number {
  if (trader.held?.has(stickerId)) return 0;
  const spares = sparesOf(trader.copies.get(stickerId) ?? 0);
  return Math.max(0, spares - (trader.promised?.get(stickerId) ?? 0));
}

/** The stickers that `giver` is free to give and `taker` still wants, in the order given. */
export function givable<S extends SwapSticker>(
  stickers: readonly S[],
  giver: Trader,
  taker: Trader,
): S[] {
  return stickers.filter(
    ({ id }) => freeSpares(giver, id) > 0 && !taker.copies.get(id) && !taker.expected?.has(id),
  );
}

function countFoils(stickers: readonly SwapSticker[]): number {
  return stickers.filter((sticker) => sticker.foil).length;
}

function take(stickers: readonly SwapSticker[], size: number, foils: number): string[] {
  let foilsLeft = foils;
  let plainLeft = size - foils;
  return stickers.filter(({ foil }) => (foil ? foilsLeft-- : plainLeft--) > 0).map(({ id }) => id);
}

/**
 * The largest one-for-one swap between two lists of candidates. Foil goes for foil as far as both
 * sides have them, and for a plain sticker only when the swap would otherwise be smaller. Earlier
 * candidates are preferred, and each side keeps its order.
 */
export function evenSwapOf(
  canGive: readonly SwapSticker[],
  canReceive: readonly SwapSticker[],
): Swap {
  const size = Math.min(canGive.length, canReceive.length);
  const pairedFoils = Math.min(countFoils(canGive), countFoils(canReceive));
  const side = (stickers: readonly SwapSticker[]): string[] => {
    const plain = stickers.length - countFoils(stickers);
    return take(stickers, size, Math.max(pairedFoils, size - plain));
  };
  return { give: side(canGive), receive: side(canReceive) };
}

/** The even swap between two collections, which leaves out whatever is promised or held. */
export function evenSwap(stickers: readonly SwapSticker[], mine: Trader, theirs: Trader): Swap {
  return evenSwapOf(givable(stickers, mine, theirs), givable(stickers, theirs, mine));
}
