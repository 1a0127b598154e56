import { MINUTE } from '@sticker-trade/core/limits/durations';
import { newId } from './ids';

// A write that got no answer may have happened. When the person's next write, soon after, is the
// very same, it is their second try and keeps the key, so that it has no second effect.

const SECOND_TRY_MS = 2 * MINUTE;

let unanswered: { write: string; key: string; at: number } | undefined;

export function keyFor(write: string): string {
  const earlier = unanswered;
  unanswered = undefined;
  const again = earlier?.write === write && Math.abs(Date.now() - earlier.at) < SECOND_TRY_MS;
  return again ? earlier.key : newId();
}

export function noteUnanswered(write: string, key: string): void {
  unanswered = { write, key, at: Date.now() };
}
