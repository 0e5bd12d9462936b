import { PROFILES, phoneWith } from '@test/calendar/calendar-rig';

const weatherCalendars = (world) => world.calendars().filter(({ title }) => /weather/i.test(title));

test('iOS makes it in iCloud', async () => {
  expect(await phoneWith('ios').service.createWeatherCalendar()).toMatchObject({
    title: 'Weather',
    accountName: 'iCloud',
    phoneOnly: false,
  });
});

test('iOS falls back to the phone when Google refuses', async () => {
  const { service } = phoneWith('ios', { accounts: ['google'] });
  expect(await service.createWeatherCalendar()).toMatchObject({ phoneOnly: true });
});

test('iOS removes a local calendar that the system hides, and asks for another', async () => {
  const { service, phone, world } = phoneWith('ios');
  const stop = phone.intercept({
    before: ({ name }) => {
      if (name !== 'createCalendar') return;
      stop();
      throw new Error('iCloud is full');
    },
  });
  await expect(service.createWeatherCalendar()).rejects.toThrow('Choose an existing one');
  expect(weatherCalendars(world)).toEqual([]);
});

test('Android makes a writable local calendar that outlasts a sync', async () => {
  const { service, world } = phoneWith('android');
  const made = await service.createWeatherCalendar();
  world.syncAccounts();
  expect(made).toMatchObject({ phoneOnly: true, hidden: false });
  expect(await service.listWritable()).toContainEqual(made);
});

describe.each(PROFILES)('on %s', (profile) => {
  test('an existing one is used, however its name was typed', async () => {
    const { service, world } = phoneWith(profile);
    world.addCalendar({ account: 'google', title: 'weather ' });
    expect(await service.createWeatherCalendar()).toMatchObject({ title: 'weather ' });
    expect(weatherCalendars(world)).toHaveLength(1);
  });

  test('a read-only one is not', async () => {
    const { service, world } = phoneWith(profile);
    world.addCalendar({ account: 'google', title: 'Weather', writable: false });
    await service.createWeatherCalendar();
    expect(weatherCalendars(world).map(({ writable }) => writable)).toEqual([false, true]);
  });

  test('a call that fails after it took effect makes no second one', async () => {
    const { service, phone, world } = phoneWith(profile);
    phone.intercept({ after: ({ write }) => write && Promise.reject(new Error('Lost')) });
    await service.createWeatherCalendar();
    expect(weatherCalendars(world)).toHaveLength(1);
  });

  test('the picker leaves out read-only calendars and tells accounts apart', async () => {
    const calendars = await phoneWith(profile).service.listWritable();
    expect(calendars.map(({ title }) => title)).not.toContain('Holidays');
    expect(new Set(calendars.map(({ accountKey }) => accountKey)).size).toBe(calendars.length);
  });
});
