import { summarizeDay } from '@skykept/core';
import fc from 'fast-check';

import { anyHours, hoursFrom } from '@test/support/weather-hours';

import { checkDescription } from './check-description';
import { shiftAmounts } from './score-days';

const missesOf = (description, hours) =>
  checkDescription(description, hours).map(({ message }) => message);

describe('on a day of morning fog, afternoon rain and a clear evening', () => {
  const hours = hoursFrom('cccccc FFFccc ccRRcc c.....');

  test.each([
    'Morning fog, afternoon rain, then clear',
    'Cloudy, with morning fog and afternoon rain',
    'Fog in the morning and rain in the afternoon',
  ])('"%s" passes', (description) => {
    expect(missesOf(description, hours)).toEqual([]);
  });

  test.each([
    ['Morning fog, then cloudy', 'rain is not named'],
    ['Rain and snow', '"snow" did not occur'],
    ['Afternoon drizzle', '"drizzle" did not occur'],
    ['Rain, then sunny', '"sunny" did not occur'],
    ['Morning rain', '"rain" does not go with "morning"'],
    ['Rain in the afternoon and evening', '"rain" does not go with "evening"'],
    ['Afternoon rain, then more in the evening', '"rain" does not go with "evening"'],
    ['Afternoon fog and morning rain', '"fog" does not go with "afternoon"'],
    ['Rain all day', '"rain" does not go with "all day"'],
    ['Rain, then fog', 'it tells the day out of order'],
    ['Cloudy, with fog in the morning and rain in the afternoon', 'it has 57 characters'],
    ['Rain, 3 mm', 'it is not one line of plain words'],
    ['There was rain', 'it has a tense'],
  ])('"%s" fails: %s', (description, message) => {
    expect(missesOf(description, hours)).toContain(message);
  });
});

test.each([
  ['T', 'thunder'],
  ['S', 'snow'],
  ['Z', 'sleet'],
])('one hour of "%s" in the night must be named as %s', (letter, name) => {
  expect(missesOf('Cloudy', hoursFrom(`${letter}ccccccc`))).toContain(`${name} is not named`);
});

test('random days pass, whether or not their amounts are shifted', () => {
  fc.assert(
    fc.property(anyHours, fc.boolean(), (stamped, shifted) => {
      const hours = shifted ? shiftAmounts(stamped) : stamped;
      const { description } = summarizeDay(hours);
      expect([description, ...missesOf(description, hours)]).toEqual([description]);
    }),
    { seed: 3, numRuns: 3000 },
  );
});
