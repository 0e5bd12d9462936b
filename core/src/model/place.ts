import type { Instant } from '../dates/instants';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A search result. */
export interface Place extends Coordinates {
  name: string;
  region: string | null;
  country: string;
  timezone: string;
}

/** A place that the log has used. */
export interface SavedLocation extends Place {
  id: string;
  lastUsedAt: Instant;
  updatedAt: Instant;
}

const STEPS_PER_DEGREE = 10_000;

function toHex(degrees: number, digits: number): string {
  return Math.round(degrees * STEPS_PER_DEGREE)
    .toString(16)
    .padStart(digits, '0');
}

/** A version 8 UUID made of the coordinates, so every phone gives a place the same id. */
export function locationIdOf({ latitude, longitude }: Coordinates): string {
  return `${toHex(latitude + 90, 8)}-0000-8000-8000-${toHex(longitude + 180, 12)}`;
}

export function toSavedLocation(place: Place, usedAt: Instant): SavedLocation {
  const { name, region, country, latitude, longitude, timezone } = place;
  return {
    id: locationIdOf(place),
    name,
    region,
    country,
    latitude,
    longitude,
    timezone,
    lastUsedAt: usedAt,
    updatedAt: usedAt,
  };
}
