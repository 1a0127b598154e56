import { clamp, cornersOf, type Box } from '@sticker-trade/core/scan/geometry';
import { ALPHABET, printKey, type TextLine } from '@sticker-trade/core/scan/photo-text';
import type { Models } from './models';
import { warp, type Pixels } from '../../../platform/pixels';
import { levelsOf, planesOf } from './levels';

export type ReadLine = Required<TextLine>;

/** Ways of showing the same print to the model, which errs differently on each. */
export interface Look {
  /** Widens condensed type. */
  stretch?: number;
  inverted?: boolean;
}

export type LineReader = (box: Box, look?: Look) => Promise<ReadLine>;

const HEIGHT = 48;
const STEP = 8;
const WIDEST = 800;
const NEGLIGIBLE = 1e-5;

/** A character's place in the matcher's alphabet: marks count as gaps, other scripts as nothing. */
function placeOf(character: string): number {
  const folded = printKey(character);
  if (folded.length === 1) return ALPHABET.indexOf(folded);
  return /[\p{L}\p{N}]/u.test(character) ? -1 : 0;
}

export function createLineReader(models: Models): (photo: Pixels) => LineReader {
  const { characters } = models;
  const places = Int8Array.from(characters, placeOf);

  function transcribe(output: Float32Array, box: Box): ReadLine {
    const steps = output.length / characters.length;
    const odds = new Float32Array(steps * ALPHABET.length);
    let [text, previous, sum, count] = ['', 0, 0, 0];
    for (let step = 0; step < steps; step++) {
      let [best, bestChance] = [0, 0];
      for (let index = 0; index < characters.length; index++) {
        const chance = output[step * characters.length + index] ?? 0;
        if (chance < NEGLIGIBLE) continue;
        if (chance > bestChance) [best, bestChance] = [index, chance];
        const place = places[index] ?? -1;
        const at = step * ALPHABET.length + place;
        if (place >= 0) odds[at] = (odds[at] ?? 0) + chance;
      }
      if (best !== 0 && best !== previous) {
        const place = places[best] ?? -1;
        text += characters[best] ?? '';
        if (place > 0) sum += odds[step * ALPHABET.length + place] ?? 0;
        if (place !== 0) count += 1;
      }
      previous = best;
    }
    return { text: text.trim(), box, confidence: count === 0 ? 0 : sum / count, odds: [odds] };
  }

  return (photo) =>
    async (box, { stretch = 1, inverted = false } = {}) => {
      const natural = (stretch * HEIGHT * box.width) / box.height;
      const width = STEP * Math.round(clamp(natural, 3 * STEP, WIDEST) / STEP);
      const strip = warp(photo, cornersOf(box), width, HEIGHT);
      const { dark, light } = levelsOf(strip);
      const planes = inverted ? planesOf(strip, light, dark) : planesOf(strip, dark, light);
      return transcribe(await models.recognize(planes, width, HEIGHT), box);
    };
}
