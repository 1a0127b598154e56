import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evenSwap, evenSwapOf } from './even-swap';

const stickers = (...ids) => ids.map((id) => ({ id, foil: id.startsWith('F') }));
const trader = (copies, rest = {}) => ({ copies: new Map(Object.entries(copies)), ...rest });

test('foil goes for foil, even when plain stickers come first', () => {
  expect(evenSwapOf(stickers('a', 'b', 'c', 'F1'), stickers('F2', 'x'))).toEqual({
    give: ['a', 'F1'],
    receive: ['F2', 'x'],
  });
});

test('a foil is kept back while a plain sticker can go instead', () => {
  expect(evenSwapOf(stickers('F1', 'a'), stickers('x'))).toEqual({ give: ['a'], receive: ['x'] });
});

test('a foil goes for a plain sticker when nothing else is left', () => {
  expect(evenSwapOf(stickers('F1'), stickers('x'))).toEqual({ give: ['F1'], receive: ['x'] });
});

test('promised, held and expected stickers are skipped', () => {
  const mine = trader(
    { a: 2, b: 3, c: 9, d: 2 },
    {
      promised: new Map([
        ['a', 1],
        ['b', 1],
      ]),
      held: new Set(['c']),
      expected: new Set(['w']),
    },
  );
  const theirs = trader({ w: 2, x: 2, y: 2, z: 2 });
  expect(evenSwap(stickers(...'abcdwxyz'), mine, theirs)).toEqual({
    give: ['b', 'd'],
    receive: ['x', 'y'],
  });
});

test('the swap is even, legal, as large as possible, and no such swap is closer in foils', () => {
  const slot = fc.record({ foil: fc.boolean(), mine: fc.nat(3), theirs: fc.nat(3) });
  fc.assert(
    fc.property(fc.array(slot, { maxLength: 60, size: 'max' }), (slots) => {
      const album = slots.map((s, index) => ({ ...s, id: String(index) }));
      const of = (key) => ({ copies: new Map(album.map((s) => [s.id, s[key]])) });
      const canGive = album.filter((s) => s.mine > 1 && s.theirs === 0);
      const canReceive = album.filter((s) => s.theirs > 1 && s.mine === 0);
      const size = Math.min(canGive.length, canReceive.length);
      const foils = (list) => list.filter((s) => s.foil).length;
      const fewest = (list) => Math.max(0, size - (list.length - foils(list)));
      const most = (list) => Math.min(size, foils(list));

      const swap = evenSwap(album, of('mine'), of('theirs'));
      const given = canGive.filter((s) => swap.give.includes(s.id));
      const received = canReceive.filter((s) => swap.receive.includes(s.id));

      expect(swap).toEqual({ give: given.map((s) => s.id), receive: received.map((s) => s.id) });
      expect([given.length, received.length]).toEqual([size, size]);
      expect(Math.abs(foils(given) - foils(received))).toBe(
        Math.max(0, fewest(canGive) - most(canReceive), fewest(canReceive) - most(canGive)),
      );
    }),
    { seed: 7 },
  );
});
