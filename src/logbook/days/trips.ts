import {
  ALL_DATES,
  Failure,
  LIMITS,
  addDays,
  datesIn,
  daysBetween,
  inheritsAwayPlace,
  isDeleted,
  isFailure,
  overlapOf,
} from '@skykept/core';
import type { DateRange, DayRecord, IsoDate, Place } from '@skykept/core';

import { localDate } from '@/services/clock';
import { forEachLimited } from '@/services/concurrency';
import { dayTable } from '@/services/database/day-table';

import { alignRange } from '../calendar/align-events';
import type { Context } from '../context';
import type { MoveOutcome } from '../logbook';
import { withProgress } from '../progress';
import { rememberPlace, requireHome } from '../settings';
import { FETCHES_IN_FLIGHT } from './fetch-days';
import { moveDay } from './move-day';
import type { Move } from './move-day';

function moveDays(context: Context, dates: IsoDate[], move: Move): Promise<MoveOutcome> {
  return withProgress(context, 'moving', dates.length, async (advance) => {
    const outcome: MoveOutcome = { moved: 0, failed: [], reason: null };
    await forEachLimited(dates, FETCHES_IN_FLIGHT, async (date) => {
      try {
        await moveDay(context, date, move);
        outcome.moved += 1;
      } catch (error) {
        if (!isFailure(error)) throw error;
        outcome.failed.push(date);
        outcome.reason ??= error.message;
      }
      advance(1);
    });
    outcome.failed.sort();
    return outcome;
  });
}

export async function applyTrip(
  context: Context,
  trip: DateRange,
  place: Place,
  showLocation: boolean,
): Promise<MoveOutcome> {
  const range = overlapOf(trip, { ...ALL_DATES, to: localDate(context.clock) });
  if (range.from > range.to)
    throw new Failure('refused', 'A trip must start by today, and before it ends.');
  if (daysBetween(range.from, range.to) >= LIMITS.daysPerTrip) {
    throw new Failure(
      'refused',
      `A trip can be up to ${LIMITS.daysPerTrip} days long. Enter it in parts.`,
    );
  }
  const location = await rememberPlace(context, place);
  // Days that only the calendar holds come in first, so that their corrections are kept.
  await alignRange(context, range);
  const rows = await context.database.read((sql) => dayTable.rowsOn(sql, datesIn(range)));
  const dates = datesIn(range).filter((date) => {
    const row = rows.get(date);
    return !row || !isDeleted(row.version);
  });
  return moveDays(context, dates.reverse(), { location, reason: 'chosen', showLocation });
}

/** Today, if it is away, and the days since then that only inherited a place away. Newest first. */
async function daysToBringHome(context: Context, since: IsoDate): Promise<DayRecord[]> {
  const today = localDate(context.clock);
  const home = requireHome(context);
  const records = await context.database.read((sql) =>
    dayTable.records(sql, { from: since, to: today }),
  );
  return records.filter((day) =>
    day.date === today ? day.locationId !== home.id : inheritsAwayPlace(day, home.id),
  );
}

export async function findTripStart(context: Context): Promise<IsoDate | null> {
  const today = localDate(context.clock);
  const home = requireHome(context);
  const lastYear = { from: addDays(today, 1 - LIMITS.daysPerTrip), to: today };
  const records = await context.database.read((sql) => dayTable.records(sql, lastYear));
  const lastAtHome = records.findIndex(({ locationId }) => (locationId ?? home.id) === home.id);
  const away = lastAtHome === -1 ? records : records.slice(0, lastAtHome);
  if (away[0]?.date !== today) return null;
  return away.findLast((day) => inheritsAwayPlace(day, home.id))?.date ?? today;
}

export async function endTrip(context: Context, since: IsoDate): Promise<MoveOutcome> {
  const dates = (await daysToBringHome(context, since)).map(({ date }) => date);
  return moveDays(context, dates, {
    location: requireHome(context),
    reason: 'default',
    showLocation: false,
  });
}
