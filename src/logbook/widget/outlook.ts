import { EPOCH, HOUR_MS, addDays, blankDay, sameContent } from '@skykept/core';
import type { Day } from '@skykept/core';

import { factTable } from '@/services/database/fact-table';
import type { Outlook, OutlookDay } from '@/services/database/fact-table';

import type { Context } from '../context';
import { tryFetch } from '../days/fetch-days';
import { placeDays } from '../days/place-days';
import { isEntitled, isOnline } from '../guards';

const DAYS_AHEAD = [1, 2, 3];

/** The outlook's days, unless today has been moved since they were placed. */
export function validOutlookDays(outlook: Outlook | null, today: Day | null): OutlookDay[] {
  if (outlook === null) return [];
  const expected = [outlook.basis, ...outlook.days].find(({ date }) => date === today?.date);
  return today === null || expected?.locationId === today.locationId ? outlook.days : [];
}

/** Fetches the next days' forecast if the stored one is old. True when it stored a new one. */
export async function renewOutlook(
  context: Context,
  stored: Outlook | null,
  today: Day,
): Promise<boolean> {
  const rule = context.stores.settings.get().settings.newDayRule;
  const basis = { date: today.date, locationId: today.locationId, rule };
  const fetchedAtMs = context.clock.now();
  if (
    stored &&
    sameContent(stored.basis, basis) &&
    Math.abs(fetchedAtMs - stored.fetchedAtMs) < HOUR_MS
  )
    return false;
  if (!(await isOnline(context)) || !(await isEntitled(context))) return false;

  const unplaced = DAYS_AHEAD.map((ahead) => blankDay(addDays(today.date, ahead), EPOCH));
  const placing = await placeDays(context, unplaced, true);
  const results = await Promise.all(
    placing.days.map((day) => tryFetch(context, day, placing.found)),
  );
  if (results.includes('failed')) return false;

  const days = placing.days.map(({ date, locationId, placeName }, index) => {
    const result = results[index];
    return {
      date,
      locationId,
      placeName,
      weather: typeof result === 'object' ? result.weather : null,
    };
  });
  await context.database.write((sql) =>
    factTable.set(sql, 'outlook', { basis, fetchedAtMs, days }),
  );
  return true;
}
