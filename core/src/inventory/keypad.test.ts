import { expect, it } from 'vitest';
import { CHAMPIONS_LEAGUE, NATIONAL_TEAMS } from '../catalogs/starters';
import { keypadFor, typeCharacter } from './keypad';

/** The fewest presses that reach each sticker, by walking every key. */
function pressesTo(stickers, typed = '', presses = 1, found = new Map()) {
  const { keys, exact } = keypadFor(stickers, typed);
  if (exact) found.set(exact.number, presses);
  for (const key of keys) {
    if (key.sticker) found.set(key.sticker.number, presses);
    else pressesTo(stickers, key.typed, presses + 1, found);
  }
  return found;
}

it.each([NATIONAL_TEAMS, CHAMPIONS_LEAGUE])(
  'every sticker of $name takes three presses at most',
  ({ stickers }) => {
    const presses = pressesTo(stickers);
    expect(presses.size).toBe(stickers.length);
    expect(Math.max(...presses.values())).toBe(3);
  },
);

it('reaches every sticker of an album whose codes begin alike', () => {
  const numbers = ['1', '1A', '10', 'M', 'M1', 'MX 1', 'MX 1B', 'LE-2', '00'];
  const stickers = numbers.map((number) => ({ id: number, number }));
  expect([...pressesTo(stickers).keys()].sort()).toEqual(numbers.sort());
});

it('a real keyboard settles on a code as soon as no other begins with it', () => {
  const { stickers } = NATIONAL_TEAMS;
  expect(typeCharacter(stickers, 'MEX', '7')?.sticker?.number).toBe('MEX 7');
  expect(typeCharacter(stickers, 'MEX', '1')).toMatchObject({ typed: 'MEX1', sticker: undefined });
  expect(typeCharacter(stickers, 'M', 'q')).toBeUndefined();
});
