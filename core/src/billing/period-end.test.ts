import { expect, test } from 'vitest';
import { periodEnd } from './period-end';

test.each([
  ['2026-06-11T18:30:00Z', 'month', '2026-07-11T18:30:00Z'],
  ['2026-12-15T00:00:00Z', 'month', '2027-01-15T00:00:00Z'],
  ['2026-01-31T12:00:00Z', 'month', '2026-02-28T12:00:00Z'],
  ['2028-02-29T12:00:00Z', 'year', '2029-02-28T12:00:00Z'],
] as const)('from %s, a %s ends on %s', (start, period, end) => {
  expect(periodEnd(new Date(start), period)).toEqual(new Date(end));
});
