import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { CHAMPIONS_LEAGUE, NATIONAL_TEAMS } from '../catalogs/starters';
import { pointFrom } from './geometry';
import { oddsOfText } from './likelihood';
import { matchLines } from './match';
import { readingSchema, SURE } from './reading';

const NAMES = {
  'MEX 2': 'Tadeo Brizuel',
  'MEX 3': 'Néstor Piñaral',
  'MEX 4': 'Ciro Valdemar',
  'MEX 5': 'Elio Quintanar',
  'MEX 6': 'Søren Aldrete',
  'MEX 7': 'Gael Pradera',
  'BRA 2': 'Renzo',
  'ESP 2': 'Renzo Calvete',
  'ARG 2': 'Hugo Benavar',
  'URU 2': 'Hugo Benavar',
  'FWC 7': 'Mexico',
};
const ALBUM = {
  ...NATIONAL_TEAMS,
  stickers: NATIONAL_TEAMS.stickers.map((s) => ({ ...s, playerName: NAMES[s.number] ?? '' })),
};

function line(text, x = 800, y = 800, height = 24, angle = 0) {
  return { text, box: { x, y, width: 0.55 * height * (text.length + 1), height, angle } };
}

const PAPER = { flatness: () => 0.95, isOnOpenPaper: () => true };
const PICTURE = { flatness: () => 0.5, isOnOpenPaper: () => false };
const UNDER_A_HAND = { ...PAPER, flatness: PICTURE.flatness };

function read(lines, catalog = ALBUM, surface = undefined) {
  const reading = matchLines({ width: 1600, height: 1600, lines, surface }, catalog);
  const numberOf = (id) => catalog.stickers.find((sticker) => sticker.id === id).number;
  const numbers = (results) => results.map((result) => numberOf(result.stickerId));
  return {
    ...reading,
    sure: numbers(reading.results.filter((result) => result.confidence >= SURE)),
    unsure: numbers(reading.results.filter((result) => result.confidence < SURE)),
    empty: reading.emptySlots.map(numberOf),
  };
}

const front = (name, x = 800, y = 800) => [line(name, x, y, 18), line('1-2-1999', x, y + 20, 14)];

/** What the left page of Mexico prints in a slot, with columns 240 pixels wide. */
function slot(number, state) {
  const { row, column, playerName } = ALBUM.stickers.find((s) => s.number === `MEX ${number}`);
  const [x, top] = [200 + 240 * column, 331 * row];
  if (state === 'stuck') return playerName ? front(playerName, x - 10, top + 265) : [];
  const label = [line('MEX', x, top + 66, 36), line(String(number), x, top + 102, 36)];
  return playerName ? [...label, line(playerName, x, top + 275, 18)] : label;
}

function turn(lines, angle) {
  const middle = { x: 800, y: 800, width: 0, height: 0, angle };
  return lines.map(({ text, box }) => ({
    text,
    box: { ...box, ...pointFrom(middle, box.x - 800, box.y - 800), angle },
  }));
}

