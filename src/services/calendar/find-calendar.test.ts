import { DATE, PROFILES, phoneWithLog, textFor } from '@test/calendar/calendar-rig';

describe.each(PROFILES)('on %s', (profile) => {
  async function withOneDay() {
    const rig = await phoneWithLog(profile);
    await rig.log.create(DATE, textFor(DATE));
    const openedKey = async (ref = rig.ref) => {
      const opened = await rig.service.open(ref);
      return opened && rig.phone.calendarKey(opened.info.id);
    };
    return { ...rig, openedKey };
  }

  test('a renamed calendar is found', async () => {
    const { world, key, openedKey } = await withOneDay();
    world.editCalendar(key, { title: 'Skies' });
    expect(await openedKey()).toBe(key);
  });

  test('a calendar is found after every resync', async () => {
    const { phone, key, ref, openedKey } = await withOneDay();
    for (let resyncs = 0; resyncs < 3; resyncs += 1) {
      phone.renumberIds();
      expect(phone.calendarId(key)).not.toBe(ref.id);
      expect(await openedKey()).toBe(key);
    }
  });

  test('a deleted calendar is gone, even when a new one of its account takes its id', async () => {
    const { world, key, openedKey } = await withOneDay();
    world.deleteCalendar(key);
    const football = world.addCalendar({ account: 'google', title: 'Football' });
    world.addEvent({ calendar: football, firstDay: DATE, title: 'Match' });
    world.addEvent({ calendar: football, firstDay: DATE, ...textFor(DATE) });
    expect(await openedKey()).toBeNull();
  });

  test('a calendar of the same name in another account is not taken for it', async () => {
    const { world, key, openedKey } = await withOneDay();
    world.deleteCalendar(key);
    world.addCalendar({ account: 'exchange', title: 'Weather' });
    expect(await openedKey()).toBeNull();
  });

  test('the calendar that the log is leaving is not taken for the new one', async () => {
    const { phone, refOf, openedKey } = await withOneDay();
    const personal = await refOf('personal');
    for (let resyncs = 0; resyncs < 4; resyncs += 1) {
      phone.renumberIds();
      expect(await openedKey(personal)).toBe('personal');
    }
  });

  test('of two namesakes with new ids, the one that holds the log is found', async () => {
    const { world, key, ref, openedKey } = await withOneDay();
    world.addCalendar({ account: 'google', title: 'Weather' });
    expect(await openedKey({ ...ref, id: '999' })).toBe(key);
  });

  test('a calendar that became read-only says so', async () => {
    const { world, key, openedKey } = await withOneDay();
    world.editCalendar(key, { writable: false });
    await expect(openedKey()).rejects.toThrow('read-only');
  });
});
