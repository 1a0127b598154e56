import { DAY } from '../limits/durations';
import type { Activity } from './profile';

/** People not seen for this long come after everyone else in matches. */
export const AWAY_AFTER_MS = 30 * DAY;

/** How recently someone was active, in bands too wide to follow them by. */
export function activityOf(lastSeenAt: Date, now: Date): Activity {
  const elapsed = now.getTime() - lastSeenAt.getTime();
  if (elapsed < DAY) return 'today';
  if (elapsed < 7 * DAY) return 'this-week';
  return elapsed < AWAY_AFTER_MS ? 'this-month' : 'away';
}
