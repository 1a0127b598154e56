import type { Point } from '@sticker-trade/core/zones/distance';

/** A row of a GeoNames country file, such as `MX.txt`. */
export interface Geoname extends Point {
  name: string;
  otherNames: string[];
  /** False for rivers, hills, hotels and the like, and for places where nobody lives any more. */
  inhabited: boolean;
  country: string;
  admin1: string;
  admin2: string;
  population: number;
}

export const GEONAME_COLUMNS = 19;

/** Smaller places' other names are mostly transliterations that nobody types. */
const POPULATION_FOR_OTHER_NAMES = 100_000;
const GREAT_CITY = 1_000_000;
const LATIN_NAME = /^\p{Lu}[\p{Script=Latin} .'-]+$/u;
const ABANDONED = new Set(['PPLH', 'PPLQ', 'PPLW', 'PPLCH']);

/** Airport codes are listed as names, but only a great city goes by its own, as GDL and MTY do. */
function isTyped(name: string, population: number): boolean {
  return LATIN_NAME.test(name) && (!/^[A-Z]{3}$/.test(name) || population >= GREAT_CITY);
}

export function geonameOf(cells: readonly string[]): Geoname {
  const cell = (column: number): string => cells[column]?.trim() ?? '';
  const population = Number(cell(14)) || 0;
  const known = population >= POPULATION_FOR_OTHER_NAMES || cell(8) === 'MX';
  return {
    name: cell(1),
    otherNames: (known ? cell(3).split(',') : []).filter((name) => isTyped(name, population)),
    lat: Number(cell(4) || NaN),
    lng: Number(cell(5) || NaN),
    inhabited: cell(6) === 'P' && !ABANDONED.has(cell(7)),
    country: cell(8),
    admin1: cell(10),
    admin2: cell(11),
    population,
  };
}

export const MEXICO_CITY = 'Ciudad de México';

/** Doubled rows such as "Zapopan2", and whole addresses entered as names. */
export function isJunk(name: string): boolean {
  return /\p{Ll}\d|[,\t\n]/u.test(name);
}

/** Without a note such as "[Fraccionamiento]", and the capital as its own people write it. */
export function shownName({ name, country }: Pick<Geoname, 'name' | 'country'>): string {
  return country === 'MX' && name === 'Mexico City' ? MEXICO_CITY : name.replace(/\s+\[.*/, '');
}
