/** Reads a checklist from the rows of a spreadsheet, and writes one that reads back the same. */
import Papa from 'papaparse';
import { SIZE_LIMITS } from '../limits/limits';
import { fold } from '../text/fold';
import type { Catalog, Sticker } from './catalog';
import {
  CHECKLIST_COLUMNS,
  columnsIn,
  repeatedHeader,
  type ChecklistColumn,
  type ColumnNames,
} from './checklist-columns';
import { numberKey } from './sticker-number';

/** What one row says. A column that the file lacks, or leaves wholly empty, is absent. */
export interface ChecklistRow extends Partial<
  Pick<Sticker, Exclude<ChecklistColumn, 'sectionName'>>
> {
  /** As the spreadsheet numbers it. */
  line: number;
  number: string;
  sectionName?: string;
}

export interface Checklist {
  rows: ChecklistRow[];
  /** Each names its row and cause. With any, nothing may be imported. */
  faults: string[];
  ignoredHeaders: string[];
}

export interface Header {
  index: number;
  columns: Map<ChecklistColumn, number>;
}

export const ROWS_ABOVE_HEADER = 30;
const MAX_LENGTH = { number: 20, text: 120 };
const MAX_SLOT = { page: 2000, row: 20, column: 20, span: 20 };
const YES = /^(true|yes|y|1|x|si|s|sim|verdadero|verdadeiro|foil|✓|✔)$/;
const NO = /^(false|no|n|0|nao|falso|-|)$/;
/** Guarded cells gain one apostrophe, also those that began with apostrophes of their own. */
const FORMULA = /^'*[=+\-@]/;
const GARBLED = /\uFFFD|[ÃÂ][\u0080-\u00BF]|Ã[‰“‘š]|â€/;
const DATE = /^(\d{1,2}[-/ ]mar\.?([-/ ]\d+)?|\d+[-/]\d+[-/]\d+.*)$/i;

export function cleanCell(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\u200B\uFEFF\u00AD]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** Of the first rows, the one that names the most columns, the number among them. */
export function findHeader(table: readonly string[][], names: ColumnNames): Header | undefined {
  return table
    .slice(0, ROWS_ABOVE_HEADER)
    .map((cells, index) => ({ index, columns: columnsIn(cells, names) }))
    .filter(({ columns }) => columns.has('number'))
    .sort((a, b) => b.columns.size - a.columns.size)[0];
}

type Cell = { value: string | number | boolean | undefined } | { fault: string };

function readNumber(text: string): Cell {
  if (text === '') return { fault: 'is empty' };
  if (DATE.test(text)) return { fault: 'became a date: format the column as text, and retype it' };
  if (text.length > MAX_LENGTH.number || !/[\p{L}\p{N}]/u.test(text) || /[,;]/.test(text)) {
    return { fault: 'is not a sticker number' };
  }
  return { value: text.replace(/^#\s*|(?<=^\d+)\.0+$/g, '') };
}

function readCell(column: ChecklistColumn, text: string): Cell {
  if (GARBLED.test(text) || /\p{Cc}/u.test(text)) {
    return { fault: 'is garbled: retype it, and save the file as "CSV UTF-8"' };
  }
  if (/^#(N\/A|REF!|NAME\?|VALUE!)$/.test(text)) return { fault: "is a formula's error" };
  if (column === 'number') return readNumber(text);
  if (column === 'foil') {
    if (YES.test(fold(text))) return { value: true };
    return NO.test(fold(text)) ? { value: false } : { fault: 'must be true or false' };
  }
  if (column === 'page' || column === 'row' || column === 'column' || column === 'span') {
    if (text === '') return { value: undefined };
    const value = Number(/^(\d+)([.,]0{1,2})?$/.exec(text)?.[1]);
    const fits = value >= 1 && value <= MAX_SLOT[column];
    return fits ? { value } : { fault: `must be a whole number from 1 to ${MAX_SLOT[column]}` };
  }
  const fits = text.length <= MAX_LENGTH.text;
  return fits ? { value: text } : { fault: `is longer than ${MAX_LENGTH.text} characters` };
}

export function readChecklist(table: readonly string[][], header: Header): Checklist {
  const headers = table[header.index]?.map(cleanCell) ?? [];
  const numberAt = header.columns.get('number') ?? 0;
  const body = table
    .map((cells, index) => ({ line: index + 1, cells }))
    .filter(({ line, cells }) => line > header.index + 1 && cells.some((cell) => cleanCell(cell)))
    .map(({ line, cells }) => ({ line, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells[numberAt] !== headers[numberAt])
    .filter(({ cells }) => !/^total\b/i.test(cells[numberAt] ?? ''));
  const used = [...header.columns.values()];
  const ignoredHeaders = headers.filter((name, at) => name !== '' && !used.includes(at));
  const refused = (fault: string): Checklist => ({ rows: [], faults: [fault], ignoredHeaders });

  const twice = repeatedHeader(headers, used);
  if (twice) return refused(`Row ${header.index + 1}: two columns are called "${twice}".`);
  if (body.length === 0) return refused('The file has a header but no stickers.');
  if (body.length > SIZE_LIMITS.catalogStickers) {
    return refused(
      `The file has ${body.length} stickers, and a catalog holds ${SIZE_LIMITS.catalogStickers} at most.`,
    );
  }

  const columns = [...header.columns].filter(
    ([column, at]) => column === 'number' || body.some(({ cells }) => cells[at]),
  );
  const faults: string[] = [];
  const lines = new Map<string, number>();
  const rows = body.map(({ line, cells }) => {
    const row: ChecklistRow = { line, number: '' };
    if (cells.slice(headers.length).some(Boolean)) {
      faults.push(
        `Row ${line}: it has more cells than the header. Put names that hold a separator in quotes.`,
      );
    }
    for (const [column, at] of columns) {
      const text = cells[at] ?? '';
      const cell = readCell(column, text);
      if ('fault' in cell)
        faults.push(`Row ${line}: ${column} ${JSON.stringify(text.slice(0, 40))} ${cell.fault}.`);
      else if (cell.value !== undefined) Object.assign(row, { [column]: cell.value });
    }
    const first = lines.get(numberKey(row.number));
    if (first !== undefined) faults.push(`Row ${line}: ${row.number} is already in row ${first}.`);
    else if (row.number) lines.set(numberKey(row.number), line);
    return row;
  });
  return { rows, faults, ignoredHeaders };
}

/** A cell that a spreadsheet would run as a formula gains an apostrophe, which reading drops. */
export function writeChecklist({ stickers, sections }: Catalog): string {
  const names = new Map(sections.map(({ code, name }) => [code, code && name]));
  const rows = stickers.map((sticker) => {
    const row = { ...sticker, sectionName: names.get(sticker.sectionCode) ?? '' };
    return CHECKLIST_COLUMNS.map((column) => String(row[column]).trim());
  });
  const options = { escapeFormulae: FORMULA, newline: '\n' };
  return `${Papa.unparse([[...CHECKLIST_COLUMNS], ...rows], options)}\n`;
}
