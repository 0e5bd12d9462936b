import {
  DAY_MS,
  EPOCH,
  blankDay,
  datesIn,
  dayFromWire,
  dayToWire,
  toSavedLocation,
} from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { EDITED_AT, aDay, inLanes, newDevice, someSettings } from '@test/support/backend-client';
import { NOW, start } from './setup';

const DATE = '2027-01-05';
const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2027-01-08T00:00:00.000Z';
const oslo = toSavedLocation(PLACES.oslo, EDITED_AT);

const datesOf = (pages) => pages.flatMap(({ days }) => days.map(({ date }) => date));

test('a new log is empty', async () => {
  const { phone } = await start();
  expect((await phone.get('/sync')).body).toEqual({
    settings: null,
    locations: [],
    days: [],
    cursor: EPOCH,
    more: false,
    logId: expect.any(String),
    devices: 1,
  });
});

test('every field of a day comes back as it was sent', async () => {
  const { phone } = await start();
  const day = {
    date: DATE,
    locationId: oslo.id,
    placeName: 'Oslo',
    placeReason: 'chosen',
    placeUnsettled: true,
    showLocation: true,
    source: 'custom',
    weather: {
      emojis: ['❄️', '🌨️', '☁️', '👨‍👩‍👧‍👦'],
      highC: 0,
      lowC: -17.77777777777778,
      precipProb: 0,
      precipMm: 0.05,
      gustKph: null,
      description: 'Snow',
      hoursAvailable: 10,
      segments: [{ part: 'morning', emoji: '❄️', tempC: -3.5, precipMm: 0.05 }],
      allSnow: true,
      sample: true,
    },
    fetchedAt: NOW,
    final: true,
    readBack: true,
    userNote: 'It\'s "cold"; 100% $1 :date ? \\ \u0000 \ud83d\r\n雪 ',
    editedAt: { place: EARLIER, values: EPOCH, showLocation: EDITED_AT, note: LATER },
    updatedAt: LATER,
  };
  const days = [day, blankDay('2027-01-06', EPOCH)];
  for (const each of days) await phone.send('PUT', `/days/${each.date}`, dayToWire(each));
  expect((await phone.sync()).days.map(dayFromWire)).toEqual(days);
});

test('what stays on the phone is dropped, and times are put in one form', async () => {
  const { phone } = await start();
  const updatedAt = '2027-01-07T13:00:00+01:00';
  await phone.putDay(DATE, { eventId: 'E1', state: 'saved', precipProb: null, updatedAt });
  await phone.send('PUT', '/settings', someSettings({ calendarId: 'C1', updatedAt }));
  await phone.send('PUT', `/locations/${oslo.id}`, { ...oslo, id: undefined, region: undefined });

  const { settings, locations, days } = await phone.sync();
  const version = expect.any(String);
  expect(settings).toEqual({ ...someSettings(), version });
  expect(locations).toEqual([{ ...oslo, region: null, version }]);
  expect(days).toMatchObject([{ ...aDay(), date: DATE, state: 'saved' }]);
  expect(days[0]).not.toHaveProperty('eventId');
});

describe.each([
  ['a day', `/days/${DATE}`, aDay(), { userNote: 'x' }, (page) => page.days[0]],
  ['the settings', '/settings', someSettings(), { tempUnit: 'F' }, (page) => page.settings],
  ['a location', `/locations/${oslo.id}`, oslo, { name: 'Kristiania' }, (p) => p.locations[0]],
])('writing %s', (_, path, row, edit, pick) => {
  const put = (phone, changes?) => phone.send('PUT', path, { ...row, ...changes });

  test('the last write wins, whichever arrives first', async () => {
    const { phone } = await start();
    const { version } = (await put(phone)).body;
    const { cursor } = await phone.sync();

    const unchanged = { applied: false, version };
    expect((await put(phone)).body).toEqual(unchanged);
    expect((await put(phone, { ...edit, updatedAt: EARLIER })).body).toEqual(unchanged);
    expect(pick(await phone.sync(cursor))).toBeFalsy();

    const { body } = await put(phone, { ...edit, updatedAt: '2999-01-01T00:00:00Z' });
    expect(body.applied).toBe(true);
    expect(pick(await phone.sync(cursor))).toMatchObject({ ...edit, version: body.version });
  });

  test('a tie ends the same in either order', async () => {
    const { phone, backend } = await start();
    const other = await newDevice(backend.url);
    for (const changes of [{}, edit]) await put(phone, changes);
    for (const changes of [edit, {}]) await put(other, changes);

    const [mine, theirs] = [pick(await phone.sync()), pick(await other.sync())];
    expect(mine).toEqual({ ...theirs, version: expect.not.stringContaining(theirs.version) });
  });

  test('a base version decides alone, and a conflict carries the stored row', async () => {
    const { phone } = await start();
    const { version } = (await put(phone, { baseVersion: 'of-a-lost-row' })).body;
    const current = pick(await phone.sync());

    for (const baseVersion of ['none', 'outdated']) {
      const { status, body } = await put(phone, { ...edit, updatedAt: LATER, baseVersion });
      expect([status, body.current]).toEqual([409, current]);
    }
    await put(phone, { ...edit, updatedAt: EARLIER, baseVersion: version });
    expect(pick(await phone.sync())).toMatchObject({ ...edit, updatedAt: EARLIER });
  });

  test('of rival writes on one base, exactly one is applied', async () => {
    const { phone } = await start();
    // Opens the connections first, so that the writes really overlap.
    await Promise.all(Array.from({ length: 30 }, () => phone.sync()));
    const rivals = Array.from({ length: 10 }, () => put(phone, { baseVersion: 'none' }));
    const statuses = (await Promise.all(rivals)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, ...Array(9).fill(409)]);
  });
});

