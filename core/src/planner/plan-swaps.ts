import {
  evenSwapOf,
  freeSpares,
  givable,
  type Swap,
  type SwapSticker,
  type Trader,
} from '../offers/even-swap';

export interface Candidate extends Trader {
  userId: string;
}

export interface PlannedSwap extends Swap {
  userId: string;
}

/** What is still possible with one candidate, after the swaps planned so far. */
interface Option {
  userId: string;
  canGive: SwapSticker[];
  canReceive: SwapSticker[];
}

function sizeOf({ canGive, canReceive }: Option): number {
  return Math.min(canGive.length, canReceive.length);
}

function tally(lists: readonly SwapSticker[][]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const list of lists) for (const { id } of list) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

/**
 * Where there is a choice of stickers, this takes those that the next best partners cannot give,
 * and pays with spares that they do not need or that are plentiful.
 */
function swapWith(
  option: Option,
  next: readonly Option[],
  spares: ReadonlyMap<string, number>,
): Swap {
  const supply = tally(next.map(({ canReceive }) => canReceive));
  const demand = tally(next.map(({ canGive }) => canGive));
  const cost = (id: string): number => (demand.get(id) ?? 0) / (spares.get(id) ?? 1) ** 2;
  return evenSwapOf(
    [...option.canGive].sort((a, b) => cost(a.id) - cost(b.id)),
    [...option.canReceive].sort((a, b) => (supply.get(a.id) ?? 0) - (supply.get(b.id) ?? 0)),
  );
}

/** How many of the next best partners are kept in mind when choosing stickers. */
const PARTNERS_IN_MIND = 10;

/**
 * Picks the best one-for-one swap, updates the album, and repeats. No spare is given twice, no
 * sticker comes twice, and whatever is promised or held stays out. Of equal swaps, the earlier
 * candidate's wins. Each swap's sides are in the order of `stickers`.
 */
export function planSwaps(
  stickers: readonly SwapSticker[],
  mine: Trader,
  candidates: readonly Candidate[],
  partners: number,
): PlannedSwap[] {
  const spares = new Map(stickers.map(({ id }) => [id, freeSpares(mine, id)]));
  const inOrder = (ids: ReadonlySet<string>): string[] =>
    stickers.filter(({ id }) => ids.has(id)).map(({ id }) => id);
  let options: Option[] = candidates.map((candidate) => ({
    userId: candidate.userId,
    canGive: givable(stickers, mine, candidate),
    canReceive: givable(stickers, candidate, mine),
  }));

  const plan: PlannedSwap[] = [];
  while (plan.length < partners) {
    const [best, ...others] = [...options].sort((a, b) => sizeOf(b) - sizeOf(a));
    if (!best || sizeOf(best) === 0) break;
    const swap = swapWith(best, others.slice(0, PARTNERS_IN_MIND), spares);
    const received = new Set(swap.receive);
    plan.push({
      userId: best.userId,
      give: inOrder(new Set(swap.give)),
      receive: inOrder(received),
    });
    for (const id of swap.give) spares.set(id, (spares.get(id) ?? 0) - 1);
    options = options
      .filter((option) => option !== best)
      .map(({ userId, canGive, canReceive }) => ({
        userId,
        canGive: canGive.filter(({ id }) => spares.get(id) !== 0),
        canReceive: canReceive.filter(({ id }) => !received.has(id)),
      }));
  }
  return plan;
}

/** The planner looks no further down the matches than this. */
export const PLANNER_CANDIDATES = 200;
