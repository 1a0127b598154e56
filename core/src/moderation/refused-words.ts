import { fold } from '../text/fold';

const STAND_INS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  '@': 'a',
  $: 's',
};

/** Ñ is a letter of its own and not an accent: "cono" and "año" are innocent. */
function plain(text: string): string {
  const visible = text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  return visible.normalize('NFKC').split(/ñ/i).map(fold).join('ñ');
}

/** A word or phrase as the list keeps it: folded, with one space between words and no punctuation. */
export function listedForm(text: string): string {
  return (plain(text).match(/\p{L}+|\p{N}+/gu) ?? []).join(' ');
}

/** Only in words that are mostly letters, so that no price or sticker code spells anything. */
function withoutStandIns(text: string): string {
  return plain(text).replace(/[\p{L}\d@$]+/gu, (word) =>
    2 * word.replace(/\P{L}/gu, '').length > word.length
      ? word.replace(/[\d@$]/g, (sign) => STAND_INS[sign] ?? sign)
      : word,
  );
}

/** The text as written, and with each usual disguise undone: JoinedUp, l3tters, s p a c e d, looong. */
function readingsOf(text: string): string[] {
  const readings = [text, text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')]
    .flatMap((reading) => [reading, withoutStandIns(reading)])
    .map(listedForm)
    .flatMap((reading) => [reading, reading.replace(/(?<=(?:^| )\p{L}) (?=\p{L}(?: |$))/gu, '')])
    .flatMap((reading) =>
      ['$&', '$1', '$1$1'].map((run) => reading.replace(/(\p{L})\1{2,}/gu, run)),
    );
  return [...new Set(readings)].map((reading) => ` ${reading} `);
}

/** The first of the words, each in its listed form, that the text has as a whole word or phrase. */
export function findRefusedWord(text: string, words: readonly string[]): string | undefined {
  const readings = readingsOf(text);
  return words.find((word) => readings.some((reading) => reading.includes(` ${word} `)));
}
