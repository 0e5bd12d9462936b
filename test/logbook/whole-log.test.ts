import { PLACES } from '@test/support/backend';
import { fillLog } from '@test/support/phone-log';
import { createScene, day, typedWeather, until } from '@test/support/phone-scene';

let scene, first;
afterEach(() => scene.close());

describe.each(['ios', 'android'])('on %s', (profile) => {
  beforeEach(async () => {
    scene = await createScene();
    first = await scene.onboard({ profile });
    await fillLog(first, 3);
    await first.edit(day(-1), {
      values: typedWeather(),
      place: PLACES.oslo,
      showLocation: true,
      userNote: 'Skis\n\nand soup',
    });
    await first.edit(day(0), { userNote: 'Dentist' });
  });

  test('after a reinstall, days come back with notes and corrections, and are not overwritten', async () => {
    const before = scene.world.events();
    const phone = await scene.onboard({ profile });
    expect(scene.world.events()).toEqual(before);
    expect(await phone.day(day(-1))).toMatchObject({
      source: 'custom',
      weather: typedWeather(),
      placeName: 'Oslo',
      userNote: 'Skis\n\nand soup',
    });
    expect(await phone.day(day(-2))).toMatchObject({
      source: 'custom',
      placeName: null,
      location: null,
    });
    expect(await phone.day(day(0))).toMatchObject({
      source: 'forecast',
      userNote: 'Dentist',
      state: 'stale',
    });
  });

  test('a log kept in °F is read back in °F', async () => {
    await first.logbook.settings.change({ tempUnit: 'F' });
    await first.settle();
    const phone = await scene.newPhone({ profile });
    await phone.logbook.calendar.authorize();
    const found = await phone.logbook.calendar.findLog(
      await phone.logbook.calendar.createWeatherCalendar(),
    );
    expect(found).toMatchObject({ days: 3, latestDate: day(0), likelyUnit: 'F' });
    await phone.chooseCalendar(scene.logCalendar, 'F');
    await phone.logbook.idle();
    expect((await phone.day(day(-1))).weather.highC).toBeCloseTo(31, 0);
    expect(phone.stores.settings.get().settings.tempUnit).toBe('F');
  });

  test('a change of temperature unit reaches old events, so they are read back right', async () => {
    await fillLog(first, 80);
    await first.launch();
    await first.settle();
    await first.logbook.settings.change({ tempUnit: 'F' });
    await first.logbook.idle();
    const phone = await scene.newPhone({ profile });
    await phone.logbook.calendar.authorize();
    await phone.chooseCalendar(scene.logCalendar, 'F');
    await phone.logbook.idle();
    const { highC } = (await first.day(day(-70))).weather;
    expect((await phone.day(day(-70))).weather.highC).toBeCloseTo(highC, 0);
  });

  test.each([
    ['spent away', { place: PLACES.oslo, showLocation: true }],
    ['corrected', { values: { ...typedWeather(), description: 'Sandstorm' } }],
  ])('after a reinstall, a today that was %s stays as it is', async (_name, edit) => {
    await first.edit(day(0), edit);
    const before = scene.world.events();
    const phone = await scene.onboard({ profile });
    expect(scene.world.events()).toEqual(before);
    expect(await phone.day(day(0))).toMatchObject({ source: 'custom', userNote: 'Dentist' });
  });

  test('a day read back gives way to the real record, and keeps a note added to it', async () => {
    const phone = await scene.onboard({ profile });
    await phone.edit(day(-2), { userNote: 'Remembered' });
    await scene.link(first, phone);
    expect(await phone.day(day(-2))).toMatchObject({
      source: 'forecast',
      placeName: 'Lisbon',
      userNote: 'Remembered',
    });
    expect(phone.versions()).toEqual(first.versions());
  });

  test('words typed after a title’s place outlive reading back and linking', async () => {
    await first.edit(day(0), { showLocation: true });
    for (const [event] of [scene.eventsFor(day(-1)), scene.eventsFor(day(0))]) {
      scene.world.editEvent(event.key, { title: `${event.title} birthday` });
    }
    const phone = await scene.onboard({ profile });
    await scene.link(first, phone);
    expect((await phone.day(day(0))).userNote).toBe('Dentist\nbirthday');
    expect(await phone.day(day(-1))).toMatchObject({
      placeName: 'Oslo',
      userNote: 'Skis\n\nand soup\nbirthday',
    });
  });

  test.each([
    ['Oslo', 'oslo', ''],
    ['Oslo', 'rome', ''],
    ['Oslo birthday', 'oslo', '\nbirthday'],
    ['Oslo birthday', 'rome', '\nOslo birthday'],
  ])('a day read back in “%s” and moved to %s adds %j to its note', async (name, town, added) => {
    const [event] = scene.eventsFor(day(-1));
    scene.world.editEvent(event.key, { title: event.title.replace('Oslo', name) });
    const phone = await scene.onboard({ profile });
    await phone.edit(day(-1), { place: PLACES[town] });
    expect((await phone.day(day(-1))).userNote).toBe(`Skis\n\nand soup${added}`);
  });

  test('reading back more than a year doubles no event where one listing meets the next', async () => {
    await fillLog(first, 400);
    await first.settle();
    const phone = await scene.onboard({ profile });
    expect(phone.versions()).toHaveLength(400);
    expect(phone.calendar.counts().writes).toBe(0);
  });

  test('events from more than four years back are read, across a long pause', async () => {
    const dates = [day(-1500), day(-3600)];
    for (const date of dates) {
      scene.world.addEvent({
        calendar: scene.logCalendar,
        firstDay: date,
        title: '☀️ 9°/2°',
        notes: `Sunny\n[wx:${date}]`,
      });
    }
    const phone = await scene.onboard({ profile });
    expect(phone.versions().map(({ date }) => date)).toEqual(expect.arrayContaining(dates));
  });

  test('changing calendar moves the log with its outside text, wherever the app dies', async () => {
    const [event] = scene.eventsFor(day(-2));
    scene.world.editEvent(event.key, { notes: `${event.notes}\nTyped outside` });
    let died = true;
    for (let lives = 0; died; lives++) {
      const target = lives % 2 === 0 ? 'work' : 'personal';
      await first.chooseCalendar(target);
      let writesLeft = lives;
      const dies = () => writesLeft-- === 0 && (first.kill(), true);
      first.beforeSql = (source) => source === 'COMMIT' && dies();
      const stop = first.calendar.intercept({
        before: ({ write }) => write && dies() && new Promise(() => {}),
      });
      await Promise.race([first.logbook.idle(), until(() => writesLeft < 0)]);
      died = writesLeft < 0;
      writesLeft = -1;
      stop();
      expect(new Set(scene.world.events().map(({ firstDay }) => firstDay)).size).toBe(3);

      await first.launch();
      await first.settle();
      expect(scene.world.events().map(({ calendar }) => calendar)).toEqual([
        target,
        target,
        target,
      ]);
      expect((await first.day(day(-2))).userNote).toBe('Typed outside');
    }
  });
});
