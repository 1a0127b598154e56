/** Sheets that are typed lists laid out in cells. Each gives nothing for a sheet of another shape. */
import { teamByCode } from '../../catalogs/teams';
import { findSticker, nameKey, partsOf, type CatalogIndex } from '../catalog-index';
import { LIST_NAMES } from '../reading';
import { countOf, listNamed, markOf } from './columns';
import type { Sheet } from './sticker-rows';

const NARROWEST_GRID = 10;
const CODE_AND_COUNT = /^(\p{L}{1,5}[ -]*\d{1,4}|\d{1,4}(?=\t\d$))([,;\t])(\d{1,2})$/u;

function teamIn(cells: readonly string[], index: CatalogIndex): string | undefined {
  return cells.find((cell) => !/\d/.test(cell) && index.prefixes.has(nameKey(cell)));
}

/** The missing in one column and the duplicates in another. */
export function sideBySide(
  { header, columns, rows }: Sheet,
  index: CatalogIndex,
): string | undefined {
  const places = LIST_NAMES.flatMap((list) => columns.states.get(list) ?? []);
  const filled = rows.filter((row) => row.some(Boolean));
  const widest = filled.reduce((most, row) => Math.max(most, row.length), 0);
  const hasHeadings = filled.some((row) => row.length === 1 && listNamed(row.join('')));
  if (places.length < 2 || widest !== header.length || hasHeadings) return undefined;
  const team = (row: string[]): string => teamIn(row, index) ?? row[columns.teams[0] ?? -1] ?? '';
  return places
    .flatMap((at) => [header[at], ...filled.map((row) => row[at] && `${team(row)} ${row[at]}`)])
    .join('\n');
}

/** A header such as "Equipo,1,2,3…", as opposed to a team's line that lists as many numbers. */
export function isGridHeader(header: readonly string[], index: CatalogIndex): boolean {
  const first = header.indexOf('1');
  const titles = header.slice(0, first);
  if (index.plain || first < 1 || /\d/.test(titles.join('')) || teamIn(titles, index)) return false;
  return numberedPlaces(header).length >= NARROWEST_GRID;
}

function numberedPlaces(header: readonly string[]): number[] {
  const first = header.indexOf('1');
  return [...header.keys()].filter((at) => at >= first && header[at] === String(at - first + 1));
}

/**
 * A row for each team and a column for each number. A cell holds a count, or else any mark or that
 * number. Which list they make is for a title above them to say, or for the user.
 */
export function grid({ header, rows }: Sheet, index: CatalogIndex): string | undefined {
  if (!isGridHeader(header, index)) return undefined;
  const places = numberedPlaces(header);
  const filledIn = (row: string[]): number[] => places.filter((at) => row[at] && row[at] !== '-');
  const holdsNumbers = rows.every((row) => filledIn(row).every((at) => row[at] === header[at]));
  const lines = rows.map((row) => {
    const titles = row.slice(0, places[0]);
    const entries = filledIn(row).map((at) => {
      const cell = row[at] ?? '';
      const count = markOf(cell) === false ? 0 : countOf(cell);
      return holdsNumbers || count === undefined ? header[at] : `${header[at]} x${count}`;
    });
    return `${teamIn(titles, index) ?? titles.join(' ')}: ${entries.join(', ')}`;
  });
  return lines.join('\n');
}

/** Rows such as "MEX1,2" with no header. Typed, that is two stickers, but then no team has two lines. */
export function codesAndCounts(lines: readonly string[], index: CatalogIndex): string | undefined {
  const rows = lines
    .filter((line) => /\d/.test(line))
    .map((line) => CODE_AND_COUNT.exec(line.trim()));
  const codes = rows.flatMap((row) => (row?.[1] && findSticker(index, row[1]) ? [row[1]] : []));
  const teams = codes.flatMap((code) => teamByCode(partsOf(code)?.prefix ?? '') ?? []);
  const isSheet = new Set(teams).size < teams.length || rows.every((row) => row?.[2] === '\t');
  if (!isSheet || codes.length === 0 || rows.includes(null)) return undefined;
  if (lines.some((line) => listNamed(line) === 'missing')) return undefined;
  return lines.map((line) => line.trim().replace(CODE_AND_COUNT, '$1 ($3)')).join('\n');
}
