import fc from 'fast-check';
import { expect, it } from 'vitest';
import { evenSwap } from '../offers/even-swap';
import { isLegal } from './check-plan';
import { planSwaps } from './plan-swaps';

const STICKERS = [...'abcdefgh'].map((id) => ({ id, foil: id < 'c' }));
const IDS = STICKERS.map(({ id }) => id);
const counts = (digits) => new Map(IDS.map((id, at) => [id, Number(digits[at])]));

it('passes over a partner whose stickers the first one already brings', () => {
  const mine = { copies: counts('33311000') };
  const candidates = [
    { userId: 'first', copies: counts('00111221') },
    { userId: 'twin', copies: counts('00111221') },
    { userId: 'other', copies: counts('11011112') },
  ];
  expect(planSwaps(STICKERS, mine, candidates, 2)).toEqual([
    { userId: 'first', give: ['a', 'b'], receive: ['f', 'g'] },
    { userId: 'other', give: ['c'], receive: ['h'] },
  ]);
});

it('keeps for the next partner the one spare that they need', () => {
  const mine = { copies: counts('11221100') };
  const candidates = [
    { userId: 'easy', copies: counts('11001121') },
    { userId: 'picky', copies: counts('11011112') },
  ];
  expect(planSwaps(STICKERS, mine, candidates, 2).map(({ give }) => give)).toEqual([['d'], ['c']]);
});

it('makes only legal plans, and starts with the best swap there is', () => {
  const some = fc.subarray(IDS, { maxLength: 2 });
  const trader = fc.record({
    copies: fc.array(fc.nat(3), { minLength: 8, maxLength: 8 }).map(counts),
    promised: some.map((ids) => new Map(ids.map((id) => [id, 1]))),
    held: some.map((ids) => new Set(ids)),
    expected: some.map((ids) => new Set(ids)),
  });
  fc.assert(
    fc.property(
      trader,
      fc.array(trader),
      fc.integer({ min: 1, max: 5 }),
      (mine, others, partners) => {
        const candidates = others.map((other, at) => ({ ...other, userId: String(at) }));
        const plan = planSwaps(STICKERS, mine, candidates, partners);
        const best = Math.max(
          0,
          ...candidates.map((other) => evenSwap(STICKERS, mine, other).give.length),
        );
        expect(isLegal(plan, mine, candidates)).toBe(true);
        expect(plan.length).toBeLessThanOrEqual(partners);
        expect(plan[0]?.receive.length ?? 0).toBe(best);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

it('calls a plan illegal when it gives one spare twice', () => {
  const candidates = ['x', 'y'].map((userId) => ({ userId, copies: counts('01111122') }));
  const plan = [
    { userId: 'x', give: ['a'], receive: ['g'] },
    { userId: 'y', give: ['a'], receive: ['h'] },
  ];
  expect(isLegal(plan, { copies: counts('21111100') }, candidates)).toBe(false);
  expect(isLegal(plan, { copies: counts('31111100') }, candidates)).toBe(true);
});
