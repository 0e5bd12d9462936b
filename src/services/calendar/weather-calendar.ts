import { WEATHER_CALENDAR, isNamedWeather } from '@skykept/core';

import type { CalendarDevice, CalendarModule } from './calendar-device';
import { calendarFailure } from './calendar-failure';
import type { CalendarInfo } from './calendar-service';
import { listCalendars } from './list-calendars';

type CalendarDetails = NonNullable<Parameters<CalendarModule['createCalendar']>[0]>;

const WEATHER = { title: WEATHER_CALENDAR, color: '#6B58FF' };
const LOCAL_ACCOUNT = 'Skykept';

/** iCloud takes a new calendar and Google does not, yet both are `caldav` and can be renamed. */
function iosAttempts(module: CalendarModule): CalendarDetails[] {
  const sources = module.getSourcesSync();
  const synced = sources.filter(({ type }) => type === 'caldav');
  return [
    ...synced.filter(({ name }) => name === 'iCloud'),
    ...synced.filter(({ name }) => name !== 'iCloud'),
    ...sources.filter(({ type }) => type === 'local'),
  ].map(({ id }) => ({ ...WEATHER, entityType: module.EntityTypes.EVENT, sourceId: id }));
}

/** A local calendar, because Google drops one made under its account at the next sync. */
function androidAttempt(module: CalendarModule): CalendarDetails {
  return {
    ...WEATHER,
    name: WEATHER.title,
    source: { name: LOCAL_ACCOUNT, type: 'LOCAL', isLocalAccount: true },
    ownerAccount: LOCAL_ACCOUNT,
    accessLevel: module.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
    // Without any one of these lists, every later listing of calendars fails.
    allowedReminders: [module.AlarmMethod.DEFAULT, module.AlarmMethod.ALERT],
    allowedAvailabilities: [module.Availability.BUSY, module.Availability.FREE],
    allowedAttendeeTypes: [module.AttendeeType.NONE],
  };
}

export async function findOrCreateWeatherCalendar(device: CalendarDevice): Promise<CalendarInfo> {
  const { module, platform } = device;
  const calendars = await listCalendars(device);
  const existing = calendars.find(({ info, writable }) => writable && isNamedWeather(info));
  if (existing) return existing.info;

  let refusal: unknown;
  for (const details of platform === 'ios' ? iosAttempts(module) : [androidAttempt(module)]) {
    const created = await module.createCalendar(details).catch((error: unknown) => {
      refusal = error;
    });
    // The listing decides: a call can fail after it took effect, or make a calendar that iOS hides.
    const listed = await listCalendars(device);
    const made = listed.find(({ info, writable }) => writable && isNamedWeather(info));
    if (made) return made.info;
    await created?.delete();
  }
  throw calendarFailure('noNewCalendar', refusal);
}
