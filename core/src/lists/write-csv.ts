import Papa from 'papaparse';
import type { Catalog } from '../catalogs/catalog';
import { sparesOf, statusOf, type Collection } from '../inventory/copies';
import type { ListLanguage } from './write-text';

const WORDS = {
  en: {
    header: ['number', 'team', 'player', 'status', 'spares'],
    missing: 'missing',
    owned: 'owned',
    duplicate: 'duplicate',
  },
  es: {
    header: ['estampa', 'equipo', 'jugador', 'estado', 'repetidas'],
    missing: 'falta',
    owned: 'tengo',
    duplicate: 'repetida',
  },
};

/** Excel takes a file for UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** One row for each sticker. No cell can become a formula. */
export function writeCsv(catalog: Catalog, collection: Collection, language: ListLanguage): string {
  const words = WORDS[language];
  const rows = catalog.stickers.map(({ id, number, team, playerName }) => {
    const copies = collection.get(id) ?? 0;
    return [number, team, playerName, words[statusOf(copies)], sparesOf(copies)];
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([words.header, ...rows], { escapeFormulae: /^\s*[=+\-@']|^[\t\r]/ })}\r\n`;
}
