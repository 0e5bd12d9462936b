import { datesIn } from '@skykept/core';
import { cannedHours } from './canned-weather';
import { PLACES } from './fixed-places';

const day = (place, date) => cannedHours({ ...place, date }, place.timezone);
const month = (place, name) =>
  datesIn({ from: `${name}-01`, to: `${name}-28` }).flatMap((date) => day(place, date));
const mean = (hours) => hours.reduce((sum, { tempC }) => sum + tempC, 0) / hours.length;
const icons = (hours) => [...new Set(hours.map(({ icon }) => icon))];

test('is a pure function of place and date', () => {
  const temperatures = (place, date) => day(place, date).map(({ tempC }) => tempC);
  const first = temperatures(PLACES.rome, '2027-01-07');
  expect(temperatures(PLACES.paris, '2027-01-07')).not.toEqual(first);
  expect(temperatures(PLACES.rome, '2027-01-08')).not.toEqual(first);
  expect(temperatures(PLACES.rome, '2027-01-07')).toEqual(first);
});

test.each([
  ['oslo', '2027-01', -10, 0],
  ['oslo', '2027-07', 12, 20],
  ['lisbon', '2027-01', 8, 15],
  ['sydney', '2027-01', 20, 29],
  ['kiritimati', '2027-07', 24, 30],
])('suits %s in %s', (place, name, coldest, warmest) => {
  const found = mean(month(PLACES[place], name));
  expect(found).toBeGreaterThan(coldest);
  expect(found).toBeLessThan(warmest);
});

test('varies, snows only in the cold, and has no sun in the polar night', () => {
  const lisbon = icons(month(PLACES.lisbon, '2027-01'));
  expect(lisbon).toEqual(expect.arrayContaining(['clear', 'clear-night', 'cloudy', 'rain']));
  expect(lisbon).not.toContain('snow');

  const polar = icons(month(PLACES.longyearbyen, '2027-01'));
  expect(polar).toEqual(expect.arrayContaining(['snow', 'clear-night']));
  expect(polar).not.toContain('clear');
});
