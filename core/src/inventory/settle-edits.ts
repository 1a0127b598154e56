/**
 * The server's half of syncing. A row's stamp only ever rises, and never runs further ahead of the
 * server's clock than one millisecond for each change, so no device's clock can lock a row.
 */
import type { Edit, EditOutcome, EditResult } from './wire';

export interface Row {
  copies: number;
  stamp: number;
}

/** What a sticker with no row counts as. */
export const NO_ROW: Row = { copies: 0, stamp: 0 };

/** The highest stamp that a change may take. Trades, scans and sales take exactly this one. */
export function stampCap(row: Row, now: number): number {
  return Math.max(now, row.stamp + 1);
}

export interface Ledger {
  /** The current row of each edited sticker that the album's catalog has, `NO_ROW` included. */
  rows: ReadonlyMap<string, Row>;
  /** Answers given earlier, by edit id. */
  answered: ReadonlyMap<string, EditResult>;
  now: number;
  /** Edits stamped after this are refused. `Infinity` for an album that is writable. */
  writableUntil: number;
}

export interface Settlement {
  results: EditResult[];
  /** The rows to store. */
  written: Map<string, Row>;
  /** The answers to remember, by edit id. */
  answers: Map<string, EditResult>;
}

/** Takes edits in order. One that is refused never holds up the rest. */
export function settleEdits(ledger: Ledger, edits: readonly Edit[]): Settlement {
  const written = new Map<string, Row>();
  const answers = new Map<string, EditResult>();

  function apply({ stickerId, copies, stamp: claimed }: Edit): EditOutcome {
    const row = written.get(stickerId) ?? ledger.rows.get(stickerId);
    if (!row) return 'unknown-sticker';
    if (claimed > ledger.writableUntil) return 'read-only';
    const stamp = Math.min(Math.floor(claimed), stampCap(row, ledger.now));
    if (stamp <= row.stamp) return 'lost';
    written.set(stickerId, { copies, stamp });
    return 'applied';
  }

  const results = edits.map((edit): EditResult => {
    const { id, stickerId } = edit;
    if (id === undefined) return { stickerId, outcome: apply(edit) };
    const earlier = ledger.answered.get(id) ?? answers.get(id);
    if (earlier) return earlier;
    const result = { id, stickerId, outcome: apply(edit) };
    answers.set(id, result);
    return result;
  });
  return { results, written, answers };
}
