import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { matchLines } from '@sticker-trade/core/scan/match';
import { NativeModules } from 'react-native';
import { readText } from './text-reader';

const photo = { uri: 'file:///cache/photo.jpg', width: 1200, height: 1600 };

/** A line in the shape of the module's `TextLine`. */
function line(text, left, top, width, height, corners = [0, 1, 2, 3]) {
  const points = [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
  const cornerPoints = corners.length ? corners.map((index) => points[index]) : undefined;
  return {
    text,
    frame: { left, top, width, height },
    cornerPoints,
    elements: [],
    recognizedLanguages: [],
  };
}

function installReader(...lines) {
  const blocks = lines.map((one) => ({ ...one, lines: [one] }));
  NativeModules.TextRecognition = { recognize: jest.fn().mockResolvedValue({ text: '', blocks }) };
}

const numberOf = (id) => NATIONAL_TEAMS.stickers.find((sticker) => sticker.id === id).number;

afterEach(() => {
  NativeModules.TextRecognition = undefined;
});

test('a build without the native module reads nothing', async () => {
  expect(await readText(photo)).toBeUndefined();
});

test('a reader that fails leaves the photo to the server', async () => {
  NativeModules.TextRecognition = { recognize: () => Promise.reject(new Error('No model')) };
  expect(await readText(photo)).toBeUndefined();
});

test('the lines of the native module become stickers, the right way up', async () => {
  installReader(
    line('MEX 7', 400, 200, 90, 30),
    line('EGV 4', 700, 1300, 90, 30, [2, 3, 0, 1]),
    line('ARG 17', 900, 200, 100, 30, []),
    { text: 'BRA 2', elements: [], recognizedLanguages: [] },
  );
  const { results } = matchLines(await readText(photo), NATIONAL_TEAMS);

  expect(NativeModules.TextRecognition.recognize).toHaveBeenCalledWith(photo.uri, 'Latin');
  expect(results.map((found) => [numberOf(found.stickerId), found.copies[0].rotation])).toEqual([
    ['MEX 7', 0],
    ['EGY 4', 180],
    ['ARG 17', 0],
  ]);
});
