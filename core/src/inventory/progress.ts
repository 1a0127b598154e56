import type { Catalog, Section } from '../catalogs/catalog';
import { sparesOf, type Collection, type CopiesChange } from './copies';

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

/** What the changes, already in the collection, have just finished: the album, a section or nothing. */
export function finishedBy(
  { sections, stickers }: Catalog,
  collection: Collection,
  changes: readonly CopiesChange[],
): 'album' | Section | undefined {
  const gained = changes.find(({ before, after }) => before === 0 && after > 0);
  const code = stickers.find(({ id }) => id === gained?.stickerId)?.sectionCode;
  if (code === undefined) return undefined;
  const missing = stickers.filter(({ id }) => !collection.get(id));
  if (missing.length === 0) return 'album';
  if (missing.some(({ sectionCode }) => sectionCode === code)) return undefined;
  return sections.find((section) => section.code === code);
}
