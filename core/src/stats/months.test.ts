import { expect, it } from 'vitest';
import { tradesByMonth } from './months';

it('a trade on the last evening of a month in Mexico counts for that month', () => {
  const trades = ['2027-01-01T03:00Z', '2027-01-20T12:00Z', '2025-06-01T12:00Z'];
  const months = tradesByMonth(
    trades.map((at) => new Date(at)),
    new Date('2027-01-31T12:00Z'),
    -360,
  );
  expect(months[0]).toEqual({ month: '2026-02', trades: 0 });
  expect(months.slice(-2)).toEqual([
    { month: '2026-12', trades: 1 },
    { month: '2027-01', trades: 1 },
  ]);
});
