import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import {
  findHeader,
  readChecklist,
  ROWS_ABOVE_HEADER,
  type Checklist,
} from '@sticker-trade/core/catalogs/checklist';
import type { ColumnNames } from '@sticker-trade/core/catalogs/checklist-columns';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { OperatorError } from '../../platform/operator-error';
import { checkFile, textOf } from '../../platform/operator-file';

type Table = string[][];

export interface FileOptions {
  columns?: ColumnNames;
  sheet?: string;
}

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_UNPACKED_BYTES = 5 * SIZE_LIMITS.importBytes;

/** The separator is the one under which the header names the most columns. */
function parseText(bytes: Buffer, names: ColumnNames): Table {
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  const [best] = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_ABOVE_HEADER });
    const width = data.reduce((cells, row) => cells + row.length, 0);
    return { delimiter, width, named: findHeader(data, names)?.columns.size ?? 0 };
  }).sort((a, b) => b.named - a.named || b.width - a.width);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: best?.delimiter });
  if (errors[0]) {
    throw new OperatorError(`Row ${(errors[0].row ?? 0) + 1}: a quotation mark is not closed.`);
  }
  return data;
}

async function readSheets(bytes: Buffer): Promise<{ sheet: string; data: Table }[]> {
  let unpacked = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((unpacked += originalSize), false) });
  if (unpacked > MAX_UNPACKED_BYTES) throw new Error('it unpacks to far more than a checklist');
  const { default: readWorkbook } = await import('read-excel-file/node');
  const text = (cell: unknown): string =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
  const sheets = await readWorkbook(bytes);
  return sheets.map(({ sheet, data }) => ({ sheet, data: data.map((row) => row.map(text)) }));
}

async function parseWorkbook(bytes: Buffer, { columns = {}, sheet }: FileOptions): Promise<Table> {
  const sheets = await readSheets(bytes).catch((error: Error) => {
    throw new OperatorError(
      `The file is not a readable xlsx (${error.message}). Save it as "CSV UTF-8".`,
    );
  });
  const fitting = sheets.filter((s) => (sheet ? s.sheet === sheet : findHeader(s.data, columns)));
  if (fitting.length > 1 || (sheet && fitting.length === 0)) {
    const names = sheets.map((s) => JSON.stringify(s.sheet)).join(', ');
    throw new OperatorError(`Choose a sheet with --sheet. The workbook has ${names}.`);
  }
  return (fitting[0] ?? sheets[0])?.data ?? [];
}

function refuseHeaders(table: Table, wanted: string): never {
  const [widest = []] = table
    .slice(0, ROWS_ABOVE_HEADER)
    .map((cells) => cells.map((cell) => cell.trim().slice(0, 40)).filter(Boolean))
    .sort((a, b) => b.length - a.length);
  if (widest.length === 0) throw new OperatorError('The file is empty.');
  throw new OperatorError(
    `No column is called ${wanted}. The file's headers are: ${widest.slice(0, 50).join(', ')}. ` +
      'Say which is which, as in --columns number=id,playerName=name',
  );
}

/** Reads CSV, TSV or xlsx, told apart by content. */
export async function readChecklistFile(file: string, options: FileOptions): Promise<Checklist> {
  await checkFile(file, SIZE_LIMITS.importBytes);
  const bytes = await readFile(file);
  const { columns = {} } = options;
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const table = isZip ? await parseWorkbook(bytes, options) : parseText(bytes, columns);
  const header =
    findHeader(table, columns) ?? refuseHeaders(table, `"${columns.number ?? 'number'}"`);
  const found = new Set<string>(header.columns.keys());
  for (const [column, name] of Object.entries(columns)) {
    if (!found.has(column)) refuseHeaders(table, `"${name}"`);
  }
  return readChecklist(table, header);
}
