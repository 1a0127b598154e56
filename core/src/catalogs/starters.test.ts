import * as v from 'valibot';
import { expect, test } from 'vitest';
import { catalogSchema } from './catalog';
import { NATIONAL_TEAMS, STARTER_CATALOGS } from './starters';
import { numberKey } from './sticker-number';

test('the starters have 980, 327 and 574 stickers, and only the first is definitive', () => {
  expect(STARTER_CATALOGS.map((c) => [c.id, c.totalStickers, c.provisional])).toEqual([
    ['national-teams', 980, false],
    ['liga-mx', 327, true],
    ['champions-league', 574, true],
  ]);
});

test.each(STARTER_CATALOGS)('$name repeats no number or slot and names no player', (catalog) => {
  const { stickers } = v.parse(catalogSchema, catalog);
  expect(new Set(stickers.map((s) => numberKey(s.number))).size).toBe(stickers.length);
  expect(new Set(stickers.map((s) => `${s.page}/${s.row}/${s.column}`)).size).toBe(stickers.length);
  expect(stickers.filter((s) => s.playerName !== '')).toEqual([]);
});

test('National Teams opens and closes with FWC foils and has 68 foils in all', () => {
  const numbers = NATIONAL_TEAMS.stickers.map((s) => s.number);
  expect([0, 8, 9, 968, 969, 979].map((i) => numbers[i])).toEqual([
    ...['00', 'FWC 8', 'MEX 1'],
    ...['PAN 20', 'FWC 9', 'FWC 19'],
  ]);
  expect(NATIONAL_TEAMS.stickers.filter((s) => s.foil)).toHaveLength(68);
});

test('a team fills two facing pages around its heading, wide photo and group box', () => {
  const slots = NATIONAL_TEAMS.stickers
    .filter((s) => s.sectionCode === 'MEX')
    .map((s) => `${s.page}${s.row}${s.column}${s.span === 2 ? 'w' : ''}`);
  expect(slots.join(' ')).toBe(
    '213 214 221 222 223 224 231 232 233 234 311 312 313w 321 322 323 324 332 333 334',
  );
});
