import { DAY_MS, daysBetween } from '@skykept/core';
import type { DateRange, PlacedEvent } from '@skykept/core';

import type { CalendarDevice } from './calendar-device';
import type { CalendarRef, PlacedEventListing } from './calendar-service';
import { findCalendar } from './find-calendar';
import { isUnchanged, listCalendars } from './list-calendars';
import { listEvents } from './list-events';
import type { ListedEvent } from './list-events';

/** iOS's spelling, and Android's. */
const CANCELLED: string[] = ['cancelled', 'canceled'];

function toPlaced({
  native,
  markerDate,
  allDay,
  days,
  startMs,
  endMs,
}: ListedEvent): PlacedEvent[] {
  const locationText = native.location?.trim();
  if (!locationText || markerDate || CANCELLED.includes(native.status)) return [];
  // Whole days, so that a change of the clocks does not make one phone rank events differently.
  const durationMs = allDay ? (daysBetween(days.from, days.to) + 1) * DAY_MS : endMs - startMs;
  return [{ locationText, allDay, firstDay: days.from, lastDay: days.to, durationMs }];
}

export async function listPlacedEvents(
  device: CalendarDevice,
  range: DateRange,
  logCalendar: CalendarRef | null,
): Promise<PlacedEventListing> {
  const calendars = await listCalendars(device);
  const log = logCalendar && (await findCalendar(device, calendars, logCalendar));
  const others = calendars.filter((calendar) => calendar !== log);
  // Each on its own, since one malformed event makes Android reject a whole listing.
  const listings = await Promise.all(
    others.map(({ native }) => listEvents(device, native, range).catch(() => null)),
  );
  const afterwards = await listCalendars(device);
  return {
    events: listings.flatMap((events) => events?.flatMap(toPlaced) ?? []),
    complete: !listings.includes(null) && others.every(({ info }) => isUnchanged(info, afterwards)),
  };
}
