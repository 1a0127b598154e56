import { cleanCell } from '@sticker-trade/core/catalogs/checklist';
import { fold } from '@sticker-trade/core/text/fold';
import { countryName } from '@sticker-trade/core/zones/areas';
import { NEIGHBOURHOOD_POPULATION, type Place } from '@sticker-trade/core/zones/entry';
import { readAreas } from './gazetteer';
import { GEONAME_COLUMNS, geonameOf, isJunk, shownName } from './geonames';

/** How one kind of file is read. */
export interface ZoneFormat {
  delimiter: string;
  /** GeoNames quotes nothing, and its names may hold quotation marks. */
  quoted: boolean;
  /** Whether its points are good enough to correct an approximate zone. */
  corrects: boolean;
  /** Lines of title and header. */
  linesToSkip: number;
  /** A place, the cause of a fault, or undefined for a row that is no place to live. */
  read: (cells: string[]) => Place | string | undefined;
}

const POSTAL_COLUMNS = 12;
const POSTAL_POPULATION = 2000;
const HEADERS = [
  /^(label|name|zone|nombre|zona|etiqueta|colonia)$/,
  /^(lat|latitude|latitud)$/,
  /^(lng|lon|long|longitude|longitud)$/,
];

function labelOf(
  name: string,
  county: string | undefined,
  state: string | undefined,
  country: string,
): string {
  const parts = [name, county === name ? '' : county, state];
  return [...parts.map((part) => part?.replaceAll(',', '')), countryName(country)]
    .filter(Boolean)
    .join(', ');
}

function degrees(cell = ''): number {
  const text = cell.trim().replace('−', '-').replace(',', '.').replace(/°$/, '');
  return /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
}

const isCountry = (code = ''): boolean => /^[A-Z]{2}$/.test(code);
const GEONAMES = { delimiter: '\t', quoted: false, linesToSkip: 0 };

async function countryFile(): Promise<ZoneFormat> {
  const areas = await readAreas();
  const read = (cells: string[]): Place | string | undefined => {
    if (cells.length < GEONAME_COLUMNS)
      return `it has ${cells.length} of ${GEONAME_COLUMNS} columns`;
    const { name, country, admin1, admin2, inhabited, ...facts } = geonameOf(cells);
    if (!inhabited || isJunk(name) || !isCountry(country)) return undefined;
    const state = `${country}.${admin1}`;
    const label = labelOf(
      shownName({ name, country }),
      areas[`${state}.${admin2}`],
      areas[state],
      country,
    );
    return { ...facts, label, approximate: false };
  };
  return { ...GEONAMES, corrects: true, read };
}

/** GeoNames estimates many of these points, so they count as approximate and correct nothing. */
function readPostal(cells: string[]): Place | string | undefined {
  const [country = '', code = '', name = '', state, , county, , , , lat, lng] = cells;
  if (lng === undefined || !isCountry(country)) return 'it is not a row of a postal-code file';
  if (lat === '' && lng === '') return undefined;
  const point = { lat: degrees(lat), lng: degrees(lng), approximate: true };
  const label = labelOf(name, county, state, country);
  return { ...point, label, population: POSTAL_POPULATION, otherNames: [code] };
}

/** An operator's own zones count as approximate, so that importing them again can correct them. */
function ownFile(
  delimiter: string,
  linesToSkip: number,
  columns: number[],
  width: number,
): ZoneFormat {
  const read = (cells: string[]): Place | string | undefined => {
    if (cells.slice(width).some((cell) => cell.trim())) {
      return 'it has more cells than the header: put a label that holds commas in quotes';
    }
    const [label = '', lat, lng] = columns.map((at) => cleanCell(cells[at] ?? ''));
    if (HEADERS[1]?.test(fold(lat ?? ''))) return undefined;
    const point = { lat: degrees(lat), lng: degrees(lng), approximate: true };
    return { ...point, label: label.replace(/ ?, ?/g, ', '), population: NEIGHBOURHOOD_POPULATION };
  };
  return { delimiter, quoted: true, corrects: true, linesToSkip, read };
}

/** Tells the kind of file from its first lines. */
export async function formatOf(lines: readonly string[]): Promise<ZoneFormat | undefined> {
  const first = lines.find((line) => line.trim()) ?? '';
  const tabbed = first.split('\t');
  if (tabbed.length === GEONAME_COLUMNS && /^\d+$/.test(tabbed[0] ?? '')) return countryFile();
  if (tabbed.length === POSTAL_COLUMNS && isCountry(tabbed[0])) {
    return { ...GEONAMES, corrects: false, read: readPostal };
  }
  for (const [index, line] of lines.entries()) {
    for (const delimiter of [',', ';', '\t', '|']) {
      const cells = line.split(delimiter).map((cell) => fold(cell).replace(/[^a-z]/g, ''));
      const columns = HEADERS.map((header) => cells.findIndex((cell) => header.test(cell)));
      if (!columns.includes(-1)) return ownFile(delimiter, index + 1, columns, cells.length);
    }
  }
  const headless = /([,;\t])-?\d+\.\d+\1-?\d+\.\d+\s*$/.exec(first)?.[1];
  return headless === undefined ? undefined : ownFile(headless, 0, [0, 1, 2], 3);
}
