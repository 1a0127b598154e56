/** Second thoughts about tokens whose meaning depends on those around them. */
import { teamByCode } from '../../catalogs/teams';
import type { Token } from './tokens';
import { EVERYDAY_WORDS } from './vocabulary';

/** What the whole list shows of how its writer sets numbers apart. */
export interface Habits {
  /** After "MEX 1-5-9", the dash in "ARG 2-7" makes no range. */
  dashesSeparate: boolean;
  /** After "MEX (4, 5)", the number in "ARG (3)" is no tally. */
  bracketsHoldLists: boolean;
}

export function habitsOf(lines: readonly { quiet: string; tokens: Token[] }[]): Habits {
  const listings = lines.filter(({ tokens }) => tokens.every(({ kind }) => kind !== 'word'));
  return {
    dashesSeparate: listings.some(({ quiet }) => /\d ?- ?\d{1,4} ?- ?\d/.test(quiet)),
    bracketsHoldLists: listings.some(({ quiet }) => /\( ?\d{1,4} ?(?:,|y|e|and) ?\d/i.test(quiet)),
  };
}

type Heading = Extract<Token, { kind: 'heading' }>;

const LONGEST_CLAUSE = 60;
/** "MEX2,repetida,2", from a sheet without the header that says what the last cell counts. */
const ROW_WITH_COUNT = 'team,number,separator,heading,separator,number';

interface Place {
  text: string;
  endsLine: boolean;
  /** The kind of the token so many places on, or back. */
  kindAt: (step: number) => Token['kind'] | undefined;
}

function isAfterSticker({ kindAt }: Place): boolean {
  return kindAt(-1) === 'number' || kindAt(-1) === 'count';
}

/** In "Cambio MEX 3 por ARG 5" and "las vendo por 5", the word is not Portugal. */
function preposition(place: Place, before?: Token, next?: Token): 'exchange' | 'word' | undefined {
  if (!/^(?:por|pel[ao]s?|for)$/i.test(place.text)) return undefined;
  if (next?.kind === 'team' && next.prefix === 'POR') return undefined;
  if (before?.kind === 'heading' && before.weak && before.list === 'duplicates')
    return next?.kind === 'team' || place.endsLine ? 'exchange' : 'word';
  return next?.kind === 'team' && isAfterSticker(place) ? 'exchange' : undefined;
}

/** "ENG 2 Jordan Pickford", "ARG 17 Messi (Argentina)" or "can post", but not "Arabia S. 5". */
function isAmongWords({ kindAt }: Place, next?: Token): boolean {
  if (next?.kind === 'word') return next.end - next.start > 2;
  return kindAt(-1) === 'word' && [undefined, 'count', 'separator'].includes(next?.kind);
}

/** The 2 in "MEX 3: 2", but not the 4 in "Faltan 1: 4" or "México 2: 4, 5". */
function isCountAfterColon({ kindAt }: Place): boolean {
  if (kindAt(-1) !== 'colon' || kindAt(-2) !== 'number') return false;
  if (kindAt(-3) === 'heading' || kindAt(-3) === 'word') return false;
  const next = kindAt(1) === 'separator' ? 2 : 1;
  return kindAt(next) !== 'number' || kindAt(next + 1) === 'colon';
}

/** Beside a comma, as in "2-7, 9", a dash still makes a range. */
function isAmongCommas({ kindAt }: Place): boolean {
  return [1, -1].some((side) => kindAt(2 * side) === 'separator' && kindAt(3 * side) === 'number');
}

const TO_THE_READER =
  /\b(?:si (?:les?|a|alguien)|your?|tus?|tienes|tengas?|tiver|você|vc|cu[aá]les|quais|te(?= $))(?!\p{L})(?!.*\b(?:i|my|we|our|mis?|me|eu|minhas)\b)[^,.!?]*$/iu;
const OF_THE_WRITER =
  /^(?:me |i\b|puedo|doy|ofrezco|cambio|vendo|compro|tengo|tenho|busco|necesito|preciso)/i;

/**
 * In "tell me what you need", the list is not the writer's. In "MEX 1, 2 y tengo repetidas", unlike
 * the row "MEX 1, repetida", the heading does not speak of the stickers before it.
 */
function headingAt(heading: Heading, { kindAt, text }: Place, before: string): Heading {
  if (TO_THE_READER.test(before) && !OF_THE_WRITER.test(text) && kindAt(-1) !== 'heading')
    return { ...heading, list: undefined, weak: true, opensClause: true };
  const goesOn = kindAt(1) === 'word';
  const isRow = /^\D*\d+ ?[,;|]\D*$/.test(before);
  return {
    ...heading,
    opensClause: kindAt(-1) === 'separator' ? goesOn || !isRow : heading.weak && goesOn,
  };
}

/** In "MEX - 3 - 7", the second dash may do no more than the first. */
function isBetweenLikeDashes({ kindAt }: Place, gap: (step: number) => string): boolean {
  const kinds = [-2, -1, 1, 2, 3].map(kindAt).join();
  return kinds === 'team,through,through,number,' && gap(-2) === gap(0);
}

export function inContext(tokens: readonly Token[], line: string, habits: Habits): Token[] {
  const firstNumber = tokens.findIndex(({ kind }) => kind === 'number');
  const firstTeam = tokens.findIndex(({ kind }) => kind === 'team');
  // A national team's badge is its sticker 1, unless the word only describes that sticker.
  const namesBadge =
    tokens.some((token) => token.kind === 'team' && teamByCode(token.prefix ?? '')) &&
    !tokens.some((token) => token.kind === 'number' && Number(token.digits) === 1);
  const isRowWithCount = tokens.map(({ kind }) => kind).join() === ROW_WITH_COUNT;

  return tokens.flatMap((token, at): Token | Token[] => {
    const { start, end } = token;
    const place: Place = {
      text: line.slice(start, end),
      endsLine: end >= line.length - 1,
      kindAt: (step) => tokens[at + step]?.kind,
    };
    const kind = preposition(place, tokens[at - 1], tokens[at + 1]);
    if (kind) return { kind, start, end };
    switch (token.kind) {
      case 'team': {
        const mayBeWord =
          (firstTeam < firstNumber && firstNumber < at) ||
          EVERYDAY_WORDS.has(place.text.toLowerCase());
        return mayBeWord && isAmongWords(place, tokens[at + 1])
          ? { kind: 'word', start, end }
          : token;
      }
      case 'heading':
        return headingAt(token, place, line.slice(Math.max(0, start - LONGEST_CLAUSE), start));
      case 'except':
        return place.kindAt(-1) === 'heading' ? { kind: 'word', start, end } : token;
      case 'badge':
        return namesBadge && !isAfterSticker(place)
          ? { kind: 'number', digits: '1', start, end }
          : [];
      case 'number': {
        if (isCountAfterColon(place))
          return { kind: 'count', value: parseInt(token.digits), start, end };
        const gap = (step: number): string =>
          line.slice(tokens[at + step]?.end, tokens[at + step + 2]?.start);
        return isRowWithCount || (!habits.dashesSeparate && isBetweenLikeDashes(place, gap))
          ? { ...token, isUnclear: true }
          : token;
      }
      case 'count':
        return habits.bracketsHoldLists && place.kindAt(-1) === 'team'
          ? { kind: 'number', digits: String(token.value), start, end }
          : token;
      case 'through':
        return habits.dashesSeparate &&
          place.text === '-' &&
          isAfterSticker(place) &&
          !isAmongCommas(place)
          ? { kind: 'separator', start, end }
          : token;
      default:
        return token;
    }
  });
}
