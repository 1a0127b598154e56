import { MAX_COPIES } from '../inventory/copies';
import type { Copy, FoundSticker } from './reading';

export const KEEP_AS = ['owned', 'duplicate'] as const;
export type KeepAs = (typeof KEEP_AS)[number];

/** The copies someone has after keeping a sticker of which a photo shows `seen`. */
export function copiesAfterScan(copies: number, as: KeepAs, seen: number): number {
  if (as === 'owned') return Math.max(copies, 1);
  return Math.min(MAX_COPIES, Math.max(copies + seen, 2));
}

/** A sticker stuck in a page is the album's own copy. Loose ones beyond the first are spares. */
export function defaultKeepAs(copies: number, seen: number, stuck: boolean): KeepAs {
  return !stuck && copies + seen > 1 ? 'duplicate' : 'owned';
}

/** How many copies these results show. A sticker added by typing has none, and counts as one. */
export function seenIn(results: readonly FoundSticker[]): number {
  return Math.max(1, results.flatMap(({ copies }) => copies).length);
}

/** The copy whose crop is kept: a front when there is one. */
export function bestCopy(results: readonly FoundSticker[]): Copy | undefined {
  const copies = results.flatMap((result) => result.copies);
  return copies.find(({ face }) => face === 'front') ?? copies[0];
}

/** A new crop takes the old one's place, except that a back never replaces a front. */
export function mayReplace(face: Copy['face'], kept: Copy['face'] | undefined): boolean {
  return face === 'front' || kept !== 'front';
}
