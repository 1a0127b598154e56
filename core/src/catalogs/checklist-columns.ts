import { fold } from '../text/fold';

/** In the order in which `catalog export` prints them. */
export const CHECKLIST_COLUMNS = [
  'number',
  'playerName',
  'team',
  'sectionCode',
  'sectionName',
  'foil',
  'page',
  'row',
  'column',
  'span',
] as const;
export type ChecklistColumn = (typeof CHECKLIST_COLUMNS)[number];

/** The operator's own header for some columns. */
export type ColumnNames = Partial<Record<ChecklistColumn, string>>;

/** Headers that checklists use, likeliest first. An item's name also covers badges and photos. */
const HEADERS: Record<ChecklistColumn, string> = {
  number: 'number stickernumber stickercode code codigo numero sticker estampa cromo id no num n #',
  playerName: 'itemname playername player jugador jogador name nombre nome description descripcion',
  team: 'team teamname equipo seleccion selecao country pais',
  sectionCode: 'sectioncode codigoseccion',
  sectionName: 'sectionname section seccion',
  foil: 'foil isfoil shiny brillante isspecial especial',
  page: 'page pagenumber pagina',
  row: 'row fila',
  column: 'column columna',
  span: 'span',
};

function headerKey(header: string): string {
  return fold(header).replace(/[^\p{L}\p{N}#]/gu, '');
}

/** Which cell of a row holds each column, if this row is the header. */
export function columnsIn(
  cells: readonly string[],
  names: ColumnNames,
): Map<ChecklistColumn, number> {
  const keys = cells.map(headerKey);
  const taken = new Set(Object.values(names).map(headerKey));
  const found = new Map<ChecklistColumn, number>();
  for (const column of CHECKLIST_COLUMNS) {
    const own = names[column];
    const usual = HEADERS[column].split(' ').filter((key) => !taken.has(key));
    const key = (own === undefined ? usual : [headerKey(own)]).find((k) => keys.includes(k));
    if (key !== undefined) found.set(column, keys.indexOf(key));
  }
  return found;
}

/** A header that stands twice, which leaves it open which of the two is meant. */
export function repeatedHeader(
  cells: readonly string[],
  used: Iterable<number>,
): string | undefined {
  const keys = cells.map(headerKey);
  const at = [...used].find((index) => keys.lastIndexOf(keys[index] ?? '') !== index);
  return at === undefined ? undefined : cells[at];
}