describe('backs', () => {
  test.each([
    ['mex-07', 'MEX 7'],
    ['EGV 4', 'EGY 4'],
    ['IRO2O', 'IRQ 20'],
    ['AUS G', 'AUS 6'],
    ['KOP 12', 'KOR 12'],
    ['WORLD CUP 2026 CIV 12', 'CIV 12'],
  ])('"%s" is read as %s', (text, number) => {
    expect(read([line(text)]).sure).toEqual([number]);
  });

  test.each(['PANINI', 'PANI', 'USA', 'MEX 21', 'CUP 2026', 'CLUB SOLANA (MEX)', '005460', ''])(
    '"%s" is no sticker',
    (text) => expect(read([line(text)]).sure).toEqual([]),
  );

  test('every code of the album reads as itself', () => {
    const coded = fc.constantFrom(...ALBUM.stickers.slice(1).map((sticker) => sticker.number));
    fc.assert(
      fc.property(coded, (number) => void expect(read([line(number)]).sure).toEqual([number])),
      { seed: 1 },
    );
  });

  test('a code split in two boxes is joined', () => {
    expect(read([line('ARG', 800), line('17', 850)]).sure).toEqual(['ARG 17']);
  });

  test('readings that disagree score below 0.6', () => {
    const doubtful = { ...line('AUT 3'), odds: [oddsOfText('AUT 3'), oddsOfText('AUT 9')] };
    expect(read([doubtful])).toMatchObject({ sure: [], unsure: ['AUT 3'] });
  });

  test('a code with one letter must be read cleanly', () => {
    const album = { ...ALBUM, stickers: [{ ...ALBUM.stickers[1], number: 'C5' }] };
    expect(read([line('C5')], album).sure).toEqual(['C5']);
    expect(read([line('G5')], album).sure).toEqual([]);
  });

  test('repeats are counted, but one line read twice is not', () => {
    const { results } = read([line('MEX 7', 300), line('MEX 7', 302), line('MEX 7', 900)]);
    expect(results.map((result) => result.copies.length)).toEqual([2]);
  });

  test('a plain number is the one that stands out, not a year or a batch code', () => {
    const back = [
      line('128', 800, 700, 60),
      line('2025', 800, 790),
      line('SAMPLE LEAGUE', 800, 830),
      line('318', 880, 900),
    ];
    expect(read(back, CHAMPIONS_LEAGUE)).toMatchObject({ sure: ['128'], unsure: [] });
  });

  test("a shirt number scores below 0.6, and another album's slot label is no back", () => {
    const shirt = [line('10', 800, 700, 60), line('TADEO BRIZUEL', 800, 900)];
    expect(read(shirt, CHAMPIONS_LEAGUE, PICTURE)).toMatchObject({ sure: [], unsure: ['10'] });
    expect(read([line('BRA', 800, 640, 60), ...shirt], CHAMPIONS_LEAGUE).results).toEqual([]);
  });

  test('a plain number with nothing to show which way is up scores below 0.6', () => {
    expect(read([line('66', 800, 700, 60)], CHAMPIONS_LEAGUE).unsure).toEqual(['66']);
  });
});

describe('fronts', () => {
  test.each([
    ['NESTOR PINARAL', 'MEX 3'],
    ['SOREN ALDRETE', 'MEX 6'],
    ['TADE0 BRIZUEI', 'MEX 2'],
    ['VALDEMAR CIRO', 'MEX 4'],
  ])('"%s" is the front of %s', (name, number) => {
    expect(read(front(name)).sure).toEqual([number]);
  });

  test('namesakes are both offered below 0.6', () => {
    expect(read(front('HUGO BENAVAR'))).toMatchObject({ sure: [], unsure: ['URU 2', 'ARG 2'] });
  });

  test('a name in two boxes wins over a shorter name inside it', () => {
    const lines = [line('RENZO', 750), line('CALVETE', 850), line('1-2-1999', 800, 826)];
    expect(read(lines)).toMatchObject({ sure: ['ESP 2'], unsure: [] });
  });

  test('one front that glare has blanked casts no doubt on the others', () => {
    const lines = [
      line('TADEO BRIZUEL', 200),
      line('RENZO CALVETE', 800),
      line('GAEL PRADERA', 1400),
    ];
    const surface = { ...PICTURE, flatness: ({ x }) => (x > 1200 ? 0.95 : 0.5) };
    expect(read(lines, ALBUM, surface)).toMatchObject({
      sure: ['MEX 2', 'ESP 2'],
      unsure: ['MEX 7'],
      empty: [],
    });
  });

  test("a team's name on a shirt is no sticker", () => {
    expect(read(front('MEXICO')).results).toEqual([]);
  });
});

