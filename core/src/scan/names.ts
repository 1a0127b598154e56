import { distance as editDistance } from 'fastest-levenshtein';
import type { Sticker } from '../catalogs/catalog';
import { contains, union } from './geometry';
import type { Lexicon } from './lexicon';
import { printKey, follows, liesUnder, type TextLine } from './photo-text';
import { SURE } from './reading';
import { DOUBTFUL, type Clue } from './sighting';

/** The share of a name's letters that may be wrong before it is no longer offered. */
const MOST_WRONG = 0.36;

/** Short names are a letter away from ordinary words, and close rivals need a cleaner reading. */
function confidenceOf(length: number, edits: number, lead: number): number {
  const likeness = 1 - edits / length;
  const allowed = Math.floor((length - 4) / 3);
  const isClear = edits <= allowed && lead > (edits === 0 ? 0 : Math.max(1, edits - 1));
  if (!isClear) return DOUBTFUL * likeness;
  return SURE + (0.99 - SURE) * Math.max(0, 1 - (1 - likeness) / MOST_WRONG);
}

/** The stickers whose name is nearest to a line: several when they are equally near. */
export function namesIn(line: TextLine, lexicon: Lexicon): Clue[] {
  const text = printKey(line.text);
  if (text.replace(/\d/g, '').length < 3) return [];
  const nearest = new Map<Sticker, { edits: number; length: number }>();
  for (const { key, sticker } of lexicon.names) {
    if (Math.abs(key.length - text.length) > key.length / 2) continue;
    const edits = editDistance(text, key);
    if (edits < (nearest.get(sticker)?.edits ?? key.length * 0.7)) {
      nearest.set(sticker, { edits, length: key.length });
    }
  }
  const ranked = [...nearest].sort(([, a], [, b]) => a.edits - b.edits);
  const fewest = ranked[0]?.[1].edits ?? 0;
  const lead = (ranked[1]?.[1].edits ?? Infinity) - fewest;
  return ranked
    .filter(([, { edits, length }]) => edits === fewest && edits <= MOST_WRONG * (length - 3))
    .map(([sticker, { edits, length }]) => ({
      sticker,
      confidence: confidenceOf(length, edits, lead),
      box: line.box,
    }));
}

/** Names on one line, or broken over two. A whole name wins over a shorter one inside it. */
export function findNames(lines: TextLine[], lexicon: Lexicon): Clue[] {
  const words = lines.filter((line) => /^[A-Z]{2,}$/.test(printKey(line.text)));
  const joined = words.flatMap((line) =>
    words
      .filter((next) => follows(line.box, next.box) || liesUnder(line.box, next.box))
      .flatMap((next) =>
        namesIn({ text: line.text + next.text, box: union(line.box, next.box) }, lexicon),
      ),
  );
  const single = lines.flatMap((line) => namesIn(line, lexicon));
  const whole = joined.filter(
    (pair) =>
      pair.confidence >= SURE &&
      !single.some((one) => contains(pair.box, one.box) && one.confidence > pair.confidence),
  );
  return [...whole, ...single.filter((one) => !whole.some((pair) => contains(pair.box, one.box)))];
}
