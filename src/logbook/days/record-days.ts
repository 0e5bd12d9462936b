import {
  EPOCH,
  LIMITS,
  blankDay,
  isDeleted,
  isLive,
  sameContent,
  spanOf,
  stampAfter,
} from '@skykept/core';
import type { Day, DayVersion, IsoDate } from '@skykept/core';

import { withNewWeather, withVersion } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';
import { locationTable } from '@/services/database/location-table';

import { alignRange } from '../calendar/align-events';
import { changedRows, commit } from '../commit';
import type { Context } from '../context';
import { publishSettings } from '../settings';
import type { FetchTask } from './fetch-days';
import { placeDays } from './place-days';

export interface RecordRequest {
  /** Oldest first. All are placed, so that the chain of days is whole; the newest 60 get rows. */
  newDates: IsoDate[];
  /** Stored days whose place is still to be decided. */
  undecidedDates?: IsoDate[];
  inherit: boolean;
  reviveDeleted: boolean;
}

function dayToPlace(
  context: Context,
  date: IsoDate,
  stored: DayVersion | undefined,
  reviveDeleted: boolean,
): Day[] {
  if (stored === undefined) return [blankDay(date, EPOCH)];
  if (isDeleted(stored)) {
    // Its parts were emptied by the deletion, so an edit made elsewhere since then still counts.
    const updatedAt = stampAfter(stored.updatedAt, context.clock.now());
    return reviveDeleted ? [{ ...blankDay(date, stored.updatedAt), updatedAt }] : [];
  }
  const undecided = stored.locationId === null || stored.placeUnsettled;
  return stored.source === 'forecast' && undecided ? [stored] : [];
}

/**
 * Gives dates their rows and places. A day that has weather can change place only together with
 * a fetch, so those come back as tasks.
 */
export async function recordDays(context: Context, request: RecordRequest): Promise<FetchTask[]> {
  const { newDates, undecidedDates = [], inherit, reviveDeleted } = request;
  const dates = [...new Set([...newDates, ...undecidedDates])];
  if (dates.length === 0) return [];

  // The calendar may already hold these days, with corrections that a fetch would bury.
  const datesToAdd = newDates.slice(-LIMITS.daysPerRefresh);
  if (datesToAdd.length > 0) await alignRange(context, spanOf(datesToAdd));

  const rows = await context.database.read((sql) => dayTable.rowsOn(sql, dates));
  const unplaced = dates.flatMap((date) =>
    dayToPlace(context, date, rows.get(date)?.version, reviveDeleted),
  );
  const { days, found } = await placeDays(context, unplaced, inherit);
  const placed = new Map(days.map((day) => [day.date, day]));

  const moves: FetchTask[] = [];
  await commit(context, async (sql) => {
    for (const location of found) {
      if (!(await locationTable.find(sql, location.id)))
        await locationTable.save(sql, location, 'waiting');
    }
    return changedRows(sql, [...new Set([...datesToAdd, ...undecidedDates])], (row, date) => {
      const wanted = placed.get(date);
      const stored = row?.version;
      if (!wanted || !sameContent(stored, rows.get(date)?.version)) return row;
      if (!isLive(stored)) return withNewWeather(row, wanted);
      if (stored.locationId === wanted.locationId) return withVersion(row, wanted);
      if (stored.weather === null) return withNewWeather(row, wanted);
      moves.push({ stored, wanted });
      return row;
    });
  });
  if (found.length > 0) await publishSettings(context);
  return moves;
}
