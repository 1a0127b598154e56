import type { Sticker } from '../../catalogs/catalog';
import { numberKey } from '../../catalogs/sticker-number';
import { TEAMS } from '../../catalogs/teams';
import { nameKey, partsOf, type CatalogIndex } from '../catalog-index';
import { EVERYDAY_WORDS, KEYWORDS, LONG_HEADINGS, spellingsOf, type Keyword } from './vocabulary';

type Meaning =
  | Keyword
  /** An unclear number may well be no sticker, as in "1st class" or "and 15 more". */
  | { kind: 'number'; digits: string; isUnclear?: boolean }
  | { kind: 'count'; value: number }
  /** A number of a shape that only this catalog has. */
  | { kind: 'sticker'; sticker: Sticker }
  /** A flag of no team in this album has no prefix. */
  | { kind: 'team'; prefix: string | undefined; isFlag?: true }
  | { kind: 'colon' | 'tick' };

export type Token = Meaning & { start: number; end: number };

type Match = [meaning: Meaning | undefined, length: number];

const QUOTED = /"((?:[^"]|""){1,80})"/y;
const CHUNK = /[^\s,;:()]{1,40}/y;
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}|\u{1F3F4}[\u{E0061}-\u{E007F}]+/uy;
/** What other apps show in place of a flag, for stickers of no team. */
const SECTION_MARK = /^[🏆🌎📜🥤🏴](?= ?:? ?\d+(?:$| ?[,(]))/uy;
const UNITS = 'veces|vezes|times|c[oó]pias?|copies|unidad(?:es?)?|uds|piezas?|pza?s?|pcs';
const BRACKETED_COUNT = new RegExp(
  String.raw`[([] ?(?:tengo |tenho |have )?[x×*+]? ?(\d+) ?(?:[x×]|${UNITS}|un|(?:rep|dup|falt|spare|extra)[a-z]*|missing)?\.? ?[)\]]`,
  'iy',
);
/** In "3*4*12" and "1+2+3", the signs only separate. */
const COUNT_AFTER =
  /(?:[x×] ?|(?<!\d ?[*+] ?\d+ ?)(?:\* ?|\+)(?!\d+ ?[*+] ?\d|\d+ m(?:ore|[aá]i?s)\b)|(?:tengo|tenho|have) (?=\d$))(\d+)/iy;
/** Away from its sticker, as in "ARG 17 Messi x2". */
const COUNT_APART = /[x×] ?(\d+)/iy;
const TIMES = new RegExp(
  String.raw`(\d+)(?:[x×](?![\d\p{L}])|[x×](?=\p{L}{2})|(?<=^\d) [x×](?= \p{L})| ?(?:${UNITS})\b)`,
  'iuy',
);
const NUMBER = /(\d+)(\p{L}*)/uy;
const AND_MORE = / (?:more|m[aá]s|mais|others)\b(?!.{0,20}\d)/iy;
const NUMBER_NEXT = / ?\d/y;
const WORD = /[\p{L}\p{M}]+/uy;
const NEXT_WORD = /(?:[ .'’-]{1,2}| ?& ?)[\p{L}\p{M}]+/uy;
const THROUGH = /[\p{Pd}−]|\.{2,3}(?=\d)/uy;
/** Before more words, a tick is their bullet. */
const TICK = /[✅✔✓☑](?! ?\p{L})/uy;
const LONGEST_PHRASE = 6;

const CODES_BY_FLAG = new Map(TEAMS.map(({ flag, code }) => [flag, code]));

function at(pattern: RegExp, line: string, start: number): RegExpExecArray | null {
  pattern.lastIndex = start;
  return pattern.exec(line);
}

function oddSticker(line: string, start: number, index: CatalogIndex): Match | undefined {
  const quoted = at(QUOTED, line, start);
  const chunk = quoted ?? at(CHUNK, line, start);
  const number = quoted?.[1]?.replace(/""/g, '"') ?? chunk?.[0] ?? '';
  const sticker = index.byKey.get(numberKey(number));
  if (!chunk || !sticker) return undefined;
  const isOdd = !partsOf(number) && /\d|.{3}/.test(number);
  return quoted || isOdd ? [{ kind: 'sticker', sticker }, chunk[0].length] : undefined;
}

function count(
  line: string,
  start: number,
  index: CatalogIndex,
  previous?: Token,
): Match | undefined {
  const afterNumber = previous?.kind === 'number' || previous?.kind === 'sticker';
  const times = at(TIMES, line, start);
  // In "MEX 4x 2" the 4 is the sticker.
  const isSticker = times && /^ \d/.test(line.slice(start + times[0].length).slice(0, 2));
  const found =
    at(BRACKETED_COUNT, line, start) ??
    (afterNumber ? at(COUNT_AFTER, line, start) : null) ??
    (index.plain || index.runs.has('X') ? null : at(COUNT_APART, line, start)) ??
    (isSticker && !afterNumber ? null : times);
  return found ? [{ kind: 'count', value: Number(found[1]) }, found[0].length] : undefined;
}

function number(line: string, start: number, index: CatalogIndex): Match | undefined {
  const [, digits, letters = ''] = at(NUMBER, line, start) ?? [];
  if (digits === undefined) return undefined;
  const whole = digits + letters;
  if (index.suffixes.has(letters.toUpperCase()))
    return [{ kind: 'number', digits: whole }, whole.length];
  const [key, end] = [nameKey(letters), start + whole.length];
  const kind = KEYWORDS.get(key)?.kind;
  const standsApart =
    !letters || index.prefixes.has(key) || kind === 'heading' || kind === 'separator';
  const more = at(AND_MORE, line, end)?.[0] ?? '';
  const isUnclear = more !== '' || !(standsApart || at(NUMBER_NEXT, line, end));
  return [{ kind: 'number', digits, isUnclear }, (isUnclear ? whole + more : digits).length];
}

function flag(line: string, start: number, index: CatalogIndex): Match | undefined {
  const found = (at(FLAG, line, start) ?? at(SECTION_MARK, line, start))?.[0];
  if (!found) return undefined;
  const prefix = index.prefixes.get(nameKey(CODES_BY_FLAG.get(found) ?? ''));
  return [
    prefix === undefined && index.plain ? undefined : { kind: 'team', prefix, isFlag: true },
    found.length,
  ];
}

/** The heading or the one team that a word is a slip for. */
function misspelt(key: string, { prefixes }: CatalogIndex): Meaning | undefined {
  const [heading] = spellingsOf(key, LONG_HEADINGS);
  if (heading) return KEYWORDS.get(heading);
  const [prefix, other] = new Set(
    spellingsOf(key, prefixes.keys()).map((name) => prefixes.get(name)),
  );
  return prefix && other === undefined ? { kind: 'team', prefix } : undefined;
}

/** The longest run of words that is a team or a keyword, or else one unknown word. */
function phrase(
  line: string,
  start: number,
  index: CatalogIndex,
  previous?: Token,
): Match | undefined {
  let next = at(WORD, line, start)?.[0];
  if (!next) return undefined;
  const first = next;
  let best: Match | undefined;
  let key = '';
  let length = 0;
  for (let words = 0; next && words < LONGEST_PHRASE; words++) {
    key += nameKey(next);
    length += next.length;
    const keyword = KEYWORDS.get(key);
    const prefix = index.prefixes.get(key);
    const isLabel = /[\d:]/.test(line.charAt(start + length));
    const isTalk =
      (previous?.kind === 'word' && EVERYDAY_WORDS.has(key)) ||
      (keyword && (previous?.kind === 'number' || keyword.kind === 'heading'));
    if (prefix !== undefined && (isLabel || !isTalk)) best = [{ kind: 'team', prefix }, length];
    else if (keyword) best = [keyword, length];
    next = at(NEXT_WORD, line, start + length)?.[0];
  }
  return best ?? [misspelt(nameKey(first), index) ?? { kind: 'word' }, first.length];
}

function mark(line: string, start: number, previous?: Token): Match {
  const through = at(THROUGH, line, start);
  if (through) return [{ kind: 'through' }, through[0].length];
  const character = line.charAt(start);
  if (':=→➡'.includes(character)) return [{ kind: 'colon' }, 1];
  if (previous?.kind === 'number' && at(TICK, line, start)) return [{ kind: 'tick' }, 1];
  return [',;/.|&·•!?'.includes(character) ? { kind: 'separator' } : undefined, 1];
}

/** Splits a line that is free of noise. Emoji, other decoration and filler words are dropped. */
export function tokenize(line: string, index: CatalogIndex): Token[] {
  const tokens: Token[] = [];
  for (let start = 0; start < line.length;) {
    const previous = tokens.at(-1);
    const [meaning, length] =
      line[start] === ' '
        ? [undefined, 1]
        : (oddSticker(line, start, index) ??
          count(line, start, index, previous) ??
          number(line, start, index) ??
          flag(line, start, index) ??
          phrase(line, start, index, previous) ??
          mark(line, start, previous));
    if (meaning && meaning.kind !== 'filler')
      tokens.push({ ...meaning, start, end: start + length });
    start += length;
  }
  return tokens;
}
