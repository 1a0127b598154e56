import type { CatalogIndex } from '../catalog-index';
import type { ListName } from '../reading';
import { habitsOf, inContext } from './context';
import { hasLink, noiseRemover, tidy } from './noise';
import { phrasesOf, type Phrase } from './phrases';
import { tallyAt, withoutTeamTally } from './tallies';
import { tokenize, type Token } from './tokens';
import { headingsFirst, teamsFirst } from './word-order';

export interface Line {
  /** Counted from 1. */
  number: number;
  text: string;
  /** Headings and teams come before the numbers that they speak of. */
  phrases: Phrase[];
  hasWords: boolean;
  /** As in "MEX 3, 4 me faltan", whose heading speaks for its own line alone. */
  headingsTrail: boolean;
  saysRestIsOwned: boolean;
  /** The list that an emoji suggests, where no word says more. */
  hint: ListName | undefined;
}

function hintOf(text: string, tokens: readonly Token[]): ListName | undefined {
  const isSilent = has(tokens, 'number') ? !has(tokens, 'heading') : !/[\p{L}\d]/u.test(text);
  if (!isSilent || has(tokens, 'word')) return undefined;
  return /^[🔁🔄♻]/u.test(text) ? 'duplicates' : text.startsWith('❌') ? 'missing' : undefined;
}

function has(tokens: readonly Token[], kind: Token['kind']): boolean {
  return tokens.some((token) => token.kind === kind);
}

function arrange(tokens: readonly Token[]): Pick<Line, 'phrases' | 'headingsTrail'> {
  const phrases = teamsFirst(phrasesOf(tokens)).flatMap((phrase, at, all): Phrase[] => {
    const tally = tallyAt(all, at);
    if (phrase.kind !== 'item' || !tally) return [phrase];
    return tally === 'sure' ? [] : [{ ...phrase, mayBeTally: true }];
  });
  const turned = headingsFirst(phrases);
  return { phrases: turned ?? phrases, headingsTrail: turned !== undefined };
}

/** The lines of a text that say anything, without their noise and tallies. */
export function linesOf(text: string, index: CatalogIndex): Line[] {
  const removeNoise = noiseRemover(index);
  const split = text.split(/\r\n|[\n\r\u2028\u2029]/).map((raw, at) => {
    const text = tidy(raw);
    const quiet = removeNoise(text);
    return { number: at + 1, text, quiet, tokens: tokenize(quiet, index) };
  });
  const habits = habitsOf(split);
  return (
    split
      .map(({ quiet, tokens, ...line }) => ({ ...line, tokens: inContext(tokens, quiet, habits) }))
      .map((line) => ({ ...line, hint: hintOf(line.text, line.tokens) }))
      .filter(({ tokens, hint }) => tokens.length > 0 || hint)
      // An advert's "let's swap!" is no heading.
      .filter(({ text, tokens }) => !hasLink(text) || has(tokens, 'number'))
      .map(({ tokens, ...line }, at, lines) => ({
        ...line,
        ...arrange(withoutTeamTally({ ...line, tokens }, lines[at + 1]?.tokens ?? [], index)),
        hasWords: has(tokens, 'word'),
        saysRestIsOwned: has(tokens, 'rest-owned'),
      }))
  );
}
