import { DAY_MS, HOUR_MS } from '@skykept/core';

import { DATE, PROFILES, clockIn, phoneWithLog, textFor } from '@test/calendar/calendar-rig';

const ONE_DAY = { from: DATE, to: DATE };

describe.each(PROFILES)('on %s', (profile) => {
  test('events are placed on the phone’s own days, read-only calendars included', async () => {
    const clock = clockIn('America/Los_Angeles');
    const { world, service, ref } = await phoneWithLog(profile, { clock });
    const add = (location, when, calendar = 'personal') =>
      world.addEvent({ calendar, location, ...when });
    add(' Rome ', { firstDay: '2026-06-01', lastDay: DATE }, 'holidays');
    add('Oakland', { start: '2026-06-11T05:00:00Z', end: '2026-06-11T07:00:00Z' });
    add('The day before', { firstDay: '2026-06-09' });
    add('The day after', { firstDay: '2026-06-11' });

    const { events, complete } = await service.listPlacedEvents(ONE_DAY, ref);

    expect(complete).toBe(true);
    expect(events.map(Object.values)).toEqual([
      ['Oakland', false, DATE, DATE, 2 * HOUR_MS],
      ['Rome', true, '2026-06-01', DATE, 10 * DAY_MS],
    ]);
  });

  test('blank, cancelled and marked events and the log’s calendar are skipped', async () => {
    const { world, phone, service, key, ref } = await phoneWithLog(profile);
    const event = { calendar: 'personal', firstDay: DATE, location: 'Rome' };
    world.addEvent({ ...event, location: '  ' });
    world.addEvent({ ...event, cancelled: true });
    world.addEvent({ ...event, ...textFor(DATE) });
    world.addEvent({ ...event, calendar: key });
    phone.renumberIds();
    expect(await service.listPlacedEvents(ONE_DAY, ref)).toEqual({ events: [], complete: true });
  });
});

test('a malformed repeat rule on Android loses one calendar, and the listing says so', async () => {
  const { world, service, ref } = await phoneWithLog('android');
  world.addEvent({ calendar: 'personal', firstDay: DATE, malformedRule: true });
  world.addEvent({ calendar: 'work', firstDay: DATE, location: 'Rome' });
  expect(await service.listPlacedEvents(ONE_DAY, ref)).toMatchObject({
    events: [{ locationText: 'Rome' }],
    complete: false,
  });
});
