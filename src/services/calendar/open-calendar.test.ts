import { datesIn } from '@skykept/core';

import { DATE, JUNE, PROFILES, phoneWithLog, textFor } from '@test/calendar/calendar-rig';

describe.each(PROFILES)('on %s', (profile) => {
  test('only marked events are listed, in HTML notes too', async () => {
    const { world, key, log } = await phoneWithLog(profile);
    world.addEvent({ calendar: key, firstDay: DATE });
    world.setHtmlAccount('google', true);
    const id = await log.create(DATE, textFor(DATE));
    expect(await log.listMarked(JUNE)).toMatchObject([
      { id, date: DATE, notes: expect.stringContaining('<br>') },
    ]);
  });

  test('a listing reaches two days past its range, and no further', async () => {
    const { log } = await phoneWithLog(profile);
    for (const date of datesIn(JUNE)) await log.create(date, textFor(date));
    const events = await log.listMarked({ from: DATE, to: DATE });
    expect(events.map(({ date }) => date)).toEqual(
      datesIn({ from: '2026-06-08', to: '2026-06-12' }),
    );
  });

  test('ten years are listed whole, each event once', async () => {
    const clock = { now: () => 0, offsetMinutes: () => 840 };
    const { world, key, log } = await phoneWithLog(profile, { clock });
    const decade = { from: '2016-06-10', to: DATE };
    for (const date of datesIn(decade)) {
      world.addEvent({ calendar: key, firstDay: date, ...textFor(date) });
    }
    expect((await log.listMarked(decade)).map(({ date }) => date)).toEqual(datesIn(decade));
  });

  test.each([
    ['moved', '2026-06-11'],
    ['stretched', { firstDay: DATE, lastDay: '2026-06-11' }],
    ['made timed', { start: `${DATE}T09:00:00Z`, end: `${DATE}T10:00:00Z` }],
  ])('an event that was %s is not on its date', async (_, when) => {
    const { world, log } = await phoneWithLog(profile);
    await log.create(DATE, textFor(DATE));
    world.moveEvent(world.events()[0].key, when);
    expect(await log.listMarked(JUNE)).toMatchObject([{ date: DATE, onItsDate: false }]);
  });

  test.each([
    ['deleted', ({ world, key }) => world.deleteCalendar(key)],
    ['renumbered', ({ phone }) => phone.renumberIds()],
    ['closed to reading', ({ phone }) => phone.setPermission('writeOnly')],
  ])(
    'a calendar %s during a batch is neither listed as empty nor written to',
    async (_, change) => {
      const rig = await phoneWithLog(profile);
      change(rig);
      await expect(rig.log.listMarked(JUNE)).rejects.toMatchObject({ kind: 'calendar' });
      await expect(rig.log.create(DATE, textFor(DATE))).rejects.toMatchObject({ kind: 'calendar' });
      expect(rig.world.events()).toEqual([]);
    },
  );
});

describe('a hidden calendar', () => {
  async function hidden(profile) {
    const rig = await phoneWithLog(profile);
    const id = await rig.log.create(DATE, textFor(DATE));
    rig.phone.hideCalendar(rig.key);
    return { ...rig, id, before: rig.log, log: await rig.service.open(rig.ref) };
  }

  test('lists as usual on iOS', async () => {
    const { log } = await hidden('ios');
    expect(log.canList).toBe(true);
    expect(await log.listMarked(JUNE)).toHaveLength(1);
  });

  test('has its events found and changed by id on Android', async () => {
    const { world, log, id } = await hidden('android');
    expect(log.canList).toBe(false);
    const event = await log.findMarked(id);
    await event.rewrite(textFor(DATE, '🌧️ 9°/4°'));
    expect(world.events()).toMatchObject([{ title: '🌧️ 9°/4°' }]);
    await event.remove();
    expect(await log.findMarked(id)).toBeNull();
  });

  test('gives nothing for the id of an unmarked event, or of another calendar’s', async () => {
    const { world, phone, key, log } = await hidden('android');
    const unmarked = world.addEvent({ calendar: key, firstDay: DATE, title: 'Dentist' });
    const foreign = world.addEvent({ calendar: 'personal', firstDay: DATE, ...textFor(DATE) });
    expect(await log.findMarked(phone.eventId(unmarked))).toBeNull();
    expect(await log.findMarked(phone.eventId(foreign))).toBeNull();
    expect(await log.findMarked('not-a-row')).toBeNull();
  });

  test('does not pass a failed look-up off as a missing event', async () => {
    const { phone, log, id } = await hidden('android');
    phone.intercept({ before: ({ name }) => name === 'getEvent' && Promise.reject(new Error()) });
    await expect(log.findMarked(id)).rejects.toMatchObject({ kind: 'calendar' });
  });

  test('is not listed as empty by a batch that began before it was hidden', async () => {
    const { before } = await hidden('android');
    await expect(before.listMarked(JUNE)).rejects.toThrow('changed');
  });
});
