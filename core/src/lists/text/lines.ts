import type { CatalogIndex } from '../catalog-index';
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
      // An advert's "let's swap!" is no heading.
      .filter(({ text, tokens }) => tokens.length > 0 && (!hasLink(text) || has(tokens, 'number')))
      .map(({ tokens, ...line }, at, lines) => ({
        ...line,
        ...arrange(withoutTeamTally({ ...line, tokens }, lines[at + 1]?.tokens ?? [], index)),
        hasWords: has(tokens, 'word'),
        saysRestIsOwned: has(tokens, 'rest-owned'),
      }))
  );
}
