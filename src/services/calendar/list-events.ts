import { DAY_MS, asciiDigits, findMarker, utcMidnight } from '@skykept/core';
import type { DateRange, EventText, IsoDate } from '@skykept/core';
import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';

import type { CalendarDevice } from './calendar-device';
import { daysCovered } from './event-times';
import type { EventTimes } from './event-times';

/** A native event beside a copy of its fields, each of which is a call into native code. */
export interface ListedEvent extends EventText, EventTimes {
  native: ExpoCalendarEvent;
  id: string;
  days: DateRange;
  markerDate: IsoDate | null;
}

/** More than any zone's distance from UTC. */
const ZONE_MARGIN_MS = DAY_MS;
/** iOS cuts a longer range to four years without a word. */
const QUERY_SPAN_MS = 365 * DAY_MS;

/** Android writes its ISO times in the digits of the phone's language. */
function momentOf(time: string | Date): number {
  return new Date(typeof time === 'string' ? asciiDigits(time) : time).getTime();
}

export function copyEvent(device: CalendarDevice, native: ExpoCalendarEvent): ListedEvent {
  const notes = native.notes ?? '';
  const times = {
    allDay: native.allDay,
    startMs: momentOf(native.startDate),
    endMs: momentOf(native.endDate),
  };
  return {
    native,
    id: native.id,
    title: native.title ?? '',
    notes,
    markerDate: findMarker(notes),
    days: daysCovered(device, times),
    ...times,
  };
}

/** The events that cover a day of the range. Both platforms blur its edges, so ask wide and filter. */
export async function listEvents(
  device: CalendarDevice,
  calendar: ExpoCalendar,
  range: DateRange,
): Promise<ListedEvent[]> {
  const occurrences = new Map<string, ListedEvent>();
  const end = utcMidnight(range.to) + DAY_MS + ZONE_MARGIN_MS;
  for (let start = utcMidnight(range.from) - ZONE_MARGIN_MS; start < end; start += QUERY_SPAN_MS) {
    const until = Math.min(start + QUERY_SPAN_MS + ZONE_MARGIN_MS, end);
    for (const native of await calendar.listEvents(new Date(start), new Date(until))) {
      const event = copyEvent(device, native);
      occurrences.set(`${event.id} ${event.startMs}`, event);
    }
  }
  return [...occurrences.values()].filter(
    ({ days }) => days.from <= range.to && days.to >= range.from,
  );
}
