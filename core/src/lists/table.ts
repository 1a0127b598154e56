import Papa from 'papaparse';
import type { Sticker } from '../catalogs/catalog';
import { MAX_COPIES } from '../inventory/copies';
import { findSticker, nameKey, type CatalogIndex } from './catalog-index';
import {
  AT_LEAST_ONE,
  LIST_NAMES,
  NONE,
  SOME_SPARE,
  type Amount,
  type Answers,
  type Findings,
  type ListName,
} from './reading';
import { columnsOf, listNamed, markOf, type Column } from './table-columns';
import { tidy } from './text/noise';
import { readText } from './text/read-text';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a header may stand, below titles and empty rows. */
const HEADER_LINES = 30;
const AMOUNTS: Record<ListName, Amount> = {
  missing: NONE,
  owned: AT_LEAST_ONE,
  duplicates: SOME_SPARE,
};

/** An empty row, a rule, or a sum at the foot. */
const NO_DATA = /^[^\p{L}\d]*$|^totale?s?:?\d*$/iu;

type Cells = (column: Column) => string;

/** Spreadsheets keep text from becoming a number or a formula as `'00` or `="00"`. */
function cellsOf(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data.map((row) =>
    row.map((cell) => tidy(cell).replace(/^=?"(.*)"$|^'(.*)$/, '$1$2')),
  );
}

function stickerOf(cell: Cells, index: CatalogIndex): Sticker | undefined {
  const number = cell('number').replace(/^(\d+)[.,]0+$/, '$1');
  const prefix = /^\d+$/.test(number) ? index.prefixes.get(nameKey(cell('team'))) : undefined;
  return (
    (prefix ? findSticker(index, prefix + number) : undefined) ??
    findSticker(index, cell('number')) ??
    findSticker(index, number)
  );
}

function countOf(cell: string): number | undefined {
  const digits = /^x? ?(\d+)(?:[.,]0{1,2})?$/i.exec(cell)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Everything that a row says of its sticker, or nothing when a cell makes no sense. */
function amountsOf(cell: Cells): Amount[] | undefined {
  const amounts: Amount[] = [];
  for (const column of ['status', 'owned', 'missing', 'total', 'duplicates'] as const) {
    const text = cell(column);
    if (text === '' || text === '-') continue;
    const [count, mark, list] = [countOf(text), markOf(text), listNamed(text)];
    if (column === 'duplicates' && (count === 0 || mark === false)) {
      if (amounts.some(({ copies }) => copies > 0)) amounts.push({ copies: 1, exact: true });
    } else if (
      count !== undefined &&
      (column === 'total' || column === 'duplicates' || (column === 'owned' && count > 1))
    ) {
      amounts.push({ copies: column === 'duplicates' ? count + 1 : count, exact: true });
    } else if (list) amounts.push(AMOUNTS[list]);
    else if (mark === undefined || column === 'total') return undefined;
    else if (column === 'duplicates') amounts.push(SOME_SPARE);
    else amounts.push(mark === (column === 'missing') ? NONE : AT_LEAST_ONE);
  }
  return amounts.some(({ copies }) => copies > MAX_COPIES) ? undefined : amounts;
}

function readRows(
  rows: string[][],
  firstLine: number,
  columns: Map<Column, number>,
  index: CatalogIndex,
): Findings {
  const counts = columns.has('total') ? 'total' : columns.has('duplicates') ? 'spares' : null;
  const findings: Findings = { format: 'table', claims: [], rest: null, counts, unread: [] };
  rows.forEach((row, at) => {
    if (NO_DATA.test(row.join(''))) return;
    const cell: Cells = (column) => row[columns.get(column) ?? -1] ?? '';
    const [sticker, amounts] = [stickerOf(cell, index), amountsOf(cell)];
    if (sticker && amounts)
      for (const amount of amounts) findings.claims.push([sticker.id, amount]);
    else {
      const text = row.filter(Boolean).join(', ');
      findings.unread.push({
        text,
        reason: sticker ? 'bad-count' : 'not-in-album',
        line: firstLine + at,
      });
    }
  });
  return findings;
}

/** A sheet with the missing in one column and the duplicates in another is two typed lists. */
function asText(
  header: string[],
  rows: string[][],
  columns: Map<Column, number>,
): string | undefined {
  const places = LIST_NAMES.flatMap((list) => columns.get(list) ?? []);
  const filled = rows.filter((row) => row.some(Boolean));
  if (places.length < 2 || filled.some((row) => row.length !== header.length)) return undefined;
  const team = (row: string[]): string => row[columns.get('team') ?? -1] ?? '';
  return places
    .flatMap((at) => [header[at], ...filled.map((row) => row[at] && `${team(row)} ${row[at]}`)])
    .join('\n');
}

/** Reads a spreadsheet, which is any text with a header row that names its columns. */
export function readTable(
  text: string,
  index: CatalogIndex,
  answers: Answers,
): Findings | undefined {
  const lines = text.split(/\r\n|[\r\n]/);
  for (const [at, line] of lines.slice(0, HEADER_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const [header = []] = line.includes(delimiter) ? cellsOf(line, delimiter) : [];
      const columns = columnsOf(header);
      const states = [...columns.keys()].filter(
        (column) => column !== 'number' && column !== 'team',
      );
      if (states.length < (columns.has('number') ? 1 : 2)) continue;
      const rows = cellsOf(lines.slice(at + 1).join('\n'), delimiter);
      if (columns.has('number')) return readRows(rows, at + 2, columns, index);
      const lists = asText(header, rows, columns);
      if (lists) return readText(lists, index, answers);
    }
  }
  return undefined;
}
