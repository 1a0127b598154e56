import type { Collection } from '../inventory/copies';
import { copiesAfterScan, defaultKeepAs, seenIn, type KeepAs } from './confirmation';
import { SURE, type FoundSticker } from './reading';
import type { Choice } from './scan';

export type Verdict = KeepAs | 'reject';

/**
 * What a person has said about a scan's results. It is kept apart from them, so that it survives
 * the server's reading arriving after the phone's.
 */
export interface Review {
  /** The right sticker, by the id of the one that was read. */
  corrections: Readonly<Record<string, string>>;
  added: readonly string[];
  verdicts: Readonly<Record<string, Verdict>>;
  counts: Readonly<Record<string, number>>;
}

export const UNTOUCHED: Review = { corrections: {}, added: [], verdicts: {}, counts: {} };

export interface ReviewRow {
  stickerId: string;
  /** The results that show it: none when it was added, several when corrections meet. */
  results: FoundSticker[];
  /** Null once a person has typed its code. */
  confidence: number | null;
  seen: number;
  verdict: Verdict;
  /** The verdict that checking the row gives. */
  suggested: KeepAs;
  before: number;
  after: number;
}

/** One row per sticker. `retaking` names one photographed again, which adds no spare. */
export function reviewRows(
  found: readonly FoundSticker[],
  review: Review,
  collection: Collection,
  retaking?: string,
): ReviewRow[] {
  const groups = new Map<string, FoundSticker[]>();
  for (const result of found) {
    const id = review.corrections[result.stickerId] ?? result.stickerId;
    groups.set(id, [...(groups.get(id) ?? []), result]);
  }
  for (const id of review.added) groups.set(id, groups.get(id) ?? []);
  const typed = new Set([...review.added, ...Object.values(review.corrections)]);

  return [...groups].map(([stickerId, results]) => {
    const before = collection.get(stickerId) ?? 0;
    const seen = seenIn(results);
    const confidence = typed.has(stickerId) ? null : (results[0]?.confidence ?? null);
    const stuck = results.length > 0 && results.every(isStuck);
    const suggested = defaultKeepAs(before, seen, stuck || stickerId === retaking);
    const verdict = review.verdicts[stickerId] ?? ((confidence ?? 1) < SURE ? 'reject' : suggested);
    const after =
      verdict === 'reject'
        ? before
        : (review.counts[stickerId] ?? copiesAfterScan(before, verdict, seen));
    return { stickerId, results, confidence, seen, verdict, suggested, before, after };
  });
}

function isStuck({ copies }: FoundSticker): boolean {
  return copies.every(({ placement }) => placement === 'stuck');
}

/** Whether only its place on a page names the sticker. */
export function isInferred(result: FoundSticker): boolean {
  return isStuck(result) && result.confidence < SURE;
}

function without<T>(record: Readonly<Record<string, T>>, key: string): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([id]) => id !== key));
}

export function withVerdict(review: Review, stickerId: string, verdict: Verdict): Review {
  const verdicts = { ...review.verdicts, [stickerId]: verdict };
  return { ...review, verdicts, counts: without(review.counts, stickerId) };
}

export function withCount(review: Review, stickerId: string, copies: number): Review {
  const kept = withVerdict(review, stickerId, copies > 1 ? 'duplicate' : 'owned');
  return { ...kept, counts: { ...kept.counts, [stickerId]: copies } };
}

/** Checks or unchecks every row, leaving alone those that are so already. */
export function withAll(review: Review, rows: readonly ReviewRow[], checked: boolean): Review {
  return rows
    .filter(({ verdict }) => (verdict === 'reject') === checked)
    .reduce(
      (all, row) => withVerdict(all, row.stickerId, checked ? row.suggested : 'reject'),
      review,
    );
}

/** Adds a sticker by its code, or with `wrong`, puts it in that row's place. */
export function withTyped(review: Review, stickerId: string, wrong?: ReviewRow): Review {
  const read = (wrong?.results ?? []).map((result) => [result.stickerId, stickerId] as const);
  return {
    corrections: { ...review.corrections, ...Object.fromEntries(read) },
    added: [...review.added.filter((id) => id !== wrong?.stickerId), stickerId],
    verdicts: without(review.verdicts, stickerId),
    counts: without(review.counts, stickerId),
  };
}

export function choicesOf(rows: readonly ReviewRow[], review: Review): Choice[] {
  return rows.flatMap(({ stickerId, verdict, results }) => {
    if (verdict === 'reject') return [];
    const readAs = results.map((result) => result.stickerId);
    return [{ stickerId, as: verdict, copies: review.counts[stickerId], readAs }];
  });
}
