import { distance } from 'fastest-levenshtein';
import { nameKey } from '../catalog-index';
import type { ListName } from '../reading';

export type Keyword =
  /** A weak heading is a word of ordinary talk too, such as "tengo". */
  | { kind: 'heading'; list: ListName | undefined; weak: boolean; opensClause?: boolean }
  | { kind: 'exchange' | 'except' }
  | { kind: 'separator' | 'through' | 'all' | 'badge' | 'rest-owned' | 'filler' | 'word' };

function heading(list: ListName | undefined, weak = false): Keyword {
  return { kind: 'heading', list, weak };
}

/** Spanish, English and Portuguese, a line each. */
const PHRASES: [Keyword, string][] = [
  [
    heading('missing'),
    `falta, faltan, me falta, me faltan, faltn, fatan, flatan, me urge, me urgen, faltante, faltantes, faltas, faltando, faltaría, faltarían, necesito, nesecito, nesesito, necesitamos, busco, buscamos, buscando, buscadas, no tengo, no la tengo, no las tengo, no tenemos, nola, nolas, me sirve, me sirven, me interesan, alguien tiene, alguien que tenga, quién tiene, por conseguir, por obtener, me puedes dar,
     missing, need, needs, needed, needing, wanted, wants, wishlist, required, still to get, to find, looking for, don't have, do not have, haven't got, not owned, not collected, anyone have, anyone got, anybody have, who has, I'm after, you can give,
     faltam, preciso, precisamos, precisando, procuro, procurando, não tenho, alguém tem, quem tem`,
  ],
  [
    heading('missing', true),
    'quiero, ocupo, ocupamos, pendiente, pendientes, compro, want, lf, iso, buying, quero',
  ],
  [
    heading('duplicates'),
    `repetida, repetidas, repetido, repetidos, repe, repes, duplicada, duplicadas, duplicado, duplicados, sobra, sobran, sobrantes, dobles, ofrezco, tengo de más, puedo dar, puedo cambiar, quiero cambiar, intercambiables, para dar, para cambio, para cambiar, para intercambio, para intercambiar, alguien necesita, quién necesita,
     duplicate, duplicates, duplicated, dupe, dupes, dups, doubles, swaps, swops, swapsies, spare, spares, repeated, repeats, for trade, to trade, for swap, to swap, can offer, I can give, want to trade, want to swap, anyone need, who needs,
     sobrando, sobram, ofereço, para troca, para trocar, pra troca, pra trocar, tenho a mais, posso dar, posso trocar, quero trocar, alguém precisa`,
  ],
  [
    heading('duplicates', true),
    `cambio, cambios, intercambio, intercambios, doy, vendo, regalo, disponibles, rep, reps,
     swap, swapping, trade, trades, trading, offer, offering, offers, selling, for sale, extra, extras, available, ft,
     troco, troca, trocas, dou, sobras, disponíveis`,
  ],
  [
    heading('owned'),
    `ya tengo, ya la tengo, ya las tengo, pegada, pegadas, pegado, pegados, conseguí, conseguida, conseguidas, obtenida, obtenidas, no me falta, no me faltan, no necesito,
     owned, collected, already have, already got, don't need, do not need, no longer need,
     já tenho, colada, coladas, não preciso, não falta, não faltam`,
  ],
  [heading('owned', true), 'tengo, tenemos, have, haves, got, gots, own, tenho, temos'],
  // These stickers may be on their way in or on their way out.
  [heading(undefined, true), 'apartadas, reservadas, en camino, reserved, pending, on hold'],
  [
    { kind: 'rest-owned' },
    `tengo todas las demás, tengo todo lo demás, las demás las tengo, las demás ya las tengo,
     I have all the rest, I have everything else, everything else is owned,
     tenho todas as outras`,
  ],
  [{ kind: 'exchange' }, 'a cambio de, in exchange for, in return for, em troca de'],
  [{ kind: 'except' }, 'menos, excepto, salvo, except, except for, apart from, exceto'],
  [{ kind: 'separator' }, 'y, and, or, e, ou'],
  [{ kind: 'through' }, 'a, al, hasta, to, through, thru, ao, até, até a'],
  [{ kind: 'all' }, 'todas, todos, all'],
  [{ kind: 'badge' }, 'escudo, badge, crest'],
  [{ kind: 'word' }, 'tengo que, tenemos que, al menos, por lo menos, tenho que, pelo menos'],
  [
    { kind: 'filler' },
    `hola, gracias, porfa, por favor, el, la, los, las, de, del, me, nos, mi, mis, que, yo, estas, estos, son, solo, también, aún, todavía, número, números, num, no, n, nro, lista, siguientes, estampa, estampas, cromo, cromos, figurita, figuritas, figus, lámina, láminas,
     hi, hey, hello, thanks, please, the, of, from, i, I've, we, my, these, are, only, just, also, still, number, numbers, list, following, sticker, stickers,
     oi, olá, obrigado, obrigada, o, os, as, do, da, eu, minhas, essas, só, também, ainda, seguintes, figurinha, figurinhas`,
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
  'por can par mar pan usa us col cor nor net'.split(' '),
);

/** Headings so long that no other word is one letter away. */
export const LONG_HEADINGS = ['faltantes', 'repetidas', 'duplicadas', 'duplicates', 'missing'];

const SHORTEST_MISSPELLING = 6;

/** The known words from which one wrong, dropped or added letter gives this one. */
export function spellingsOf(key: string, known: Iterable<string>): string[] {
  if (key.length < SHORTEST_MISSPELLING) return [];
  return [...known].filter(
    (word) =>
      word[0] === key[0] && Math.abs(word.length - key.length) <= 1 && distance(word, key) === 1,
  );
}
