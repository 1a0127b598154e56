import { after, MINUTE } from '../limits/durations';
import { quotaMonth } from '../plans/plans';
import { STATS_MONTHS, type Stats } from './stats';

/** Trades in each of the last twelve local months, empty ones included. */
export function tradesByMonth(
  completions: readonly Date[],
  now: Date,
  utcOffsetMinutes: number,
): Stats['tradesByMonth'] {
  const local = (at: Date): Date => after(at, utcOffsetMinutes * MINUTE);
  const months = completions.map((at) => quotaMonth(local(at)));
  const today = local(now);
  return Array.from({ length: STATS_MONTHS }, (_, index) => {
    const monthIndex = today.getUTCMonth() - (STATS_MONTHS - 1 - index);
    const month = quotaMonth(new Date(Date.UTC(today.getUTCFullYear(), monthIndex)));
    return { month, trades: months.filter((other) => other === month).length };
  });
}
