import type { Catalog, Sticker } from '../catalogs/catalog';
import { numberKey } from '../catalogs/sticker-number';
import { teamByCode } from '../catalogs/teams';
import { fold } from '../text/fold';

const isNumber = (word: string): boolean => /^\d/.test(word);

function wordsOf(text: string): string[] {
  const words = fold(text).match(/\p{L}+|\d+/gu) ?? [];
  return words.map((word) => (isNumber(word) ? numberKey(word) : word));
}

/** Gives the stickers that a query finds, in album order. An empty query finds them all. */
export type StickerSearch = (query: string) => Sticker[];

/**
 * Searches by code, team (in any of its languages) or player, without case or accents. Every word
 * must begin a word of the sticker, a number must be its number, and commas separate alternatives:
 * `mex7`, `alemania 13` and `mess, bra 1` all work.
 */
export function stickerSearch({ sections, stickers }: Catalog): StickerSearch {
  const sectionWords = new Map(
    sections.map(({ code, name }) => {
      const team = teamByCode(code);
      const names = team ? [...Object.values(team.names), ...team.otherNames] : [];
      return [code, wordsOf([code, name, ...names].join(' ')).filter((word) => !isNumber(word))];
    }),
  );
  const entries = stickers.map((sticker) => ({
    sticker,
    words: [
      ...wordsOf(`${sticker.number} ${sticker.playerName} ${sticker.team}`),
      ...(sectionWords.get(sticker.sectionCode) ?? []),
    ],
  }));

  return (query) => {
    const alternatives = query
      .split(/[,;]/)
      .map(wordsOf)
      .filter((words) => words.length > 0);
    if (alternatives.length === 0) return stickers;
    const begins = (typed: string) => (word: string) =>
      isNumber(typed) ? word === typed : word.startsWith(typed);
    return entries
      .filter(({ words }) =>
        alternatives.some((typed) => typed.every((part) => words.some(begins(part)))),
      )
      .map(({ sticker }) => sticker);
  };
}
