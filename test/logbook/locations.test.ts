import { PLACES } from '@test/support/backend';
import { createScene, day, typedWeather } from '@test/support/phone-scene';

let scene, phone;
afterEach(() => scene.close());

const passDays = async (days) => {
  scene.passDays(days);
  await phone.settle();
};
const places = () =>
  phone
    .versions()
    .map((version) => version.placeName ?? '-')
    .join(' ');

describe('moves and trips', () => {
  beforeEach(async () => {
    scene = await createScene();
    phone = await scene.onboard();
    await passDays(3);
  });

  test('a move changes that day alone, place and weather together, and keeps the note', async () => {
    scene.weather.script({ place: PLACES.oslo }, { each: { tempC: -7, icon: 'snow' } });
    await phone.edit(day(1), { userNote: 'Skis' });
    await phone.edit(day(1), { place: PLACES.oslo, showLocation: true });
    expect(places()).toBe('Lisbon Oslo Lisbon Lisbon');
    expect(scene.eventsFor(day(1))).toMatchObject([
      { title: '❄️ -7°/-7° · Oslo', notes: expect.stringContaining('Skis') },
    ]);
  });

  test('a move whose fetch fails keeps place and weather, and saves the rest', async () => {
    const { weather } = await phone.day(day(1));
    scene.weather.script({}, { fail: 404 });
    const { record, unfetched } = await phone.edit(day(1), {
      place: PLACES.oslo,
      userNote: 'Skis',
    });
    expect(record).toMatchObject({ placeName: 'Lisbon', weather, userNote: 'Skis' });
    expect(unfetched).toBe('There is no weather data for Oslo on that date.');
  });

  test('a trip keeps custom values, skips deleted days and adds days from before the log', async () => {
    await phone.edit(day(0), { values: typedWeather() });
    await phone.logbook.days.remove(day(1));
    const outcome = await phone.logbook.days.applyTrip(
      { from: day(-1), to: day(2) },
      PLACES.oslo,
      true,
    );
    expect(outcome).toEqual({ moved: 3, failed: [], reason: null });
    expect(places()).toBe('Oslo Oslo - Oslo Lisbon');
    expect((await phone.day(day(0))).weather).toEqual(typedWeather());
  });

  test('a trip names the days that it could not move', async () => {
    scene.weather.script({ date: day(2) }, { fail: 502 });
    const outcome = await phone.logbook.days.applyTrip(
      { from: day(1), to: day(9) },
      PLACES.oslo,
      true,
    );
    expect(outcome).toMatchObject({ moved: 2, failed: [day(2)] });
    expect(await phone.day(day(2))).toMatchObject({ placeName: 'Lisbon', showLocation: false });
  });

  test('coming home mends the days since that only inherited the trip', async () => {
    await phone.edit(day(3), { place: PLACES.oslo, showLocation: true });
    await passDays(4);
    expect((await phone.day(day(7))).showLocation).toBe(true);
    await phone.edit(day(6), { place: PLACES.rome });
    expect(await phone.logbook.days.findTripStart()).toBe(day(4));
    await phone.logbook.days.endTrip(day(5));
    await passDays(1);
    expect(places()).toBe('Lisbon Lisbon Lisbon Oslo Oslo Lisbon Rome Lisbon Lisbon');
    expect((await phone.day(day(8))).showLocation).toBe(false);
    expect(await phone.logbook.days.findTripStart()).toBeNull();
  });

  test('a new default moves no day until the user moves today', async () => {
    await phone.logbook.settings.setDefaultLocation(PLACES.rome);
    await phone.logbook.idle();
    expect(places()).toBe('Lisbon Lisbon Lisbon Lisbon');
    await phone.logbook.days.endTrip(day(3));
    await passDays(1);
    expect(places()).toBe('Lisbon Lisbon Lisbon Rome Rome');
  });

  test('a place picked twice is listed once, latest first', async () => {
    for (const place of [PLACES.oslo, PLACES.rome, PLACES.oslo]) {
      scene.passMinutes();
      await phone.logbook.places.remember(place);
    }
    expect(phone.stores.settings.get().recentLocations.map(({ name }) => name)).toEqual([
      'Oslo',
      'Rome',
      'Lisbon',
    ]);
  });

  test('a search over the limit is never sent', async () => {
    phone.requests = [];
    await expect(phone.logbook.places.search('x'.repeat(1001))).rejects.toMatchObject({
      kind: 'refused',
    });
    expect(phone.requests).toEqual([]);
  });
});

