import type { CalendarModule } from '@/services/calendar/calendar-device';

import type { Device } from '../phone/device';
import type { StoredCalendar } from '../world-data';
import { createCalendar } from './create-calendar';
import type { CalendarInput } from './create-calendar';
import { toReportedSpan } from './event-times';
import type { DateInput } from './event-times';
import { listEvents } from './list-events';
import { defaultCalendar, nativeCalendar } from './native-calendar';
import { nativeError, nullResultError } from './native-error';
import { nativeEvent } from './native-event';
import type { NativeEvent } from './native-event';
import { sourceOf } from './sources';

const ENUMS = {
  AlarmMethod: { DEFAULT: 'default', ALERT: 'alert' },
  AttendeeType: { NONE: 'none' },
  Availability: { BUSY: 'busy', FREE: 'free' },
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
};

function listCalendars(device: Device, entityType?: string): StoredCalendar[] {
  const { ios, permissions } = device;
  if (ios && entityType !== 'event') {
    throw nativeError('ERR_MISSION_PERMISSIONS', 'Missing reminders permission');
  }
  if (permissions.isWriteOnly()) {
    const account = device.localAccount('Default').key;
    return [{ key: 'placeholder', account, title: 'Calendar', color: '#000000', writable: true }];
  }
  permissions.demand('read');
  const calendars = device.calendars();
  if (!ios && calendars.some(({ missingColumn }) => missingColumn)) {
    throw nativeError('ERR_COLUMN_MISSING', 'A calendar lacks a column');
  }
  return calendars;
}

function findCalendar(device: Device, id: string): StoredCalendar {
  const key = device.calendarIds.keyOf(id);
  const calendar = listCalendars(device, 'event').find((candidate) => candidate.key === key);
  if (calendar) return calendar;
  throw device.ios ? nativeError('ERR_CALENDAR_ID_NOT_FOUND', 'No calendar') : nullResultError();
}

function findEvent(device: Device, id: string): NativeEvent {
  device.permissions.demand('read');
  // iOS looks up another identifier than the one that it reports as `id`.
  if (device.ios) throw nativeError('ERR_EVENT_NOT_FOUND', 'No event');
  const event = device.store.events.get(device.eventIds.keyOf(id) ?? '');
  if (!event) throw nullResultError();
  return nativeEvent(device, { event, span: toReportedSpan(device, event) });
}

/** iOS drops unknown ids, and both platforms take an empty list for every calendar. */
function keysToSearch(device: Device, ids: string[]): (string | undefined)[] {
  const all = device.calendars().map(({ key }) => key);
  const asked = ids.map(device.calendarIds.keyOf);
  const keys = device.ios ? all.filter((key) => asked.includes(key)) : asked;
  return keys.length > 0 ? keys : all;
}

export function createModule(device: Device): CalendarModule {
  const { permissions } = device;
  const { run } = device.gate;
  const wrap = (calendar: StoredCalendar): object => nativeCalendar(device, calendar);
  const onlyOnIos =
    <Result>(answer: () => Result) =>
    (): Result => {
      if (!device.ios) throw nativeError('ERR_UNAVAILABLE', 'Not available on Android');
      return answer();
    };

  const module = {
    ...ENUMS,
    getCalendarPermissions: (writeOnly?: boolean) =>
      run('getPermissions', () => permissions.read(writeOnly)),
    requestCalendarPermissions: (writeOnly?: boolean) =>
      run('requestPermissions', () => permissions.request(writeOnly)),
    getCalendars: (entityType?: string) =>
      run('getCalendars', () => listCalendars(device, entityType).map(wrap)),
    createCalendar: (input: CalendarInput = {}) =>
      run('createCalendar', () => wrap(createCalendar(device, input))),
    getSourcesSync: onlyOnIos(() => device.accounts().map((account) => sourceOf(device, account))),
    getDefaultCalendarSync: onlyOnIos(() => wrap(defaultCalendar(device))),
    listEvents: (ids: string[], start: DateInput, end: DateInput) =>
      run('listEvents', () =>
        listEvents(device, {
          calendarKeys: keysToSearch(device, ids),
          start,
          end,
          unwrapped: true,
        }),
      ),
    ExpoCalendar: { get: (id: string) => run('getCalendar', () => wrap(findCalendar(device, id))) },
    ExpoCalendarEvent: { get: (id: string) => run('getEvent', () => findEvent(device, id)) },
  } satisfies Record<keyof CalendarModule, unknown> & Record<string, unknown>;

  // The package's types name its own classes and enums, and deny nulls that the platforms do give.
  return module as unknown as CalendarModule;
}
