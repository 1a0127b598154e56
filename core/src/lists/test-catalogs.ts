import type { Catalog } from '../catalogs/catalog';
import { readList } from './read-list';
import { summaryOf } from './summary';

/** A catalog for tests, with these numbers in one section. */
export function catalogOf(numbers: readonly string[], id = 'sample'): Catalog {
  const stickers = numbers.map((number, position) => ({
    id: `${id}:${position}`,
    catalogId: id,
    number,
    playerName: '',
    team: '',
    sectionCode: 'all',
    foil: false,
    position,
    page: 1,
    row: 1,
    column: 1,
    span: 1,
  }));
  return {
    id,
    name: id,
    totalStickers: numbers.length,
    provisional: false,
    sections: [{ code: 'all', name: '' }],
    stickers,
  };
}

export const NUMBERED: Catalog = catalogOf(Array.from({ length: 600 }, (_, at) => String(at + 1)));

/** A reading in short: `-` is missing, `=` owned, `+n` spares and `?` unread. */
export function brief(text: string, catalog: Catalog): string {
  const { missing, owned, duplicates, unread } = summaryOf(readList(text, catalog), catalog);
  return [
    ...missing.map((number) => `-${number}`),
    ...owned.map((number) => `=${number}`),
    ...Object.entries(duplicates).map(([number, spares]) => `${number}+${spares}`),
    ...unread.map((piece) => `?${piece}`),
  ]
    .map((piece) => piece.replace(/ /g, ''))
    .join(' ');
}
