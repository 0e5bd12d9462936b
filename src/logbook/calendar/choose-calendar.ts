import { ALL_DATES, Failure, guessTempUnit, isWithin, sameContent } from '@skykept/core';
import type { IsoDate, TempUnit } from '@skykept/core';

import type { CalendarRef } from '@/services/calendar/calendar-service';
import { localDate } from '@/services/clock';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';

import type { Context } from '../context';
import type { FoundLog } from '../logbook';
import { changeSettings } from '../settings';
import { visitYears } from './find-events';
import { refOf } from './with-calendar';

export async function findLog(context: Context, ref: CalendarRef): Promise<FoundLog | null> {
  const calendar = await context.calendar.open(ref);
  if (calendar === null)
    throw new Failure('calendar', 'That calendar no longer exists. Pick another.');

  const titles = new Map<IsoDate, string>();
  await visitYears(localDate(context.clock), async (range) => {
    const events = (await calendar.listMarked(range)).filter(({ date }) => isWithin(date, range));
    const recorded = new Set(await context.database.read((sql) => dayTable.datesIn(sql, range)));
    for (const { date, title } of events) if (!recorded.has(date)) titles.set(date, title);
    return events.length;
  });
  const latestDate = [...titles.keys()].sort().at(-1);
  if (latestDate === undefined) return null;
  return {
    days: titles.size,
    latestDate,
    latestTitle: titles.get(latestDate) ?? '',
    likelyUnit: guessTempUnit(
      [...titles.values()],
      context.stores.settings.get().settings.tempUnit,
    ),
  };
}

/** Stores the choice. The calendar routine then reads back, writes, and clears the old calendar. */
export async function chooseCalendar(
  context: Context,
  calendar: CalendarRef,
  foundUnit?: TempUnit,
): Promise<void> {
  const ref = refOf(calendar);
  const { settings, defaultLocation } = context.stores.settings.get();
  // After a reinstall, the unit that the log was kept in says more than the phone's region.
  if (foundUnit && defaultLocation === null) await changeSettings(context, { tempUnit: foundUnit });

  await context.calendarLock(() =>
    context.database.write(async (sql) => {
      const before = await factTable.get(sql, 'calendar');
      const slots = before ? [before.current, ...before.leaving] : [];
      const newSlot = { slot: Math.max(0, ...slots.map(({ slot }) => slot)) + 1, ref };
      const current = slots.find((slot) => sameContent(slot.ref, ref)) ?? newSlot;
      await factTable.set(sql, 'calendar', {
        current,
        leaving: slots.filter((slot) => slot !== current),
        unreadUnit: foundUnit ?? settings.tempUnit,
      });
      await dayTable.markEventsDue(sql, ALL_DATES);
    }),
  );
  context.stores.calendar.update({ chosen: ref, gone: false, trouble: null });
}
