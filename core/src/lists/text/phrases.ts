import type { Sticker } from '../../catalogs/catalog';
import type { ListName } from '../reading';
import { rangeEnd } from './ranges';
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
  /** A colon and numbers follow, as in "México 2: 4, 5". */
  opensList?: boolean;
  /** As in "2 MEX 5", where it may be a count, the line's own number or the last team's sticker. */
  leadsTeam?: boolean;
  isTicked?: boolean;
  isUnclear?: boolean;
  mayBeTally?: boolean;
}

export const WHOLE_TEAM = Symbol('whole team');

/** What the numbers after it belong to. Words that name no team have no prefix. */
export interface Label extends Span {
  kind: 'label';
  prefix: string | undefined;
  /** The unknown words, when a colon or a run of numbers shows them to be no sentence. */
  isTitle?: boolean;
}

/** Two headings in one breath, as in "faltantes y repetidas", name no list. */
export interface Heading extends Span {
  kind: 'heading';
  list: ListName | undefined;
  weak: boolean;
  /** It does not speak of the stickers before it. */
  opensClause?: boolean;
  beforeColon: boolean;
}

/** Words such as "except", after which a line speaks of another list. */
export interface Turn extends Span {
  kind: 'exchange' | 'except';
}

export type Phrase = Item | Label | Heading | Turn;

export function isTeam(phrase: Phrase | undefined): boolean {
  return phrase?.kind === 'label' && phrase.prefix !== undefined;
}

function addHeading(phrases: Phrase[], heading: Heading): void {
  const previous = phrases.at(-1);
  if (previous?.kind !== 'heading' || previous.beforeColon) {
    phrases.push(heading);
    return;
  }
  previous.beforeColon = heading.beforeColon;
  if (heading.weak && (!previous.weak || heading.list === 'owned')) return;
  const givesWay = previous.weak && (!heading.weak || previous.list === 'owned');
  previous.list = givesWay || previous.list === heading.list ? heading.list : undefined;
  previous.weak &&= heading.weak;
}

const LONGEST_CODE = 3;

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
  const leadsRun =
    before?.kind !== 'number' &&
    last.end - first.start > LONGEST_CODE &&
    tokens[to + 2]?.kind === 'separator' &&
    tokens[to + 3]?.kind === 'number';
  return {
    kind: 'label',
    prefix: undefined,
    isTitle: isTitle || leadsRun,
    start: first.start,
    end: last.end,
  };
}

function wholeTeam({ start, end }: Span): Item {
  return { kind: 'item', first: WHOLE_TEAM, beforeWord: false, beforeColon: false, start, end };
}

/** Groups a line's tokens into headings, labels and items. */
export function phrasesOf(tokens: readonly Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  // "2x MEX 3 3x ARG 4"
  const countsLead = tokens[0]?.kind === 'count' && tokens[1]?.kind === 'team';
  let prefix: string | undefined;
  for (let at = 0; at < tokens.length; at++) {
    const [before, token] = [tokens[at - 1], tokens[at]];
    if (!token) break;
    const { start } = token;
    const previous = phrases.at(-1);
    const endsThere = ['separator', 'except', undefined].includes(tokens[at + 1]?.kind);
    if (token.kind === 'heading') {
      addHeading(phrases, { ...token, beforeColon: false });
    } else if (token.kind === 'colon' && previous?.kind === 'heading') {
      previous.beforeColon = true;
    } else if (token.kind === 'team') {
      // A code outranks the flag beside it: England is often given the Union Jack.
      if (token.isFlag && before?.kind === 'team') continue;
      const repeats = before?.kind === 'team' && (before.isFlag || before.prefix === token.prefix);
      if (repeats && previous?.kind === 'label') phrases.pop();
      prefix = token.prefix;
      phrases.push({ kind: 'label', prefix, start, end: token.end });
      if (before?.kind === 'all' && endsThere) phrases.push(wholeTeam(token));
    } else if (token.kind === 'word') {
      const from = at;
      while (tokens[at + 1]?.kind === 'word') at++;
      const label = labelOfWords(tokens, from, at);
      if (label) phrases.push(label);
    } else if (token.kind === 'all' && previous?.kind === 'label') {
      if (endsThere) phrases.push(wholeTeam(token));
    } else if (token.kind === 'number' || token.kind === 'sticker') {
      const lead = before?.kind === 'team' ? tokens[at - 2] : undefined;
      const leads = lead?.kind === 'count' && (countsLead || tokens[at - 3]?.kind === 'separator');
      const to = token.kind === 'number' ? rangeEnd(tokens, at, prefix) : undefined;
      const last = to === undefined ? undefined : tokens[to];
      at = to ?? at;
      const count = leads ? lead : tokens[at + 1]?.kind === 'count' ? tokens[++at] : undefined;
      phrases.push({
        kind: 'item',
        first: token.kind === 'number' ? token.digits : token.sticker,
        last: last?.kind === 'number' ? last.digits : undefined,
        count: count?.kind === 'count' ? count.value : undefined,
        beforeWord: tokens[at + 1]?.kind === 'word',
        beforeColon: tokens[at + 1]?.kind === 'colon',
        opensList: tokens[at + 1]?.kind === 'colon' && tokens[at + 2]?.kind === 'number',
        leadsTeam:
          at === 0 &&
          /^number,(?:through,)?team,number/.test(
            tokens
              .slice(0, 4)
              .map(({ kind }) => kind)
              .join(),
          ),
        isUnclear: [token, last].some((end) => end?.kind === 'number' && end.isUnclear),
        isTicked: tokens[at + 1]?.kind === 'tick',
        start,
        end: tokens[at]?.end ?? token.end,
      });
    } else if (token.kind === 'count' && previous?.kind === 'item') {
      const leadsNext = before?.kind === 'separator' && tokens[at + 1]?.kind === 'team';
      if (!leadsNext) previous.count ??= token.value;
    } else if (token.kind === 'count' && endsThere && phrases.length === 3) {
      // "ARG 17 repetida 3 veces"
      if (phrases[1]?.kind === 'item' && previous?.kind === 'heading')
        phrases[1].count ??= token.value;
    } else if (token.kind === 'exchange' || token.kind === 'except') {
      phrases.push(token);
    }
  }
  return phrases;
}
