import {
  EPOCH,
  compareText,
  isDeleted,
  isLive,
  isPlaceholder,
  sameContent,
  sameEventText,
} from '@skykept/core';
import type { Day, EventText, IsoDate } from '@skykept/core';

import type { MarkedEvent } from '@/services/calendar/calendar-service';
import { withNewWeather, withVersion } from '@/services/database/day-row';
import type { DayRow } from '@/services/database/day-row';
import { newLink } from '@/services/database/event-link-table';
import type { EventLink } from '@/services/database/event-link-table';

import { eventTextOf, keepOutsideText, linesOf } from './outside-text';
import type { TextFacts } from './outside-text';
import { readBackDay } from './read-back-day';
import type { ReadingFacts } from './read-back-day';

export interface PlanningFacts extends TextFacts, ReadingFacts {
  calendarId: string;
  /** Whether finding no event for this link shows that there is none. */
  trustsAbsence(link: EventLink | undefined): boolean;
}

/** What one date needs. The row and link are stored before the calendar is touched. */
export interface EventPlan {
  row: DayRow;
  link: EventLink;
  /** The text that the date's one event should have; null when it should get none. */
  text: EventText | null;
  keep: MarkedEvent | null;
  write: boolean;
  remove: MarkedEvent[];
}

/** Ids differ between phones, so the order rests on what every phone sees alike. */
function survivorFirst(events: MarkedEvent[]): MarkedEvent[] {
  return [...events].sort(
    (a, b) =>
      Number(b.onItsDate) - Number(a.onItsDate) ||
      compareText(a.notes, b.notes) ||
      compareText(a.title, b.title),
  );
}

function whileWriting(link: EventLink, moreKnown: string[]): EventLink {
  return {
    ...link,
    ours: null,
    known: [...new Set([...link.known, ...linesOf(link.ours), ...moreKnown])],
  };
}

function planNoEvent(
  row: DayRow,
  link: EventLink,
  events: MarkedEvent[],
  facts: PlanningFacts,
): EventPlan | null {
  // An event that comes back to its date is an unlinked phone's: removing it starts a tug of war.
  const remove = row.event === 'written' ? events.filter((event) => !event.onItsDate) : events;
  if (row.event === 'written' && remove.length === 0) return null;
  const plan = { row, link, text: null, keep: null, write: false, remove };
  if (isDeleted(row.version)) return plan;
  // Weather is on its way, unless the day was deleted and added again.
  if (row.version.editedAt.values === EPOCH) return { ...plan, remove: [] };
  const { day, joined } = keepOutsideText(row.version, remove, link, facts);
  return { ...plan, row: withVersion(row, day), link: whileWriting(link, joined) };
}

function planOneEvent(
  row: DayRow,
  link: EventLink,
  events: MarkedEvent[],
  ourText: EventText,
  facts: PlanningFacts,
): EventPlan | null {
  if (events.length === 0 && !facts.trustsAbsence(link)) return null;
  const keep = events[0]?.onItsDate ? events[0] : null;
  const remove = events.filter((event) => event !== keep);
  const stored = row.version as Day;
  // Among duplicates, the survivor may be a copy of older text.
  const unchangedByUs = remove.length === 0 && sameContent(link.ours, ourText);
  if (
    keep !== null &&
    (unchangedByUs || sameEventText(keep, ourText)) &&
    keepOutsideText(stored, remove, link, facts).joined.length === 0
  ) {
    return { row, link, text: ourText, keep, write: false, remove };
  }

  const { day, joined } = keepOutsideText(stored, events, link, facts);
  const text = eventTextOf(day, facts.preferences);
  const lost = events.length === 0 && link.eventId !== null;
  return {
    row: { ...withVersion(row, day), event: lost ? 'missing' : 'due' },
    link: whileWriting(link, [...joined, ...linesOf(text)]),
    text,
    keep,
    write: true,
    remove,
  };
}

/** Null when the date needs nothing, or nothing can safely be done for it. */
export function planEvent(
  date: IsoDate,
  storedRow: DayRow | undefined,
  storedLink: EventLink | undefined,
  found: MarkedEvent[],
  facts: PlanningFacts,
): EventPlan | null {
  const events = survivorFirst(found);
  let row = storedRow;
  let link = storedLink ?? newLink(date, facts.calendarId);

  const unrecorded = !row || (isPlaceholder(row.version) && !storedLink);
  if (unrecorded && events[0] && date <= facts.today) {
    // Only the default location can tell whether today is spent away.
    if (date === facts.today && facts.homeName === null) return null;
    const day = readBackDay(events[0], isLive(row?.version) ? row.version : undefined, facts);
    row = { ...withNewWeather(row, day), event: 'due' };
    link = {
      ...link,
      ours: eventTextOf(day, facts.preferences),
      known: day.readBack ? linesOf(events[0]) : [],
    };
  }
  if (!row) return null;

  const ourText = isLive(row.version) ? eventTextOf(row.version, facts.preferences) : null;
  return ourText
    ? planOneEvent(row, link, events, ourText, facts)
    : planNoEvent(row, link, events, facts);
}
