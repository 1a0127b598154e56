import type { Catalog, Sticker } from '../catalogs/catalog';
import { teamByCode, TEAMS } from '../catalogs/teams';
import { sparesOf, type Collection } from '../inventory/copies';
import { nameKey, partsOf } from './catalog-index';
import { KEYWORDS } from './text/vocabulary';

/** The reader knows these words, so they are kept here and not among the app's translations. */
const WORDS = {
  en: { missing: 'I need', duplicates: 'Swaps', rest: 'I have all the rest.' },
  es: { missing: 'Me faltan', duplicates: 'Repetidas', rest: 'Tengo todas las demás.' },
};
export type ListLanguage = keyof typeof WORDS;

const SHORTEST_RANGE = 3;
/** Words after which the reader takes a number for a page, a total, a price or a phone's. */
const NOISY_PREFIX =
  /^(?:PAGE?S?|PAGINAS?|PGS?|PP|TOTAL\w*|TEL\w*|CEL\w*|PHONE|CALL|WHATS\w*|WPP|WSP|ZAP)$/;

interface Entry {
  text: string;
  /** Set when it may join a range. */
  value?: number;
}

/** A number that the reader would take for something else is written whole, in quotes. */
function entryOf({ number }: Sticker, spares: number): Entry & { prefix: string } {
  const parts = partsOf(number);
  const count = spares > 1 ? ` (x${spares})` : '';
  if (number === '00') return { prefix: '', text: number + count };
  if (
    !parts ||
    parts.suffix ||
    KEYWORDS.has(nameKey(parts.prefix)) ||
    NOISY_PREFIX.test(parts.prefix)
  ) {
    return { prefix: '', text: `"${number.replace(/"/g, '""')}"${count}` };
  }
  return {
    prefix: parts.prefix,
    text: parts.value + count,
    value: count ? undefined : parts.value,
  };
}

function withRanges(entries: readonly Entry[]): string {
  const runs: Entry[][] = [];
  for (const entry of entries) {
    const run = runs.at(-1);
    const previous = run?.at(-1)?.value;
    if (run && previous !== undefined && entry.value === previous + 1) run.push(entry);
    else runs.push([entry]);
  }
  return runs
    .flatMap((run) =>
      run.length < SHORTEST_RANGE
        ? run.map(({ text }) => text)
        : `${run[0]?.text}-${run.at(-1)?.text}`,
    )
    .join(', ');
}

/** The stickers as compact lines, one for each team. */
export function stickerLines(
  stickers: readonly Sticker[],
  spares: (id: string) => number = () => 0,
  labelOf: (prefix: string) => string = (prefix) => prefix,
): string[] {
  const lines = new Map<string, Entry[]>();
  for (const sticker of stickers) {
    const entry = entryOf(sticker, spares(sticker.id));
    const line = lines.get(entry.prefix) ?? [];
    lines.set(entry.prefix, line);
    line.push(entry);
  }
  return [...lines].map(
    ([prefix, entries]) => (prefix && `${labelOf(prefix)}: `) + withRanges(entries),
  );
}

/** Chat apps draw their own flags. A browser may have none, so the app's screens go without. */
function withFlag(prefix: string): string {
  return [prefix, teamByCode(prefix)?.flag].filter(Boolean).join(' ');
}

/** For showing a list on screen, where some computers have no flag emoji. */
export function withoutFlags(text: string): string {
  return TEAMS.reduce((plain, { flag }) => plain.replaceAll(` ${flag}`, ''), text);
}

/** Missing and duplicates for a chat. With both parts, it reads back as the same collection. */
export function writeText(
  catalog: Catalog,
  collection: Collection,
  language: ListLanguage,
  parts: readonly ('missing' | 'duplicates')[] = ['missing', 'duplicates'],
): string {
  const words = WORDS[language];
  const copies = (id: string): number => collection.get(id) ?? 0;
  const sections = parts.flatMap((part) => {
    const stickers = catalog.stickers.filter(({ id }) =>
      part === 'missing' ? copies(id) === 0 : copies(id) > 1,
    );
    const lines = stickerLines(stickers, (id) => sparesOf(copies(id)), withFlag);
    return lines.length > 0 ? [[`*${words[part]}* (${stickers.length})`, ...lines].join('\n')] : [];
  });
  return [...sections, ...(parts.includes('missing') ? [words.rest] : [])].join('\n\n');
}
