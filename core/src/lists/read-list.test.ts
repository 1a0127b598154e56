import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { gzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { NATIONAL_TEAMS } from '../catalogs/starters';
import { packBlock, unpackBlock } from './gzip-block';
import { collectionFrom, previewOf } from './preview';
import { readList } from './read-list';
import { summaryOf } from './summary';
import { catalogOf, NUMBERED } from './test-catalogs';

const folder = new URL('fixtures/', import.meta.url);
const example = (name) => readFileSync(new URL(name, folder), 'utf8');
const read = (text, catalog = NATIONAL_TEAMS, answers = {}) =>
  summaryOf(readList(text, catalog, answers), catalog);
const idOf = (number) => NATIONAL_TEAMS.stickers.find((sticker) => sticker.number === number).id;
const album = (copies) => new Map(Object.entries(copies).map(([number, n]) => [idOf(number), n]));
const loosely = (text) => text.toUpperCase().replace(/[\s\uFE0F]/g, '');

const SPELLINGS = {
  'as it is': (text) => text,
  'with Windows line ends': (text) => text.replace(/\n/g, '\r\n'),
  'with extra spaces and blank lines': (text) =>
    `\n${text.replace(/ /g, '  ').replace(/\n/g, ' \n\n ')}`,
  'with spaces around its signs': (text) => text.replace(/[,;|()]/g, ' $& '),
  'in upper case': (text) => text.toUpperCase(),
  'in lower case': (text) => text.toLowerCase(),
};

describe.each(readdirSync(folder).filter((name) => name.endsWith('.txt')))('%s', (name) => {
  const { album: kind, note, ...expected } = JSON.parse(example(name.replace('.txt', '.json')));
  // Letter case is part of base64.
  const spellings = Object.entries(SPELLINGS).filter(
    ([how]) => !(name.includes('-qr-') && how.includes('case')),
  );
  it.each(spellings)('reads as labelled %s', (_, respell) => {
    const summary = read(respell(example(name)), kind === 'coded' ? NATIONAL_TEAMS : NUMBERED);
    expect({ ...summary, unread: summary.unread.map(loosely) }, note).toEqual({
      ...expected,
      unread: expected.unread.map(loosely),
    });
  });
});

describe('questions', () => {
  it('reads a list with no heading once told what it is', () => {
    expect(read(example('no-heading.txt'), NATIONAL_TEAMS, { heading: 'missing' })).toMatchObject({
      missing: ['MEX 2', 'MEX 16', 'ARG 8'],
      unread: [],
    });
  });

  it('leaves a sticker on both lists alone until told, even when the rest is owned', () => {
    const text = 'Faltan MEX 1, 2\nRepetidas MEX 1';
    const reading = readList(text, NATIONAL_TEAMS, { restIsOwned: true });
    expect(previewOf(reading, NATIONAL_TEAMS, new Map()).added).toHaveLength(978);
    expect(
      read(text, NATIONAL_TEAMS, { isMissing: new Map([[idOf('MEX 1'), false]]) }),
    ).toMatchObject({ duplicates: { 'MEX 1': 1 }, unread: [] });
  });

  it.each([
    'COL 1\nFaltan MEX 1',
    'Faltan MEX 1\nCOL 1 ✅',
    'code,status\nMEX1,missing\nCOL1,maybe',
  ])('does not count what it could not read in %j among the rest', (text) => {
    const reading = readList(text, NATIONAL_TEAMS, { restIsOwned: true });
    const { added } = previewOf(reading, NATIONAL_TEAMS, new Map());
    expect(added).toHaveLength(978);
    expect(added.map(({ stickerId }) => stickerId)).not.toContain(idOf('COL 1'));
  });

  it('takes typed counts as all copies when told so', () => {
    expect(read('Repetidas MEX 1 x3', NATIONAL_TEAMS, { counts: 'total' }).duplicates).toEqual({
      'MEX 1': 2,
    });
  });
});

describe('the preview', () => {
  const mine = album({ 'MEX 1': 5, 'MEX 2': 5, 'MEX 3': 1, 'MEX 4': 3, 'MEX 5': 1, 'MEX 7': 2 });

  it('lowers and clears only what the list is exact about', () => {
    const reading = readList(
      'Repetidas MEX 1, 2 x1, 5, 6\nFaltan MEX 3\nTengo MEX 4',
      NATIONAL_TEAMS,
    );
    expect(previewOf(reading, NATIONAL_TEAMS, mine)).toEqual({
      added: [{ stickerId: idOf('MEX 6'), before: 0, after: 2 }],
      raised: [{ stickerId: idOf('MEX 5'), before: 1, after: 2 }],
      lowered: [{ stickerId: idOf('MEX 2'), before: 5, after: 2 }],
      cleared: [{ stickerId: idOf('MEX 3'), before: 1, after: 0 }],
    });
  });

  it('takes another person to want only what their list calls missing', () => {
    const theirs = collectionFrom(readList('Faltan MEX 3', NATIONAL_TEAMS), NATIONAL_TEAMS);
    expect([...theirs].filter(([, copies]) => copies === 0)).toEqual([[idOf('MEX 3'), 0]]);
  });
});

describe('codes', () => {
  it('refuses a snapshot of another album', () => {
    for (const name of ['figuritas-qr-swap.txt', 'moovtech-dump.txt']) {
      expect(readList(example(name), NUMBERED)).toMatchObject({
        rest: null,
        unread: [{ reason: 'other-album' }],
      });
    }
  });

  it('finds a code between a greeting and a farewell', () => {
    for (const name of ['moovtech-dump.txt', 'figuritas-qr-swap.txt', 'figuritas-qr-export.txt']) {
      const code = example(name).trim();
      const wrapped = code.replace(/.{16}/g, '$&\n');
      expect(read(`Mi respaldo:\n${wrapped}\nSaludos a todos`)).toEqual(read(code));
      expect(read(`Mira: \`${code}\` gracias`)).toEqual(read(code));
      expect(read(`${code}\n3300000000`)).toEqual(read(code));
    }
  });

  it('reads the Coca-Cola extras where the album has them', () => {
    const catalog = catalogOf([
      ...NATIONAL_TEAMS.stickers.map(({ number }) => number),
      'CC 4',
      'CC 14',
    ]);
    expect(read(example('figuritas-coca-cola.txt'), catalog)).toMatchObject({
      missing: ['MEX 11', 'PAN 20', 'CC 4', 'CC 14'],
      unread: [],
    });
  });

  it('never takes a cut-off QR code for a snapshot', () => {
    const code = example('figuritas-qr-export.txt').trim().replace(/=+$/, '');
    for (let length = 2; length < code.length; length++)
      expect(read(code.slice(0, length)).rest).toBeNull();
  });

  it('inflates no block past its bound, whatever size the block claims', () => {
    fc.assert(
      fc.property(fc.integer({ min: 126, max: 1_000_000 }), fc.nat(125), (size, claimed) => {
        const bomb = Buffer.from(gzipSync(new Uint8Array(size)));
        expect(unpackBlock(bomb.toString('base64'), 125)).toBeUndefined();
        bomb.writeUInt32LE(claimed, bomb.length - 4);
        expect(unpackBlock(bomb.toString('base64'), 125)).toBeUndefined();
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

describe('any input', () => {
  const pieces = fc.oneof(
    fc.constantFrom(
      ...'Faltan|Repetidas|tengo|MEX|00|x|(|)|-|al|,|;|:|\n|\t|"|*|🇲🇽|⋋~|⋋^|ST1:national-teams:|codigo,estado\n|todas'.split(
        '|',
      ),
      'SA26|1|',
    ),
    fc.nat(1200).map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.uint8Array({ maxLength: 130 }).map(packBlock),
    fc.uint8Array().map((bytes) => `H4sIAAAAAAACA${Buffer.from(bytes).toString('base64')}`),
  );

  it('gives counts within range and never throws', () => {
    fc.assert(
      fc.property(
        fc.array(pieces, { maxLength: 30, size: 'max' }),
        fc.constantFrom('', ' '),
        fc.constantFrom(NATIONAL_TEAMS, NUMBERED),
        (parts, glue, catalog) => {
          const { amounts } = readList(parts.join(glue), catalog);
          return [...amounts.values()].every(
            ({ copies }) => Number.isInteger(copies) && copies >= 0 && copies <= 100,
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each(['1', '1-', '(', '"', 'a ', '* ', ' ', '1,', 'faltan 1 ', '\n'])(
    'finishes 100 KB of %j',
    (unit) => {
      expect(read(`Faltan\nMEX 5\n${unit.repeat(100_000 / unit.length)}`).missing).toContain(
        'MEX 5',
      );
    },
  );

  it('reports the ranges that it stops expanding', () => {
    const { amounts, unread } = readList('Need 1-600\n'.repeat(2000), NUMBERED);
    expect(amounts.size).toBe(600);
    expect(unread.at(-1)).toMatchObject({ reason: 'too-many', line: 2000 });
  });

  it('refuses a list past 200 KB by naming the limit', () => {
    expect(() => read('é'.repeat(110_000))).toThrow('too-large');
  });
});
