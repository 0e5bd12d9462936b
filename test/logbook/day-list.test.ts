import { PLACES } from '@test/support/backend';
import { fillLog } from '@test/support/phone-log';
import { createScene, day, typedWeather } from '@test/support/phone-scene';

let scene, phone;
beforeEach(async () => {
  scene = await createScene();
  phone = await scene.onboard();
});
afterEach(() => scene.close());

test('the list pages back through saved days, then adds the 14 before the oldest', async () => {
  await fillLog(phone, 40);
  expect(phone.dates()).toHaveLength(30);
  await phone.logbook.list.loadEarlier();
  expect(phone.stores.dayList.get()).toMatchObject({ hasEarlier: false, oldest: day(-39) });
  await phone.logbook.days.addEarlier();
  expect(phone.dates()).toHaveLength(54);
  expect(await phone.day(day(-53))).toMatchObject({ placeReason: 'default', final: true });
});

test('a jump to a month loads that month, and pages forward to today', async () => {
  await fillLog(phone, 100);
  expect(await phone.logbook.list.listMonths()).toEqual([
    '2026-12',
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
  await phone.logbook.list.showMonth('2027-01-15');
  expect([phone.dates()[0], phone.dates().at(-1)]).toEqual(['2027-01-31', '2027-01-01']);
  await phone.logbook.list.loadLater();
  expect(phone.stores.dayList.get().hasLater).toBe(true);
  await phone.logbook.list.loadLater();
  expect(phone.stores.dayList.get().hasLater).toBe(false);
  expect(phone.dates()).toHaveLength(31 + 28 + 10);
});

test('new units rewrite the loaded rows’ events, and older ones when they are loaded', async () => {
  await fillLog(phone, 40);
  await phone.settle();
  for (const date of [day(-5), day(-35)])
    await phone.edit(date, { values: { ...typedWeather(), precipMm: 5 } });
  const notes = () => [day(-5), day(-35)].map((date) => scene.eventsFor(date)[0].notes);
  const before = notes();
  await phone.logbook.settings.change({ precipUnit: 'in' });
  await phone.settle();
  expect(notes().map((text, index) => text !== before[index])).toEqual([true, false]);
  await phone.logbook.list.loadEarlier();
  await phone.logbook.idle();
  expect(notes()[1]).not.toBe(before[1]);
});

test('first rows wait for neither the network nor the calendar', async () => {
  phone.requests = [];
  phone.calendar.resetCounts();
  await phone.launch();
  expect(phone.dates()).toEqual([day(0)]);
  expect([phone.requests.length, phone.calendar.counts().calls]).toEqual([0, 0]);
});

test('queries, requests and calendar calls do not grow with the log', async () => {
  const costWith = async (days) => {
    await fillLog(phone, days);
    await phone.settle();
    await phone.settle();
    Object.assign(phone, { queries: 0, requests: [] }).calendar.resetCounts();
    await phone.launch();
    await phone.settle();
    await phone.edit(day(-1), { userNote: `${days} days` });
    return [phone.queries, phone.requests.length, phone.calendar.counts().calls];
  };
  const [week, year] = [await costWith(7), await costWith(200)];
  year.forEach((count, index) => expect(count).toBeLessThanOrEqual(week[index]));
});

test('the phone’s date decides which rows exist', async () => {
  phone.zone = PLACES.kiritimati.timezone;
  await phone.settle();
  expect(phone.dates()).toEqual([day(1), day(0)]);
  phone.zone = PLACES.losAngeles.timezone;
  await phone.settle();
  expect(phone.dates()).toEqual([day(0)]);
});
