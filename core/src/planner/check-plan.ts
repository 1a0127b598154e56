import { freeSpares, type Trader } from '../offers/even-swap';
import type { Candidate, PlannedSwap } from './plan-swaps';

function wants(trader: Trader, stickerId: string): boolean {
  return !trader.copies.get(stickerId) && !trader.expected?.has(stickerId);
}

/** Whether every swap of a plan can really take place. Tests and the benchmark hold the planner to it. */
export function isLegal(
  plan: readonly PlannedSwap[],
  mine: Trader,
  candidates: readonly Candidate[],
): boolean {
  const given = new Map<string, number>();
  for (const id of plan.flatMap(({ give }) => give)) given.set(id, (given.get(id) ?? 0) + 1);
  const isUnique = (ids: string[]): boolean => new Set(ids).size === ids.length;
  return (
    isUnique(plan.map(({ userId }) => userId)) &&
    isUnique(plan.flatMap(({ receive }) => receive)) &&
    [...given].every(([id, times]) => times <= freeSpares(mine, id)) &&
    plan.every(({ userId, give, receive }) => {
      const partner = candidates.find((candidate) => candidate.userId === userId);
      return (
        partner !== undefined &&
        give.length > 0 &&
        give.length === receive.length &&
        isUnique(give) &&
        give.every((id) => wants(partner, id)) &&
        receive.every((id) => wants(mine, id) && freeSpares(partner, id) > 0)
      );
    })
  );
}
