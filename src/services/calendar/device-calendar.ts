import { getAccess, requestAccess, requireAccess } from './calendar-access';
import type { CalendarDevice } from './calendar-device';
import { calendarFailure, failingAs } from './calendar-failure';
import type { CalendarRef, CalendarService, OpenCalendar } from './calendar-service';
import { findCalendar } from './find-calendar';
import { listCalendars } from './list-calendars';
import { openCalendar } from './open-calendar';
import { listPlacedEvents } from './placed-events';
import { findOrCreateWeatherCalendar } from './weather-calendar';

export function createDeviceCalendar(device: CalendarDevice): CalendarService {
  /** Write-only access raises no error on iOS; it looks as if every calendar had been deleted. */
  function withAccess<Result>(work: () => Promise<Result>): Promise<Result> {
    return failingAs('unreadable', () => requireAccess(device).then(work));
  }

  async function open(ref: CalendarRef): Promise<OpenCalendar | null> {
    const calendar = await findCalendar(device, await listCalendars(device), ref);
    if (calendar?.writable) return openCalendar(device, calendar);
    if (calendar) throw calendarFailure('readOnly');
    // Access may have been cut back since the first check.
    await requireAccess(device);
    return null;
  }

  return {
    getAccess: () => failingAs('unreadable', () => getAccess(device)),
    requestAccess: () => failingAs('unreadable', () => requestAccess(device)),
    listWritable: () =>
      withAccess(async () =>
        (await listCalendars(device)).filter(({ writable }) => writable).map(({ info }) => info),
      ),
    createWeatherCalendar: () => withAccess(() => findOrCreateWeatherCalendar(device)),
    open: (ref) => withAccess(() => open(ref)),
    listPlacedEvents: (range, logCalendar) =>
      withAccess(() => listPlacedEvents(device, range, logCalendar)),
  };
}
