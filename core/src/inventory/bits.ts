import type { CopiesChange } from './copies';

/**
 * An album as two strings of `0` and `1`, PostgreSQL's text form of `varbit`, indexed by each
 * sticker's permanent position. Positions past the end are `0`.
 */
export interface AlbumBits {
  owned: string;
  spare: string;
}

/** The bit strings after some counts changed. They grow as far as the last position touched. */
export function bitsAfter(
  bits: AlbumBits,
  changes: readonly (Pick<CopiesChange, 'after'> & { position: number })[],
): AlbumBits {
  const length = Math.max(bits.owned.length, ...changes.map(({ position }) => position + 1));
  const owned = bits.owned.padEnd(length, '0').split('');
  const spare = bits.spare.padEnd(length, '0').split('');
  for (const { position, after } of changes) {
    owned[position] = after > 0 ? '1' : '0';
    spare[position] = after > 1 ? '1' : '0';
  }
  return { owned: owned.join(''), spare: spare.join('') };
}

export function hasBit(bits: string, position: number): boolean {
  return bits[position] === '1';
}
