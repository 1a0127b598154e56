import type { Catalog, Sticker } from '../catalogs/catalog';
import { numberKey } from '../catalogs/sticker-number';
import { spell, type Word } from './likelihood';
import { printKey } from './photo-text';

export interface Name {
  key: string;
  sticker: Sticker;
}

/** Everything that a catalog's stickers and slots can print. */
export interface Lexicon {
  stickers: Sticker[];
  /** Numbers with letters, such as `MEX 1`. */
  codes: Word<Sticker>[];
  longestCode: number;
  /** The letters that codes start with, each with the numbers that can follow it. */
  prefixes: Word<Prefix>[];
  /** Numbers without letters, by their `numberKey`. */
  plainNumbers: Map<string, Sticker>;
  names: Name[];
}

export interface Prefix {
  letters: string;
  numbers: Word<Sticker>[];
}

/** A "name" on more stickers than this is a description, such as "Team Photo". */
const MOST_NAMESAKES = 3;
/** A smudge can spell a code as short as `C1`, so such a code must be read cleanly. */
const ONE_LETTER = 0.08;

function namesOf({ stickers, sections }: Catalog): Name[] {
  const uses = new Map<string, number>();
  for (const key of stickers.map((sticker) => printKey(sticker.playerName))) {
    uses.set(key, (uses.get(key) ?? 0) + 1);
  }
  // Shirts, crests and headings print a team's name too.
  const teams = new Set(
    [...sections.flatMap((s) => [s.name, s.code]), ...stickers.map((s) => s.team)].map(printKey),
  );
  return stickers.flatMap((sticker) => {
    const key = printKey(sticker.playerName);
    if (key.length < 3 || teams.has(key) || (uses.get(key) ?? 0) > MOST_NAMESAKES) return [];
    // Checklists and print disagree on which comes first, the family name or the given one.
    const words = sticker.playerName.trim().split(/\s+/);
    const orders = [words, [...words.slice(1), words[0]], [words.at(-1), ...words.slice(0, -1)]];
    return [...new Set(orders.map((order) => printKey(order.join(''))))].map((key) => ({
      key,
      sticker,
    }));
  });
}

function build(catalog: Catalog): Lexicon {
  const codes: Word<Sticker>[] = [];
  const prefixes = new Map<string, Word<Sticker>[]>();
  const plainNumbers = new Map<string, Sticker>();
  let longestCode = 0;
  for (const sticker of catalog.stickers) {
    const key = printKey(numberKey(sticker.number));
    if (/^\d+$/.test(key)) plainNumbers.set(key, sticker);
    if (!/[A-Z]/.test(key)) continue;
    const weight = /[A-Z].*[A-Z]/.test(key) ? 1 : ONE_LETTER;
    codes.push({ spelling: spell(key), value: sticker, weight });
    longestCode = Math.max(longestCode, key.length);
    const [, letters, digits] = /^([A-Z]{2,})(\d+)$/.exec(key) ?? [];
    if (!letters || !digits) continue;
    const numbers = prefixes.get(letters) ?? [];
    numbers.push({ spelling: spell(digits), value: sticker });
    if (digits.length === 1)
      codes.push({ spelling: spell(`${letters}0${digits}`), value: sticker });
    prefixes.set(letters, numbers);
  }
  return {
    stickers: catalog.stickers,
    codes,
    longestCode,
    prefixes: [...prefixes].map(([letters, numbers]) => ({
      spelling: spell(letters),
      value: { letters, numbers },
    })),
    plainNumbers,
    names: namesOf(catalog),
  };
}

const built = new WeakMap<Catalog, Lexicon>();

export function lexiconOf(catalog: Catalog): Lexicon {
  const lexicon = built.get(catalog) ?? build(catalog);
  built.set(catalog, lexicon);
  return lexicon;
}
