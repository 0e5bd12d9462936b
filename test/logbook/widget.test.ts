import { PLACES } from '@test/support/backend';
import { createScene, day } from '@test/support/phone-scene';

let scene, phone;
beforeEach(async () => {
  scene = await createScene();
  scene.weather.script({}, { each: { tempC: 20, icon: 'clear', precipMm: 0 } });
  phone = await scene.onboard();
});
afterEach(() => scene.close());

const entries = () => phone.snapshots.at(-1).entries;

test('the snapshot holds today and three days more, which get no record or event', () => {
  expect(entries()).toMatchObject(
    [0, 1, 2, 3].map((ahead) => ({ date: day(ahead), emojis: '☀️', high: '20°', place: 'Lisbon' })),
  );
  expect([phone.versions().length, scene.world.events().length]).toEqual([1, 1]);
});

test('it follows a change of units, offline too', async () => {
  phone.setOnline(false);
  await phone.logbook.settings.change({ tempUnit: 'F' });
  await phone.logbook.idle();
  expect(entries().map(({ high }) => high)).toEqual(['68°', '68°', '68°', '68°']);
});

test('after a move of today it shows no day under the old place', async () => {
  scene.weather.script({ date: day(2) }, { fail: 502 });
  await phone.edit(day(0), { place: PLACES.oslo });
  expect(entries()).toMatchObject([{ date: day(0), place: 'Oslo' }]);
  scene.weather.reset();
  await phone.settle();
  expect(entries().map(({ place }) => place)).toEqual(['Oslo', 'Oslo', 'Oslo', 'Oslo']);
});

test('opened offline the next day, it keeps the forecast that it has', async () => {
  phone.setOnline(false);
  scene.passDays(1);
  await phone.launch();
  await phone.settle();
  expect(entries().map(({ date }) => date)).toEqual([day(1), day(2), day(3)]);
});

test('a deleted today leaves the widget too', async () => {
  await phone.logbook.days.remove(day(0));
  await phone.logbook.idle();
  expect(entries().map(({ date }) => date)).not.toContain(day(0));
});
