import { fold } from '../../text/fold';
import { nameKey } from '../catalog-index';
import type { ListName } from '../reading';
import { KEYWORDS } from '../text/vocabulary';

/** A column named after a list holds marks or, for duplicates, spares. */
export type StateColumn = 'status' | 'total' | ListName;

/** Places in a header row. */
export interface Columns {
  /** Those that may hold the sticker's number, likeliest first. The rows decide between them. */
  numbers: number[];
  teams: number[];
  states: Map<StateColumn, number>;
}

/** Where a sheet has two columns of one kind, the name that comes first here is the likelier. */
const NAMES = {
  number:
    'codigo code cod clave numero number num nro no n sticker estampa figurita figurinha cromo lamina card carta item ref id',
  team: 'sigla prefix prefijo equipo team pais country seleccion selecao time seccion section secao',
  status: 'estado status estatus state situacao',
  total: 'copies copias amount cantidad cant quantity qty quantidade qtd qtde count total',
};
const LINKS = ['de', 'del', 'da', 'do', 'la', 'of'];
const NEGATIONS = ['no', 'not', 'nao', 'sin', 'sem'];

const MARKS = new Map<string, boolean>([
  ...'si sim yes y s x true verdadero verdadeiro ok 1 ✓ ✔ ✅'
    .split(' ')
    .map((mark) => [mark, true] as const),
  ...'no nao n false falso 0 ✗ ❌'.split(' ').map((mark) => [mark, false] as const),
]);

/** "Número de estampa", "sticker_code" and "dupCount" are two words each. */
function wordsOf(cell: string): string[] {
  const words = fold(cell.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace('#', ' n ')).match(
    /\p{L}+/gu,
  );
  return (words ?? []).filter((word) => !LINKS.includes(word));
}

/** The list that a cell's words name, such as "me falta", "not owned" or "Repetidas". */
export function listNamed(cell: string): ListName | undefined {
  const whole = KEYWORDS.get(nameKey(cell));
  if (whole?.kind === 'heading') return whole.list;
  if (/^(dup|duplicate|spare)count$/.test(nameKey(cell))) return 'duplicates';
  const words = wordsOf(cell);
  if (
    words.slice(0, -1).some((word) => NEGATIONS.includes(word)) &&
    !/^n[oº]\W* (de|of) /i.test(cell)
  )
    return undefined;
  const headings = words.flatMap((word) => {
    const keyword = KEYWORDS.get(word);
    return keyword?.kind === 'heading' ? [keyword] : [];
  });
  return (headings.find(({ weak }) => !weak) ?? headings[0])?.list;
}

/** Whether a cell says yes or no, if it says either. */
export function markOf(cell: string): boolean | undefined {
  return MARKS.get(nameKey(cell) || cell);
}

export function countOf(cell: string): number | undefined {
  const digits = /^x? ?(\d+)(?:[.,]0{1,2})?$/i.exec(cell)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** The columns called by one of `names`, alone or beside a word such as "sticker" or "code". */
function placesOf(keys: readonly string[], names: string): number[] {
  const beside = `(?:(?:${NAMES.number.replaceAll(' ', '|')}|total|name|owned|tengo)s?)?`;
  const places = names.split(' ').flatMap((name) => {
    const pattern = new RegExp(`^${beside}${name}s?${beside}$`);
    return keys.flatMap((key, at) => (pattern.test(key) ? [at] : []));
  });
  return [...new Set(places)];
}

export function columnsOf(header: readonly string[]): Columns {
  const names = header.map((cell) => (/\d/.test(cell) ? '' : cell));
  const keys = names.map((name) => wordsOf(name).join(''));
  const states = new Map<StateColumn, number>();
  for (const column of ['status', 'total'] as const) {
    const [at] = placesOf(keys, NAMES[column]);
    if (at !== undefined) states.set(column, at);
  }
  names.forEach((name, at) => {
    const list = states.get('total') === at ? undefined : listNamed(name);
    if (list && !states.has(list)) states.set(list, at);
  });
  const taken = [...states.values()];
  const numbers = placesOf(keys, NAMES.number).filter((at) => !taken.includes(at));
  return { numbers, teams: placesOf(keys, NAMES.team), states };
}
