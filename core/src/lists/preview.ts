import type { Catalog } from '../catalogs/catalog';
import { changesTo, type Collection, type CopiesChange } from '../inventory/copies';
import type { ListReading } from './reading';

export const CHANGE_KINDS = ['added', 'raised', 'lowered', 'cleared'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

function kindOf({ before, after }: CopiesChange): ChangeKind {
  if (before === 0) return 'added';
  if (after === 0) return 'cleared';
  return after > before ? 'raised' : 'lowered';
}

/** What importing the list would do to an album, in album order. */
export function previewOf(
  { amounts, rest }: ListReading,
  catalog: Catalog,
  collection: Collection,
): Record<ChangeKind, CopiesChange[]> {
  const wanted = catalog.stickers.flatMap(({ id }): [string, number][] => {
    const amount = amounts.get(id) ?? rest;
    if (!amount) return [];
    return [[id, amount.exact ? amount.copies : Math.max(amount.copies, collection.get(id) ?? 0)]];
  });
  const preview: Record<ChangeKind, CopiesChange[]> = {
    added: [],
    raised: [],
    lowered: [],
    cleared: [],
  };
  for (const change of changesTo(collection, wanted)) preview[kindOf(change)].push(change);
  return preview;
}

/** The album of whoever wrote the list. They want only what it shows to be missing. */
export function collectionFrom({ amounts, rest }: ListReading, catalog: Catalog): Collection {
  return new Map(
    catalog.stickers.map(({ id }) => {
      const amount = amounts.get(id) ?? rest;
      return [id, amount?.exact ? amount.copies : Math.max(1, amount?.copies ?? 1)];
    }),
  );
}
