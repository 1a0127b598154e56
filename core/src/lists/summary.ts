import type { Catalog } from '../catalogs/catalog';
import { sparesOf } from '../inventory/copies';
import { indexOf } from './catalog-index';
import type { ListReading } from './reading';

/** A reading in printed numbers, as `list read` shows it. */
export interface ListSummary {
  missing: string[];
  owned: string[];
  duplicates: Record<string, number>;
  rest: 'owned' | 'missing' | null;
  unread: string[];
}

export function summaryOf({ amounts, rest, unread }: ListReading, catalog: Catalog): ListSummary {
  // FWC 9 follows FWC 8 here, although the album prints it last.
  const ordered = [...indexOf(catalog).runs.values()].flat();
  const places = new Map(ordered.map((sticker, at) => [sticker, at]));
  const stickers = [...catalog.stickers].sort(
    (a, b) => (places.get(a) ?? -1) - (places.get(b) ?? -1),
  );
  const listed = stickers.flatMap(({ id, number }) => {
    const amount = amounts.get(id);
    return amount && (amount.exact || amount.copies > 0) ? [{ number, copies: amount.copies }] : [];
  });
  const numbersWith = (count: number): string[] =>
    listed.filter(({ copies }) => copies === count).map(({ number }) => number);
  return {
    missing: numbersWith(0),
    owned: numbersWith(1),
    duplicates: Object.fromEntries(
      listed
        .filter(({ copies }) => copies > 1)
        .map(({ number, copies }) => [number, sparesOf(copies)]),
    ),
    rest: rest && (rest.copies > 0 ? 'owned' : 'missing'),
    unread: unread.map(({ text }) => text),
  };
}
