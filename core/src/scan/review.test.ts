import { describe, expect, it } from 'vitest';
import { completeReading } from './complete-reading';
import {
  choicesOf,
  reviewRows,
  UNTOUCHED,
  withAll,
  withCount,
  withTyped,
  withVerdict,
} from './review';

const found = (stickerId, confidence = 0.9, seen = 1, placement = 'loose') => ({
  stickerId,
  confidence,
  copies: Array.from({ length: seen }, () => ({ placement, face: 'back' })),
});

const collection = new Map([['have', 1]]);
const rowsOf = (results, review = UNTOUCHED, retaking) =>
  reviewRows(results, review, collection, retaking);
const brief = (rows) => rows.map((row) => [row.stickerId, row.verdict, row.after]);

describe('reviewing a scan', () => {
  it('checks results from 0.6 up and leaves the rest unchecked', () => {
    expect(brief(rowsOf([found('a', 0.6), found('b', 0.59)]))).toEqual([
      ['a', 'owned', 1],
      ['b', 'reject', 0],
    ]);
  });

  it('suggests Duplicate for a loose spare, and Owned for one in a page or photographed again', () => {
    expect(brief(rowsOf([found('have'), found('twice', 0.9, 2)]))).toEqual([
      ['have', 'duplicate', 2],
      ['twice', 'duplicate', 2],
    ]);
    expect(brief(rowsOf([found('have', 0.9, 1, 'stuck')]))).toEqual([['have', 'owned', 1]]);
    expect(brief(rowsOf([found('have')], UNTOUCHED, 'have'))).toEqual([['have', 'owned', 1]]);
  });

  it('selects all without losing an edited count, and clears all', () => {
    const results = [found('a'), found('b', 0.4)];
    const edited = withCount(UNTOUCHED, 'a', 7);
    const all = withAll(edited, rowsOf(results, edited), true);
    expect(brief(rowsOf(results, all))).toEqual([
      ['a', 'duplicate', 7],
      ['b', 'owned', 1],
    ]);
    const none = withAll(all, rowsOf(results, all), false);
    expect(choicesOf(rowsOf(results, none), none)).toEqual([]);
  });

  it('forgets an edited count when a verdict is chosen afterwards', () => {
    const review = withVerdict(withCount(UNTOUCHED, 'a', 7), 'a', 'owned');
    expect(brief(rowsOf([found('a')], review))).toEqual([['a', 'owned', 1]]);
  });

  it('counts a corrected result with the copies already read of that sticker', () => {
    const results = [found('a'), found('misread', 0.3)];
    const review = withTyped(UNTOUCHED, 'a', rowsOf(results)[1]);
    const rows = rowsOf(results, review);
    expect(brief(rows)).toEqual([['a', 'duplicate', 2]]);
    expect(choicesOf(rows, review)).toEqual([
      { stickerId: 'a', as: 'duplicate', readAs: ['a', 'misread'] },
    ]);
  });

  it('adds a typed sticker checked, and lets a typing slip be corrected', () => {
    const slip = withTyped(UNTOUCHED, 'slip');
    const review = withTyped(slip, 'meant', rowsOf([], slip)[0]);
    expect(brief(rowsOf([], review))).toEqual([['meant', 'owned', 1]]);
  });
});

describe('completeReading', () => {
  it('keeps what only the phone found, unless the server saw that slot empty', () => {
    const device = { results: [found('both', 0.7), found('phone'), found('slot')], emptySlots: [] };
    const server = { results: [found('both', 0.99)], emptySlots: ['slot'] };
    expect(completeReading(device, server)).toEqual({
      results: [found('both', 0.99), found('phone')],
      emptySlots: ['slot'],
    });
  });
});
