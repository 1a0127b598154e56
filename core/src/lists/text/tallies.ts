/** Numbers that say how long a list is, and look like stickers. */
import type { CatalogIndex } from '../catalog-index';
import { isTeam, type Phrase } from './phrases';
import type { Token } from './tokens';

const TITLE_SHAPES = /^(?:team )+(?:number|number heading|heading number|number number) $/;

/** With no stickers beside or below it, the 5 of "Brasil (5)" may be one. */
function withoutList(tokens: readonly Token[]): Token[] {
  return tokens.map((token, at) =>
    token.kind === 'count' && token.value > 0 && tokens[at - 1]?.kind === 'team'
      ? { ...token, kind: 'number', digits: String(token.value), isUnclear: true }
      : token,
  );
}

function isGluedCode(tokens: readonly Token[], at: number): boolean {
  const [team, number] = [tokens[at], tokens[at + 1]];
  return team?.kind === 'team' && number?.kind === 'number' && team.end === number.start;
}

/** Drops the numbers of "México 18/20" or "México - 2 faltantes", before that team's stickers. */
export function withoutTeamTally(
  { text, tokens }: { text: string; tokens: Token[] },
  below: readonly Token[],
  index: CatalogIndex,
): Token[] {
  const codesAt = tokens.findIndex((_, at) => isGluedCode(tokens, at));
  if (codesAt < 0) return titleAbove(below, { text, tokens }, index);
  const codes = tokens.slice(codesAt);
  return [...titleAbove(codes, { text, tokens: tokens.slice(0, codesAt) }, index), ...codes];
}

function titleAbove(
  below: readonly Token[],
  { text, tokens }: { text: string; tokens: Token[] },
  index: CatalogIndex,
): Token[] {
  const team = tokens.find((token) => token.kind === 'team' && token.prefix !== undefined);
  if (team?.kind !== 'team') return tokens;
  const shape = tokens
    .filter(({ kind }) => !['colon', 'through', 'separator'].includes(kind))
    .map(({ kind }) => `${kind} `)
    .join('');
  const isNextTeam = below[0]?.kind === 'team' && below[0].prefix !== team.prefix;
  if (!shape.includes('number') && (below.length === 0 || isNextTeam)) return withoutList(tokens);
  const listed = below.filter(({ kind }) => kind === 'number').length;
  const goesOn = below.every((token) =>
    token.kind === 'team' ? token.prefix === team.prefix : token.kind !== 'heading',
  );
  if (!TITLE_SHAPES.test(shape) || listed === 0 || !goesOn) return tokens;

  const withoutNumbers = tokens.filter(({ kind }) => kind !== 'number');
  const [tally, outOf] = tokens.flatMap((token) =>
    token.kind === 'number' ? Number(token.digits) : [],
  );
  if (outOf !== undefined) {
    const isWhole = outOf === index.runs.get(team.prefix ?? '')?.length;
    return isWhole && /\d ?(?:\/|de|of) ?\d/i.test(text) ? withoutNumbers : tokens;
  }
  const isNamed = tokens.some(
    ({ kind, start, end }) => kind === 'team' && /\p{L}{4}/u.test(text.slice(start, end)),
  );
  const isCodeBelow =
    below[0]?.kind === 'team' && below[0].end - below[0].start === team.prefix?.length;
  // A title is written in another way than the stickers below it. Two signs make it certain.
  if (!isNamed && !isGluedCode(below, 0)) return tokens;
  const signs = [isNamed, shape.includes('heading'), tally === listed && isCodeBelow].filter(
    Boolean,
  );
  if (signs.length > 1) return withoutNumbers;
  const isUnclear = signs.length > 0 && isGluedCode(below, 0);
  return tokens.map((token) =>
    isUnclear && token.kind === 'number' ? { ...token, isUnclear } : token,
  );
}

/** Whether a number beside a heading is a tally, as in "12 repetidas:", or may be, as in "Faltam 6". */
export function tallyAt(phrases: readonly Phrase[], at: number): 'sure' | 'maybe' | undefined {
  const [before, item, after] = [phrases[at - 1], phrases[at], phrases[at + 1]];
  if (item?.kind !== 'item' || typeof item.first !== 'string' || item.first === '00')
    return undefined;
  if (item.opensList) return 'sure';
  if (item.last !== undefined || item.count !== undefined) return undefined;
  if (after?.kind === 'item') return undefined;
  const opensLine = !before || (at === 1 && before.kind === 'label' && !isTeam(before));
  if (opensLine) return after?.kind === 'heading' ? 'sure' : undefined;

  if (before.kind !== 'heading') return undefined;
  if (item.beforeColon) return 'sure';
  if (isTeam(phrases[0])) return undefined;
  return item.beforeWord || (after && before.weak) ? 'sure' : 'maybe';
}
