import { ALL_DATES, LIMITS, addDays, datesIn, isPlaceholder } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { localDate } from '@/services/clock';
import type { Sql } from '@/services/database/database';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';

import type { Context } from '../context';
import { fetchDays } from './fetch-days';
import { recordDays } from './record-days';

// Room for a full batch of new days, and as many again that are stale or failed.
const FETCHES_PER_REFRESH = 2 * LIMITS.daysPerRefresh;

/** The date after which days may be missing; null while the log is empty. */
export async function findGapStart(sql: Sql, today: IsoDate): Promise<IsoDate | null> {
  return (await factTable.get(sql, 'gapAfter')) ?? dayTable.lastRecorded(sql, today);
}

/** A clock that ran ahead leaves rows whose place and "No data" were decided too early. */
async function dropFuturePlaceholders(sql: Sql, today: IsoDate): Promise<void> {
  const dates = await dayTable.datesIn(sql, { ...ALL_DATES, from: addDays(today, 1) });
  if (dates.length === 0) return;
  const rows = [...(await dayTable.rowsOn(sql, dates)).values()];
  await dayTable.drop(
    sql,
    rows.flatMap(({ version }) => (isPlaceholder(version) ? version.date : [])),
  );
}

/** Notes where the gap starts before any of it is filled, since it is filled from the far end. */
async function findMissingDates(
  sql: Sql,
  today: IsoDate,
  knownStart: IsoDate | null,
): Promise<IsoDate[]> {
  const start = knownStart ?? (await findGapStart(sql, today));
  const gap = { from: start !== null && start < today ? addDays(start, 1) : today, to: today };
  const recorded = new Set(await dayTable.datesIn(sql, gap));
  const missing = datesIn(gap).filter((date) => !recorded.has(date));
  if (start !== null && start < today)
    await factTable.set(sql, 'gapAfter', missing.length > 0 ? start : null);
  return missing;
}

/** Adds the missing days up to today and fetches all that need it. False when a fetch failed. */
export async function fillDays(context: Context, gapStart: IsoDate | null): Promise<boolean> {
  const { database, stores } = context;
  const today = localDate(context.clock);
  const upToToday = { ...ALL_DATES, to: today };
  const canSettle =
    stores.settings.get().settings.newDayRule === 'previousDay' ||
    stores.calendar.get().access === 'granted';

  const { missing, undecided } = await database.write(async (sql) => {
    await dropFuturePlaceholders(sql, today);
    return {
      missing: await findMissingDates(sql, today, gapStart),
      undecided: [
        ...(await dayTable.wantingFetch(sql, upToToday, FETCHES_PER_REFRESH)).filter(
          ({ locationId }) => locationId === null,
        ),
        ...(canSettle ? await dayTable.withUnsettledPlace(sql, today, LIMITS.daysPerRefresh) : []),
      ],
    };
  });
  const moves = await recordDays(context, {
    newDates: missing,
    undecidedDates: undecided.map(({ date }) => date),
    inherit: true,
    reviveDeleted: false,
  });
  stores.activity.update({ daysRemaining: Math.max(missing.length - LIMITS.daysPerRefresh, 0) });

  const due = await database.read((sql) =>
    dayTable.wantingFetch(sql, upToToday, FETCHES_PER_REFRESH),
  );
  const staying = due.filter(({ date }) => !moves.some(({ stored }) => stored.date === date));
  return fetchDays(context, [...staying.map((day) => ({ stored: day, wanted: day })), ...moves]);
}
