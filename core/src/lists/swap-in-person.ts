import type { Collection } from '../inventory/copies';
import { givable, type SwapSticker, type Trader } from '../offers/even-swap';

type Sides<S> = Record<'give' | 'receive', readonly S[]>;

/** All that I can give and all that I can get, in the order of `stickers`. */
export function sidesOf<S extends SwapSticker>(
  stickers: readonly S[],
  mine: Trader,
  theirs: Trader,
): Sides<S> {
  return { give: givable(stickers, mine, theirs), receive: givable(stickers, theirs, mine) };
}

/**
 * The copies that a swap leaves, from the album `now` and as it was `before` the swap was laid out.
 * Applying it twice changes no more than applying it once, and it never takes the album's own copy.
 */
export function afterSwap(
  now: Collection,
  before: Collection,
  { give, receive }: Sides<{ id: string }>,
): Collection {
  const copies = (id: string): number => now.get(id) ?? 0;
  return new Map([
    ...give.map(
      ({ id }) => [id, Math.min(copies(id), Math.max(1, (before.get(id) ?? 0) - 1))] as const,
    ),
    ...receive.map(({ id }) => [id, Math.max(1, copies(id))] as const),
  ]);
}
