import { codeOf, prefixOf, tailOf } from '@sticker-trade/core/scan/codes';
import { boxFrom, distance, turned, type Box } from '@sticker-trade/core/scan/geometry';
import type { Lexicon } from '@sticker-trade/core/scan/lexicon';
import { namesIn } from '@sticker-trade/core/scan/names';
import { printKey } from '@sticker-trade/core/scan/photo-text';
import { SURE } from '@sticker-trade/core/scan/reading';
import type { LineReader, ReadLine } from './read-line';

/** A line read this surely was the right way up. */
export const LEGIBLE = 0.9;
/** A box shorter than this for its height holds a digit or two. */
const STUBBY = 1.7;
const SECOND_LOOKS = [
  { room: 0.5, taller: 1.15, stretch: 1.5 },
  { room: 0.2, taller: 1.45, stretch: 1.2 },
  { room: 0.2, taller: 1.15, stretch: 1.2, inverted: true },
];

/** Whether a line is clear enough to show which way the print around it runs. */
export function isGuide(line: ReadLine): boolean {
  return line.confidence >= LEGIBLE && printKey(line.text).length >= 3;
}

/** The ways in which a box may read, the way of the nearest legible line first. */
function directionsOf(box: Box, known: ReadLine[]): Box[] {
  const guide = known
    .filter(isGuide)
    .sort((a, b) => distance(a.box, box) - distance(b.box, box))[0];
  const angle = guide?.box.angle ?? 0;
  const isStubby = box.width < STUBBY * box.height;
  const ways = (isStubby ? [0, 1, 2, 3] : [0, 2])
    .map((quarters) => turned(box, quarters))
    .sort((a, b) => Math.cos(b.angle - angle) - Math.cos(a.angle - angle));
  if (!isStubby) return ways;
  // A digit or two have no axis of their own to speak of.
  const side = Math.max(box.width, box.height);
  const beside = { ...box, width: side, height: ways[0]?.height ?? side, angle };
  return guide ? [beside] : [beside, ...ways.slice(1)];
}

function worth(line: ReadLine, lexicon: Lexicon): number {
  const clue = codeOf(line, lexicon) ?? namesIn(line, lexicon)[0];
  return line.confidence + (clue?.confidence ?? 0);
}

async function readUpright(
  read: LineReader,
  ways: Box[],
  lexicon: Lexicon,
): Promise<ReadLine | undefined> {
  let best: { line: ReadLine; worth: number } | undefined;
  for (const way of ways) {
    const line = await read(way);
    const next = { line, worth: worth(line, lexicon) };
    if (!best || next.worth > best.worth) best = next;
    const isLong = printKey(line.text).length > lexicon.longestCode + 2;
    if (next.worth > 1 + SURE || line.confidence >= (isLong ? LEGIBLE : 0.97)) break;
  }
  return best?.line;
}

/**
 * Reads what may be a code again: with room for a digit that the box may have cut off, and from
 * farther away, where blurred print is read best.
 */
async function lookAgain(read: LineReader, line: ReadLine): Promise<ReadLine> {
  const { width, height } = line.box;
  const odds = [...line.odds];
  for (const { room, taller, ...look } of SECOND_LOOKS) {
    const box = { ...line.box, width: width + room * height, height: taller * height };
    odds.push(...(await read(box, look)).odds);
  }
  return { ...line, odds };
}

/** The detector often misses a lone digit, so look where a slot and a back would print it. */
async function seekNumber(read: LineReader, letters: Box): Promise<ReadLine[]> {
  const { width, height } = letters;
  const under = await read(boxFrom(letters, 0, 0.98 * height, 0.85 * width, height));
  if (under.confidence >= SURE && /^\d+$/.test(printKey(under.text))) return [under];
  const whole = await read(boxFrom(letters, 0.55 * height, 0, width + 1.1 * height, height));
  const isCode = whole.confidence >= LEGIBLE && /\d$/.test(whole.text);
  return isCode ? [await lookAgain(read, whole)] : [];
}

async function followUp(read: LineReader, line: ReadLine, lexicon: Lexicon): Promise<ReadLine[]> {
  if (prefixOf(line, lexicon)) return [line, ...(await seekNumber(read, line.box))];
  if (tailOf(line)) return [line];
  const isCodeLike = (codeOf(line, lexicon)?.confidence ?? 0) > 0.0005;
  if (isCodeLike) return [await lookAgain(read, line)];
  const name = namesIn(line, lexicon)[0];
  if (!name || name.confidence >= SURE) return [line];
  const again = await read(line.box, { stretch: 1.4 });
  return [worth(again, lexicon) > worth(line, lexicon) ? again : line];
}

/** Reads each box the right way up, and looks harder at those that may name a sticker. */
export async function readBoxes(
  read: LineReader,
  boxes: Box[],
  known: ReadLine[],
  lexicon: Lexicon,
): Promise<ReadLine[]> {
  const lines: ReadLine[] = [];
  const longestFirst = [...boxes].sort((a, b) => b.width / b.height - a.width / a.height);
  for (const box of longestFirst) {
    const line = await readUpright(read, directionsOf(box, [...known, ...lines]), lexicon);
    if (line?.text) lines.push(...(await followUp(read, line, lexicon)));
  }
  return lines;
}
