import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CHAMPIONS_LEAGUE, NATIONAL_TEAMS } from '../catalogs/starters';
import { numberKey } from '../catalogs/sticker-number';
import { writeQr } from './own-qr';
import { previewOf } from './preview';
import { readList } from './read-list';
import { catalogOf } from './test-catalogs';
import { writeChecklist } from './write-checklist';
import { writeCsv } from './write-csv';
import { writeText } from './write-text';

const number = fc
  .tuple(
    fc.constantFrom('', '', 'MEX ', 'C', 'X', 'E-', 'AL ', 'PG ', 'CAN ', '=', 'Ñ', '1.', 'MAY '),
    fc.nat(12),
    fc.constantFrom('', '', '', 'a', 'x', ' bis'),
  )
  .map((parts) => parts.join(''));
const catalogs = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom(NATIONAL_TEAMS, CHAMPIONS_LEAGUE) },
  {
    weight: 6,
    arbitrary: fc
      .uniqueArray(number, { selector: numberKey, minLength: 1, maxLength: 25 })
      .map((numbers) => catalogOf(numbers)),
  },
);
const albums = catalogs.chain((catalog) =>
  fc
    .array(fc.constantFrom(0, 0, 0, 1, 1, 2, 2, 3, 100), { minLength: 1, maxLength: 47 })
    .map((copies) => ({
      catalog,
      collection: new Map(catalog.stickers.map(({ id }, at) => [id, copies[at % copies.length]])),
    })),
);

describe.each([
  ['Spanish text', (catalog, collection) => writeText(catalog, collection, 'es')],
  ['English text', (catalog, collection) => writeText(catalog, collection, 'en')],
  ['Spanish CSV', (catalog, collection) => writeCsv(catalog, collection, 'es')],
  ['English CSV', (catalog, collection) => writeCsv(catalog, collection, 'en')],
  ['a QR code', writeQr],
])('%s', (_, write) => {
  it('changes nothing in its own album, and fills an empty one to the same collection', () => {
    fc.assert(
      fc.property(albums, ({ catalog, collection }) => {
        const text = write(catalog, collection);
        const reading = readList(text, catalog);
        expect(reading.unread, text).toEqual([]);
        expect(Object.values(previewOf(reading, catalog, collection)).flat(), text).toEqual([]);
        expect(
          previewOf(reading, catalog, new Map()).added.map(({ stickerId, after }) => [
            stickerId,
            after,
          ]),
          text,
        ).toEqual([...collection].filter(([, copies]) => copies > 0));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

it('writes a team on a line, with ranges and spares', () => {
  const copies = { 'MEX 1': 0, 'MEX 2': 0, 'MEX 3': 0, 'MEX 9': 0, 'ARG 4': 2, 'ARG 17': 4 };
  const collection = new Map(
    NATIONAL_TEAMS.stickers.map(({ id, number }) => [id, copies[number] ?? 1]),
  );
  expect(writeText(NATIONAL_TEAMS, collection, 'es')).toBe(
    '*Me faltan* (4)\nMEX 🇲🇽: 1-3, 9\n\n*Repetidas* (2)\nARG 🇦🇷: 4, 17 (x3)\n\nTengo todas las demás.',
  );
});

it("keeps a catalog's text from becoming a formula or markup", () => {
  const catalog = catalogOf(['<b>1']);
  Object.assign(catalog.stickers[0], { playerName: '=1+1\nx', team: '@team' });
  expect(writeCsv(catalog, new Map(), 'en')).toContain(`"'@team","'=1+1\nx"`);
  const page = writeChecklist(catalog, new Map(), {
    title: '<b>',
    legend: '<b>',
    sectionName: () => '<b>',
  });
  expect(page).not.toContain('<b>');
  expect(page).toContain('&#60;b&#62;1');
});
