import { isLive } from '@skykept/core';
import type { DateRange, Day, DayRecord, IsoDate } from '@skykept/core';

import type { Sql } from './database';
import { stateOf } from './day-row';
import type { DayRow } from './day-row';

interface StoredDay extends Pick<DayRow, 'problem' | 'event' | 'queue'> {
  body: string;
  given_up: number;
  server_version: string | null;
  note_history: string;
}

const COLUMNS = 'days.body, problem, given_up, event, days.queue, server_version, note_history';
const AMONG_DATES = 'date IN (SELECT value FROM json_each(?))';

function toRow(stored: StoredDay): DayRow {
  return {
    version: JSON.parse(stored.body),
    problem: stored.problem,
    givenUp: stored.given_up === 1,
    event: stored.event,
    queue: stored.queue,
    serverVersion: stored.server_version,
    noteHistory: JSON.parse(stored.note_history),
  };
}

async function selectRows(
  sql: Sql,
  clauses: string,
  ...params: (string | number)[]
): Promise<DayRow[]> {
  return (await sql.all<StoredDay>(`SELECT ${COLUMNS} FROM days WHERE ${clauses}`, ...params)).map(
    toRow,
  );
}

async function selectDays(
  sql: Sql,
  clauses: string,
  ...params: (string | number)[]
): Promise<Day[]> {
  return (await selectRows(sql, clauses, ...params)).map((row) => row.version).filter(isLive);
}

async function selectDates(
  sql: Sql,
  clauses: string,
  ...params: (string | number)[]
): Promise<IsoDate[]> {
  const found = await sql.all<{ date: IsoDate }>(
    `SELECT date FROM days WHERE ${clauses}`,
    ...params,
  );
  return found.map(({ date }) => date);
}

export const dayTable = {
  async rowsOn(sql: Sql, dates: IsoDate[]): Promise<Map<IsoDate, DayRow>> {
    const rows = await selectRows(sql, AMONG_DATES, JSON.stringify(dates));
    return new Map(rows.map((row) => [row.version.date, row]));
  },

  /** Dates that have a row, deleted days included. */
  datesIn: (sql: Sql, { from, to }: DateRange): Promise<IsoDate[]> =>
    selectDates(sql, 'date BETWEEN ? AND ?', from, to),

  /** The first `limit` from the chosen end of the range. */
  async records(
    sql: Sql,
    { from, to }: DateRange,
    limit: number = -1,
    order: 'ASC' | 'DESC' = 'DESC',
  ): Promise<DayRecord[]> {
    const found = await sql.all<StoredDay & { location: string | null }>(
      `SELECT ${COLUMNS}, locations.body AS location
       FROM days LEFT JOIN locations ON locations.id = days.body ->> 'locationId'
       WHERE live AND date BETWEEN ? AND ? ORDER BY date ${order} LIMIT ?`,
      from,
      to,
      limit,
    );
    return found.map((stored) => {
      const row = toRow(stored);
      const day = row.version as Day;
      const location = JSON.parse(stored.location ?? 'null');
      return { ...day, location, problem: row.problem, state: stateOf(day, row) };
    });
  },

  latestBefore: async (sql: Sql, date: IsoDate): Promise<Day | null> =>
    (await selectDays(sql, 'live AND date < ? ORDER BY date DESC LIMIT 1', date))[0] ?? null,

  /** The last date, up to the given one, that has weather or was deleted. */
  lastRecorded: async (sql: Sql, upTo: IsoDate): Promise<IsoDate | null> =>
    (
      await selectDates(
        sql,
        `date <= ? AND (NOT live OR body ->> 'weather' IS NOT NULL) ORDER BY date DESC LIMIT 1`,
        upTo,
      )
    )[0] ?? null,

  oldest: async (sql: Sql): Promise<IsoDate | null> =>
    (await selectDates(sql, 'live ORDER BY date LIMIT 1'))[0] ?? null,

  /** From the first row to the last, deleted days included. */
  async span(sql: Sql): Promise<DateRange | null> {
    const [from] = await selectDates(sql, 'TRUE ORDER BY date LIMIT 1');
    const [to] = await selectDates(sql, 'TRUE ORDER BY date DESC LIMIT 1');
    return from && to ? { from, to } : null;
  },

  async months(sql: Sql, upTo: IsoDate): Promise<string[]> {
    const found = await sql.all<{ month: string }>(
      'SELECT DISTINCT substr(date, 1, 7) AS month FROM days WHERE live AND date <= ? ORDER BY date',
      upTo,
    );
    return found.map(({ month }) => month);
  },

  wantingFetch: (sql: Sql, { from, to }: DateRange, limit: number = -1): Promise<Day[]> =>
    selectDays(
      sql,
      'wants_fetch AND date BETWEEN ? AND ? ORDER BY date DESC LIMIT ?',
      from,
      to,
      limit,
    ),

  withUnsettledPlace: (sql: Sql, upTo: IsoDate, limit: number): Promise<Day[]> =>
    selectDays(sql, 'place_unsettled AND date <= ? ORDER BY date LIMIT ?', upTo, limit),

  /** Newest first. */
  awaitingCalendar: (sql: Sql): Promise<IsoDate[]> =>
    selectDates(sql, `event <> 'written' ORDER BY date DESC`),

  waitingToSync: (sql: Sql, limit: number): Promise<DayRow[]> =>
    selectRows(sql, `queue = 'waiting' ORDER BY date DESC LIMIT ?`, limit),

  async save(sql: Sql, rows: DayRow[]): Promise<void> {
    if (rows.length === 0) return;
    await sql.run(
      `INSERT INTO days (date, body, problem, given_up, event, queue, server_version, note_history)
       SELECT value ->> '$.version.date', value -> 'version', value ->> 'problem',
              value ->> 'givenUp', value ->> 'event', value ->> 'queue',
              value ->> 'serverVersion', value -> 'noteHistory'
       FROM json_each(?) WHERE TRUE
       ON CONFLICT (date) DO UPDATE SET
         body = excluded.body, problem = excluded.problem, given_up = excluded.given_up,
         event = excluded.event, queue = excluded.queue,
         server_version = excluded.server_version, note_history = excluded.note_history`,
      JSON.stringify(rows),
    );
  },

  async drop(sql: Sql, dates: IsoDate[]): Promise<void> {
    if (dates.length > 0)
      await sql.run(`DELETE FROM days WHERE ${AMONG_DATES}`, JSON.stringify(dates));
  },

  async markEventsDue(sql: Sql, { from, to }: DateRange): Promise<void> {
    await sql.run(
      `UPDATE days SET event = 'due' WHERE event = 'written' AND date BETWEEN ? AND ?`,
      from,
      to,
    );
  },
};
