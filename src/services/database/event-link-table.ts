import type { DateRange, EventText, IsoDate } from '@skykept/core';

import type { Sql } from './database';

/** What this phone remembers of a day's event in one calendar. */
export interface EventLink {
  date: IsoDate;
  eventId: string | null;
  /** The calendar's id when `eventId` was read. A resync renumbers both. */
  calendarId: string;
  /** Our text when the event was last in line. Null while a write is under way. */
  ours: EventText | null;
  /** Text in the event that must not join the note: ours, or joined already. */
  known: string[];
}

export function newLink(date: IsoDate, calendarId: string): EventLink {
  return { date, eventId: null, calendarId, ours: null, known: [] };
}

async function select(
  sql: Sql,
  slot: number,
  clause: string,
  ...params: string[]
): Promise<Map<IsoDate, EventLink>> {
  const found = await sql.all<{ date: IsoDate; body: string }>(
    `SELECT date, body FROM event_links WHERE slot = ? AND ${clause}`,
    slot,
    ...params,
  );
  return new Map(found.map(({ date, body }) => [date, JSON.parse(body)]));
}

/** A slot is our own lasting number for a chosen calendar. */
export const eventLinkTable = {
  on: (sql: Sql, slot: number, dates: IsoDate[]): Promise<Map<IsoDate, EventLink>> =>
    select(sql, slot, 'date IN (SELECT value FROM json_each(?))', JSON.stringify(dates)),

  within: (sql: Sql, slot: number, { from, to }: DateRange): Promise<Map<IsoDate, EventLink>> =>
    select(sql, slot, 'date BETWEEN ? AND ?', from, to),

  async save(sql: Sql, slot: number, links: EventLink[]): Promise<void> {
    if (links.length === 0) return;
    await sql.run(
      `REPLACE INTO event_links (slot, date, body) SELECT ?, value ->> 'date', value FROM json_each(?)`,
      slot,
      JSON.stringify(links),
    );
  },

  async forgetText(sql: Sql, dates: IsoDate[]): Promise<void> {
    if (dates.length === 0) return;
    await sql.run(
      `UPDATE event_links SET body = json_set(body, '$.ours', NULL, '$.known', json_array())
       WHERE date IN (SELECT value FROM json_each(?))`,
      JSON.stringify(dates),
    );
  },

  async clear(sql: Sql, slot: number): Promise<void> {
    await sql.run('DELETE FROM event_links WHERE slot = ?', slot);
  },
};