test('between untouched days, the better-founded place wins, then more hours', async () => {
  const { phone } = await start();
  const applies = async (placeReason, hoursAvailable) =>
    (await phone.putDay(DATE, { updatedAt: EPOCH, placeReason, hoursAvailable })).body.applied;

  expect(await applies('default', 24)).toBe(true);
  expect(await applies('calendarEvent', 10)).toBe(true);
  expect(await applies('previousDay', 24)).toBe(false);
  expect(await applies('calendarEvent', 9)).toBe(false);
});

test('a deleted day leaves a tombstone that only a later change replaces', async () => {
  const { phone } = await start();
  const remove = (query) => phone.send('DELETE', `/days/${DATE}?${new URLSearchParams(query)}`);
  await phone.putDay(DATE, { userNote: 'private' });

  expect((await remove({ updatedAt: EARLIER })).body.applied).toBe(false);
  expect((await remove({ updatedAt: LATER, baseVersion: 'none' })).status).toBe(409);
  const { version } = (await remove({ updatedAt: LATER })).body;
  await phone.putDay(DATE, { updatedAt: LATER });
  const tombstone = { date: DATE, deleted: true, updatedAt: LATER, version };
  expect((await phone.sync()).days).toEqual([tombstone]);

  await phone.putDay(DATE, { updatedAt: '2027-01-08T00:00:00.001Z' });
  expect((await phone.sync()).days).toMatchObject([{ highC: 24 }]);
});

describe('the cursor', () => {
  test('is the time of arrival, so an old change or a clock set back hides nothing', async () => {
    const { phone, clock } = await start();
    await phone.putDay(DATE);
    const { cursor } = await phone.sync();
    expect(cursor).toBe(NOW);

    clock.now -= DAY_MS;
    await phone.putDay('2026-12-30', { updatedAt: EARLIER });
    expect(datesOf(await phone.pages(cursor))).toEqual(['2026-12-30']);
  });

  test('never runs ahead of the log', async () => {
    const { phone } = await start();
    const { cursor } = await phone.sync('2999-01-01T00:00:00Z');
    await phone.putDay(DATE);
    expect(datesOf(await phone.pages(cursor))).toEqual([DATE]);
  });

  test('pages through ten years, uploaded within a millisecond under the default limits', async () => {
    const { phone } = await start();
    const dates = datesIn({ from: '2017-01-01', to: '2027-01-07' });
    await inLanes(8, dates, (date) => phone.putDay(date));

    const pages = await phone.pages();
    expect(pages.map(({ days }) => days.length)).toEqual([...Array(7).fill(500), 159]);
    expect(datesOf(pages).sort()).toEqual(dates);
  }, 240_000);

  test('gives fewer rows a page when notes are long', async () => {
    const { phone } = await start();
    const dates = datesIn({ from: '2027-01-01', to: '2027-01-07' });
    for (const date of dates) await phone.putDay(date, { userNote: '雪'.repeat(50_000) });

    const pages = await phone.pages();
    expect(pages.map(({ days }) => days.length)).toEqual([3, 3, 1]);
    expect(datesOf(pages)).toEqual(dates);
  });
});

test('one log can neither read nor change another', async () => {
  const { phone, backend } = await start();
  const { version } = (await phone.putDay(DATE, { userNote: 'mine' })).body;
  await phone.send('PUT', '/settings', someSettings());
  await phone.send('PUT', `/locations/${oslo.id}`, oslo);
  const before = await phone.sync();

  const other = await newDevice(backend.url);
  expect(await other.sync()).toMatchObject({ settings: null, locations: [], days: [] });
  const later = { updatedAt: LATER, logId: before.logId };
  await other.putDay(DATE, { ...later, baseVersion: version });
  await other.send('DELETE', `/days/${DATE}?updatedAt=${LATER}`);
  await other.send('PUT', '/settings', someSettings(later));
  await other.send('PUT', `/locations/${oslo.id}`, { ...oslo, ...later });
  expect(await phone.sync()).toEqual(before);
});
