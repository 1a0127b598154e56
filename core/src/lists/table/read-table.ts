import Papa from 'papaparse';
import type { CatalogIndex } from '../catalog-index';
import type { Answers, Findings } from '../reading';
import { tidy } from '../text/noise';
import { readText } from '../text/read-text';
import { codesAndCounts, grid, isGridHeader, sideBySide } from './as-text';
import { columnsOf } from './columns';
import { bestFinder, readStickerRows, type Sheet } from './sticker-rows';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a header may stand, below titles and empty rows. */
const HEADER_LINES = 30;
const LONGEST_HEADER = 2000;

/** Spreadsheets keep text from becoming a number or a formula as `'00` or `="00"`. */
function cellsOf(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data.map((row) =>
    row.map((cell) => tidy(cell).replace(/^=?"(.*)"$|^'(.*)$/, '$1$2')),
  );
}

/** Tells a header typed with spaces from a title such as "Cromos, repetidos". */
function fitsMost(header: readonly string[], rows: readonly string[][]): boolean {
  const filled = rows.filter((row) => row.some(Boolean));
  return 2 * filled.filter(({ length }) => length === header.length).length > filled.length;
}

/** Every way of taking one of the first lines for a header. */
function* sheetsIn(lines: readonly string[], index: CatalogIndex): Generator<Sheet> {
  for (const [at, line] of lines.slice(0, HEADER_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      if (line.length > LONGEST_HEADER || !line.includes(delimiter)) continue;
      const [header = []] = cellsOf(line, delimiter);
      const columns = columnsOf(header);
      const namesStates = columns.states.size >= (columns.numbers.length > 0 ? 1 : 2);
      if (!namesStates && !isGridHeader(header, index)) continue;
      const rows = cellsOf(lines.slice(at + 1).join('\n'), delimiter);
      if (line.includes(`${delimiter} `) && !fitsMost(header, rows)) continue;
      yield { header, columns, rows, firstLine: at + 2 };
    }
  }
}

/** Reads a spreadsheet, saved as text or pasted. */
export function readTable(
  text: string,
  index: CatalogIndex,
  answers: Answers,
): Findings | undefined {
  const lines = text.split(/\r\n|[\r\n]/);
  for (const sheet of sheetsIn(lines, index)) {
    const find = bestFinder(sheet, index);
    const typed = find ? undefined : (grid(sheet, index) ?? sideBySide(sheet, index));
    const titles = lines.slice(0, sheet.firstLine - 2);
    if (typed) return readText([...titles, '', typed].join('\n'), index, answers);
    if (sheet.columns.numbers.length > 0) return readStickerRows(sheet, find, answers);
  }
  const typed = codesAndCounts(lines, index);
  return typed === undefined ? undefined : readText(typed, index, answers);
}
