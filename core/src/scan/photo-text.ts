import { fold } from '../text/fold';
import { offsetFrom, type Box } from './geometry';

/** The characters that matching tells apart. The first stands for a gap, a space or punctuation. */
export const ALPHABET = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** For each step along a line, the probability of each character of `ALPHABET`, step after step. */
export type Odds = Float32Array;

export interface TextLine {
  text: string;
  /** In pixels, with its angle in the direction of reading. */
  box: Box;
  /** From 0 to 1, when the reader gives one. */
  confidence?: number;
  /** One entry for each time that the line was read. Without them the text is taken as it is. */
  odds?: Odds[];
}

/** What the pixels tell of the thing that print is on. */
export interface Surface {
  /** The share of an area that two flat colours cover: high on paper, low on a portrait. */
  flatness: (area: Box) => number;
  /** Whether a line is dark on light paper that runs on, blank, above and below it. */
  isOnOpenPaper: (line: Box) => boolean;
}

/** What a text reader saw in a photo. */
export interface PhotoText {
  width: number;
  height: number;
  lines: TextLine[];
  /** Given when the reader has the pixels. */
  surface?: Surface;
}

const UNACCENTED: Record<string, string> = { Ø: 'O', Đ: 'D', Ð: 'D', Ł: 'L', Æ: 'AE', Þ: 'TH' };

/** Capitals and digits alone, without accents, so that print and checklist compare. */
export function printKey(text: string): string {
  return fold(text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, (character) => UNACCENTED[character] ?? '');
}

/** Whether `next` carries on from `line` on the same baseline, a word's gap away at most. */
export function follows(line: Box, next: Box): boolean {
  const { along, down } = offsetFrom(line, next);
  const gap = along - (line.width + next.width) / 2;
  return along > line.width / 2 && gap < line.height && Math.abs(down) < 0.4 * line.height;
}

/** Whether `next` is the line right under `line`. */
export function liesUnder(line: Box, next: Box): boolean {
  const { along, down } = offsetFrom(line, next);
  return Math.abs(along) < line.width / 2 && down > 0.5 * line.height && down < 2 * line.height;
}
