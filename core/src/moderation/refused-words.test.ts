import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STARTER_CATALOGS } from '../catalogs/starters';
import { findRefusedWord, listedForm } from './refused-words';
import { STARTER_WORDS } from './starter-words';

const WORDS = [
  'Puta',
  'ass',
  'coño',
  'ano',
  'pene',
  'Cabrón',
  'vete al diablo',
  'shit',
  '*Fuck*',
  'idiot*',
].map(listedForm);

test.each([
  ['PUTA', 'puta'],
  ['¡pútá!', 'puta'],
  ['el cabron', 'cabron'],
  ['CON\u0303O', 'coño'],
  ['puta99', 'puta'],
  ['la_puta_ama', 'puta'],
  ['LaPutaAma', 'puta'],
  ['pUtA', 'puta'],
  ['put4', 'puta'],
  ['@ss', 'ass'],
  ['p.u.t.a', 'puta'],
  ['puuuuta', 'puta'],
  ['asssss', 'ass'],
  ['pu\u200bta', 'puta'],
  ['ｐｕｔａ', 'puta'],
  ['𝐩𝐮𝐭𝐚', 'puta'],
  ['Vete,  al DIABLO', 'vete al diablo'],
  ['vetealdiablo', 'vete al diablo'],
  ['pvta', 'puta'],
  ['p u t 4', 'puta'],
  ['pu-ta', 'puta'],
  ['putaa', 'puta'],
  ['p*ta', 'puta'],
  ['\u0440ut\u0430', 'puta'],
  ['ᴘᴜᴛᴀ', 'puta'],
  ['ⓟⓤⓣⓐ', 'puta'],
  ['a$$', 'ass'],
  ['5h1t', 'shit'],
  ['sh!t!', 'shit'],
  ['shitt', 'shit'],
  ['xXfvckyouXx', '*fuck*'],
  ['f**k you', '*fuck*'],
  ['Idiotas', 'idiot*'],
])('%s is refused', (text, word) => {
  expect(findRefusedWord(text, WORDS)).toBe(word);
});

test.each([
  'computadora',
  'Buena reputación, sin disputa',
  'Cassandra',
  'as good as new',
  'un cono de nieve',
  'Feliz AÑO',
  'Cristiano Mariano',
  'penne',
  'Peñe',
  '$455',
  'A55',
  'put a sticker in',
  'vete al parque, diablo',
  'antiidiotas',
  '5***** **** ###',
  '$5 c/u',
])('%s is innocent', (text) => {
  expect(findRefusedWord(text, WORDS)).toBeUndefined();
});

test('the starter words refuse none of these names and places, nor a sticker of the starter albums', () => {
  const names =
    `Scunthorpe, Yamashita, MatsuShita, Shittu, Caputo, Saputo, Putin, Laputa, Kuntz, Pornchai,
    Mari con Juan, Mariconchi, Nigeria, Níger, Niggemann, Chingaza, Chinguetti, Babitch, Slutsky, Fuchs,
    Culebra, El Chingón, Diputado, Montenegro, Who're you, Путин, Σωκράτης`.split(',');
  const stickers = STARTER_CATALOGS.flatMap((catalog) =>
    catalog.stickers.map(({ number }) => number),
  );
  expect([...names, ...stickers].filter((text) => findRefusedWord(text, STARTER_WORDS))).toEqual(
    [],
  );
  expect(STARTER_WORDS.map(listedForm)).toEqual(STARTER_WORDS);
});

test('a word without a star is found wherever it stands alone, and never inside a longer word', () => {
  const word = fc.constantFrom(...STARTER_WORDS.filter((listed) => !listed.includes('*')));
  const anything = fc.string({ unit: 'grapheme' });
  const letters = fc.stringMatching(/^[jqxz]{1,5}$/);
  fc.assert(
    fc.property(word, anything, anything, letters, (refused, before, after, more) => {
      expect(findRefusedWord(`${before} ${refused.toUpperCase()} ${after}`, [refused])).toBe(
        refused,
      );
      expect(findRefusedWord(`${more}${refused} ${refused}${more}`, [refused])).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
