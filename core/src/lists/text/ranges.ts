import type { Token } from './tokens';

/**
 * Where the range that starts at a number ends, if it is one. "1-4" is a range, and so is
 * "MEX1-MEX4". In "1-4-9" and "MEX1 - MEX4 - ARG2" the dashes only separate.
 */
export function rangeEnd(
  tokens: readonly Token[],
  from: number,
  prefix?: string,
): number | undefined {
  const are = (at: number, ...kinds: Token['kind'][]): boolean =>
    kinds.every((kind, step) => tokens[at + step]?.kind === kind);
  if (are(from + 1, 'through', 'number')) {
    const isChain = are(from + 3, 'through', 'number') || are(from - 2, 'number', 'through');
    return isChain ? undefined : from + 2;
  }
  const team = tokens[from + 2];
  if (
    team?.kind !== 'team' ||
    team.prefix !== prefix ||
    !are(from + 1, 'through', 'team', 'number')
  )
    return undefined;
  const isChain = are(from + 4, 'through', 'team') || are(from - 3, 'number', 'through', 'team');
  return isChain ? undefined : from + 3;
}
