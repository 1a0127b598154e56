import type { Sticker } from '../../catalogs/catalog';
import type { ListName } from '../reading';
import type { Token } from './tokens';

interface Span {
  start: number;
  end: number;
}

/** One sticker, a range of them or a whole team, with its count. */
export interface Item extends Span {
  kind: 'item';
  first: string | Sticker | typeof WHOLE_TEAM;
  last?: string;
  count?: number;
  /** Words follow with no separator, as in "3 sobres" or "17 Messi". */
  beforeWord: boolean;
  beforeColon: boolean;
}

export const WHOLE_TEAM = Symbol('whole team');

/** What the numbers after it belong to. Words that name no team have no prefix. */
export interface Label extends Span {
  kind: 'label';
  prefix: string | undefined;
  /** The unknown words, when a colon shows them to be a title and not a sentence. */
  isTitle?: boolean;
}

/** Two headings in one breath, as in "faltantes y repetidas", name no list. */
export interface Heading extends Span {
  kind: 'heading';
  list: ListName | undefined;
  weak: boolean;
  beforeColon: boolean;
}

export type Phrase = Item | Label | Heading;

/** "1-4" is a range, and so is "MEX1-MEX4". In "1-4-9" the dashes only separate. */
function rangeEnd(tokens: readonly Token[], from: number, prefix?: string): number | undefined {
  const step = (at: number, direction: 1 | -1): number | undefined => {
    const [near, far] = [tokens[at + direction], tokens[at + 2 * direction]];
    const [dash, team] = direction === 1 ? [near, far] : [far, near];
    if (near?.kind === 'through' && far?.kind === 'number') return at + 2 * direction;
    const sameTeam = dash?.kind === 'through' && team?.kind === 'team' && team.prefix === prefix;
    return sameTeam && tokens[at + 3 * direction]?.kind === 'number'
      ? at + 3 * direction
      : undefined;
  };
  const end = step(from, 1);
  const isChain = end !== undefined && (step(end, 1) ?? step(from, -1)) !== undefined;
  return isChain ? undefined : end;
}

function addHeading(phrases: Phrase[], heading: Heading): void {
  const previous = phrases.at(-1);
  if (previous?.kind !== 'heading' || previous.beforeColon) {
    phrases.push(heading);
    return;
  }
  previous.beforeColon = heading.beforeColon;
  if (heading.weak && !(previous.weak && previous.list === 'owned')) return;
  previous.list = previous.weak || previous.list === heading.list ? heading.list : undefined;
  previous.weak &&= heading.weak;
}

/** Unknown words matter only where numbers follow them, which are then not the last team's. */
function labelOfWords(tokens: readonly Token[], from: number, to: number): Label | undefined {
  const [before, first, last] = [tokens[from - 1], tokens[from], tokens[to]];
  if (!first || !last || (before?.kind === 'team' && before.isFlag)) return undefined;
  const isTitle = tokens[to + 1]?.kind === 'colon';
  const hasGap = isTitle || tokens[to + 1]?.kind === 'through';
  const opensLine = from === 0 && tokens[to + 1]?.kind === 'separator';
  const next = tokens[to + (hasGap || opensLine ? 2 : 1)];
  // In "estas me faltan todavía hoy: 4, 5" the words only lead from the heading to its colon.
  if (next?.kind !== 'number' || (isTitle && before?.kind === 'heading')) return undefined;
  return { kind: 'label', prefix: undefined, isTitle, start: first.start, end: last.end };
}

/** Turns "3 y 8 de México" round, so that a team always comes before its numbers. */
function teamsFirst(phrases: Phrase[]): Phrase[] {
  const body = phrases.filter(({ kind }) => kind !== 'heading');
  const [first, last] = [body[0], body.at(-1)];
  if (first?.kind !== 'item' || last?.kind !== 'label') return phrases;
  const turned: Phrase[] = [];
  let items: Phrase[] = [];
  for (const phrase of phrases) {
    if (phrase.kind === 'item') items.push(phrase);
    else {
      for (const next of phrase.kind === 'label' ? [phrase, ...items] : [...items, phrase])
        turned.push(next);
      items = [];
    }
  }
  return turned;
}

/** Groups a line's tokens into headings, labels and items. */
export function phrasesOf(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let prefix: string | undefined;
  for (let at = 0; at < tokens.length; at++) {
    const [before, token] = [tokens[at - 1], tokens[at]];
    if (!token) break;
    const { start } = token;
    const previous = phrases.at(-1);
    if (token.kind === 'heading') {
      addHeading(phrases, { ...token, beforeColon: false });
    } else if (token.kind === 'colon' && previous?.kind === 'heading') {
      previous.beforeColon = true;
    } else if (token.kind === 'team') {
      // A code outranks the flag beside it: England is often given the Union Jack.
      if (token.isFlag && before?.kind === 'team') continue;
      if (before?.kind === 'team' && before.isFlag && previous?.kind === 'label') phrases.pop();
      prefix = token.prefix;
      phrases.push({ kind: 'label', prefix, start, end: token.end });
    } else if (token.kind === 'word') {
      const from = at;
      while (tokens[at + 1]?.kind === 'word') at++;
      const label = labelOfWords(tokens, from, at);
      if (label) phrases.push(label);
    } else if (token.kind === 'all' && previous?.kind === 'label') {
      if ((tokens[at + 1]?.kind ?? 'separator') !== 'separator') continue;
      phrases.push({
        ...token,
        kind: 'item',
        first: WHOLE_TEAM,
        beforeWord: false,
        beforeColon: false,
      });
    } else if (token.kind === 'number' || token.kind === 'sticker') {
      const lead = before?.kind === 'team' ? tokens[at - 2] : undefined;
      const leads = lead?.kind === 'count' && (tokens[at - 3]?.kind ?? 'separator') === 'separator';
      const to = token.kind === 'number' ? rangeEnd(tokens, at, prefix) : undefined;
      const last = to === undefined ? undefined : tokens[to];
      at = to ?? at;
      const count = tokens[at + 1]?.kind === 'count' ? tokens[++at] : leads ? lead : undefined;
      phrases.push({
        kind: 'item',
        first: token.kind === 'number' ? token.digits : token.sticker,
        last: last?.kind === 'number' ? last.digits : undefined,
        count: count?.kind === 'count' ? count.value : undefined,
        beforeWord: tokens[at + 1]?.kind === 'word',
        beforeColon: tokens[at + 1]?.kind === 'colon',
        start,
        end: tokens[at]?.end ?? token.end,
      });
    } else if (token.kind === 'count' && previous?.kind === 'item' && before?.kind === 'word') {
      previous.count ??= token.value;
    }
  }
  return teamsFirst(phrases);
}