describe('pages', () => {
  const NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

  test('at any angle, empty slots are reported empty and all the others offered as stuck', () => {
    const empties = fc.subarray(NUMBERS, { minLength: 1 });
    fc.assert(
      fc.property(empties, fc.integer({ min: 0, max: 359 }), (empty, degrees) => {
        const lines = NUMBERS.flatMap((n) => slot(n, empty.includes(n) ? 'empty' : 'stuck'));
        const found = read(turn(lines, (degrees * Math.PI) / 180));
        const stuck = NUMBERS.filter((n) => !empty.includes(n)).map((n) => `MEX ${n}`);

        expect(found.empty).toEqual(empty.map((n) => `MEX ${n}`));
        expect(found.sure).toEqual(stuck.filter((number) => NAMES[number]));
        expect(found.unsure).toEqual(stuck.filter((number) => !NAMES[number]));
        for (const { copies } of found.results)
          expect(copies).toMatchObject([{ placement: 'stuck' }]);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('an empty slot is never owned, whichever of its lines go unread or lie under a hand', () => {
    const lines = NUMBERS.flatMap((n) => slot(n, 'empty'));
    fc.assert(
      fc.property(
        fc.subarray(lines),
        fc.constantFrom(undefined, PAPER, UNDER_A_HAND),
        (seen, surface) => {
          expect(read(seen, ALBUM, surface).sure).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  test('a misread label empties the slot that it lies in, not the one that it spells', () => {
    const misread = slot(8, 'empty').map((one) => (one.text === '8' ? { ...one, text: '3' } : one));
    const lines = [
      ...[1, 4, 9, 10].flatMap((n) => slot(n, 'empty')),
      ...slot(3, 'stuck'),
      ...misread,
    ];
    expect(read(lines)).toMatchObject({
      sure: ['MEX 3'],
      empty: ['MEX 1', 'MEX 4', 'MEX 8', 'MEX 9', 'MEX 10'],
    });
  });

  test.each(['6', '19'])('of only three labels, a 9 read as %s moves no page', (text) => {
    const misread = slot(9, 'empty').map((one) => (one.text === '9' ? { ...one, text } : one));
    const lines = [...slot(2, 'empty'), ...slot(10, 'empty'), ...misread];
    expect(read(lines, NATIONAL_TEAMS)).toMatchObject({
      unsure: ['MEX 1', 'MEX 3', 'MEX 4', 'MEX 5', 'MEX 6', 'MEX 7', 'MEX 8'],
      empty: ['MEX 2', 'MEX 9', 'MEX 10'],
    });
  });

  test('a slot that prints its code on one line above the name is empty', () => {
    const lines = [line('MEX 4', 800, 600, 30), line('CIRO VALDEMAR', 800, 800, 18)];
    expect(read(lines)).toMatchObject({ sure: [], empty: ['MEX 4'] });
  });

  test('bare numbers in album order are empty slots, not backs', () => {
    const lines = [1, 2, 3, 4, 5, 6].map((n) =>
      line(String(n), 300 + 240 * ((n - 1) % 4), 400 + 331 * Math.floor((n - 1) / 4), 50),
    );
    expect(read(lines, CHAMPIONS_LEAGUE)).toMatchObject({
      sure: [],
      empty: ['1', '2', '3', '4', '5', '6'],
    });
  });
});

test('any lines at all give a reading that fits the wire schema', () => {
  const size = fc.integer({ min: 0, max: 300 });
  const place = fc.constantFrom(-50, 0, 400, 420, 800, 1700);
  const anyLine = fc.record({
    text: fc.oneof(fc.string(), fc.constantFrom('MEX', '4', '5', 'MEX 4', ...Object.values(NAMES))),
    box: fc.record({
      x: place,
      y: place,
      width: size,
      height: size,
      angle: fc.integer({ min: -7, max: 7 }),
    }),
  });
  fc.assert(
    fc.property(fc.array(anyLine, { maxLength: 20, size: 'max' }), (lines) => {
      v.parse(readingSchema, matchLines({ width: 1600, height: 1200, lines }, ALBUM));
    }),
    { seed: 1, numRuns: 150 },
  );
});
