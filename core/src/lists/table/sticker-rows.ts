/** A sheet with a row for each sticker. */
import type { Sticker } from '../../catalogs/catalog';
import { MAX_COPIES } from '../../inventory/copies';
import { findSticker, nameKey, type CatalogIndex } from '../catalog-index';
import {
  AT_LEAST_ONE,
  JUST_ONE,
  NONE,
  SOME_SPARE,
  type Amount,
  type Answers,
  type Findings,
  type ListName,
} from '../reading';
import { countOf, listNamed, markOf, type Columns, type StateColumn } from './columns';

export interface Sheet {
  header: string[];
  columns: Columns;
  rows: string[][];
  /** Of the first row, counted from 1. */
  firstLine: number;
}

type Finder = (row: readonly string[]) => Sticker | undefined;

const AMOUNTS: Record<ListName, Amount> = {
  missing: NONE,
  owned: AT_LEAST_ONE,
  duplicates: SOME_SPARE,
};
const MOST_CANDIDATES = 4;

/** An empty row, a rule, or a sum at the foot. */
const NO_DATA = /^[^\p{L}\d]*$|^totale?s?:?\d*$/iu;

function finderOf(numberAt: number, teamAt: number, index: CatalogIndex): Finder {
  return (row) => {
    const cell = row[numberAt] ?? '';
    const number = cell.replace(/^#/, '').replace(/^(\d+)[.,]0+$/, '$1');
    const prefix = /^\d+$/.test(number)
      ? index.prefixes.get(nameKey(row[teamAt] ?? ''))
      : undefined;
    return (
      (prefix ? findSticker(index, prefix + number) : undefined) ??
      findSticker(index, cell) ??
      findSticker(index, number)
    );
  };
}

/** A column called "code" may hold the sticker or only its team: the way that finds most wins. */
export function bestFinder({ columns, rows }: Sheet, index: CatalogIndex): Finder | undefined {
  const numbers = columns.numbers.slice(0, MOST_CANDIDATES);
  const teams = [...columns.teams, ...numbers].slice(0, MOST_CANDIDATES);
  const [best] = numbers
    .flatMap((numberAt) => teams.map((teamAt) => finderOf(numberAt, teamAt, index)))
    .map((find) => ({ find, found: rows.filter(find).length }))
    .sort((a, b) => b.found - a.found);
  return best?.found ? best.find : undefined;
}

/** Everything that a row says of its sticker, or nothing when a cell makes no sense. */
function amountsOf(row: readonly string[], states: Columns['states']): Amount[] | undefined {
  const amounts: Amount[] = [];
  for (const column of ['status', 'owned', 'missing', 'total', 'duplicates'] as const) {
    const text = row[states.get(column) ?? -1] ?? '';
    if (text === '' || text === '-') continue;
    const [count, mark, list] = [countOf(text), markOf(text), listNamed(text)];
    const spares = list === 'duplicates' ? /\d+/.exec(text)?.[0] : undefined;
    if (column === 'duplicates' && (count === 0 || mark === false)) {
      if (amounts.some(({ copies }) => copies > 0)) amounts.push(JUST_ONE);
    } else if (
      count !== undefined &&
      (column === 'total' || column === 'duplicates' || (column === 'owned' && count > 1))
    ) {
      amounts.push({ copies: column === 'duplicates' ? count + 1 : count, exact: true });
    } else if (spares) amounts.push({ copies: Number(spares) + 1, exact: true });
    else if (list) amounts.push(AMOUNTS[list]);
    else if (mark === undefined || column === 'total') return undefined;
    else if (column === 'duplicates') amounts.push(SOME_SPARE);
    else amounts.push(mark === (column === 'missing') ? NONE : AT_LEAST_ONE);
  }
  return amounts.some(({ copies }) => copies > MAX_COPIES) ? undefined : amounts;
}

/** The user may say that a sheet's counts mean something else than its header does. */
function asAnswered(states: Columns['states'], { counts }: Answers): Columns['states'] {
  const [from, to]: [StateColumn, StateColumn] =
    counts === 'spares' ? ['total', 'duplicates'] : ['duplicates', 'total'];
  if (!counts || states.has(to)) return states;
  return new Map([...states].map(([column, at]) => [column === from ? to : column, at]));
}

export function readStickerRows(
  { header, columns, rows, firstLine }: Sheet,
  find: Finder | undefined,
  answers: Answers,
): Findings {
  const states = asAnswered(columns.states, answers);
  const counts = states.has('total') ? 'total' : states.has('duplicates') ? 'spares' : null;
  const findings: Findings = { format: 'table', claims: [], rest: null, counts, unread: [] };
  const undecided = new Set<string>();
  const headerText = header.join('');
  rows.forEach((row, at) => {
    if (NO_DATA.test(row.join('')) || row.join('') === headerText) return;
    const [sticker, amounts] = [find?.(row), amountsOf(row, states)];
    if (sticker && amounts)
      for (const amount of amounts) findings.claims.push([sticker.id, amount]);
    else {
      const text = row.filter(Boolean).join(', ');
      const reason = sticker ? 'bad-count' : 'not-in-album';
      findings.unread.push({ text, reason, line: firstLine + at });
      if (sticker) undecided.add(sticker.id);
    }
  });
  return { ...findings, undecided };
}
