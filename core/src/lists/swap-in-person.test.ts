import { expect, it } from 'vitest';
import { afterSwap, sidesOf } from './swap-in-person';

const STICKERS = ['a', 'b', 'c', 'd'].map((id) => ({ id, foil: false }));
const album = (copies) => new Map(Object.entries(copies));

it('gives one spare of each and takes what is missing, once however often it is applied', () => {
  const mine = album({ a: 3, b: 1, d: 2 });
  const swap = sidesOf(STICKERS, { copies: mine }, { copies: album({ c: 2, d: 2 }) });
  const once = afterSwap(mine, mine, swap);
  expect(once).toEqual(album({ a: 2, c: 1 }));
  expect(afterSwap(once, mine, swap)).toEqual(once);
});
