import type { Catalog, Sticker } from '../catalogs/catalog';
import { numberKey } from '../catalogs/sticker-number';
import { teamByCode } from '../catalogs/teams';
import { fold } from '../text/fold';

/** A catalog, arranged for finding stickers by the ways in which people write them. */
export interface CatalogIndex {
  catalog: Catalog;
  byKey: ReadonlyMap<string, Sticker>;
  /** The letters before the digits, by every `nameKey` that stands for them. */
  prefixes: ReadonlyMap<string, string>;
  /** Each prefix's stickers by rising number, without those that end in letters. */
  runs: ReadonlyMap<string, readonly Sticker[]>;
  /** The letters after the digits, as in `14BIS`. */
  suffixes: ReadonlySet<string>;
  /** Whether numbers stand alone, as opposed to needing a team. */
  plain: boolean;
  highest: number;
}

/** Codes and spellings that people use in place of the printed code. */
const NEAR_CODES: Record<string, string> = {
  ALG: 'dza agl',
  BIH: 'bos bosniaherzegovina',
  CIV: 'cdm costamarfil marfil marfim ivory',
  COD: 'rdc drc cgo',
  CPV: 'cab cve cverde',
  CRO: 'hrv',
  CUW: 'cur',
  CZE: 'tch checa tcheca czech czechrep',
  ECU: 'equ',
  EGY: 'egi',
  ENG: 'ing',
  ESP: 'spa',
  FWC: 'fw fcw wc fifa especiales especiais specials intro introduccion introducao historia history',
  GER: 'ale deu',
  HAI: 'hti',
  IRQ: 'irk',
  JPN: 'jap',
  KOR: 'cor coreasur surcorea skorea korearep',
  KSA: 'sau kas ara saudi',
  MAR: 'mor',
  MEX: 'mx mejico',
  NED: 'hol nld net pbajos',
  NZL: 'nz nze zelanda zelandia zealand nuevazelandia nvazelanda',
  PAR: 'pry',
  POR: 'prt',
  RSA: 'zaf saf sud safrica africa',
  SCO: 'esc',
  SUI: 'swi swiss',
  SWE: 'sue',
  URU: 'ury',
  USA: 'us',
  CC: 'coca cocacola coke',
};

/** The form in which names and words compare: letters alone, without case or accents. */
export function nameKey(name: string): string {
  return fold(name).replace(/\P{L}/gu, '');
}

export interface NumberParts {
  prefix: string;
  value: number;
  suffix: string;
}

/** `MEX 14b` is `MEX`, 14 and `B`. A number of any other shape has no parts. */
export function partsOf(number: string): NumberParts | undefined {
  const [, prefix = '', digits, suffix = ''] =
    /^([A-Z]*)(\d{1,6})([A-Z]*)$/.exec(numberKey(number)) ?? [];
  return digits === undefined ? undefined : { prefix, value: Number(digits), suffix };
}

function namesOf(prefix: string): string[] {
  const team = teamByCode(prefix);
  const names = team ? [...Object.values(team.names), ...team.otherNames] : [];
  return [...names, ...(NEAR_CODES[prefix]?.split(' ') ?? [])];
}

function build(catalog: Catalog): CatalogIndex {
  const sectionNames = new Map(catalog.sections.map(({ code, name }) => [code, name]));
  const numbered = catalog.stickers
    .flatMap((sticker) => {
      const parts = partsOf(sticker.number);
      return parts && numberKey(sticker.number) !== '00' ? [{ sticker, ...parts }] : [];
    })
    .sort((a, b) => a.value - b.value);

  const runs = new Map<string, Sticker[]>();
  const meanings = new Map<string, Set<string>>();
  for (const { sticker, prefix, suffix } of numbered) {
    const run = runs.get(prefix) ?? [];
    runs.set(prefix, run);
    if (!suffix) run.push(sticker);
    for (const name of [sticker.team, sectionNames.get(sticker.sectionCode) ?? '']) {
      meanings.set(name, (meanings.get(name) ?? new Set<string>()).add(prefix));
    }
  }

  // Later entries win: a printed code outranks any name. A name that spans prefixes means none.
  const prefixes = new Map<string, string>();
  for (const [name, [prefix = '', ...others]] of meanings) {
    if (others.length === 0 && !/\d/.test(name)) prefixes.set(nameKey(name), prefix);
  }
  for (const prefix of runs.keys()) {
    for (const name of namesOf(prefix)) prefixes.set(nameKey(name), prefix);
  }
  for (const prefix of runs.keys()) prefixes.set(nameKey(prefix), prefix);
  prefixes.delete('');

  return {
    catalog,
    byKey: new Map(catalog.stickers.map((sticker) => [numberKey(sticker.number), sticker])),
    prefixes,
    runs,
    suffixes: new Set(numbered.map(({ suffix }) => suffix).filter(Boolean)),
    plain: runs.has(''),
    highest: numbered.at(-1)?.value ?? 0,
  };
}

const built = new WeakMap<Catalog, CatalogIndex>();

export function indexOf(catalog: Catalog): CatalogIndex {
  const index = built.get(catalog) ?? build(catalog);
  built.set(catalog, index);
  return index;
}

/** `00` belongs to no team. Other apps call it `FWC 0`, and spreadsheets shorten it to `0`. */
export function findSticker(index: CatalogIndex, number: string): Sticker | undefined {
  const key = numberKey(number);
  return index.byKey.get(key) ?? (/^(FWC)?0$/.test(key) ? index.byKey.get('00') : undefined);
}
