import type { Sticker } from '../catalogs/catalog';
import type { Collection } from '../inventory/copies';
import type { ScarceSticker, Stats } from './stats';

/**
 * For each position, in how many of the bit strings it is set. `packed` holds them end to end,
 * `bytesEach` bytes apiece, with the first position in a byte's highest bit.
 */
export function countBits(packed: Uint8Array, bytesEach: number): number[] {
  const seen = new Uint32Array(bytesEach * 256);
  packed.forEach((byte, index) => {
    const cell = (index % bytesEach) * 256 + byte;
    seen[cell] = (seen[cell] ?? 0) + 1;
  });
  return Array.from({ length: bytesEach * 8 }, (_, position) => {
    const first = (position >> 3) * 256;
    const mask = 0x80 >> (position & 7);
    return seen
      .subarray(first, first + 256)
      .reduce((sum, n, byte) => sum + (byte & mask ? n : 0), 0);
  });
}

export interface Neighbourhood {
  collectors: number;
  /** By position. */
  owners: readonly number[];
  holders: readonly number[];
}

/** Scarcest first: the fewest spares in range, then the most people looking, then album order. */
export function scarcityOf(
  stickers: readonly Sticker[],
  collection: Collection,
  { collectors, owners, holders }: Neighbourhood,
): Pick<Stats['scarcity'], 'missing' | 'spares'> {
  const ranked = (keep: (copies: number) => boolean): ScarceSticker[] =>
    stickers
      .filter(({ id }) => keep(collection.get(id) ?? 0))
      .map(({ id, position }) => ({
        stickerId: id,
        holders: holders[position] ?? 0,
        seekers: collectors - (owners[position] ?? 0),
      }))
      .sort((a, b) => a.holders - b.holders || b.seekers - a.seekers);
  return { missing: ranked((copies) => copies === 0), spares: ranked((copies) => copies > 1) };
}
