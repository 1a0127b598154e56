import { tellingWords } from './names';

const LONGEST_ABBREVIATION = 6;
const ALPHABET = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');

export function countryName(code: string, language = 'en'): string {
  return namesIn(language).of(code) ?? code;
}

const displayNames = new Map<string, Intl.DisplayNames>();
function namesIn(language: string): Intl.DisplayNames {
  const names = displayNames.get(language) ?? new Intl.DisplayNames(language, { type: 'region' });
  displayNames.set(language, names);
  return names;
}

let translations: Map<string, string[]> | undefined;

/** A country's code and its Spanish and Portuguese names, from the English name in a label. */
function otherNamesOf(country: string): string[] {
  translations ??= new Map(
    ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second)).map((code) => [
      countryName(code),
      tellingWords(`${code} ${countryName(code, 'es')} ${countryName(code, 'pt')}`),
    ]),
  );
  return [...(translations.get(country) ?? []), ...(country === 'United States' ? ['usa'] : [])];
}

/** Gto, NL, Edomex and TX all keep their name's first letter and some others, in order. */
function abbreviates(word: string, name: string): boolean {
  if (word.length > LONGEST_ABBREVIATION || word[0] !== name[0]) return false;
  let at = 0;
  for (const letter of word) {
    at = name.indexOf(letter, at) + 1;
    if (at === 0) return false;
  }
  return true;
}

/** Whether every word begins or abbreviates the city, state or country that a label ends with. */
export function isInArea(label: string, words: readonly string[]): boolean {
  const parts = label.split(', ').slice(1);
  const names = parts.map((part) => tellingWords(part));
  const known = [...names.flat(), ...otherNamesOf(parts.at(-1) ?? '')];
  return words.every(
    (word) =>
      known.some((name) => name.startsWith(word)) ||
      names.slice(0, -1).some((name) => abbreviates(word, name.join(''))),
  );
}
