import { expect, it } from 'vitest';
import { CHAMPIONS_LEAGUE, NATIONAL_TEAMS } from '../catalogs/starters';
import { stickerSearch } from './search';

const stickers = NATIONAL_TEAMS.stickers.map((sticker) =>
  sticker.number === 'ARG 9' ? { ...sticker, playerName: 'Ramón Núñez' } : sticker,
);
const search = stickerSearch({ ...NATIONAL_TEAMS, stickers });

it.each([
  ['MEX 1', ['MEX 1']],
  ['mex-01', ['MEX 1']],
  ['mex17', ['MEX 17']],
  ['00', ['00']],
  ['Alemania 13', ['GER 13']],
  ['sudafrica 2', ['RSA 2']],
  ['nunez', ['ARG 9']],
  ['bra 2, mex 3', ['MEX 3', 'BRA 2']],
  ['zzz', []],
])('searching for "%s" finds %j', (query, numbers) => {
  expect(search(query).map(({ number }) => number)).toEqual(numbers);
});

it('a team name finds the team, and an empty search the whole album', () => {
  expect([search('japon').length, search(' ').length]).toEqual([20, 980]);
});

it('a plain number finds that sticker, not the section that is named after it', () => {
  expect(stickerSearch(CHAMPIONS_LEAGUE)('24').map(({ number }) => number)).toEqual(['24']);
});
