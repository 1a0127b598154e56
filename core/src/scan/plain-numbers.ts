import { numberKey } from '../catalogs/sticker-number';
import { distance, type Box } from './geometry';
import type { Lexicon } from './lexicon';
import { printKey, follows, liesUnder, type PhotoText, type TextLine } from './photo-text';
import { DOUBTFUL, type Clue } from './sighting';

/** How far a back's other print lies from its number, in heights of the number. */
const REACH = 5;
/** How much taller a back's number is than its small print. */
const STANDS_OUT = 1.25;
/** Around a shirt number there is a picture, which is less flat than this. */
const PAPER = 0.75;
const ALONE = /^\W*(?:N[O°º]\W*)?(\d{1,4})\W*$/i;
const SAME_UPSIDE_DOWN = /^[0689]+$/;

/** Letters as tall as the number right under them are an empty slot's label. */
function isLabelOver(line: TextLine, number: Box): boolean {
  const isAsTall = STANDS_OUT * line.box.height > number.height;
  return isAsTall && /^[A-Z]{2,4}$/.test(printKey(line.text)) && liesUnder(line.box, number);
}

/** The other writing on the same sticker as a line. */
export function printAround(box: Box, lines: TextLine[], reach: number = REACH): TextLine[] {
  return lines.filter(
    (line) =>
      /[A-Z]{4}/.test(printKey(line.text)) &&
      distance(box, line.box) > box.height / 2 &&
      distance(box, line.box) < reach * box.height,
  );
}

/**
 * Numbers without letters. Backs also print years and batch codes, and fronts a shirt number, so
 * only a number that stands alone on paper, taller than the print around it, counts.
 */
export function findPlainNumbers({ lines, surface }: PhotoText, lexicon: Lexicon): Clue[] {
  const numbers = lines.flatMap((line) => {
    const digits = ALONE.exec(line.text)?.[1];
    return digits && (line.confidence ?? 1) > 0.7 ? [{ ...line, digits }] : [];
  });
  return numbers.flatMap(({ box, digits, confidence = 0.9 }) => {
    const sticker = lexicon.plainNumbers.get(numberKey(digits));
    const inSentence = lines.some(
      (line) => follows(line.box, box) || follows(box, line.box) || isLabelOver(line, box),
    );
    const outdone = numbers.some(
      (other) =>
        other.box.height > STANDS_OUT * box.height &&
        distance(box, other.box) < REACH * other.box.height,
    );
    if (!sticker || inSentence || outdone) return [];
    const print = printAround(box, lines);
    const usual = print.length > 0 ? print : printAround(box, lines, 3 * REACH);
    const smaller = usual.filter((line) => box.height > STANDS_OUT * line.box.height);
    if (smaller.length < usual.length / 2) return [];
    const upright = print.filter((line) => Math.cos(line.box.angle - box.angle) > 0.8);
    const onPaper =
      (surface?.flatness({ ...box, width: 6 * box.height, height: 8 * box.height }) ?? 1) > PAPER;
    const isClear = onPaper && (SAME_UPSIDE_DOWN.test(digits) ? upright : print).length > 0;
    return [{ sticker, box, confidence: Math.min(confidence, isClear ? 0.95 : DOUBTFUL) }];
  });
}
