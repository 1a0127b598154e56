import type { ColorRole } from './palette';

/** A soft fill with the ink that reads on it. */
export const TONES = {
  neutral: { fill: 'well', ink: 'quiet' },
  primary: { fill: 'primarySoft', ink: 'onPrimarySoft' },
  gold: { fill: 'goldSoft', ink: 'goldInk' },
  spare: { fill: 'spareSoft', ink: 'spare' },
  error: { fill: 'errorSoft', ink: 'error' },
} as const satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

export type Tone = keyof typeof TONES;
