import { onlyDate } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { createScene, day, gate, typedWeather, until } from '@test/support/phone-scene';

let scene, phone;
beforeEach(async () => {
  scene = await createScene();
  phone = await scene.onboard();
  scene.passDays(3);
  await phone.settle();
});
afterEach(() => scene.close());

test('custom values reach the event and survive a refresh', async () => {
  await phone.edit(day(3), { values: typedWeather(), userNote: ' Picnic \r\nwith cake\n' });
  scene.passDays(1);
  await phone.settle();
  expect(scene.eventsFor(day(3))).toMatchObject([
    { title: '🌈 31°/13°', notes: `Double rainbow\n\nPicnic \nwith cake\n[wx:${day(3)}]` },
  ]);
});

test.each([
  ['a high under the low', { values: typedWeather({ highC: 10, lowC: 12 }), userNote: 'Kept?' }],
  ['too long a note', { userNote: 'x'.repeat(4001) }],
])('%s is refused and nothing is stored', async (_name, edit) => {
  const before = phone.versions();
  await expect(phone.edit(day(1), edit)).rejects.toMatchObject({ kind: 'refused' });
  expect(phone.versions()).toEqual(before);
});

test('a note stays text, whatever it holds', async () => {
  const userNote = `'); DROP TABLE days; -- "\\u0041" \u0000 $.x 👨‍👩‍👧 \ud83d`;
  await phone.edit(day(1), { userNote });
  await phone.launch();
  expect((await phone.day(day(1))).userNote).toBe(userNote);
});

test('a save that the disk refuses says so, and leaves the day as it was', async () => {
  phone.beforeSql = (source) => {
    if (source === 'COMMIT') throw new Error('database or disk is full');
  };
  await expect(phone.edit(day(1), { userNote: 'x' })).rejects.toMatchObject({ kind: 'storage' });
  expect((await phone.day(day(1))).userNote).toBe('');
});

test('going back to Forecast fetches again and keeps the note', async () => {
  const { weather } = await phone.day(day(1));
  await phone.edit(day(1), { values: typedWeather(), userNote: 'Picnic' });
  const { record } = await phone.edit(day(1), { values: 'forecast' });
  expect(record).toMatchObject({ source: 'forecast', weather, userNote: 'Picnic' });
});

test('when that fetch fails the custom values stay, and the outcome says why', async () => {
  await phone.edit(day(1), { values: typedWeather() });
  scene.weather.script({}, { fail: 502 });
  const { record, unfetched } = await phone.edit(day(1), { values: 'forecast', userNote: 'Hm' });
  expect(record).toMatchObject({ source: 'custom', weather: typedWeather(), userNote: 'Hm' });
  expect(unfetched).toMatch(/not answering/);
});

test('a note that arrived while the sheet was open is joined, not overwritten', async () => {
  const opened = await phone.day(day(1));
  await phone.edit(day(1), { userNote: 'From elsewhere' });
  const { record } = await phone.logbook.days.save(opened, { userNote: 'From the sheet' });
  expect(record.userNote).toBe('From elsewhere\nFrom the sheet');
});

test('a note typed for a day that was deleted meanwhile brings the day back', async () => {
  const opened = await phone.day(day(1));
  await phone.logbook.days.remove(day(1));
  await phone.logbook.days.save(opened, { userNote: 'Still here' });
  expect(await phone.day(day(1))).toMatchObject({
    userNote: 'Still here',
    weather: opened.weather,
  });
});

test('offline, notes, custom values and delete still reach the calendar', async () => {
  phone.setOnline(false);
  await phone.edit(day(1), { values: typedWeather(), userNote: 'On the ferry' });
  await phone.logbook.days.remove(day(2));
  await phone.logbook.idle();
  expect(scene.eventsFor(day(1))[0].notes).toContain('On the ferry');
  expect(scene.eventsFor(day(2))).toEqual([]);
});

test('a deleted day stays deleted until the user adds it back', async () => {
  await phone.edit(day(3), { userNote: 'Gone' });
  await phone.logbook.days.remove(day(3));
  await phone.settle();
  expect(phone.dates()).not.toContain(day(3));
  await phone.logbook.days.add(onlyDate(day(3)));
  await phone.logbook.idle();
  expect(await phone.day(day(3))).toMatchObject({ userNote: '', state: 'stale' });
  expect(scene.eventsFor(day(3))).toHaveLength(1);
});

test('of two moves the later wins, whichever reply comes first', async () => {
  const [oslo, rome] = [gate(), gate()];
  scene.weather.script({ place: PLACES.oslo }, { delay: oslo.opened });
  scene.weather.script({ place: PLACES.rome }, { delay: rome.opened });
  const opened = await phone.day(day(1));
  const first = phone.logbook.days.save(opened, { place: PLACES.oslo });
  const second = phone.logbook.days.save(opened, { place: PLACES.rome });
  await until(() => scene.weather.count({ place: PLACES.rome }) === 1);
  oslo.open();
  await first;
  rome.open();
  expect((await second).record.placeName).toBe('Rome');
});

test('saving a day leaves every other row’s object as it was', async () => {
  const before = phone.stores.dayList.get().records;
  await phone.edit(day(2), { userNote: 'x' });
  const replaced = phone.stores.dayList.get().records.filter((record) => !before.includes(record));
  expect(replaced.map(({ date }) => date)).toEqual([day(2)]);
});
