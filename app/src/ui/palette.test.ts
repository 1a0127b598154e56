import { PALETTES } from './palette';
import { TONES } from './tones';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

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
