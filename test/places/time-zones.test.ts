import { withGazetteer } from './real-gazetteer';

const gazetteer = withGazetteer();

test.each([
  ['a town', 38.72, -9.14, 'Europe/Lisbon'],
  ['the Portuguese side of a border', 38.88, -7.16, 'Europe/Lisbon'],
  ['the Spanish side of it', 38.88, -6.97, 'Europe/Madrid'],
  ['the sea east of the date line', -16.6, -179.9, 'Pacific/Fiji'],
  ['the date line itself', -16.6, 180, 'Pacific/Fiji'],
  ['mid-Atlantic', 40, -40, 'Atlantic/Azores'],
  ['the North Pole', 90, -120, 'Arctic/Longyearbyen'],
  ['the South Pole', -90, 0, 'Antarctica/McMurdo'],
])('%s has the zone of the nearest town', (_, latitude, longitude, zone) => {
  expect(gazetteer().timezoneAt(latitude, longitude)).toBe(zone);
});
