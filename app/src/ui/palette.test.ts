import { TEAMS } from '@sticker-trade/core/catalogs/teams';
import Color from 'color';
import { FOIL_KIT, HOUSE_KITS, pageColor, sectionKit } from './kits';
import { PALETTES } from './palette';
import { TONES } from './tones';

const contrast = (one, other) => Color(one).contrast(Color(other));

const TEXT_ON_FILL = [
  ...['ink', 'quiet', 'primary', 'error', 'spare', 'goldInk'].flatMap((ink) => [
    [ink, 'paper'],
    [ink, 'card'],
  ]),
  ...Object.values(TONES).flatMap(({ fill, ink }) => [
    [ink, fill],
    ['ink', fill],
  ]),
  ...['Band', 'Primary', 'Tile', 'Gold', 'Spare', 'Error', 'Inverse'].map((role) => [
    `on${role}`,
    role.toLowerCase(),
  ]),
  ['onBandQuiet', 'band'],
  ['inverseAction', 'inverse'],
  ['quiet', 'goldSoft'],
];

test.each(['light', 'dark'])(
  'text keeps a contrast of 4.5 on its fill in the %s theme',
  (scheme) => {
    const colors = PALETTES[scheme];
    expect(TEXT_ON_FILL.filter(([ink, fill]) => contrast(colors[ink], colors[fill]) < 4.5)).toEqual(
      [],
    );
  },
);

test('numbers keep a contrast of 4.5 on every kit', () => {
  const kits = [
    FOIL_KIT,
    ...Object.values(HOUSE_KITS),
    ...TEAMS.map(({ code }) => sectionKit(code)),
  ];
  expect(kits.filter(({ ink, fill }) => contrast(ink, fill) < 4.5)).toEqual([]);
});

test.each(['light', 'dark'])("text and slots read on every team's page in %s", (scheme) => {
  const colors = PALETTES[scheme];
  const faint = TEAMS.map(({ code }) => pageColor(code, colors)).filter(
    (page) =>
      contrast(colors.outline, page) < 3 ||
      ['quiet', 'goldInk'].some((ink) => contrast(colors[ink], page) < 4.5),
  );
  expect(faint).toEqual([]);
});

test('a team that plays in yellow is printed in its second colour, so that gold means foil', () => {
  expect(sectionKit('COL')).toMatchObject({ fill: '#003893', trim: '#FCD116' });
});
