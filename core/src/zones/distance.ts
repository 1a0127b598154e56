import { distance } from '@turf/distance';

export interface Point {
  lat: number;
  lng: number;
}

/** The distance people are shown, as "≤ N km": haversine, rounded to metres, then up, at least 1. */
export function distanceKm(from: Point, to: Point): number {
  const metres = distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
  return Math.max(1, Math.ceil(Math.round(metres) / 1000));
}