describe.each(['ios', 'android'])('new-day rules on %s', (profile) => {
  beforeEach(async () => {
    scene = await createScene();
    phone = await scene.onboard({ profile, zone: 'America/Los_Angeles' });
  });
  const setRule = (newDayRule) => phone.logbook.settings.change({ newDayRule });
  const add = (location, when, more = {}) =>
    scene.world.addEvent({
      calendar: 'personal',
      title: 'Secret plan',
      location,
      ...when,
      ...more,
    });
  const timed = (date, from, to) => ({
    start: `${date}T${from}:00:00Z`,
    end: `${date}T${to}:00:00Z`,
  });
  const lookUps = () => phone.requests.filter((request) => request.includes('/geocode'));

  test.each([
    ['previousDay', 'Lisbon Lisbon Lisbon'],
    ['allDayEvent', 'Lisbon Rome Rome'],
    ['timedEvent', 'Lisbon Paris Tokyo'],
    ['allDayThenTimed', 'Lisbon Rome Tokyo'],
  ])('%s', async (rule, expected) => {
    add('Rome', { firstDay: day(1) });
    add('Oslo', timed(day(1), 16, 17));
    add('Paris', timed(day(1), 18, 22));
    add('Tokyo', timed(day(2), 18, 19));
    await setRule(rule);
    await passDays(2);
    expect(places()).toBe(expected);
    expect(lookUps().length > 0).toBe(rule !== 'previousDay');
  });

  test('a long event counts on each day, and the shortest that names a town wins', async () => {
    add('Rome', { firstDay: day(1), lastDay: day(3) });
    add('Paris', { firstDay: day(2) });
    add('Zoom', { firstDay: day(3) });
    add('Tokyo', { firstDay: day(1) }, { cancelled: true });
    add('Sydney', { firstDay: day(1) }, { calendar: scene.logCalendar });
    await setRule('allDayEvent');
    await passDays(3);
    expect(places()).toBe('Lisbon Rome Paris Rome');
    expect(scene.eventsFor(day(2))[0].title).toMatch(/· Paris$/);
  });

  test('only the location text leaves the phone, without its links and numbers', async () => {
    add('Rome https://zoom.example/j/1?pwd=abc +39 06 1234 5678', { firstDay: day(1) });
    await setRule('allDayEvent');
    await passDays(1);
    expect(new Set(lookUps())).toEqual(new Set(['GET /geocode?q=Rome&mode=event']));
  });

  test('a failed look-up uses the day before, and is mended with the days after it', async () => {
    add('Rome', { firstDay: day(1) });
    await setRule('allDayEvent');
    phone.fetch = (url, init) =>
      url.includes('/geocode') ? Promise.reject(new Error('Timed out')) : fetch(url, init);
    await passDays(2);
    await passDays(2);
    await phone.edit(day(3), { place: PLACES.oslo });
    expect(places()).toBe('Lisbon Lisbon Lisbon Oslo Lisbon');
    phone.fetch = fetch;
    await phone.settle();
    expect(places()).toBe('Lisbon Rome Rome Oslo Lisbon');
    phone.requests = [];
    await phone.settle();
    expect(lookUps()).toEqual([]);
  });

  test('without permission the day before is used, until access is granted', async () => {
    add('Rome', { firstDay: day(1) });
    await setRule('allDayEvent');
    phone.calendar.setPermission('denied');
    await passDays(1);
    expect(places()).toBe('Lisbon Lisbon');
    phone.calendar.setPermission('granted');
    await phone.settle();
    expect(places()).toBe('Lisbon Rome');
  });

  test('earlier days take an event’s place or the default, and inherit none', async () => {
    add('Rome', { firstDay: day(-2) });
    await setRule('allDayEvent');
    await phone.logbook.days.addEarlier();
    expect(places()).toMatch(/Lisbon Rome Lisbon Lisbon$/);
  });
});
