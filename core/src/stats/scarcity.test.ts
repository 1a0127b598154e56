import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countBits } from './scarcity';

it('counting packed bits equals counting them one by one', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ minLength: 3, maxLength: 3 })), (albums) => {
      const texts = albums.map((bytes) =>
        [...bytes].map((byte) => byte.toString(2).padStart(8, '0')).join(''),
      );
      const packed = Uint8Array.from(albums.flatMap((bytes) => [...bytes]));
      expect(countBits(packed, 3)).toEqual(
        Array.from({ length: 24 }, (_, at) => texts.filter((text) => text[at] === '1').length),
      );
    }),
    { seed: 2026 },
  );
});
