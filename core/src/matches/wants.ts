import type { Sticker } from '../catalogs/catalog';
import { hasBit, type AlbumBits } from '../inventory/bits';

type Placed = Pick<Sticker, 'position'>;

/** What one album lacks and can give, as equally long bit strings with retired positions at 0. */
export interface Wants {
  missing: string;
  spare: string;
}

export function wantsOf(stickers: readonly Placed[], bits: AlbumBits): Wants {
  const length = 1 + Math.max(0, ...stickers.map(({ position }) => position));
  const missing = Array<string>(length).fill('0');
  const spare = [...missing];
  for (const { position } of stickers) {
    if (!hasBit(bits.owned, position)) missing[position] = '1';
    if (hasBit(bits.spare, position)) spare[position] = '1';
  }
  return { missing: missing.join(''), spare: spare.join('') };
}

/** The giver's spares that the taker is missing, in the order given. */
export function sparesFor<S extends Placed>(
  stickers: readonly S[],
  giver: AlbumBits,
  taker: AlbumBits,
): S[] {
  return stickers.filter(
    ({ position }) => hasBit(giver.spare, position) && !hasBit(taker.owned, position),
  );
}
