import { boxFrom, union, type Box } from './geometry';
import type { Lexicon, Prefix } from './lexicon';
import { bestWord, type Guess } from './likelihood';
import { printKey, follows, liesUnder, type TextLine } from './photo-text';
import { SURE } from './reading';
import { WORTH_SHOWING, type Clue } from './sighting';

/** The end of a line that ran into the heading beside it, as in "CUP 2026 MEX 1". */
export function tailOf(line: TextLine): TextLine | undefined {
  const tail = /(?:\d{2}\W*|\w{3}\s+)([A-Z]{2,4}\s?\d{1,3})\W*$/.exec(line.text)?.[1];
  if (!tail) return undefined;
  const { box } = line;
  const width = Math.min(box.width, (1.3 * box.width * tail.length) / line.text.length);
  return { text: tail, box: boxFrom(box, (box.width - width) / 2, 0, width, box.height) };
}

/** The code that a line spells from end to end, however doubtfully. */
export function codeOf(line: TextLine, lexicon: Lexicon): Clue | undefined {
  const { length } = printKey(line.text);
  if (length < 2 || length > lexicon.longestCode + 2) return undefined;
  const guess = bestWord(line, lexicon.codes);
  return guess && { sticker: guess.value, confidence: guess.confidence, box: line.box };
}

/** The letters of a code, when a line holds them alone. */
export function prefixOf(line: TextLine, lexicon: Lexicon): Guess<Prefix> | undefined {
  if (printKey(line.text).length > lexicon.longestCode) return undefined;
  const guess = bestWord(line, lexicon.prefixes);
  return guess && guess.confidence >= SURE ? guess : undefined;
}

export interface CodeClues {
  /** Codes on one line, as a back prints them. */
  codes: Clue[];
  /** Letters above a number, as an empty slot prints them. The box is the letters'. */
  labels: Clue[];
  /** Letters of a code with nothing beside them, whether or not a number was read under them. */
  prefixes: { letters: string; box: Box }[];
}

function surest(clues: (Clue | undefined)[]): Clue | undefined {
  return clues
    .flatMap((clue) => (clue && clue.confidence >= WORTH_SHOWING ? [clue] : []))
    .sort((a, b) => b.confidence - a.confidence)[0];
}

export function findCodes(lines: TextLine[], lexicon: Lexicon): CodeClues {
  const found: CodeClues = { codes: [], labels: [], prefixes: [] };
  for (const line of lines) {
    const tail = tailOf(line);
    const prefix = prefixOf(line, lexicon);
    const numbered = (next: TextLine, box: Box): Clue | undefined => {
      const number = prefix && bestWord(next, prefix.value.numbers);
      return number && { sticker: number.value, confidence: number.confidence, box };
    };
    const others = prefix ? lines.filter((next) => printKey(next.text).length <= 3) : [];
    const label = surest(
      others.filter((next) => liesUnder(line.box, next.box)).map((n) => numbered(n, line.box)),
    );
    const code = surest([
      codeOf(line, lexicon),
      tail && codeOf(tail, lexicon),
      ...others
        .filter((next) => follows(line.box, next.box))
        .map((next) => numbered(next, union(line.box, next.box))),
    ]);
    if (label) found.labels.push(label);
    else if (code) found.codes.push(code);
    if (prefix && (label || !code)) {
      found.prefixes.push({ letters: prefix.value.letters, box: line.box });
    }
  }
  return found;
}
