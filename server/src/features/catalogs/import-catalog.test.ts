import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { LIGA_MX, NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { newId } from '../../platform/ids';
import { startAlbum } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { scratchFile } from '../../testing/scratch-file';
import { useServer } from '../../testing/use-server';

const server = useServer();
const load = (id, content, ...flags) =>
  server.command('catalog', 'import', id, scratchFile(server, content), ...flags);
const read = (id) => server.guest.ok.get(`/catalogs/${id}`);
const namesOf = async (id) => (await read(id)).stickers.map((s) => `${s.number} ${s.playerName}`);

function workbook(rows: (string | number)[][]) {
  const cell = (value, at) =>
    typeof value === 'number'
      ? `<c r="${at}"><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const xml = rows.map(
    (row, y) =>
      `<row r="${y + 1}">${row.map((v, x) => cell(v, 'ABC'[x] + (y + 1))).join('')}</row>`,
  );
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relations}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`,
    ),
  });
}

test.each([
  ['clean CSV', 'number,playerName\n1,Peña\n2,"Ruiz, Jr"\n'],
  [
    'semicolons under a title',
    '\uFEFFMi lista, 2026\r\n\r\nNÚMERO;Nombre;\r\n1; Peña ;\r\n;;\r\n2;Ruiz, Jr;',
  ],
  ['TSV in another column order', 'Player name\tnotes\tCode\nPeña\t\t1\nRuiz, Jr\tx\t2.0\n'],
  ['xlsx', workbook([['Checklist'], ['number', 'playerName'], [1, 'Peña'], [2, 'Ruiz, Jr']])],
])('%s gives the same new catalog', async (_, content) => {
  const id = newId();
  expect(await load(id, content)).toMatchObject({ status: 0, error: '' });
  expect(await namesOf(id)).toEqual(['1 Peña', '2 Ruiz, Jr']);
});

test('names reach the starter however the numbers are spelt, and all else stays', async () => {
  const file = 'number,playerName\nmex-02,Ana Sol\n0,Logo\n';
  const dry = await load('national-teams', file, '--dry-run');
  expect(dry.out).toContain('~ MEX 2: playerName "" -> "Ana Sol"');
  expect(await read('national-teams')).toEqual(NATIONAL_TEAMS);

  await load('national-teams', file);
  const names = { '00': 'Logo', 'MEX 2': 'Ana Sol' };
  expect(await read('national-teams')).toEqual({
    ...NATIONAL_TEAMS,
    stickers: NATIONAL_TEAMS.stickers.map((s) => ({ ...s, playerName: names[s.number] ?? '' })),
  });
});

test.each([
  ['number,playerName\n1,A\n999,B\nX9,C', /Row 3: unknown number 999\n.*Row 4: unknown number X9/],
  [
    'number,foil,page\n1,maybe,1\n01,no,1\n,no,0',
    /Row 2: foil.*\n.*Row 3: 01 is already in row 2.*\n.*Row 4: number.*\n.*Row 4: page/,
  ],
  ['number,playerName\n1,Ruiz, Jr', /Row 2: it has more cells/],
  ['number,playerName\n1,"Ruiz\n2,Sol', /Row 2: a quotation mark/],
  ['number,playerName\n1,PeÃ±a', /Row 2: playerName .* is garbled/],
  ['number,playerName\n2-Mar,Sol', /Row 2: number .* became a date/],
  ['number,page,row,column\n1,1,1,2', /Row 2: 2 and 1 share a slot/],
  [Buffer.from('number,playerName\n1,Peña', 'latin1'), /not UTF-8.*CSV UTF-8/],
  ['ref,who\n1,Sol', /headers are: ref, who.*--columns/],
  ['', /empty/],
])('a faulty file names its rows and changes nothing: %#', async (content, message) => {
  const { status, error } = await load('liga-mx', content);
  expect([status, error]).toEqual([1, expect.stringMatching(message)]);
  expect(await read('liga-mx')).toEqual(LIGA_MX);
});

test('other headers can be mapped, and stickers with no layout go 12 to a page', async () => {
  const rows = Array.from({ length: 13 }, (_, i) => `${i + 1},P${i},${i < 6 ? 'Sol' : 'Río'}`);
  const file = ['ref,who,team', ...rows].join('\n');
  await load('mapped', file, '--columns', 'number=ref,playerName=who', '--name', 'Copa');
  const { name, sections, stickers } = await read('mapped');
  expect([name, sections.map((s) => s.name)]).toEqual(['Copa', ['Sol', 'Río']]);
  expect(stickers.slice(11)).toMatchObject([
    { playerName: 'P11', page: 1, row: 3, column: 4 },
    { playerName: 'P12', page: 2, row: 1, column: 1 },
  ]);
  expect((await server.command('catalog', 'list')).out).toMatch(/mapped +13 {2}Copa/);
});

test('a slip in an id or a section code makes no second catalog or section', async () => {
  for (const id of ['Liga_MX', 'national-team'])
    expect((await load(id, 'number\n1')).error).toMatch(/Did you mean (liga-mx|national-teams)\?/);
  await load('cased', 'number,sectionCode\n1,SOL\n2,sol');
  expect((await read('cased')).sections.map((s) => s.code)).toEqual(['SOL']);
});

test('adding, retiring and bringing back cost nobody a count', async () => {
  await load('cup', 'number\n1\n2\n3');
  const first = await read('cup');
  const album = await startAlbum(await signUp(server), { '2': 3, '3': 1 }, first);

  await load('cup', 'number\n1\n1b\n3', '--add', '--retire');
  expect((await read('cup')).stickers.map((s) => [s.number, s.position])).toEqual([
    ['1', 0],
    ['1b', 3],
    ['3', 2],
  ]);
  await load('cup', 'number\n3\n2', '--add');
  expect((await read('cup')).stickers.map((s) => s.number)).toEqual(['1', '1b', '2', '3']);
  expect(await album.copies()).toEqual({ '2': 3, '3': 1 });
});

test('an export reads back with no change, and only a whole checklist ends provisional numbering', async () => {
  const id = 'champions-league';
  await load(id, "number,playerName\n1,=1+1\n2,''@home\n3,'t Hart\n4,-5");
  expect((await namesOf(id)).slice(0, 4)).toEqual(['1 =1+1', "2 '@home", "3 't Hart", '4 -5']);
  const { out } = await server.command('catalog', 'export', id);
  expect(out).toMatch(
    /^number,playerName,team,sectionCode,sectionName,foil,page,row,column,span\n/,
  );
  expect(out).not.toMatch(/(^|,)"?[=+\-@]/m);
  expect((await load(id, out)).out).toContain('0 added, 0 changed, 0 retired');
  expect((await read(id)).provisional).toBe(true);

  await load(id, out.replace('\n5,', '\n5,Sol'));
  expect((await read(id)).provisional).toBe(false);
});
