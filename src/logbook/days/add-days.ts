import { ALL_DATES, LIMITS, addDays, datesIn, overlapOf, spanOf } from '@skykept/core';
import type { DateRange } from '@skykept/core';

import { localDate } from '@/services/clock';
import { dayTable } from '@/services/database/day-table';

import type { Context } from '../context';
import { loadEarlier } from '../day-list';
import { requireNetwork } from '../guards';
import { fetchDays } from './fetch-days';
import { recordDays } from './record-days';

async function addRange(context: Context, wanted: DateRange, inherit: boolean): Promise<void> {
  await requireNetwork(context);
  const { database, stores } = context;
  const range = overlapOf(wanted, { ...ALL_DATES, to: localDate(context.clock) });
  const present = new Set(
    (await database.read((sql) => dayTable.records(sql, range))).map(({ date }) => date),
  );
  const newDates = datesIn(range).filter((date) => !present.has(date));
  if (newDates.length === 0) return;

  await recordDays(context, { newDates, inherit, reviveDeleted: true });
  await loadEarlier(context, newDates.filter((date) => date < context.loaded.from).length);
  const added = await database.read((sql) => dayTable.wantingFetch(sql, spanOf(newDates)));
  const answered = await fetchDays(
    context,
    added.map((day) => ({ stored: day, wanted: day })),
  );
  stores.connection.update({ backendDown: !answered });
}

export function addMissingDays(context: Context, range: DateRange): Promise<void> {
  return addRange(context, range, true);
}

/** Nothing says where the user was before the log began, so these days inherit no place. */
export function addEarlierDays(context: Context): Promise<void> {
  const oldest = context.stores.dayList.get().oldest ?? localDate(context.clock);
  return addRange(
    context,
    { from: addDays(oldest, -LIMITS.earlierDays), to: addDays(oldest, -1) },
    false,
  );
}
