import type { Catalog } from '../catalogs/catalog';
import { refuse } from '../errors/failures';
import { SIZE_LIMITS } from '../limits/limits';
import { indexOf } from './catalog-index';
import { readCode } from './read-code';
import {
  AT_LEAST_ONE,
  NONE,
  UNKNOWN,
  type Amount,
  type Answers,
  type Findings,
  type ListReading,
} from './reading';
import { readTable } from './table/read-table';
import { readText } from './text/read-text';

/** Of two claims that agree on having the sticker, the one that says more. */
function stronger(a: Amount | undefined, b: Amount): Amount {
  return !a || b.copies > a.copies || (b.copies === a.copies && b.exact) ? b : a;
}

function settle(
  { claims, undecided, ...findings }: Findings,
  catalog: Catalog,
  answers: Answers,
): ListReading {
  const missing = new Set<string>();
  const had = new Map<string, Amount>();
  for (const [id, amount] of claims) {
    if (amount.copies === 0 && amount.exact) missing.add(id);
    else had.set(id, stronger(had.get(id), amount));
  }
  const rest = findings.rest ?? (answers.restIsOwned && claims.length > 0 ? AT_LEAST_ONE : null);
  const amounts = new Map<string, Amount>();
  const unread = [...findings.unread];
  for (const { id, number } of catalog.stickers) {
    const amount = had.get(id);
    const isMissing = amount && missing.has(id) ? answers.isMissing?.get(id) : missing.has(id);
    if (isMissing === undefined) {
      unread.push({ text: number, reason: 'both-lists', stickerId: id });
      amounts.set(id, UNKNOWN);
    } else if (isMissing) amounts.set(id, NONE);
    else if (amount) amounts.set(id, amount);
    else if (rest && undecided?.has(id)) amounts.set(id, UNKNOWN);
  }
  return { ...findings, amounts, rest, unread };
}

/** Whether text is past the limit on pasted lists, which `readList` refuses. */
export function isTooLong(text: string): boolean {
  const max = SIZE_LIMITS.listBytes;
  return text.length > max || new TextEncoder().encode(text).length > max;
}

/**
 * Reads a list of any kind. What it cannot place goes in `unread`, and is never guessed: no text
 * within the size limit makes it throw.
 */
export function readList(text: string, catalog: Catalog, answers: Answers = {}): ListReading {
  if (isTooLong(text))
    refuse({ code: 'too-large', limit: 'listBytes', max: SIZE_LIMITS.listBytes });
  const index = indexOf(catalog);
  const findings =
    readCode(text, index) ?? readTable(text, index, answers) ?? readText(text, index, answers);
  return settle(findings, catalog, answers);
}
