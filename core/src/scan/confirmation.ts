import { MAX_COPIES } from '../inventory/copies';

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
