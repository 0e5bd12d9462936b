import { DATE, PROFILES, clockIn, phoneWith } from '@test/calendar/calendar-rig';

import { createCalendarWorld } from './calendar-world';

const YEAR = [new Date('2026-01-01'), new Date('2027-01-01')];
const OSLO_MIDNIGHTS = {
  allDay: true,
  startDate: new Date('2026-06-09T22:00:00Z'),
  endDate: new Date('2026-06-10T22:00:00Z'),
};

/** The raw module on a phone in Oslo, with one event in "Personal". */
async function raw(profile, options) {
  const { world, phone } = phoneWith(profile, options);
  const eventKey = world.addEvent({ calendar: 'personal', firstDay: DATE, title: 'Picnic' });
  const calendars = await phone.module.getCalendars('event');
  const calendar = calendars.find(({ title }) => title === 'Personal');
  const [event] = await calendar.listEvents(...YEAR);
  return { world, phone, module: phone.module, calendar, event, eventKey };
}

test.each([
  ['ios', '2026-06-09T22:00:00.000Z', '2026-06-10T21:59:59.000Z'],
  ['android', '2026-06-10T00:00:00.000Z', '2026-06-11T00:00:00.000Z'],
])('%s reports an all-day event from %s to %s', async (profile, start, end) => {
  const { event } = await raw(profile);
  expect([event.startDate, event.endDate]).toEqual([start, end]);
});

test.each([
  ['ios', DATE, '2026-06-11'],
  ['android', '2026-06-09', '2026-06-09'],
])('%s turns an event between local midnights into %s to %s', async (profile, ...days) => {
  const { world, calendar } = await raw(profile);
  await calendar.createEvent({ title: 'Naive', ...OSLO_MIDNIGHTS });
  const { firstDay, lastDay } = world.events().find(({ title }) => title === 'Naive');
  expect([firstDay, lastDay]).toEqual(days);
});

describe.each(PROFILES)('%s', (profile) => {
  test('refuses a bare date', async () => {
    const { calendar } = await raw(profile);
    await expect(calendar.createEvent({ startDate: DATE, endDate: DATE })).rejects.toThrow(DATE);
  });

  test('has fields that cannot be spread and are empty after a delete', async () => {
    const { event } = await raw(profile);
    expect([event.title, { ...event }]).toEqual(['Picnic', {}]);
    await event.delete();
    expect(event.title).toBeUndefined();
  });

  test('carries on from JSON with the same ids and permission', async () => {
    const { world, phone, event, eventKey } = await raw(profile, { name: 'mine' });
    phone.renumberIds();
    const restored = createCalendarWorld(JSON.parse(JSON.stringify(world)));
    const again = restored.addPhone({ profile, clock: clockIn(), name: 'mine' });
    expect(again.permission()).toBe('granted');
    expect(again.eventId(eventKey)).toBe(phone.eventId(eventKey));
    expect(again.eventId(eventKey)).not.toBe(event.id);
  });
});

describe('iOS', () => {
  test('with write-only access lists one placeholder and lets events be added', async () => {
    const { phone, module, calendar } = await raw('ios');
    phone.setPermission('writeOnly');
    expect(await module.getCalendars('event')).toHaveLength(1);
    expect((await module.getCalendarPermissions(true)).granted).toBe(true);
    await calendar.createEvent(OSLO_MIDNIGHTS);
    await expect(calendar.listEvents(...YEAR)).rejects.toMatchObject({
      code: 'ERR_MISSION_PERMISSIONS',
    });
  });

  test('cuts a range to four years, and cannot get a live event', async () => {
    const { module, calendar, event } = await raw('ios');
    expect(await calendar.listEvents(new Date('2020-01-01'), YEAR[1])).toEqual([]);
    await expect(module.ExpoCalendarEvent.get(event.id)).rejects.toMatchObject({
      code: 'ERR_EVENT_NOT_FOUND',
    });
  });

  test('searches every calendar for a stale id', async () => {
    const { module } = await raw('ios');
    expect(await module.listEvents(['stale'], ...YEAR)).toHaveLength(1);
  });
});

describe('Android', () => {
  test('writes to another event once a resync has passed the id on', async () => {
    const { world, phone, event } = await raw('android');
    world.addEvent({ calendar: 'work', firstDay: '2026-07-01', title: 'Review' });
    phone.renumberIds();
    await event.update({ title: 'Overwritten' });
    expect(world.events().map(({ title }) => title)).toEqual(['Picnic', 'Overwritten']);
  });

  test('accepts an event for a deleted calendar, and never lists it', async () => {
    const { world, calendar } = await raw('android');
    world.deleteCalendar('personal');
    await calendar.createEvent(OSLO_MIDNIGHTS);
    expect(world.events()).toEqual([]);
  });

  test('cannot list calendars while one lacks its lists; Google drops it at a sync', async () => {
    const { world, module } = await raw('android');
    await module.createCalendar({ title: 'Careless', source: { name: 'you@example.com' } });
    await expect(module.getCalendars()).rejects.toMatchObject({ code: 'ERR_COLUMN_MISSING' });
    world.syncAccounts();
    expect(await module.getCalendars()).toHaveLength(3);
  });
});

test('two phones share a synced account under their own ids, and no local calendar', async () => {
  const android = phoneWith('android');
  const ios = phoneWith('ios', { world: android.world });
  const local = android.phone.calendarKey((await android.service.createWeatherCalendar()).id);
  expect(ios.phone.calendarKeys()).not.toContain(local);
  expect((await ios.refOf('personal')).id).not.toBe((await android.refOf('personal')).id);
});
