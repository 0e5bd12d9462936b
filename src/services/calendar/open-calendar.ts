import { addDays, sameEventText } from '@skykept/core';
import type { DateRange } from '@skykept/core';

import { requireAccess } from './calendar-access';
import type { CalendarDevice } from './calendar-device';
import { calendarFailure, failingAs } from './calendar-failure';
import type { OpenCalendar } from './calendar-service';
import { allDayTimes } from './event-times';
import { findCalendar } from './find-calendar';
import { isUnchanged, listCalendars } from './list-calendars';
import type { ListedCalendar } from './list-calendars';
import { copyEvent, listEvents } from './list-events';
import type { ListedEvent } from './list-events';
import { isMarked, toMarkedEvent } from './marked-event';
import type { ListedMarked } from './marked-event';

const NEARBY_DAYS = 2;

export function openCalendar(device: CalendarDevice, calendar: ListedCalendar): OpenCalendar {
  const { module } = device;
  const { native, info } = calendar;
  const canList = !info.hidden;
  const seenIds = new Set<string>();

  /** A deleted, renumbered or newly hidden calendar raises no error; it lists nothing, or another's. */
  async function requireUnchanged(): Promise<void> {
    if (!isUnchanged(info, await listCalendars(device))) throw calendarFailure('changed');
  }

  /** Rejects when the calendar is neither gone nor unchanged. */
  async function isGone(): Promise<boolean> {
    const calendars = await listCalendars(device);
    if (isUnchanged(info, calendars)) return false;
    await requireAccess(device);
    if (await findCalendar(device, calendars, info)) throw calendarFailure('changed');
    return true;
  }

  async function listNear({ from, to }: DateRange): Promise<ListedMarked[]> {
    const range = { from: addDays(from, -NEARBY_DAYS), to: addDays(to, NEARBY_DAYS) };
    return (await listEvents(device, native, range)).filter(isMarked);
  }

  /** Only Android can look an event up by the id that it reports. */
  async function lookUp(eventId: string): Promise<ListedMarked | null> {
    if (device.platform === 'ios' || !/^\d+$/.test(eventId)) return null;
    try {
      const event = copyEvent(device, await module.ExpoCalendarEvent.get(eventId));
      return isMarked(event) && event.native.calendarId === info.id ? event : null;
    } catch (error) {
      // The module's wrapper trips over the null that stands for a missing event.
      if (error instanceof TypeError) return null;
      throw error;
    }
  }

  async function reread(before: ListedMarked): Promise<ListedMarked | null> {
    const ios = device.platform === 'ios';
    // After a resync on Android, both ids can name a twin event in another calendar.
    if (!ios && (await isGone())) return null;
    const hasItsMarker = (event: ListedEvent | null): event is ListedMarked =>
      event?.markerDate === before.markerDate;
    const isSame = ({ id, startMs }: ListedMarked): boolean =>
      id === before.id && startMs === before.startMs;

    const direct = ios ? await listEvents(device, native, before.days) : [await lookUp(before.id)];
    const candidates = direct.filter(hasItsMarker);
    if (!candidates.some(isSame))
      candidates.push(...(await listNear(before.days)).filter(hasItsMarker));
    const same = candidates.find(isSame);
    if (same) return same;

    const wasMoved = ({ id, native: event }: ListedMarked): boolean =>
      id === before.id && !event.recurrenceRule;
    const wasRenumbered = (event: ListedMarked): boolean =>
      !seenIds.has(`${event.id} ${event.markerDate}`) && sameEventText(event, before);
    if (candidates.some((event) => wasMoved(event) || wasRenumbered(event))) {
      throw calendarFailure('changed');
    }
    // An empty listing proves nothing if the calendar has changed.
    await isGone();
    return null;
  }

  return {
    info,
    canList,
    listMarked: (range) =>
      failingAs('unreadable', async () => {
        const events = await listNear(range);
        await requireUnchanged();
        events.forEach(({ id, markerDate }) => seenIds.add(`${id} ${markerDate}`));
        return events.map((event) => toMarkedEvent(event, reread));
      }),
    findMarked: (eventId) =>
      failingAs('unreadable', async () => {
        const event = await lookUp(eventId);
        await requireUnchanged();
        return event && toMarkedEvent(event, reread);
      }),
    create: (date, { title, notes }) =>
      failingAs('unwritable', async () => {
        await requireUnchanged();
        const { id } = await native.createEvent({
          title,
          notes,
          allDay: true,
          alarms: [],
          availability: module.Availability.FREE,
          ...allDayTimes(device, date),
        });
        seenIds.add(`${id} ${date}`);
        return id;
      }),
  };
}
