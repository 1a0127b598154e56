import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { copiesAfterScan, defaultKeepAs } from './confirmation';

describe('confirming a scan', () => {
  it.each([
    [0, 'owned', 1, 1],
    [0, 'owned', 3, 1],
    [4, 'owned', 1, 4],
    [0, 'duplicate', 1, 2],
    [0, 'duplicate', 3, 3],
    [1, 'duplicate', 1, 2],
    [3, 'duplicate', 2, 5],
    [99, 'duplicate', 5, 100],
  ])('takes %i copies, kept as %s with %i in the photo, to %i', (copies, as, seen, expected) => {
    expect(copiesAfterScan(copies, as, seen)).toBe(expected);
  });

  it('by default adds exactly the loose stickers in the photo, and never a stuck one twice', () => {
    fc.assert(
      fc.property(fc.nat(60), fc.integer({ min: 1, max: 40 }), (copies, seen) => {
        const kept = (stuck) => copiesAfterScan(copies, defaultKeepAs(copies, seen, stuck), seen);
        expect(kept(false)).toBe(copies + seen);
        expect(kept(true)).toBe(Math.max(copies, 1));
      }),
      { seed: 3 },
    );
  });
});
