import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../catalogs/starters';
import { bitsAfter, hasBit } from './bits';
import { changesTo, copiesAfterTap, undoOf } from './copies';
import { FILTERS, passesFilter } from './filters';
import { finishedBy, progressOf } from './progress';

it('taps go missing, owned, duplicate, missing, and a count of 2 or more opens the editor', () => {
  expect([0, 1, 2, 3, 100].map((copies) => copiesAfterTap(copies))).toEqual([1, 2, 0, null, null]);
});

it('further taps can add spares instead, up to 99', () => {
  expect([0, 2, 99, 100].map((copies) => copiesAfterTap(copies, true))).toEqual([1, 3, 100, null]);
});

it('the Owned filter includes duplicates', () => {
  const kept = FILTERS.map((filter) => [0, 1, 2].filter((copies) => passesFilter(filter, copies)));
  expect(kept).toEqual([[0, 1, 2], [0], [1, 2], [2]]);
});

it('979 of 980 is 99%, and a retired sticker does not count', () => {
  const stickers = Array.from({ length: 980 }, (_, index) => ({ id: `${index}` }));
  const collection = new Map(stickers.slice(1).map(({ id }) => [id, 1]));
  collection.set('retired', 5).set('7', 4);
  expect(progressOf(stickers, collection)).toEqual({
    ...{ total: 980, owned: 979, missing: 1 },
    ...{ duplicates: 1, spares: 3, percent: 99 },
  });
});

it('Undo skips stickers that have changed since', () => {
  const changes = changesTo(new Map([['b', 3]]), Object.entries({ a: 1, b: 1, c: 1, d: 0 }));
  const later = new Map(Object.entries({ a: 1, b: 1, c: 2 }));
  expect(Object.fromEntries(undoOf(later, changes))).toEqual({ a: 0, b: 3 });
});

it('the bit strings equal the counts after any batches of changes', () => {
  const change = fc.record({ position: fc.nat(40), after: fc.nat(3) });
  fc.assert(
    fc.property(fc.array(fc.array(change)), (batches) => {
      const bits = batches.reduce(bitsAfter, { owned: '', spare: '' });
      const counts = new Map(batches.flat().map(({ position, after }) => [position, after]));
      expect(bits.spare).toHaveLength(bits.owned.length);
      for (let position = 0; position <= 41; position += 1) {
        expect(hasBit(bits.owned, position)).toBe((counts.get(position) ?? 0) >= 1);
        expect(hasBit(bits.spare, position)).toBe((counts.get(position) ?? 0) >= 2);
      }
    }),
    { seed: 2026 },
  );
});

it('only the sticker that finishes a team, or the album, is celebrated', () => {
  const { stickers } = NATIONAL_TEAMS;
  const holding = (count) => new Map(stickers.slice(0, count).map(({ id }) => [id, 1]));
  const finished = (count, before) =>
    finishedBy(NATIONAL_TEAMS, holding(count), [
      { stickerId: stickers[0].id, before, after: before + 1 },
    ]);
  expect([finished(8, 0), finished(9, 0)?.code, finished(9, 1), finished(980, 0)]).toEqual([
    undefined,
    'FWC',
    undefined,
    'album',
  ]);
});
