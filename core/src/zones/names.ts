import { fold } from '../text/fold';

/** Words that say what kind of place follows, and that people type or leave out as they please. */
const KINDS = new Set(['col', 'colonia', 'fracc', 'fraccionamiento', 'barrio', 'bairro', 'cp']);
const LINKS = new Set(['de', 'del', 'la', 'las', 'el', 'los', 'do', 'da', 'the']);
const SHORT_FORMS = new Map([
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['sn', 'san'],
  ['st', 'saint'],
  ['cd', 'ciudad'],
  ['pto', 'puerto'],
  ['gral', 'general'],
  ['nte', 'norte'],
]);

export function wordsOf(text: string): string[] {
  return fold(text.replace(/['’]|(?<=\b\p{L})\./gu, '')).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function isKindOfPlace(word: string): boolean {
  return KINDS.has(word);
}

/** The words that tell one place from another. A name made only of noise keeps it. */
export function tellingWords(text: string): string[] {
  const words = wordsOf(text).map((word) => SHORT_FORMS.get(word) ?? word);
  const telling = words.filter((word) => !KINDS.has(word) && !LINKS.has(word));
  return telling.length > 0 ? telling : words;
}

/**
 * A name as it sounds in Spanish, without spaces, so that the usual misspellings (Monterey,
 * Sapopan, Beracruz) fall on the same key as the name itself.
 */
export function soundKey(words: readonly string[]): string {
  return words
    .map((word) =>
      word
        .replace(/c(?=[ei])|z/g, 's')
        .replace(/qu(?=[ei])|[qk]/g, 'c')
        .replace(/g(?=[ei])/g, 'j')
        .replace(/(?<!c)h/g, '')
        .replace(/y/g, 'i')
        .replace(/v/g, 'b'),
    )
    .join('')
    .replace(/(\p{L})\1/gu, '$1');
}

/** How the key of a half-typed name may begin: a last `c` or `g` has yet to get its sound. */
export function prefixKeys(words: readonly string[]): string[] {
  const softened = soundKey([...words.slice(0, -1), `${words.at(-1) ?? ''}e`]).slice(0, -1);
  return [...new Set([soundKey(words), softened])].filter((key) => key.length > 1);
}

export function nameKey(name: string): string {
  return soundKey(tellingWords(name));
}

/** The place's own name: its label up to the first comma. */
export function placeName(label: string): string {
  return label.split(',', 1)[0] ?? label;
}

/** A zone's id follows from its label, so the same place has the same id in every database. */
export function zoneIdOf(label: string): string {
  return wordsOf(label).join('-');
}

const LETTERS = Array.from('abcdefghijlmnoprstuwx');

/** Every key that one dropped, added, wrong or swapped letter would have turned into this one. */
export function nearKeys(key: string): string[] {
  const near = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [head, tail] = [key.slice(0, at), key.slice(at)];
    near.add(head + tail.slice(1));
    near.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) near.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  near.delete(key);
  return [...near];
}
