import type { Coordinates } from '@skykept/core';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point on the unit sphere, where neither the date line nor the poles are special. */
export function toVector({ latitude, longitude }: Coordinates): [number, number, number] {
  const north = latitude * RADIANS_PER_DEGREE;
  const east = longitude * RADIANS_PER_DEGREE;
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** Great-circle distance. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const [a, b] = [toVector(from), toVector(to)];
  const chord = Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}
