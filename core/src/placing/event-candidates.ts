import { daysBetween } from '../dates/calendar-dates';
import type { IsoDate } from '../dates/calendar-dates';
import { compareText } from '../merge/content';
import type { PlacedEvent } from '../model/calendar-event';
import type { NewDayRule } from '../model/settings';
import { scrubLocationText } from './scrub-location-text';

// Ties go by text, so that two phones try the same event first.
function sortedBy(events: PlacedEvent[], rank: (event: PlacedEvent) => number): PlacedEvent[] {
  return events.sort((a, b) => rank(a) - rank(b) || compareText(a.locationText, b.locationText));
}

/** The location texts to look up for a date, in the order to try them. */
export function eventCandidates(date: IsoDate, events: PlacedEvent[], rule: NewDayRule): string[] {
  const onDate = events.filter((event) => event.firstDay <= date && date <= event.lastDay);
  const allDay = sortedBy(
    onDate.filter((event) => event.allDay),
    (event) => daysBetween(event.firstDay, event.lastDay),
  );
  const timed = sortedBy(
    onDate.filter((event) => !event.allDay),
    (event) => -event.durationMs,
  );
  const byRule: Record<NewDayRule, PlacedEvent[]> = {
    previousDay: [],
    allDayEvent: allDay,
    timedEvent: timed,
    allDayThenTimed: [...allDay, ...timed],
  };
  return [...new Set(byRule[rule].flatMap((event) => scrubLocationText(event.locationText) ?? []))];
}
