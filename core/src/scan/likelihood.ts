import { ALPHABET, printKey, type Odds, type TextLine } from './photo-text';

const SIZE = ALPHABET.length;
const GAP = 0;
/** No character is ever ruled out, since readers are surer than they should be. */
const FLOOR = 0.0001;

/** What a reader reports, what may have been printed, and how readily the one passes for the other. */
const LOOK_ALIKES = [
  ['VY', 0.5],
  ['OQ 0O O0 0Q LI G6 6G 5S S5 B8 8B 2Z Z2', 0.3],
  ['DO OD D0 Q0 QO CG GC UV VU YV 1I JI TI 0D', 0.04],
  // Blur closes or opens the strokes of condensed capitals.
  ['FR PR HR NW MW NM MN HN HM FE', 0.025],
  // Many words end in these letters: a PANINI cut short must not pass for PAN 1.
  ['I1 L1 T1 A4', 0.008],
  // A blurred I is thin enough to be read as a gap.
  ['_I', 0.015],
] as const;

const MIXES = LOOK_ALIKES.flatMap(([pairs, weight]) =>
  pairs.split(' ').map((pair) => ({
    read: ALPHABET.indexOf(pair.charAt(0).replace('_', ' ')),
    printed: ALPHABET.indexOf(pair.charAt(1)),
    weight,
  })),
);

/** A word as indices into `ALPHABET`, with a gap before, between and after its characters. */
export type Spelling = Uint8Array;

export function spell(word: string): Spelling {
  const spelling = new Uint8Array(2 * word.length + 1);
  for (let at = 0; at < word.length; at++) spelling[2 * at + 1] = ALPHABET.indexOf(word.charAt(at));
  return spelling;
}

/** The odds of a reader that is certain of its text. */
export function oddsOfText(text: string): Odds {
  const steps = spell(printKey(text));
  const odds = new Float32Array(steps.length * SIZE);
  steps.forEach((character, step) => (odds[step * SIZE + character] = 1));
  return odds;
}

function allowForLookAlikes(odds: Odds): Odds {
  const mixed = odds.map((chance) => chance + FLOOR);
  for (let step = 0; step < odds.length; step += SIZE) {
    for (const { read, printed, weight } of MIXES) {
      mixed[step + printed] = (mixed[step + printed] ?? 0) + weight * (odds[step + read] ?? 0);
    }
  }
  return mixed;
}

/** The probability of the word, summed over every way of laying it along the steps (CTC). */
function chanceOf(spelling: Spelling, odds: Odds): number {
  const reach = new Float64Array(spelling.length);
  reach[0] = 1;
  for (let step = 0; step < odds.length; step += SIZE) {
    for (let at = spelling.length - 1; at >= 0; at--) {
      const character = spelling[at] ?? GAP;
      let ways = reach[at] ?? 0;
      if (at > 0) ways += reach[at - 1] ?? 0;
      if (at > 1 && character !== spelling[at - 2]) ways += reach[at - 2] ?? 0;
      reach[at] = ways * (odds[step + character] ?? 0);
    }
  }
  return (reach[spelling.length - 1] ?? 0) + (reach[spelling.length - 2] ?? 0);
}

export interface Word<Value> {
  spelling: Spelling;
  value: Value;
  /** Under 1 for a word that stray print spells easily. */
  weight?: number;
}

export interface Guess<Value> {
  value: Value;
  confidence: number;
}

/** The weight of "none of these", against 1 for a word that was read without any doubt. */
const NONE = 0.012;

/**
 * The word that best explains a line. Its confidence is its share among all the words and "none
 * of these", over every reading of the line, so readings that disagree cancel out.
 */
export function bestWord<Value>(line: TextLine, words: Word<Value>[]): Guess<Value> | undefined {
  const readings = (line.odds ?? [oddsOfText(line.text)]).map(allowForLookAlikes);
  let total = NONE * readings.length;
  let best: Guess<Value> | undefined;
  for (const { spelling, value, weight = 1 } of words) {
    const chance = weight * readings.reduce((sum, odds) => sum + chanceOf(spelling, odds), 0);
    total += chance;
    if (!best || chance > best.confidence) best = { value, confidence: chance };
  }
  return best && { value: best.value, confidence: best.confidence / total };
}
