export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant `ms` after `at`, or before it when negative. */
export function after(at: Date, ms: number): Date {
  return new Date(at.getTime() + ms);
}
