import { LIMITS, toSavedLocation } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { EDITED_AT, aDay, someSettings } from '@test/support/backend-client';
import { start } from './setup';

const oslo = toSavedLocation(PLACES.oslo, EDITED_AT);
const DAY = '/days/2027-01-07';

const naming = (field) => ({
  status: 400,
  body: { error: expect.stringMatching(new RegExp(`^${field}\\S* must `)) },
});

test('a bad parameter gets a 400 that names it', async () => {
  const { phone, backend } = await start();
  const cases = [
    ['lat', 'GET', '/weather?lon=1&date=2027-01-07'],
    ['lat', 'GET', '/weather?lat=&lon=1&date=2027-01-07'],
    ['lat', 'GET', '/weather?lat=90.1&lon=1&date=2027-01-07'],
    ['lat', 'GET', '/weather?lat=38,72&lon=1&date=2027-01-07'],
    ['lat', 'GET', '/weather?lat=1&lat=2&lon=1&date=2027-01-07'],
    ['lon', 'GET', '/weather?lat=1&lon=0x10&date=2027-01-07'],
    ['lon', 'GET', '/weather?lat=1&lon=-181&date=2027-01-07'],
    ['date', 'GET', '/weather?lat=1&lon=1&date=2027-02-30'],
    ['date', 'GET', '/weather?lat=1&lon=1&date=07/01/2027'],
    ['q', 'GET', '/geocode'],
    ['q', 'GET', '/geocode?q=%20'],
    ['q', 'GET', `/geocode?q=${'雪'.repeat(LIMITS.placeQuery + 1)}`],
    ['mode', 'GET', '/geocode?q=Rome&mode=guess'],
    ['since', 'GET', '/sync?since=yesterday'],
    ['since', 'GET', '/sync?since=2027-01-07T12:00:00'],
    ['updatedAt', 'DELETE', DAY],
    ['date', 'DELETE', `/days/today?updatedAt=${EDITED_AT}`],
    ['date', 'PUT', '/days/2027-13-01', aDay()],
    ['id', 'PUT', '/locations/oslo', oslo],
    ['code', 'POST', '/link', { code: 12345678 }],
  ];
  for (const [field, method, path, body] of cases) {
    const reply = await phone.send(method, path, body);
    expect({ path, ...reply }).toMatchObject({ path, ...naming(field) });
  }
  expect(backend.weather.count()).toBe(0);
});

test.each([
  [
    DAY,
    aDay(),
    {
      date: ['2027-01-08'],
      source: ['guess', undefined],
      showLocation: ['true'],
      emojis: [[], Array(5).fill('☀️'), [''], '☀️'],
      highC: [14, 61, '24', null],
      lowC: [-91, null],
      precipProb: [101, -1],
      precipMm: [-0.1],
      gustKph: ['strong'],
      hoursAvailable: [25, 1.5],
      userNote: ['x'.repeat(LIMITS.storedNote + 1), null],
      segments: [[{ part: 'noon' }]],
      editedAt: [{ place: 'then' }],
      updatedAt: [undefined, 1799280000000, '2027-02-30T00:00:00Z', '9999-12-31T23:59:59-01:00'],
      baseVersion: ['', 7],
    },
  ],
  ['/settings', someSettings(), { tempUnit: ['K'], newDayRule: [null], includeWind: [1] }],
  [
    `/locations/${oslo.id}`,
    oslo,
    {
      id: [aDay().locationId],
      name: [''],
      latitude: [91],
      longitude: ['10,75'],
      timezone: ['Europe/Atlantis', ''],
    },
  ],
])('a bad field sent to %s is named, and nothing is stored', async (path, row, badValues) => {
  const { phone } = await start();
  for (const [field, values] of Object.entries(badValues)) {
    for (const value of values) {
      const reply = await phone.send('PUT', path, { ...row, [field]: value });
      expect(reply).toMatchObject(naming(field));
    }
  }
  expect(await phone.sync()).toMatchObject({ settings: null, locations: [], days: [] });
});

test.each([
  [400, 'The body is not valid JSON.', DAY, '{"userNote": '],
  [400, 'The body must be a JSON object.', DAY, '[]'],
  [413, 'The body is over the limit of 400 kB.', DAY, aDay({ userNote: 'x'.repeat(500_000) })],
  [400, 'The path is not properly encoded.', '/days/%E0%A4', aDay()],
  [404, 'There is no such route.', '/day/2027-01-07', aDay()],
])('%d %s', async (status, error, path, body) => {
  const { phone } = await start();
  expect(await phone.send('PUT', path, body)).toMatchObject({ status, body: { error } });
});

test('the longest note fits in a body and a page, whatever its characters', async () => {
  const { phone } = await start();
  const userNote = '\u0001'.repeat(LIMITS.storedNote);
  await phone.putDay('2027-01-07', { userNote });
  expect((await phone.sync()).days).toMatchObject([{ userNote }]);
});

test('a field that is left out is said to be missing, and a wrong one is not', async () => {
  const { phone } = await start();
  const errorWith = async (userNote) =>
    (await phone.send('PUT', DAY, aDay({ userNote }))).body.error;
  expect(await errorWith(undefined)).toMatch(/^userNote .* It is missing\.$/);
  expect(await errorWith(7)).not.toContain('missing');
});

test('a location’s id is the same in either letter case', async () => {
  const { phone } = await start();
  await phone.send('PUT', `/locations/${oslo.id.toUpperCase()}`, oslo);
  expect((await phone.sync()).locations).toMatchObject([{ id: oslo.id }]);
});
