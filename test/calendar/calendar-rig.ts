import { DateTime, IANAZone } from 'luxon';

import { createDeviceCalendar } from '@/services/calendar/device-calendar';
import { createCalendarWorld } from '@dev/calendar';

export const PROFILES = ['ios', 'android'];
export const DATE = '2026-06-10';
export const JUNE = { from: '2026-06-01', to: '2026-06-30' };

export function textFor(date, title = '☀️ 24°/15°') {
  return { title, notes: `Sunny\n\n[wx:${date}]` };
}

export function clockIn(zone = 'Europe/Oslo', localTime = `${DATE}T12:00`) {
  const now = DateTime.fromISO(localTime, { zone }).toMillis();
  return { now: () => now, offsetMinutes: (ms) => IANAZone.create(zone).offset(ms) };
}

/** A phone with full access, and the adapter on it. */
export function phoneWith(
  profile,
  { world = createCalendarWorld(), clock = clockIn(), ...rest } = {},
) {
  const phone = world.addPhone({ profile, clock, ...rest });
  phone.setPermission('granted');
  const service = createDeviceCalendar({ module: phone.module, platform: profile, clock });
  const refOf = async (key) =>
    (await service.listWritable()).find(({ id }) => id === phone.calendarId(key));
  return { world, phone, service, refOf };
}

/** The same, with a synced "Weather" calendar open. */
export async function phoneWithLog(profile, options) {
  const rig = phoneWith(profile, options);
  const key = rig.world.addCalendar({ account: 'google', title: 'Weather' });
  const ref = await rig.refOf(key);
  return { ...rig, key, ref, log: await rig.service.open(ref) };
}
