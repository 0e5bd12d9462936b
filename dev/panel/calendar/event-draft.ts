import { MINUTE_MS, toInstant } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { deviceClock } from '../../browser/clock';
import type { CalendarWorld, When, WorldEvent } from '../../calendar';

/** An event as its form shows it, in the browser's zone. */
export interface EventDraft {
  /** Null for a new event. */
  key: string | null;
  calendar: string;
  title: string;
  location: string;
  notes: string;
  allDay: boolean;
  firstDay: IsoDate;
  lastDay: IsoDate;
  startTime: string;
  endTime: string;
}

const USUAL_TIMES = { startTime: '09:00', endTime: '17:00' };

export function newDraft(calendar: string, date: IsoDate): EventDraft {
  const text = { title: '', location: '', notes: '' };
  return {
    key: null,
    calendar,
    ...text,
    allDay: true,
    firstDay: date,
    lastDay: date,
    ...USUAL_TIMES,
  };
}

function onTheClock(epochMs: number): [IsoDate, string] {
  const text = toInstant(epochMs + deviceClock.offsetMinutes(epochMs) * MINUTE_MS);
  return [text.slice(0, 10), text.slice(11, 16)];
}

export function draftOf(event: WorldEvent): EventDraft {
  const draft = { ...event, location: event.location ?? '', ...USUAL_TIMES };
  if (event.allDay) return draft;
  const [firstDay, startTime] = onTheClock(event.startMs);
  const [lastDay, endTime] = onTheClock(event.endMs);
  return { ...draft, firstDay, startTime, lastDay, endTime };
}

function whenOf({ allDay, firstDay, lastDay, startTime, endTime }: EventDraft): When {
  if (allDay) return { firstDay, lastDay };
  const instant = (day: IsoDate, time: string): string => new Date(`${day}T${time}`).toISOString();
  return { start: instant(firstDay, startTime), end: instant(lastDay, endTime) };
}

export function saveDraft(world: CalendarWorld, draft: EventDraft): void {
  const { key, calendar, title } = draft;
  const details = { calendar, title, location: draft.location || null, notes: draft.notes || null };
  if (key && world.events().some((event) => event.key === key)) {
    world.editEvent(key, details);
    world.moveEvent(key, whenOf(draft));
  } else {
    world.addEvent({ ...details, ...whenOf(draft) });
  }
}
