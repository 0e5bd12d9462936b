import { ALL_DATES, LIMITS, addDays, monthAround, overlapOf, sameContent } from '@skykept/core';
import type { DateRange, DayRecord, IsoDate } from '@skykept/core';

import { localDate } from '@/services/clock';
import type { Sql } from '@/services/database/database';
import { dayTable } from '@/services/database/day-table';

import type { Context } from './context';

const PAGE_DAYS = 30;

export function firstPage(today: IsoDate): Context['loaded'] {
  return { from: today, to: ALL_DATES.to, size: PAGE_DAYS };
}

function upToToday(context: Context, range: DateRange): DateRange {
  return overlapOf(range, { ...ALL_DATES, to: localDate(context.clock) });
}

/** Brings the rows to the size asked for, so that days arriving in bulk are not all loaded. */
async function fitToSize(
  context: Context,
  sql: Sql,
  records: DayRecord[],
  oldest: IsoDate | null,
): Promise<DayRecord[]> {
  const { loaded } = context;
  let fitted = records;
  if (records.length > loaded.size + LIMITS.daysPerRefresh) {
    fitted = records.slice(0, loaded.size);
  } else if (records.length < loaded.size && oldest !== null && oldest < loaded.from) {
    const earlier = upToToday(context, { from: oldest, to: addDays(loaded.from, -1) });
    fitted = [...records, ...(await dayTable.records(sql, earlier, loaded.size - records.length))];
  }
  if (fitted.length !== records.length) loaded.from = fitted.at(-1)?.date ?? loaded.from;
  return fitted;
}

/** Reads the loaded days of a range again, and tells the screens. */
export async function publishDays(context: Context, sql: Sql, changed: DateRange): Promise<void> {
  const shown = context.stores.dayList.get().records;
  const shownByDate = new Map(shown.map((record) => [record.date, record]));
  const read = await dayTable.records(sql, upToToday(context, overlapOf(changed, context.loaded)));
  const spliced = [
    ...shown.filter(({ date }) => date > changed.to),
    ...read.map((record) => {
      const before = shownByDate.get(record.date);
      return before && sameContent(before, record) ? before : record;
    }),
    ...shown.filter(({ date }) => date < changed.from),
  ];
  const today = localDate(context.clock);
  const first = await dayTable.oldest(sql);
  const oldest = first !== null && first <= today ? first : null;
  context.stores.dayList.update({
    records: await fitToSize(context, sql, spliced, oldest),
    hasEarlier: oldest !== null && oldest < context.loaded.from,
    hasLater: context.loaded.to < today,
    oldest,
  });
}

export function reloadDays(context: Context, loaded?: Context['loaded']): Promise<void> {
  return context.database.read((sql) => {
    context.loaded = loaded ?? context.loaded;
    return publishDays(context, sql, ALL_DATES);
  });
}

export function showMonth(context: Context, date: IsoDate): Promise<void> {
  const { from, to } = monthAround(date);
  return reloadDays(context, {
    from,
    to: to < localDate(context.clock) ? to : ALL_DATES.to,
    size: PAGE_DAYS,
  });
}

export function loadEarlier(context: Context, days: number = PAGE_DAYS): Promise<void> {
  return context.database.read((sql) => {
    context.loaded.size = context.stores.dayList.get().records.length + days;
    return publishDays(context, sql, { ...ALL_DATES, to: addDays(context.loaded.from, -1) });
  });
}

export function loadLater(context: Context): Promise<void> {
  return context.database.read(async (sql) => {
    if (!context.stores.dayList.get().hasLater) return;
    const later = upToToday(context, { ...ALL_DATES, from: addDays(context.loaded.to, 1) });
    const page = await dayTable.records(sql, later, PAGE_DAYS + 1, 'ASC');
    const beyondPage = page[PAGE_DAYS];
    context.loaded.to = beyondPage ? addDays(beyondPage.date, -1) : ALL_DATES.to;
    context.loaded.size += Math.min(page.length, PAGE_DAYS);
    await publishDays(context, sql, later);
  });
}
