import { fillLog } from '@test/support/phone-log';
import { createScene, day } from '@test/support/phone-scene';

let scene, phone, world, event;
afterEach(() => scene.close());

async function setUp(profile) {
  scene = await createScene();
  ({ world } = scene);
  phone = await scene.onboard({ profile });
  await fillLog(phone, 3);
  await phone.edit(day(-1), { userNote: 'Picnic' });
  [event] = scene.eventsFor(day(-1));
}
const note = async () => (await phone.day(day(-1))).userNote;

describe.each(['ios', 'android'])('on %s', (profile) => {
  beforeEach(() => setUp(profile));

  test('a deleted event returns its day to pending, and is written again whole', async () => {
    const states = [];
    phone.stores.dayList.subscribe(() => states.push(phone.stores.dayList.get().records[1].state));
    world.deleteEvent(event.key);
    await phone.settle();
    expect(states).toEqual(['pending', 'saved']);
    expect(scene.eventsFor(day(-1))).toMatchObject([{ title: event.title, notes: event.notes }]);
  });

  test('an event stripped of its marker is left alone, and the day gets a new one', async () => {
    world.editEvent(event.key, { notes: 'Mine now' });
    await phone.settle();
    expect(scene.eventsFor(day(-1))).toHaveLength(1);
    await phone.logbook.days.remove(day(-1));
    await phone.logbook.idle();
    expect(world.events()).toContainEqual({ ...event, notes: 'Mine now' });
  });

  test.each([0, 1, 200, -200])(
    'a copy %i days away is removed, and its text kept',
    async (shift) => {
      const copy = world.copyEvent(event.key, { firstDay: day(-1 + shift) });
      world.editEvent(copy, { notes: `${event.notes}\nSaw a heron` });
      await phone.settle();
      expect(scene.eventsFor(day(-1))).toMatchObject([{ firstDay: day(-1) }]);
      expect(await note()).toBe('Picnic\nSaw a heron');
    },
  );

  test('an event moved to another day goes back to its date', async () => {
    world.moveEvent(event.key, day(20));
    await phone.settle();
    expect(scene.eventsFor(day(-1))).toMatchObject([{ firstDay: day(-1), notes: event.notes }]);
  });

  test('deleting a day also removes its event from where it was moved to', async () => {
    world.moveEvent(event.key, day(20));
    await phone.logbook.days.remove(day(-1));
    await phone.logbook.idle();
    await phone.settle();
    expect(scene.eventsFor(day(-1))).toEqual([]);
  });

  test('added text starts no tug of war, and joins the note once at the next rewrite', async () => {
    world.editEvent(event.key, { title: `${event.title} Birthday`, notes: `${event.notes}\nCake` });
    phone.calendar.resetCounts();
    await phone.settle();
    expect(phone.calendar.counts().writes).toBe(0);
    await phone.edit(day(-1), { showLocation: true });
    await phone.edit(day(-1), { showLocation: false });
    expect(await note()).toBe('Picnic\nBirthday\nCake');
    await phone.edit(day(-1), { userNote: '' });
    expect(await note()).toBe('');
  });

  test('notes that come back as HTML are neither rewritten nor taken for new text', async () => {
    world.setHtmlAccount('google', true);
    await phone.edit(day(-1), { userNote: 'Fish & chips <3\n\na < b' });
    phone.calendar.resetCounts();
    await phone.settle();
    expect(phone.calendar.counts().writes).toBe(0);
    await phone.edit(day(-1), { userNote: 'Soup' });
    expect(await note()).toBe('Soup');
  });

  test('a resync that renumbers every id doubles nothing', async () => {
    phone.calendar.renumberIds();
    await phone.edit(day(-1), { userNote: 'Later' });
    await phone.settle();
    expect(world.events()).toHaveLength(3);
    expect(scene.eventsFor(day(-1))).toMatchObject([
      { key: event.key, notes: expect.stringContaining('Later') },
    ]);
  });

  test('a failed listing is not a missing event', async () => {
    phone.calendar.intercept({
      before: ({ name }) => name === 'listEvents' && Promise.reject(new Error('Busy')),
    });
    await phone.settle();
    expect(world.events()).toHaveLength(3);
    expect(phone.stores.calendar.get()).toMatchObject({ gone: false, trouble: expect.any(String) });
    expect((await phone.day(day(-1))).state).toBe('saved');
  });

  test.each(['denied', 'writeOnly'])(
    'with access %s days wait, and are written once it is full',
    async (permission) => {
      phone.calendar.setPermission(permission);
      scene.passDays(1);
      await phone.settle();
      expect((await phone.day(day(1))).state).toBe('fetched');
      expect([world.events().length, phone.stores.calendar.get().gone]).toEqual([3, false]);
      phone.calendar.setPermission('granted');
      await phone.settle();
      expect(world.events()).toHaveLength(4);
    },
  );

  test('a deleted calendar is reported, and the next one chosen is refilled', async () => {
    world.deleteCalendar(scene.logCalendar);
    await phone.settle();
    expect(phone.stores.calendar.get().gone).toBe(true);
    await phone.chooseCalendar('work');
    await phone.logbook.idle();
    expect(world.events('work')).toHaveLength(3);
  });

  test('an unlinked phone on the same calendar starts no tug of war', async () => {
    const other = await scene.onboard({ profile });
    await other.logbook.settings.change({ tempUnit: 'F' });
    await other.logbook.days.remove(day(-2));
    for (const each of [other, phone, other]) await each.settle();
    const before = world.events();
    for (const each of [phone, other]) {
      await each.settle();
      expect(world.events()).toEqual(before);
    }
  });
});

describe('in a hidden Android calendar', () => {
  beforeEach(async () => {
    await setUp('android');
    phone.calendar.hideCalendar(scene.logCalendar);
  });

  test('events are still added, rewritten and removed, and none is doubled', async () => {
    scene.passDays(1);
    await phone.settle();
    await phone.edit(day(-1), { userNote: 'Unseen' });
    await phone.logbook.days.remove(day(-2));
    await phone.settle();
    expect(world.events().map(({ firstDay }) => firstDay)).toEqual([day(-1), day(0), day(1)]);
    expect(scene.eventsFor(day(-1))[0].notes).toContain('Unseen');
  });

  test('after a resync a change waits until the calendar can be listed', async () => {
    phone.calendar.renumberIds();
    await phone.edit(day(-1), { userNote: 'Unseen' });
    await phone.settle();
    expect(world.events()).toHaveLength(3);
    phone.calendar.hideCalendar(scene.logCalendar, false);
    await phone.settle();
    expect(scene.eventsFor(day(-1))).toMatchObject([{ notes: expect.stringContaining('Unseen') }]);
  });
});
