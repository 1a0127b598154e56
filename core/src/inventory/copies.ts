export const MAX_COPIES = 100;

export const STICKER_STATUSES = ['missing', 'owned', 'duplicate'] as const;
export type StickerStatus = (typeof STICKER_STATUSES)[number];

/** Copies by sticker id. A sticker that is absent has none. */
export type Collection = ReadonlyMap<string, number>;

export function statusOf(copies: number): StickerStatus {
  if (copies === 0) return 'missing';
  return copies === 1 ? 'owned' : 'duplicate';
}

/** The copies beyond the one in the album: the specification's `dupCount`. */
export function sparesOf(copies: number): number {
  return Math.max(0, copies - 1);
}
