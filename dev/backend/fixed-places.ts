import type { Gazetteer } from '@server/places';
import type { Place } from '@skykept/core';

const ROWS = {
  lisbon: ['Lisbon', 'Lisbon', 'Portugal', 38.72, -9.14, 'Europe/Lisbon'],
  oslo: ['Oslo', 'Oslo', 'Norway', 59.91, 10.75, 'Europe/Oslo'],
  rome: ['Rome', 'Lazio', 'Italy', 41.89, 12.51, 'Europe/Rome'],
  paris: ['Paris', 'Île-de-France', 'France', 48.85, 2.35, 'Europe/Paris'],
  newYork: ['New York', 'New York', 'United States', 40.71, -74.01, 'America/New_York'],
  losAngeles: ['Los Angeles', 'California', 'United States', 34.05, -118.24, 'America/Los_Angeles'],
  kolkata: ['Kolkata', 'West Bengal', 'India', 22.56, 88.36, 'Asia/Kolkata'],
  kathmandu: ['Kathmandu', 'Bagmati', 'Nepal', 27.7, 85.32, 'Asia/Kathmandu'],
  sydney: ['Sydney', 'New South Wales', 'Australia', -33.87, 151.21, 'Australia/Sydney'],
  tokyo: ['Tokyo', 'Tokyo', 'Japan', 35.69, 139.69, 'Asia/Tokyo'],
  kiritimati: ['Kiritimati', 'Line Islands', 'Kiribati', 1.87, -157.43, 'Pacific/Kiritimati'],
  pagoPago: ['Pago Pago', null, 'American Samoa', -14.28, -170.7, 'Pacific/Pago_Pago'],
  longyearbyen: ['Longyearbyen', 'Svalbard', 'Norway', 78.22, 15.65, 'Arctic/Longyearbyen'],
} as const;

export const PLACES = Object.fromEntries(
  Object.entries(ROWS).map(([key, [name, region, country, latitude, longitude, timezone]]) => [
    key,
    { name, region, country, latitude, longitude, timezone },
  ]),
) as Record<keyof typeof ROWS, Place>;

/** A gazetteer of a few places, which opens at once. */
export function fixedGazetteer(places: Place[] = Object.values(PLACES)): Gazetteer {
  return {
    search: (q) => places.filter(({ name }) => name.toLowerCase().startsWith(q.toLowerCase())),
    resolveEventText: (text) =>
      places.find(({ name }) => new RegExp(`\\b${name}\\b`, 'i').test(text)) ?? null,
    timezoneAt(latitude, longitude) {
      const distance = (place: Place): number =>
        Math.hypot(place.latitude - latitude, place.longitude - longitude);
      return places.reduce((best, place) => (distance(place) < distance(best) ? place : best))
        .timezone;
    },
    close: () => undefined,
  };
}
