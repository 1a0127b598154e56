import type { Box } from '@sticker-trade/core/scan/geometry';
import { liesUnder } from '@sticker-trade/core/scan/photo-text';

/** Lower than this, in pixels, no print can be read. */
const LOWEST = 5.5;
/** No name is this long for its height, even run together with a code. */
const LONGEST = 17;
/** A front stacks three lines at most, so more of them are a back's legal notice. */
const PARAGRAPH_LINES = 4;
const SENTENCE = 4.5;
/** Bounds the work on a photo of a newspaper. The tallest lines are the ones kept. */
const MOST_BOXES = 400;

function areNeighbours(a: Box, b: Box): boolean {
  const isAlike = Math.max(a.height, b.height) < 1.4 * Math.min(a.height, b.height);
  const opposite = { ...a, angle: a.angle + Math.PI };
  return isAlike && (liesUnder(a, b) || liesUnder(opposite, b));
}

function paragraphOf(first: Box, sentences: Box[]): Set<Box> {
  const paragraph = new Set([first]);
  for (const line of paragraph) {
    for (const next of sentences) if (areNeighbours(line, next)) paragraph.add(next);
    if (paragraph.size >= PARAGRAPH_LINES) break;
  }
  return paragraph;
}

/** Leaves out small print, which would take most of the time and never names a sticker. */
export function worthReading(boxes: Box[]): Box[] {
  const tallest = [...boxes].sort((a, b) => b.height - a.height).slice(0, MOST_BOXES);
  const sentences = tallest.filter((box) => box.width > SENTENCE * box.height);
  return tallest.filter(
    (box) =>
      box.height >= LOWEST &&
      box.width < LONGEST * box.height &&
      !(sentences.includes(box) && paragraphOf(box, sentences).size >= PARAGRAPH_LINES),
  );
}
