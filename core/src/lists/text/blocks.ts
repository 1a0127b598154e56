import type { Sticker } from '../../catalogs/catalog';
import { MAX_COPIES } from '../../inventory/copies';
import {
  AT_LEAST_ONE,
  NONE,
  SOME_SPARE,
  UNKNOWN,
  type Amount,
  type Findings,
  type ListName,
  type Unread,
} from '../reading';

interface Tally {
  /** Counts and repeats, added up. */
  times: number;
  isCounted: boolean;
}

/** The stickers under one heading. Repeats add up within a block, and never across blocks. */
export interface Block {
  list: ListName | undefined;
  stickers: Map<Sticker, Tally>;
  /** A lone number beside the heading: a sticker, unless it is the length of the list below. */
  doubtful?: { sticker: Sticker; value: number; unread: Unread };
  /** The block to which these stickers are the exceptions. */
  takesFrom?: Block;
}

export function newBlock(list: ListName | undefined): Block {
  return { list, stickers: new Map() };
}

export function mention(block: Block, sticker: Sticker, count?: number): void {
  block.takesFrom?.stickers.delete(sticker);
  const earlier = block.stickers.get(sticker);
  block.stickers.set(sticker, {
    times: (earlier?.times ?? 0) + (count ?? 1),
    isCounted: count !== undefined || earlier !== undefined,
  });
}

const SHORTEST_ORDERED_LIST = 4;

/** Whether a list that kept album order goes back with this sticker. Foils are often listed apart. */
export function startsOver({ stickers }: Block, next: Sticker | undefined): boolean {
  const positions = [...stickers.keys()]
    .filter(({ foil }) => !foil)
    .map(({ position }) => position);
  if (!next || next.foil || positions.length < SHORTEST_ORDERED_LIST) return false;
  const isOrdered = positions.every((position, at) => position > (positions[at - 1] ?? -1));
  return isOrdered && positions.some((position) => position > next.position);
}

/** Mentions the doubtful numbers that must be stickers, and returns those that stay unclear. */
export function settleDoubts(blocks: readonly Block[]): Unread[] {
  const unclear: Unread[] = [];
  // A summary such as "Faltan: 150" may stand well above the list that it counts.
  const below = new Map<ListName | undefined, Block['stickers']>();
  let isSummary = false;
  for (const block of [...blocks].reverse()) {
    const { list, doubtful } = block;
    if (block.stickers.size > 0) below.set(list, block.stickers);
    if (!doubtful) continue;
    const isBare = /^\d+$/.test(doubtful.sticker.number);
    const stickers = (isBare && below.get(list)) || block.stickers;
    const [next] = stickers.keys();
    const isAlone = block.stickers.size === 0;
    isSummary ||= isAlone && next !== undefined;
    if (doubtful.value === stickers.size || doubtful.value === copiesIn(block)) continue;
    const takesTeamAbove = /^\D/.test(doubtful.sticker.number);
    if (isAlone ? isSummary : takesTeamAbove || (next && next.position < doubtful.sticker.position))
      unclear.push(doubtful.unread);
    else mention(block, doubtful.sticker);
  }
  return unclear.reverse();
}

function copiesIn({ stickers }: Block): number {
  return [...stickers.values()].reduce((sum, { times }) => sum + times, 0);
}

function amountOf(list: ListName, tally: Tally, meaning: 'spares' | 'total'): Amount {
  if (list === 'missing') return tally.times > 0 ? NONE : UNKNOWN;
  if (!tally.isCounted) return list === 'owned' ? AT_LEAST_ONE : SOME_SPARE;
  const copies = meaning === 'total' ? tally.times : tally.times + 1;
  return { copies: Math.min(MAX_COPIES, copies), exact: true };
}

/** Counts of duplicates mean what `meaning` says. Under "I have", a count is of all copies. */
export function claimsOf(
  blocks: readonly Block[],
  meaning: 'spares' | 'total',
): Pick<Findings, 'claims' | 'counts'> {
  const claims: Findings['claims'] = [];
  let counts: Findings['counts'] = null;
  for (const { list, stickers } of blocks) {
    if (!list) continue;
    for (const [sticker, tally] of stickers) {
      claims.push([sticker.id, amountOf(list, tally, list === 'owned' ? 'total' : meaning)]);
      if (tally.isCounted && list === 'duplicates') counts = meaning;
      if (tally.isCounted && list === 'owned') counts ??= 'total';
    }
  }
  return { claims, counts };
}
