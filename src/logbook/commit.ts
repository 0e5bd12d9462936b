import { spanOf } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import type { Sql } from '@/services/database/database';
import type { DayRow } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';
import { syncQueue } from '@/services/database/sync-queue';

import type { Context } from './context';
import { publishDays } from './day-list';

/** Stores the rows that `work` gives, with whatever else it wrote, and then tells the screens. */
export async function commit(
  context: Context,
  work: (sql: Sql) => Promise<DayRow[]>,
): Promise<DayRow[]> {
  const rows = await context.database.write(async (sql) => {
    const changed = await work(sql);
    await dayTable.save(sql, changed);
    return changed;
  });
  if (rows.length > 0) {
    await context.database.read(async (sql) => {
      await publishDays(context, sql, spanOf(rows.map(({ version }) => version.date)));
      context.stores.sync.update(await syncQueue.size(sql));
    });
  }
  return rows;
}

export type RowChange = (row: DayRow | undefined, date: IsoDate) => DayRow | undefined;

/** The rows that `change` replaced. It leaves one alone by giving it back, or nothing. */
export async function changedRows(
  sql: Sql,
  dates: IsoDate[],
  change: RowChange,
): Promise<DayRow[]> {
  if (dates.length === 0) return [];
  const rows = await dayTable.rowsOn(sql, dates);
  return dates.flatMap((date) => {
    const changed = change(rows.get(date), date);
    return changed && changed !== rows.get(date) ? changed : [];
  });
}

export async function changeDay(context: Context, date: IsoDate, change: RowChange): Promise<void> {
  await commit(context, (sql) => changedRows(sql, [date], change));
}
