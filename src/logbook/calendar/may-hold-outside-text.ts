import { isLive, onlyDate } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { dayTable } from '@/services/database/day-table';
import { eventLinkTable } from '@/services/database/event-link-table';

import type { Context } from '../context';
import { readTextFacts } from './align-events';
import { findEvents } from './find-events';
import { keepOutsideText } from './outside-text';
import { withCalendar } from './with-calendar';

/** Whether a day's event has words that its record lacks. A calendar that cannot be read may. */
export async function mayHoldOutsideText(context: Context, date: IsoDate): Promise<boolean> {
  const holds = await withCalendar(context, async (chosen) => {
    const events = (await findEvents(context, chosen, onlyDate(date))).get(date) ?? [];
    return context.database.read(async (sql) => {
      const day = (await dayTable.rowsOn(sql, [date])).get(date)?.version;
      const link = (await eventLinkTable.on(sql, chosen.slot, [date])).get(date);
      const facts = await readTextFacts(context, sql);
      return isLive(day) && keepOutsideText(day, events, link, facts).joined.length > 0;
    });
  });
  return holds ?? context.stores.calendar.get().chosen !== null;
}
