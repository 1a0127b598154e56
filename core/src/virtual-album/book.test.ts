import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../catalogs/starters';
import { bookOf } from './book';

describe('bookOf', () => {
  it('opens a team across facing pages, with room for its heading and its group', () => {
    const [, , left, right] = bookOf(NATIONAL_TEAMS);
    expect(left).toMatchObject({ sectionCode: 'MEX', gap: { row: 1, column: 1, span: 2 } });
    expect(right).toMatchObject({ sectionCode: 'MEX', gap: { row: 3, column: 1, span: 1 } });
    expect(right.stickers.map(({ number }) => number).slice(0, 2)).toEqual(['MEX 11', 'MEX 12']);
  });

  it('holds every sticker once, on its own side, however the pages are numbered', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 5000 }), { maxLength: 40 }), (pages) => {
        const stickers = pages.map((page, i) => ({ ...NATIONAL_TEAMS.stickers[i], page }));
        const book = bookOf({ ...NATIONAL_TEAMS, stickers });
        expect(book.flatMap((page) => page?.stickers ?? [])).toHaveLength(pages.length);
        expect(book.length % 2).toBe(0);
        expect(book.length).toBeLessThanOrEqual(2 * pages.length + 2);
        book.forEach((page, place) => page && expect(page.number % 2).toBe(place % 2));
      }),
      { seed: 5 },
    );
  });
});
