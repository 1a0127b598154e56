import type { Point } from './distance';

/** A little under the true figure, so that a box is never too small. */
const KM_PER_DEGREE = 111;

export interface Bounds {
  south: number;
  north: number;
  /** Greater than `east` when the box crosses the 180th meridian. */
  west: number;
  east: number;
}

/** A box that holds every point within the radius, and some beyond it. */
export function boundsAround({ lat, lng }: Point, radiusKm: number): Bounds {
  const height = radiusKm / KM_PER_DEGREE;
  const width = height / Math.cos((Math.min(90, Math.abs(lat) + height) * Math.PI) / 180);
  const band = { south: lat - height, north: lat + height };
  if (width >= 180) return { ...band, west: -180, east: 180 };
  const [west, east] = [lng - width, lng + width];
  return { ...band, west: west < -180 ? west + 360 : west, east: east > 180 ? east - 360 : east };
}
