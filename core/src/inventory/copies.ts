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

/** The copies after a tap, or null when the tap should open the count editor instead. */
export function copiesAfterTap(copies: number, tapsAddSpares = false): number | null {
  if (tapsAddSpares) return copies < MAX_COPIES ? copies + 1 : null;
  return copies > 2 ? null : (copies + 1) % 3;
}

export function clampCopies(copies: number): number {
  return Math.max(0, Math.min(MAX_COPIES, copies));
}

/** What happened to one sticker's count. */
export interface CopiesChange {
  stickerId: string;
  before: number;
  after: number;
}

/** The real changes among the wanted copies: stickers already at their count are left out. */
export function changesTo(
  collection: Collection,
  wanted: Iterable<readonly [stickerId: string, copies: number]>,
): CopiesChange[] {
  return [...new Map(wanted)]
    .map(([stickerId, copies]) => ({
      stickerId,
      before: collection.get(stickerId) ?? 0,
      after: clampCopies(copies),
    }))
    .filter(({ before, after }) => before !== after);
}

/** The copies that take changes back. A sticker whose count has moved since is left alone. */
export function undoOf(collection: Collection, changes: readonly CopiesChange[]): Collection {
  return new Map(
    changes
      .filter(({ stickerId, after }) => (collection.get(stickerId) ?? 0) === after)
      .map(({ stickerId, before }) => [stickerId, before]),
  );
}
