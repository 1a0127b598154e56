import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { groupBySection } from '@sticker-trade/core/inventory/sections';
import { layOutGrid } from './grid-layout';

const BADGES = NATIONAL_TEAMS.stickers.filter(({ number }) => number.endsWith(' 1')).slice(0, 7);

/** How many tiles each line holds on a phone, with 0 for a heading. */
function shapeOf(stickers, packsSparse) {
  const options = { width: 360, fontScale: 1, noteHeight: 0, packsSparse };
  const { lines } = layOutGrid(groupBySection(NATIONAL_TEAMS, stickers), options);
  return lines.map((line) => line.stickers?.length ?? 0);
}

test('one sticker from each of many teams fills rows, where the grid may pack them', () => {
  expect(shapeOf(BADGES, true)).toEqual([5, 2]);
  expect(shapeOf(BADGES, false)).toEqual(BADGES.flatMap(() => [0, 1]));
});

test('well-filled sections keep their headings', () => {
  expect(shapeOf(NATIONAL_TEAMS.stickers.slice(0, 15), true)).toEqual([0, 5, 4, 0, 5, 1]);
});
