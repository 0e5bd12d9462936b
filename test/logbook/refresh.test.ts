import { PLACES } from '@test/support/backend';
import { createScene, day, gate, typedWeather, until } from '@test/support/phone-scene';

let scene, phone;
beforeEach(async () => {
  scene = await createScene();
  phone = await scene.onboard();
});
afterEach(() => scene.close());

const passDays = async (days) => {
  scene.passDays(days);
  await phone.settle();
};

test('onboarding ends with today in the list and in the calendar', async () => {
  expect(phone.dates()).toEqual([day(0)]);
  expect(scene.world.events()).toMatchObject([
    {
      allDay: true,
      firstDay: day(0),
      lastDay: day(0),
      title: expect.stringMatching(/ \d+°\/\d+°$/),
    },
  ]);
});

test('a day is stale until one fetch after it ends, and is then left alone', async () => {
  expect((await phone.day(day(0))).state).toBe('stale');
  await passDays(1);
  expect((await phone.day(day(0))).state).toBe('saved');
  scene.weather.reset();
  await phone.settle();
  expect(scene.weather.calls.map(({ date }) => date)).toEqual([day(1)]);
});

test('a day ends in its place’s zone, not the phone’s', async () => {
  await phone.edit(day(0), { place: PLACES.losAngeles });
  await passDays(0.6);
  expect((await phone.day(day(0))).state).toBe('stale');
  await passDays(0.4);
  expect((await phone.day(day(0))).state).toBe('saved');
});

test('a clock that runs ahead does not make a forecast final', async () => {
  scene.weather.script({}, { asOf: new Date(scene.now()).toISOString() });
  phone.clockErrorMs = 2 * 86_400_000;
  await phone.settle();
  expect((await phone.day(day(0))).state).toBe('stale');
});

test('a long gap is filled 60 days at a time, today first, with no hole', async () => {
  await passDays(150);
  expect(phone.dates()[0]).toBe(day(150));
  expect(phone.stores.activity.get().daysRemaining).toBe(90);
  await phone.launch();
  await phone.settle();
  expect(phone.stores.activity.get().daysRemaining).toBe(30);
  await phone.settle();
  expect(phone.stores.activity.get().daysRemaining).toBe(0);
  expect(scene.world.events()).toHaveLength(151);
});

test('rows appear as they arrive, with progress', async () => {
  const slow = gate();
  scene.weather.script({ date: day(5) }, { delay: slow.opened });
  scene.passDays(9);
  const refresh = phone.logbook.refresh();
  await until(() => phone.stores.activity.get().progress?.done === 9);
  expect(phone.stores.activity.get().progress).toEqual({ job: 'fetching', done: 9, total: 10 });
  const waiting = phone.stores.dayList.get().records.filter(({ weather }) => !weather);
  expect(waiting).toMatchObject([{ date: day(5), state: 'pending' }]);
  slow.open();
  await refresh;
});

test('one failed day does not stop the others, and is tried again', async () => {
  scene.weather.script({ date: day(1) }, { fail: 502, times: 1 });
  await passDays(2);
  expect(await phone.day(day(1))).toMatchObject({ state: 'error', problem: 'failed' });
  expect(scene.eventsFor(day(2))).toHaveLength(1);
  expect(phone.stores.connection.get()).toEqual({ online: true, backendDown: true });
  await phone.settle();
  expect(await phone.day(day(1))).toMatchObject({ state: 'saved', problem: null });
  expect(phone.stores.connection.get().backendDown).toBe(false);
});

test('an old day with no data is asked for once, and a recent one again', async () => {
  scene.weather.script({ date: day(1) }, { fail: 404 });
  scene.weather.script({ date: day(19) }, { fail: 404 });
  await passDays(20);
  expect(await phone.day(day(1))).toMatchObject({ state: 'error', problem: 'noData' });
  scene.weather.reset();
  await phone.settle();
  expect(scene.weather.calls.map(({ date }) => date).sort()).toEqual([day(19), day(20)]);
});

test.each([
  ['no data', { fail: 404 }],
  ['fewer hours', { hours: (hours) => hours.slice(0, 10) }],
])('a reply with %s never replaces better data', async (_name, script) => {
  const { weather } = await phone.day(day(0));
  scene.weather.script({ date: day(0) }, script);
  await passDays(1);
  expect(await phone.day(day(0))).toMatchObject({ weather, problem: null });
});

test.each([
  [
    'a note',
    () =>
      phone.day(day(0)).then((opened) => phone.logbook.days.save(opened, { userNote: 'Picnic' })),
  ],
  [
    'custom values',
    () =>
      phone
        .day(day(0))
        .then((opened) => phone.logbook.days.save(opened, { values: typedWeather() })),
  ],
  [
    'a move',
    () =>
      phone.day(day(0)).then((opened) => phone.logbook.days.save(opened, { place: PLACES.oslo })),
  ],
  ['a delete', () => phone.logbook.days.remove(day(0))],
])('a slow reply never undoes %s', async (_name, change) => {
  const slow = gate();
  scene.weather.reset();
  scene.weather.script({ place: PLACES.lisbon }, { delay: slow.opened, each: { tempC: 40 } });
  const refresh = phone.logbook.refresh();
  await until(() => scene.weather.count() === 1);
  await change();
  const changed = phone.versions();
  slow.open();
  await refresh;
  expect(phone.versions()).toEqual(changed);
});

test('a refresh with nothing new writes nothing anywhere', async () => {
  await passDays(5);
  // The next pull moves the cursor past this phone's own changes.
  await phone.settle();
  const changes = () => phone.sqlite.prepare('SELECT total_changes()').pluck().get();
  const before = changes();
  phone.calendar.resetCounts();
  phone.requests = [];
  await phone.settle();
  expect(phone.calendar.counts().writes).toBe(0);
  expect(phone.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
  expect(changes()).toBe(before);
});

test('midnight with the app open adds the new day', async () => {
  phone.requests = [];
  phone.logbook.checkDate();
  await phone.logbook.idle();
  expect(phone.requests).toEqual([]);
  scene.passDays(0.5);
  phone.logbook.checkDate();
  await phone.logbook.idle();
  expect(phone.dates()).toEqual([day(1), day(0)]);
});

test('offline, a refresh is refused, and the network’s return brings one', async () => {
  phone.setOnline(false);
  await passDays(1);
  await expect(phone.logbook.refresh()).rejects.toMatchObject({ kind: 'offline' });
  await expect(phone.logbook.days.addEarlier()).rejects.toMatchObject({ kind: 'offline' });
  expect(phone.dates()).toEqual([day(0)]);
  phone.setOnline(true);
  await phone.logbook.idle();
  expect(phone.dates()).toEqual([day(1), day(0)]);
});

test('without an entitlement nothing is added, fetched or edited, and the list stays', async () => {
  phone.entitled = false;
  scene.weather.reset();
  await passDays(1);
  const { days, refresh } = phone.logbook;
  const range = { from: day(0), to: day(1) };
  for (const action of [
    refresh,
    days.addEarlier,
    () => days.add(range),
    () => days.remove(day(0)),
    () => days.applyTrip(range, PLACES.oslo, true),
    () => days.endTrip(day(0)),
    () => phone.edit(day(0), { userNote: 'x' }),
  ]) {
    await expect(action()).rejects.toMatchObject({ kind: 'subscription' });
  }
  expect(scene.weather.count()).toBe(0);
  expect(phone.dates()).toEqual([day(0)]);
});
