import { fold } from '../text/fold';

/** From entries like "a4@": a letter, then what people write in its place. */
function replacing(entries: string): (text: string) => string {
  const letters = new Map(
    entries.split(' ').flatMap(([letter = '', ...signs]) => signs.map((sign) => [sign, letter])),
  );
  return (text) => text.replace(/./gu, (sign) => letters.get(sign) ?? sign);
}

const signsAsLetters = replacing('a4@ e3 i1! o0 s5$ t7');

/** Cyrillic and Greek letters that pass for Latin ones, small capitals, and the V of "pvta". */
const lookalikesAsLatin = replacing(
  'aаαᴀ bвβʙ cсᴄ dᴅ eеεᴇ fꜰғ gɢ hнʜ iіιɪ jјᴊ kкκᴋ lʟ mмᴍ nηɴ oоοᴏ pрρᴘ rʀ sѕꜱ tтτᴛ uvυᴜ wᴡ xхχ yуʏ',
);

/** Ñ is a letter of its own and not an accent: "cono" and "año" are innocent. */
function plain(text: string): string {
  const visible = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return visible.normalize('NFKC').split(/ñ/i).map(fold).join('ñ');
}

function wordsOf(plainText: string): string {
  return (plainText.match(/\p{L}+|\p{N}+/gu) ?? []).join(' ');
}

/** A word or phrase as the list keeps it: folded, with single spaces, and any star at its ends. */
export function listedForm(text: string): string {
  const typed = plain(text).trim();
  const words = wordsOf(typed);
  return words && `${typed.startsWith('*') ? '*' : ''}${words}${typed.endsWith('*') ? '*' : ''}`;
}

/** A word that is mostly digits is left alone, so that no price or sticker code spells anything. */
function withoutSigns(text: string): string {
  return text.replace(/[\p{L}\d@$]+(?:![\p{L}\d@$]+)*/gu, (word) =>
    /\p{L}/u.test(word) && 2 * word.replace(/\D/g, '').length <= word.length
      ? signsAsLetters(word)
      : word,
  );
}

/** Each undoes one way of hiding a word. It could spoil another word, so the text is also read without. */
const UNDO: Record<string, (text: string) => string> = {
  lookalikes: lookalikesAsLatin,
  spacedOut: (text) =>
    text.replace(/(?<=(?:^|[^\p{L}\d])[\p{L}\d@$]) (?=[\p{L}\d@$](?![\p{L}\d]))/gu, ''),
  signs: withoutSigns,
  punctuated: (text) => text.replace(/[^\p{L}\d\s'’]/gu, ''),
  stretchedPair: (text) => text.replace(/(\p{L})\1{2,}/gu, '$1$1'),
  // Other double letters make real words, such as "penne" and "good".
  stretched: (text) => text.replace(/(\p{L})\1{2,}|([aiu])\2|(\p{L})\3(?!\p{L})/gu, '$1$2$3'),
};

function readingsOf(text: string): string[] {
  const asTyped = [text, text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')].map(plain);
  return Object.values(UNDO)
    .reduce((readings, undo) => [...new Set([...readings, ...readings.map(undo)])], asTyped)
    .map((reading) => ` ${wordsOf(reading)} `);
}

/** Words with letters blanked out, such as "f**k", as patterns for what they could be. */
function blankedWordsOf(text: string): RegExp[] {
  const blanked = plain(text).match(/\p{L}+(?:[*#]+\p{L}+)+/gu) ?? [];
  return blanked.map((word) => new RegExp(`^${word.replace(/[*#]/g, '.')}$`, 'u'));
}

/**
 * The first of the listed forms that the text has, however disguised. Each counts only as a whole
 * word or phrase, except that its star stands for any more letters.
 */
export function findRefusedWord(text: string, listed: readonly string[]): string | undefined {
  const readings = readingsOf(text).join('\n');
  const blanked = blankedWordsOf(text);
  return listed.find((entry) => {
    const words = entry.replaceAll('*', '');
    const [before, after] = [entry.startsWith('*') ? '' : ' ', entry.endsWith('*') ? '' : ' '];
    return (
      [words, words.replaceAll(' ', '')].some((form) => readings.includes(before + form + after)) ||
      blanked.some((pattern) => pattern.test(words))
    );
  });
}
