import { DAY_MS, dateAt, utcMidnight } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';

import { createOutsideChanges } from './outside-changes';
import type { OutsideChanges } from './outside-changes';
import { createPhone } from './phone/simulated-phone';
import type { PhoneOptions, SimulatedPhone } from './phone/simulated-phone';
import { firstWorld } from './world-data';
import type { SavedWorld, StoredCalendar, StoredEvent } from './world-data';
import { createWorldStore, required } from './world-store';

export interface WorldCalendar extends StoredCalendar {
  accountName: string;
}

export interface WorldEvent extends StoredEvent {
  title: string;
  notes: string;
  /** The days it covers, both included. Those of a timed event are UTC's. */
  firstDay: IsoDate;
  lastDay: IsoDate;
}

export interface CalendarWorld extends OutsideChanges {
  addPhone(options: PhoneOptions): SimulatedPhone;
  calendars(): WorldCalendar[];
  /** The events of one calendar or of all, earliest first. */
  events(calendarKey?: string): WorldEvent[];
  /** One calendar's events in the range or within a day of it, at no cost for the others. */
  eventsNear(calendarKey: string, range: DateRange): WorldEvent[];
  subscribe(listener: () => void): () => void;
  toJSON(): SavedWorld;
}

function readable(event: StoredEvent): WorldEvent {
  return {
    ...event,
    title: event.title ?? '',
    notes: event.notes ?? '',
    firstDay: dateAt(event.startMs),
    lastDay: dateAt(Math.max(event.startMs, event.endMs - 1)),
  };
}

/**
 * A new world has the accounts `icloud` (calendar `home`), `google` (`personal` and the read-only
 * `holidays`) and `exchange` (`work`), and no events.
 */
export function createCalendarWorld(saved: SavedWorld = firstWorld()): CalendarWorld {
  const store = createWorldStore(saved);
  return {
    ...createOutsideChanges(store),
    addPhone: (options) => createPhone(store, options),
    calendars: () =>
      [...store.calendars.values()].map((calendar) => ({
        ...calendar,
        accountName: required(store.accounts, calendar.account).name,
      })),
    events: (calendarKey) =>
      [...store.events.values()]
        .filter((event) => calendarKey === undefined || event.calendar === calendarKey)
        .sort((first, second) => first.startMs - second.startMs)
        .map(readable),
    eventsNear: (calendarKey, { from, to }) =>
      store.eventsNear(calendarKey, utcMidnight(from), utcMidnight(to) + DAY_MS).map(readable),
    subscribe: store.subscribe,
    toJSON: store.save,
  };
}
