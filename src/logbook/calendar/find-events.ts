import { addDays, isWithin, onlyDate } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';

import type { MarkedEvent } from '@/services/calendar/calendar-service';
import { eventLinkTable } from '@/services/database/event-link-table';

import type { Context } from '../context';
import type { OpenSlot } from './with-calendar';

export type EventsByDate = Map<IsoDate, MarkedEvent[]>;

/** With the adapter's margins, one listing still covers it. */
export const LISTING_DAYS = 360;
const EMPTY_YEARS_BEFORE_A_LOG = 10;

async function listWithStrays({ calendar }: OpenSlot, range: DateRange): Promise<MarkedEvent[]> {
  const listed = await calendar.listMarked(range);
  const events = listed.filter((event) => isWithin(event.date, range) || !event.onItsDate);
  // An event moved or copied here from far away is judged together with what its own date holds.
  for (const date of new Set(events.map((event) => event.date))) {
    if (isWithin(date, range)) continue;
    const atHome = await calendar.listMarked(onlyDate(date));
    events.push(...atHome.filter((event) => event.date === date && event.onItsDate));
  }
  return events;
}

async function findByStoredIds(
  context: Context,
  { calendar, slot }: OpenSlot,
  range: DateRange,
): Promise<MarkedEvent[]> {
  const links = await context.database.read((sql) => eventLinkTable.within(sql, slot, range));
  const events: MarkedEvent[] = [];
  for (const { date, eventId } of links.values()) {
    const event = eventId === null ? null : await calendar.findMarked(eventId);
    if (event?.date === date) events.push(event);
  }
  return events;
}

/** The marked events of a range, by their marker's date. */
export async function findEvents(
  context: Context,
  open: OpenSlot,
  range: DateRange,
): Promise<EventsByDate> {
  const events = await (open.calendar.canList
    ? listWithStrays(open, range)
    : findByStoredIds(context, open, range));
  const byDate: EventsByDate = new Map();
  for (const event of events) byDate.set(event.date, [...(byDate.get(event.date) ?? []), event]);
  return byDate;
}

/**
 * Goes back from today a year at a time, to where a calendar's log must have begun. `visit` gives
 * the number of days it found, or null to give up, which makes the result false.
 */
export async function visitYears(
  today: IsoDate,
  visit: (range: DateRange) => Promise<number | null>,
): Promise<boolean> {
  for (
    let to = today, emptyYears = 0;
    emptyYears < EMPTY_YEARS_BEFORE_A_LOG;
    to = addDays(to, -LISTING_DAYS)
  ) {
    const found = await visit({ from: addDays(to, 1 - LISTING_DAYS), to });
    if (found === null) return false;
    emptyYears = found > 0 ? 0 : emptyYears + 1;
  }
  return true;
}
