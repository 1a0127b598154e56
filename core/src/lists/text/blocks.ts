import type { Sticker } from '../../catalogs/catalog';
import { MAX_COPIES } from '../../inventory/copies';
import {
  AT_LEAST_ONE,
  NONE,
  SOME_SPARE,
  type Amount,
  type Findings,
  type ListName,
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
  doubtful?: { sticker: Sticker; value: number };
}

export function newBlock(list: ListName | undefined): Block {
  return { list, stickers: new Map() };
}

export function mention(block: Block, sticker: Sticker, count?: number): void {
  const earlier = block.stickers.get(sticker);
  block.stickers.set(sticker, {
    times: (earlier?.times ?? 0) + (count ?? 1),
    isCounted: count !== undefined || earlier !== undefined,
  });
}

function amountOf(list: ListName, tally: Tally, meaning: 'spares' | 'total'): Amount {
  if (list === 'missing') return NONE;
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
  for (const block of blocks) {
    const { list, stickers, doubtful } = block;
    if (!list) continue;
    const copies = [...stickers.values()].reduce((sum, { times }) => sum + times, 0);
    if (doubtful && ![stickers.size, copies].includes(doubtful.value))
      mention(block, doubtful.sticker);
    for (const [sticker, tally] of stickers) {
      claims.push([sticker.id, amountOf(list, tally, list === 'owned' ? 'total' : meaning)]);
      if (tally.isCounted && list === 'duplicates') counts = meaning;
      if (tally.isCounted && list === 'owned') counts ??= 'total';
    }
  }
  return { claims, counts };
}
