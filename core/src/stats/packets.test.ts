import { expect, it } from 'vitest';
import { expectedPackets, packetsSaved } from './packets';

it('with one sticker to a packet it is the coupon collector’s sum', () => {
  expect(expectedPackets(6, 6, 1)).toBeCloseTo(14.7, 9);
});

it('the last sticker of 980 takes 140 packets of 7, and a full album none', () => {
  expect(expectedPackets(980, 1, 7)).toBeCloseTo(140, 6);
  expect(expectedPackets(980, 0, 7)).toBe(0);
});

it('agrees with inclusion and exclusion on a small album', () => {
  const choose = (n, k) => (k === 0 ? 1 : (choose(n - 1, k - 1) * n) / k);
  const terms = [1, 2, 3, 4, 5, 6].map(
    (j) => ((-1) ** (j + 1) * choose(6, j)) / (1 - choose(20 - j, 5) / choose(20, 5)),
  );
  expect(expectedPackets(20, 6, 5)).toBeCloseTo(
    terms.reduce((a, b) => a + b),
    9,
  );
});

it('an album smaller than a packet takes one', () => {
  expect(expectedPackets(3, 3, 7)).toBeCloseTo(1, 9);
});

it('trading for the last sticker saves all the packets that it would have taken', () => {
  expect(packetsSaved(980, 0, 1, 7)).toBeCloseTo(140, 6);
  expect(packetsSaved(980, 400, 0, 7)).toBe(0);
});
