import { nameKey } from '../catalog-index';
import type { ListName } from '../reading';

export type Keyword =
  /** A weak heading is a word of ordinary talk too, such as "tengo". */
  | { kind: 'heading'; list: ListName; weak: boolean }
  | { kind: 'separator' | 'through' | 'all' | 'rest-owned' | 'filler' };

function heading(list: ListName, weak = false): Keyword {
  return { kind: 'heading', list, weak };
}

/** Spanish, English and Portuguese, a line each. */
const PHRASES: [Keyword, string][] = [
  [
    heading('missing'),
    `falta, faltan, faltante, faltantes, faltas, faltando, necesito, necesitamos, busco, buscamos, buscadas, no tengo, no las tengo, no tenemos, nola, nolas,
     missing, need, needs, needed, wanted, wants, wishlist, looking for, don't have, do not have, haven't got,
     faltam, preciso, precisamos, procuro, não tenho`,
  ],
  [heading('missing', true), 'quiero, ocupo, pendientes, want, lf, quero'],
  [
    heading('duplicates'),
    `repetida, repetidas, repetido, repetidos, repe, repes, duplicada, duplicadas, duplicado, duplicados, sobran, sobrantes, dobles, ofrezco, para cambio, para cambiar, para intercambio, para intercambiar,
     duplicate, duplicates, dupes, dups, doubles, swaps, swapsies, spare, spares, repeated, repeats, for trade, to trade, for swap, to swap,
     sobrando, sobram, ofereço, para troca, para trocar, pra troca, pra trocar`,
  ],
  [
    heading('duplicates', true),
    `cambio, cambios, intercambio, doy, disponibles, rep, reps,
     swap, trade, trades, trading, offer, offering, offers, extras, available, ft,
     troco, troca, trocas, disponíveis`,
  ],
  [
    heading('owned'),
    `ya tengo, ya las tengo, pegada, pegadas, pegados, conseguidas, obtenidas,
     owned, collected, already have,
     já tenho, colada, coladas`,
  ],
  [heading('owned', true), 'tengo, tenemos, have, haves, got, own, tenho, temos'],
  [
    { kind: 'rest-owned' },
    `tengo todas las demás, tengo todo lo demás,
     I have all the rest, everything else is owned,
     tenho todas as outras`,
  ],
  [{ kind: 'separator' }, 'y, and, e'],
  [{ kind: 'through' }, 'a, al, hasta, to, through, thru, ao, até'],
  [{ kind: 'all' }, 'todas, todos, all'],
  [
    { kind: 'filler' },
    `hola, el, la, los, las, de, del, me, nos, mi, mis, que, yo, estas, estos, son, solo, también, aún, todavía, número, números, num, no, n, nro, lista, siguientes, estampa, estampas, cromo, cromos, figurita, figuritas, figus, lámina, láminas, escudo,
     hi, hey, hello, the, of, from, i, we, my, these, are, only, just, also, still, number, numbers, list, following, sticker, stickers,
     oi, olá, o, os, as, do, da, eu, minhas, essas, só, também, ainda, seguintes, figurinha, figurinhas`,
  ],
];

/** By `nameKey`. */
export const KEYWORDS: ReadonlyMap<string, Keyword> = new Map(
  PHRASES.flatMap(([keyword, phrases]) =>
    phrases.split(',').map((phrase) => [nameKey(phrase), keyword] as const),
  ),
);

/** Team codes that are also everyday words: "las vendo por 5" names no Portuguese player. */
export const EVERYDAY_WORDS: ReadonlySet<string> = new Set(
  'por can par mar pan usa col nor net'.split(' '),
);
