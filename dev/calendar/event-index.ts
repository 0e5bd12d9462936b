import { DAY_MS } from '@skykept/core';

import type { StoredEvent } from './world-data';

/** Makes a listing cost about what it returns, as a real calendar store's does. */
export interface EventIndex {
  /** Either may be missing, for an event that is new or deleted. */
  replace(before: StoredEvent | undefined, after: StoredEvent | undefined): void;
  /** A calendar's events that come within a day of the span, which covers any phone's zone. */
  near(calendar: string, fromMs: number, toMs: number): StoredEvent[];
}

const WEEK_MS = 7 * DAY_MS;

const weekOf = (epochMs: number): number => Math.floor(epochMs / WEEK_MS);
const lastEnd = ({ endMs, occurrences = 1 }: StoredEvent): number =>
  endMs + (occurrences - 1) * DAY_MS;

function shelfName(event: StoredEvent): string {
  const isLong = lastEnd(event) - event.startMs > WEEK_MS;
  return `${event.calendar} ${isLong ? 'long' : weekOf(event.startMs)}`;
}

export function createEventIndex(events: StoredEvent[]): EventIndex {
  const shelves = new Map<string, Map<string, StoredEvent>>();

  const replace: EventIndex['replace'] = (before, after) => {
    const name = after && shelfName(after);
    if (before && shelfName(before) !== name) shelves.get(shelfName(before))?.delete(before.key);
    if (name) shelves.set(name, (shelves.get(name) ?? new Map()).set(after.key, after));
  };
  events.forEach((event) => replace(undefined, event));

  return {
    replace,
    near: (calendar, fromMs, toMs) => {
      const [from, to] = [fromMs - DAY_MS, toMs + DAY_MS];
      const found: StoredEvent[] = [];
      const search = (shelf: number | 'long'): void =>
        shelves.get(`${calendar} ${shelf}`)?.forEach((event) => {
          if (event.startMs <= to && lastEnd(event) >= from) found.push(event);
        });
      search('long');
      for (let week = weekOf(from) - 1; week <= weekOf(to); week += 1) search(week);
      return found;
    },
  };
}
