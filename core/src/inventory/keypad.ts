import type { Sticker } from '../catalogs/catalog';
import { numberKey } from '../catalogs/sticker-number';

/** Up to this many codes or numbers each get a key of their own. More are spelt out. */
const MOST_CODE_KEYS = 8;
const MOST_NUMBER_KEYS = 24;

export interface KeypadKey {
  label: string;
  /** What stands typed after the press. */
  typed: string;
  /** Set when the press settles on a sticker. */
  sticker?: Sticker;
}

export interface Keypad {
  keys: KeypadKey[];
  /** The keys are single digits, to be laid out as on a phone. */
  digits: boolean;
  /** The sticker that is typed in full while longer numbers begin the same way: it needs Enter. */
  exact?: Sticker;
}

interface Code {
  key: string;
  letters: string;
  sticker: Sticker;
}

function codesStarting(stickers: readonly Sticker[], typed: string): Code[] {
  return stickers
    .map((sticker) => ({ key: numberKey(sticker.number), sticker }))
    .filter(({ key }) => key.startsWith(typed))
    .map((code) => ({ ...code, letters: /^\D*/.exec(code.key)?.[0] ?? '' }));
}

function distinct(values: string[]): string[] {
  return [...new Set(values)].sort();
}

function keyTo(codes: readonly Code[], typed: string, label: string): KeypadKey {
  const [first, second] = codes.filter(({ key }) => key.startsWith(typed));
  return { label, typed, sticker: !second && first?.key === typed ? first.sticker : undefined };
}

/** The keys that can follow what is typed. `MEX 7` takes three: M, MEX, 7. */
export function keypadFor(stickers: readonly Sticker[], typed: string): Keypad {
  const codes = codesStarting(stickers, typed);
  const longer = codes.filter(({ key }) => key !== typed);
  const nextCharacters = (among: Code[]): KeypadKey[] =>
    distinct(among.map(({ key }) => key.charAt(typed.length))).map((next) =>
      keyTo(codes, typed + next, next),
    );

  const spelling = longer.filter(({ letters }) => letters.length > typed.length);
  const prefixes = distinct(spelling.map(({ letters }) => letters));
  const letterKeys =
    prefixes.length <= MOST_CODE_KEYS
      ? prefixes.map((prefix) => keyTo(codes, prefix, prefix))
      : nextCharacters(spelling);

  const numbered = longer.filter(({ letters }) => letters.length <= typed.length);
  const spelt = numbered.length > MOST_NUMBER_KEYS || /\d/.test(typed);
  const numberKeys = spelt
    ? nextCharacters(numbered)
    : numbered.map(({ key, sticker }) => ({ label: key.slice(typed.length), typed: key, sticker }));

  return {
    keys: [...letterKeys, ...numberKeys],
    digits: spelt && letterKeys.length === 0 && numberKeys.every(({ label }) => /\d/.test(label)),
    exact: codes.find(({ key }) => key === typed)?.sticker,
  };
}

/** One character from a real keyboard, or undefined when no sticker's code goes on that way. */
export function typeCharacter(
  stickers: readonly Sticker[],
  typed: string,
  character: string,
): KeypadKey | undefined {
  const next = typed + character.toUpperCase();
  const codes = codesStarting(stickers, next);
  return codes.length > 0 ? keyTo(codes, next, character) : undefined;
}
