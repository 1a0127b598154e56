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

/** Drops the numbers of "México 18/20" or "México - 2 faltantes", above that team's stickers. */
export function withoutTeamTally(
  { text, tokens }: { text: string; tokens: Token[] },
  below: readonly Token[],
  index: CatalogIndex,
): Token[] {
  const team = tokens.find((token) => token.kind === 'team' && token.prefix !== undefined);
  if (team?.kind !== 'team') return tokens;
  const shape = tokens
    .filter(({ kind }) => !['colon', 'through', 'separator'].includes(kind))
    .map(({ kind }) => `${kind} `)
    .join('');
  const listed = below.filter(({ kind }) => kind === 'number').length;
  const goesOn = below.every((token) =>
    token.kind === 'team' ? token.prefix === team.prefix : token.kind !== 'heading',
  );
  const isNextTeam = below[0]?.kind === 'team' && below[0].prefix !== team.prefix;
  if (!shape.includes('number') && (below.length === 0 || isNextTeam)) return withoutList(tokens);
  if (!TITLE_SHAPES.test(shape) || listed === 0 || !goesOn) return tokens;

  const [tally, outOf] = tokens.flatMap((token) =>
    token.kind === 'number' ? Number(token.digits) : [],
  );
  const isNamed = tokens.some(
    ({ kind, start, end }) => kind === 'team' && /\p{L}{4}/u.test(text.slice(start, end)),
  );
  const isCodeBelow =
    below[0]?.kind === 'team' && below[0].end - below[0].start === team.prefix?.length;
  const isTally =
    outOf === undefined
      ? isNamed && (shape.includes('heading') || (tally === listed && isCodeBelow))
      : /\d ?(?:\/|de|of) ?\d/i.test(text) && outOf === index.runs.get(team.prefix ?? '')?.length;
  return isTally ? tokens.filter(({ kind }) => kind !== 'number') : tokens;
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
