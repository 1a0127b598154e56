import type { Catalog } from '../catalogs/catalog';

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
