import { expect, test } from 'vitest';
import { correctedSwap } from './corrected-swap';

const stickers = (...ids) => ids.map((id) => ({ id, foil: id.startsWith('F') }));
const meetUp = (absent, handed = []) => ({ absent: new Set(absent), handed: new Set(handed) });

test('an absent foil takes a foil out of the other side', () => {
  expect(correctedSwap(stickers('F1', 'a'), stickers('F2', 'x'), meetUp(['F2']))).toEqual({
    give: ['a'],
    receive: ['x'],
  });
});

test('a sticker already handed over stays in the swap', () => {
  expect(correctedSwap(stickers('a', 'b'), stickers('x', 'y'), meetUp(['x'], ['b']))).toEqual({
    give: ['b'],
    receive: ['y'],
  });
});

test('an uneven swap only loses what is absent', () => {
  expect(correctedSwap(stickers('a', 'b', 'c'), stickers('x'), meetUp(['b']))).toEqual({
    give: ['a', 'c'],
    receive: ['x'],
  });
});
