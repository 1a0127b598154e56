import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRefusedWord, listedForm } from './refused-words';
import { STARTER_WORDS } from './starter-words';

const WORDS = ['Puta', 'ass', 'coño', 'ano', 'pene', 'Cabrón', 'vete al diablo'].map(listedForm);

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
])('%s is innocent', (text) => {
  expect(findRefusedWord(text, WORDS)).toBeUndefined();
});

test('a starter word is found wherever it stands alone, and never inside a longer word', () => {
  const word = fc.constantFrom(...STARTER_WORDS);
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
