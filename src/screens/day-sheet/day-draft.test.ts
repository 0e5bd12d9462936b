import { PLACES } from '@dev/backend/fixed-places';
import { blankDay, EPOCH, LIMITS, summarizeDay, toSavedLocation } from '@skykept/core';
import { hoursFrom } from '@test/support/weather-hours';

import { draftOf, readDraft } from './day-draft';

const units = { tempUnit: 'F', precipUnit: 'in' };
const lisbon = toSavedLocation(PLACES.lisbon, EPOCH);
const forecastDay = {
  ...blankDay('2027-01-07', EPOCH),
  location: lisbon,
  locationId: lisbon.id,
  weather: summarizeDay(hoursFrom('.'.repeat(24), (clock) => ({ tempC: 5.3 + clock / 2 }))),
};
const customDay = { ...forecastDay, source: 'custom' };

function read(day, { fields, ...change } = {}) {
  const draft = draftOf(day, units);
  return readDraft({ ...draft, ...change, fields: { ...draft.fields, ...fields } }, day, units);
}

test('an untouched form changes nothing, nor does picking the same place again', () => {
  for (const reading of [
    read(forecastDay),
    read(customDay),
    read(customDay, { place: PLACES.lisbon }),
  ]) {
    expect(reading.changed).toBe(false);
    expect(reading.edit).toEqual({});
  }
});

test('a note on a custom day is sent without its values', () => {
  expect(read(customDay, { userNote: 'Picnic' }).edit).toEqual({ userNote: 'Picnic' });
});

test('typed values are read in the units shown', () => {
  const { edit } = read(forecastDay, { source: 'custom', fields: { high: '86' } });
  expect(edit.values).toMatchObject({ highC: 30, lowC: 5.3 });
});

test('invalid values still count as unsaved', () => {
  const reading = read(customDay, { fields: { high: 'warm' } });
  expect(reading).toMatchObject({ changed: true, weather: null });
  expect(Object.keys(reading.errors)).toEqual(['high']);
});

test('values left behind under Forecast neither block nor join the save', () => {
  const { errors, edit } = read(customDay, { source: 'forecast', fields: { high: 'warm' } });
  expect({ errors, edit }).toEqual({ errors: {}, edit: { values: 'forecast' } });
});

test('a move never previews one place’s forecast under another’s name', () => {
  expect(read(forecastDay, { place: PLACES.oslo })).toMatchObject({ fetches: true, weather: null });
  expect(read(customDay, { place: PLACES.oslo })).toMatchObject({
    fetches: false,
    weather: customDay.weather,
  });
});

test('a note past the limit is refused, not cut', () => {
  const userNote = 'x'.repeat(LIMITS.typedNote + 1);
  expect(read(forecastDay, { userNote }).errors.note).toMatch(/Shorten the note/);
});
