import type { BillingPeriod } from './billing';

const MONTHS: Record<BillingPeriod, number> = { month: 1, year: 12 };

/** The same day and time one period later, or that month's last day when it is shorter. */
export function periodEnd(start: Date, period: BillingPeriod): Date {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + MONTHS[period]);
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}
