import { sparesOf, type Collection } from './copies';

export interface Progress {
  total: number;
  /** Duplicates count as owned. */
  owned: number;
  missing: number;
  /** Stickers with at least one spare. */
  duplicates: number;
  spares: number;
  /** Rounded down, so 100 means finished. */
  percent: number;
}

/** Counts only the given stickers, so copies of a retired one never push an album past 100%. */
export function progressOf(stickers: readonly { id: string }[], collection: Collection): Progress {
  let owned = 0;
  let duplicates = 0;
  let spares = 0;
  for (const { id } of stickers) {
    const copies = collection.get(id) ?? 0;
    if (copies > 0) owned += 1;
    if (copies > 1) duplicates += 1;
    spares += sparesOf(copies);
  }
  const total = stickers.length;
  const percent = percentOf(owned, total);
  return { total, owned, missing: total - owned, duplicates, spares, percent };
}

export function percentOf(owned: number, total: number): number {
  return total === 0 ? 0 : Math.floor((100 * owned) / total);
}
