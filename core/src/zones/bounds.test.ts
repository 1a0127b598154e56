import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsAround } from './bounds';
import { distanceKm } from './distance';

test('the box holds every point in the radius, by the poles and the 180th meridian too', () => {
  const between = (max: number) => fc.double({ min: -max, max, noNaN: true });
  const property = fc.property(
    between(90),
    between(180),
    between(0.4),
    between(3),
    (lat, lng, north, east) => {
      const point = {
        lat: Math.max(-90, Math.min(90, lat + north)),
        lng: ((lng + east + 540) % 360) - 180,
      };
      const box = boundsAround({ lat, lng }, distanceKm({ lat, lng }, point));
      const sides = [point.lng >= box.west, point.lng <= box.east];
      expect(point.lat >= box.south && point.lat <= box.north).toBe(true);
      expect(box.west <= box.east ? sides.every(Boolean) : sides.some(Boolean)).toBe(true);
    },
  );
  fc.assert(property, { seed: 2026, numRuns: 1000 });
});
