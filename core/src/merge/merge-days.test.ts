import fc from 'fast-check';

import {
  EPOCH,
  NO_NOTE_HISTORY,
  blankDay,
  compareDayVersions,
  customValues,
  dayFromWire,
  dayToWire,
  editDay,
  joinNotes,
  mergeDays,
  mergeSettings,
  firstSettings,
  toInstant,
} from '..';

const weatherOf = (town, hoursAvailable = 24) => ({
  emojis: ['☀️'],
  highC: 20,
  lowC: 10,
  precipProb: null,
  precipMm: 0,
  gustKph: null,
  description: town,
  hoursAvailable,
  segments: [],
  allSnow: false,
  sample: false,
});
const at = (town, placeReason = 'chosen') => ({ locationId: town, placeName: town, placeReason });
const forecast = (town, hours?) => ({
  source: 'forecast',
  weather: weatherOf(town, hours),
  fetchedAt: toInstant(5),
});
const base = {
  ...blankDay('2027-01-07', EPOCH),
  ...at('Lisbon', 'previousDay'),
  ...forecast('Lisbon'),
};
const merge = (mine, theirs) => mergeDays(mine, theirs, NO_NOTE_HISTORY);

test('versions rank by a user’s change, then place, hours and time of fetch', () => {
  const ascending = [
    { ...base, readBack: true, ...at('Oslo', 'calendarEvent') },
    { ...base, ...at('Lisbon', 'default') },
    { ...base, ...forecast('Lisbon', 10), fetchedAt: toInstant(9) },
    base,
    { ...base, fetchedAt: toInstant(6) },
    { ...base, ...at('Rome', 'calendarEvent'), ...forecast('Rome', 3) },
    editDay(base, { userNote: 'x' }, 1),
    { date: base.date, deleted: true, updatedAt: toInstant(1) },
  ];
  expect([...ascending].reverse().sort(compareDayVersions)).toEqual(ascending);
});

test('a change made on a clock that is behind still outranks what it replaces', () => {
  const first = editDay(base, { userNote: 'a' }, 1000);
  expect(editDay(first, { userNote: 'b' }, 3).updatedAt).toBe(toInstant(1001));
  expect(editDay(first, forecast('Lisbon', 23), 2000).updatedAt).toBe(first.updatedAt);
});

test('a move and a return to Forecast elsewhere cannot both stand, so the later does', () => {
  const custom = editDay(base, customValues(weatherOf('typed')), 1);
  const moved = editDay(custom, at('Oslo'), 3);
  expect(merge(moved, editDay(custom, forecast('Lisbon'), 2))).toMatchObject({
    source: 'custom',
    placeName: 'Oslo',
  });
  expect(merge(moved, editDay(custom, forecast('Lisbon'), 4))).toMatchObject({
    source: 'forecast',
    placeName: 'Lisbon',
  });
});

test('any two edited days merge to a true one that holds every line of both notes', () => {
  const town = fc.constantFrom('Lisbon', 'Oslo', 'Rome');
  const change = fc.oneof(
    town.map((name) => (day) => ({
      ...at(name),
      ...(day.source === 'forecast' && forecast(name)),
    })),
    fc.constant((day) => forecast(day.placeName)),
    fc.nat(9).map((n) => () => customValues(weatherOf(`typed ${n}`))),
    fc.nat(9).map((n) => (day) => ({ userNote: `${day.userNote}\nline ${n}`.trim() })),
  );
  const edited = fc
    .array(fc.tuple(change, fc.nat(20)))
    .map((changes) => changes.reduce((day, [of, nowMs]) => editDay(day, of(day), nowMs), base));
  fc.assert(
    fc.property(edited, edited, (mine, theirs) => {
      const merged = merge(mine, theirs);
      expect(merged.weather.description).toMatch(
        merged.source === 'custom' ? 'typed' : merged.placeName,
      );
      `${mine.userNote}\n${theirs.userNote}`
        .split('\n')
        .forEach((line) => expect(merged.userNote).toContain(line));
      expect(merged.updatedAt >= mine.updatedAt && merged.updatedAt >= theirs.updatedAt).toBe(true);
      expect(dayFromWire(dayToWire(merged))).toEqual(merged);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a server that fell back to an older note does not take the newer one away', () => {
  const older = editDay(base, { userNote: 'Picnic' }, 1);
  const newer = editDay(older, { userNote: 'Picnic\nand a swim' }, 2);
  expect(mergeDays(newer, older, { synced: newer.userNote, replaced: [] }).userNote).toBe(
    newer.userNote,
  );
});

test.each([
  ['', 'b', 'b'],
  ['a', '', 'a'],
  ['a', 'a', 'a'],
  ['a walk', 'a walk by the sea', 'a walk by the sea'],
  ['Ran 1', 'Ran 12', 'Ran 1\nRan 12'],
  ['cold', 'not cold', 'cold\nnot cold'],
  ['a\nb', 'a\nc\n\nd', 'a\nb\nc\n\nd'],
])('%j joined with %j is %j', (earlier, later, joined) => {
  expect(joinNotes(earlier, later)).toBe(joined);
});

test('where two phones changed the same setting, the later wins', () => {
  const first = firstSettings({ tempUnit: 'C', precipUnit: 'mm' });
  const mine = { ...first, newDayRule: 'timedEvent', tempUnit: 'F', updatedAt: toInstant(2) };
  const merged = (ms) =>
    mergeSettings(
      mine,
      { ...first, newDayRule: 'allDayEvent', updatedAt: toInstant(ms) },
      { newDayRule: 'previousDay', tempUnit: 'C' },
    );
  expect(merged(1)).toMatchObject({ newDayRule: 'timedEvent', tempUnit: 'F' });
  expect(merged(3)).toMatchObject({ newDayRule: 'allDayEvent', tempUnit: 'F' });
});
