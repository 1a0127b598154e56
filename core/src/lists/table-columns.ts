import { nameKey } from './catalog-index';
import type { ListName } from './reading';
import { KEYWORDS } from './text/vocabulary';

/** A column named after a list holds marks or, for duplicates, spares. */
export type Column = 'number' | 'team' | 'status' | 'total' | ListName;

/** Where a sheet has two columns of one kind, the name that comes first here wins. */
const NAMES: [Column, string][] = [
  [
    'number',
    'codigo code cod stickercode numero number stickernumber num nro no n sticker estampa figurita figurinha cromo lamina stickerid id',
  ],
  [
    'team',
    'sigla teamcode sectioncode equipo team pais country seleccion selecao time seccion section secao',
  ],
  ['status', 'estado status estatus state situacao'],
  ['total', 'copies copias amount cantidad cant quantity qty quantidade qtd qtde count total'],
  ['duplicates', 'dupcount duplicatecount sparecount'],
];

const MARKS = new Map<string, boolean>([
  ...'si sim yes y s x true verdadero verdadeiro ok 1 ✓ ✔ ✅'
    .split(' ')
    .map((mark) => [mark, true] as const),
  ...'no nao n false falso 0 ✗ ❌'.split(' ').map((mark) => [mark, false] as const),
]);

/** The list that a cell's words name, such as "me falta" or "Repetidas". */
export function listNamed(cell: string): ListName | undefined {
  const headings = [cell, ...cell.split(/[\s_]+/)].flatMap((words) => {
    const keyword = KEYWORDS.get(nameKey(words));
    return keyword?.kind === 'heading' ? [keyword] : [];
  });
  return (headings.find(({ weak }) => !weak) ?? headings[0])?.list;
}

/** Whether a cell says yes or no, if it says either. */
export function markOf(cell: string): boolean | undefined {
  return MARKS.get(nameKey(cell) || cell);
}

/** Each kind of column's place in a header row. */
export function columnsOf(header: readonly string[]): Map<Column, number> {
  const keys = header.map((cell) => (cell === '#' ? 'n' : nameKey(cell)));
  const columns = new Map<Column, number>();
  for (const [column, names] of NAMES) {
    const name = names.split(' ').find((candidate) => keys.includes(candidate));
    if (name) columns.set(column, keys.indexOf(name));
  }
  header.forEach((cell, at) => {
    const list = /\d/.test(cell) ? undefined : listNamed(cell);
    if (list && !columns.has(list)) columns.set(list, at);
  });
  return columns;
}
