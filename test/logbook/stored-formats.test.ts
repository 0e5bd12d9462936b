import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestPhone } from '@test/support/phone';
import { createScene, day, typedWeather } from '@test/support/phone-scene';

let scene, phone;
beforeEach(async () => {
  scene = await createScene();
  scene.passDays(5);
  phone = createTestPhone({
    backendUrl: scene.backend.url,
    world: scene.world,
    now: scene.now,
    profile: 'android',
  });
  scene.phones.push(phone);
  phone.sqlite.exec(readFileSync(join(__dirname, '../fixtures/phone-v1.sql'), 'utf8'));
});
afterEach(() => scene.close());

test('a database in format 1 opens whole', async () => {
  const { stores } = await phone.launch();
  expect(stores.dayList.get().records).toMatchObject([
    { date: day(5), placeReason: 'calendarEvent', location: { name: 'Rome' }, state: 'stale' },
    { date: day(4), weather: null, problem: 'failed' },
    {
      date: day(2),
      source: 'custom',
      weather: typedWeather(),
      userNote: 'Typed offline',
      state: 'fetched',
    },
    {
      date: day(1),
      placeName: 'Oslo',
      showLocation: true,
      userNote: 'Skis & soup <3\n\nÅ være ute',
    },
    { date: day(0), state: 'saved', weather: { hoursAvailable: 24, segments: [{}, {}, {}] } },
  ]);
  expect(stores.settings.get()).toMatchObject({
    settings: { tempUnit: 'F', newDayRule: 'allDayEvent' },
    defaultLocation: { name: 'Lisbon' },
  });
  expect(stores.calendar.get().chosen.title).toBe('Weather');
  expect(stores.sync.get().waiting).toBe(1);
});

test('its unfinished work is carried out, and its deleted day stays deleted', async () => {
  phone.calendar.setPermission('granted');
  await phone.launch();
  await phone.settle();
  expect(scene.world.events().map(({ firstDay }) => firstDay)).toEqual([0, 1, 2, 4, 5].map(day));
  expect(scene.eventsFor(day(2))[0].title).toBe('🌈 88°/55°');
  expect(phone.stores.sync.get().waiting).toBe(0);
});

test('a database from a newer release is left untouched, with a message', async () => {
  phone.sqlite.pragma('user_version = 99');
  await expect(phone.launch()).rejects.toThrow('Update the app');
  expect(phone.versions()).toHaveLength(6);
});
