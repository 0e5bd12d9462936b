import {
  addDays,
  eventCandidates,
  isFailure,
  placeByRule,
  spanOf,
  toInstant,
  toSavedLocation,
} from '@skykept/core';
import type { Day, EventLookup, IsoDate, SavedLocation } from '@skykept/core';

import { forEachLimited } from '@/services/concurrency';
import { dayTable } from '@/services/database/day-table';

import type { Context } from '../context';

export interface Placing {
  /** Oldest first. */
  days: Day[];
  /** The places that calendar events led to, which may not be stored yet. */
  found: SavedLocation[];
}

const LOOKUPS_IN_FLIGHT = 6;

async function lookUpText({ backend, clock }: Context, text: string): Promise<EventLookup> {
  try {
    const place = await backend.places.resolveEventText(text);
    return place ? toSavedLocation(place, toInstant(clock.now())) : 'none';
  } catch (error) {
    return isFailure(error, 'refused') ? 'none' : 'failed';
  }
}

async function lookUpEvents(
  context: Context,
  dates: IsoDate[],
): Promise<Map<IsoDate, EventLookup>> {
  const { newDayRule } = context.stores.settings.get().settings;
  const lookups = new Map<IsoDate, EventLookup>();
  if (newDayRule === 'previousDay') return lookups;

  const { events, complete } = await context.calendar
    .listPlacedEvents(spanOf(dates), context.stores.calendar.get().chosen)
    .catch(() => ({ events: [], complete: false }));
  const answers = new Map<string, Promise<EventLookup>>();
  await forEachLimited(dates, LOOKUPS_IN_FLIGHT, async (date) => {
    lookups.set(date, complete ? 'none' : 'failed');
    for (const text of eventCandidates(date, events, newDayRule)) {
      const answer = answers.get(text) ?? lookUpText(context, text);
      answers.set(text, answer);
      if ((await answer) === 'none') continue;
      lookups.set(date, await answer);
      return;
    }
  });
  return lookups;
}

/** Applies the new-day rule, storing nothing. With `inherit`, each day follows the one before. */
export async function placeDays(
  context: Context,
  unplaced: Day[],
  inherit: boolean,
): Promise<Placing> {
  const home = context.stores.settings.get().defaultLocation;
  if (home === null || unplaced.length === 0) return { days: [], found: [] };

  const lookups = await lookUpEvents(
    context,
    unplaced.map(({ date }) => date),
  );
  const days: Day[] = [];
  const dayBefore = async (date: IsoDate): Promise<Day | null> => {
    const planned = days.at(-1) ?? null;
    if (planned?.date === addDays(date, -1)) return planned;
    const stored = await context.database.read((sql) => dayTable.latestBefore(sql, date));
    return stored !== null && stored.date > (planned?.date ?? '') ? stored : planned;
  };
  for (const day of [...unplaced].sort((a, b) => (a.date < b.date ? -1 : 1))) {
    const previous = inherit ? await dayBefore(day.date) : null;
    days.push(placeByRule(day, { lookup: lookups.get(day.date) ?? 'none', previous, home }));
  }
  return {
    days,
    found: [...new Set(lookups.values())].filter((lookup) => typeof lookup === 'object'),
  };
}
