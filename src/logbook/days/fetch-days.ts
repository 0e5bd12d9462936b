import {
  dataHasSettled,
  forecastValues,
  isFailure,
  refetchedDay,
  sameContent,
  summarizeFetch,
} from '@skykept/core';
import type {
  Coordinates,
  Day,
  FetchProblem,
  FetchedWeather,
  IsoDate,
  SavedLocation,
} from '@skykept/core';

import { localDate } from '@/services/clock';
import { forEachLimited } from '@/services/concurrency';
import { withNewWeather } from '@/services/database/day-row';
import type { DayRow } from '@/services/database/day-row';
import { locationTable } from '@/services/database/location-table';

import { changeDay } from '../commit';
import type { Context } from '../context';
import { withProgress } from '../progress';

export const FETCHES_IN_FLIGHT = 12;

/** `wanted` is the stored day, or that day at the place which a rule now gives it. */
export interface FetchTask {
  stored: Day;
  wanted: Day;
}

/** Null when there is no data. */
export async function fetchWeather(
  { backend, clock }: Context,
  place: Coordinates,
  date: IsoDate,
): Promise<FetchedWeather | null> {
  const askedAtMs = clock.now();
  const { hours, asOfMs } = await backend.weather.fetchHours(place, date);
  // The backend's time comes first: a phone whose clock runs ahead would call a forecast final.
  return summarizeFetch(hours, asOfMs ?? askedAtMs);
}

/** The weather at a day's place, which is stored or among `unstored`. */
export async function tryFetch(
  context: Context,
  day: Day,
  unstored: SavedLocation[] = [],
): Promise<FetchedWeather | FetchProblem> {
  const location =
    unstored.find(({ id }) => id === day.locationId) ??
    (await context.database.read((sql) => locationTable.find(sql, day.locationId)));
  if (location === null) return 'failed';
  try {
    return (await fetchWeather(context, location, day.date)) ?? 'noData';
  } catch (error) {
    if (isFailure(error)) return 'failed';
    throw error;
  }
}

function afterFetch(
  row: DayRow,
  { stored, wanted }: FetchTask,
  result: FetchedWeather | FetchProblem,
  today: IsoDate,
): DayRow {
  if (wanted.locationId !== stored.locationId) {
    return typeof result === 'string'
      ? row
      : withNewWeather(row, { ...wanted, ...forecastValues(result) });
  }
  if (result === 'failed') return { ...row, problem: 'failed' };
  const day = result === 'noData' ? null : refetchedDay(stored, result);
  if (day !== null) return withNewWeather(row, day);
  return {
    ...row,
    problem: stored.weather ? null : 'noData',
    givenUp: dataHasSettled(stored.date, today),
  };
}

/** Commits each day as it arrives, if it is still as it was. False when any fetch failed. */
export function fetchDays(context: Context, tasks: FetchTask[]): Promise<boolean> {
  return withProgress(context, 'fetching', tasks.length, async (advance) => {
    let allAnswered = true;
    await forEachLimited(tasks, FETCHES_IN_FLIGHT, async (task) => {
      const result = await tryFetch(context, task.wanted);
      allAnswered &&= result !== 'failed';
      await changeDay(context, task.stored.date, (row) => {
        if (!row || !sameContent(row.version, task.stored)) return row;
        const changed = afterFetch(row, task, result, localDate(context.clock));
        return sameContent(changed, row) ? row : changed;
      });
      advance(1);
    });
    return allAnswered;
  });
}
