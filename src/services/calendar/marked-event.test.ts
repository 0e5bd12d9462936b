import { DATE, JUNE, PROFILES, phoneWithLog, textFor } from '@test/calendar/calendar-rig';

const RAIN = textFor(DATE, '🌧️ 9°/4°');

describe.each(PROFILES)('on %s', (profile) => {
  /** Our event, listed, in a calendar that also has one of the user's. */
  async function listed() {
    const rig = await phoneWithLog(profile);
    const eventKey = rig.world.addEvent({ calendar: rig.key, firstDay: DATE, ...textFor(DATE) });
    rig.world.addEvent({ calendar: rig.key, firstDay: DATE, title: 'Dentist' });
    const [event] = await rig.log.listMarked(JUNE);
    const titles = () => rig.world.events().map(({ title }) => title);
    return { ...rig, event, eventKey, titles };
  }

  test('a rewrite changes the text alone', async () => {
    const { world, event, eventKey } = await listed();
    world.editEvent(eventKey, { location: 'The pier', alarms: 2 });
    const [before] = world.events();
    await event.rewrite(RAIN);
    expect(world.events()[0]).toEqual({ ...before, ...RAIN });
  });

  test('an event can be removed after a rewrite, and then again', async () => {
    const { event, titles } = await listed();
    await event.rewrite(RAIN);
    await event.remove();
    await event.remove();
    expect(titles()).toEqual(['Dentist']);
  });

  test.each([
    ['was deleted', ({ world, eventKey }) => world.deleteEvent(eventKey)],
    ['lost its calendar', ({ world, key }) => world.deleteCalendar(key)],
    ['lost its marker', ({ world, eventKey }) => world.editEvent(eventKey, { notes: 'Mine' })],
  ])('an event that %s since the listing is not written to', async (_, change) => {
    const rig = await listed();
    change(rig);
    await expect(rig.event.rewrite(RAIN)).rejects.toMatchObject({ kind: 'calendar' });
    await rig.event.remove();
    expect(rig.phone.counts().writes).toBe(0);
  });

  test.each([
    ['was renumbered', ({ phone }) => phone.renumberIds()],
    ['was moved', ({ world, eventKey }) => world.moveEvent(eventKey, '2026-06-11')],
    ['got more text', ({ world, eventKey }) => world.editEvent(eventKey, { title: 'Picnic' })],
  ])('an event that %s since the listing needs a new listing', async (_, change) => {
    const rig = await listed();
    change(rig);
    await expect(rig.event.rewrite(RAIN)).rejects.toThrow('changed');
    await expect(rig.event.remove()).rejects.toThrow('changed');
    expect(rig.phone.counts().writes).toBe(0);
  });

  test('a new event that takes the id of a deleted one is left alone', async () => {
    const { world, key, log } = await phoneWithLog(profile);
    await log.create(DATE, textFor(DATE));
    const [event] = await log.listMarked(JUNE);
    world.deleteEvent(world.events()[0].key);
    world.addEvent({ calendar: key, firstDay: DATE, title: 'Dentist' });
    await log.listMarked(JUNE);
    await event.remove();
    expect(world.events()).toMatchObject([{ title: 'Dentist' }]);
  });

  test('a copy deleted outside counts as removed, and its twin stays', async () => {
    const { world, log, eventKey, titles } = await listed();
    const copyKey = world.copyEvent(eventKey);
    const [, copy] = await log.listMarked(JUNE);
    world.deleteEvent(copyKey);
    await copy.remove();
    expect(titles()).toHaveLength(2);
  });

  test('a delete that reports a failure has succeeded only if the event is gone', async () => {
    const { phone, event, titles } = await listed();
    const fail = ({ write }) => write && Promise.reject(new Error('Busy'));
    const stop = phone.intercept({ before: fail });
    await expect(event.remove()).rejects.toThrow('could not be removed');
    stop();
    phone.intercept({ after: fail });
    await event.remove();
    expect(titles()).toEqual(['Dentist']);
  });

  test('an event made to repeat is off its date, and can be cleared away', async () => {
    const { world, log, eventKey } = await listed();
    world.editEvent(eventKey, { occurrences: 3 });
    const events = await log.listMarked(JUNE);
    expect(events.map(({ onItsDate }) => onItsDate)).toEqual([false, false, false]);
    for (const event of events) await event.remove();
    expect(await log.listMarked(JUNE)).toEqual([]);
  });
});
