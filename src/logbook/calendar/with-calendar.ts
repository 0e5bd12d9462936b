import { ALL_DATES, isFailure, sameContent } from '@skykept/core';
import type { TempUnit } from '@skykept/core';

import type { CalendarRef, OpenCalendar } from '@/services/calendar/calendar-service';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';
import type { CalendarChoice } from '@/services/database/fact-table';

import type { Context } from '../context';

export interface OpenSlot {
  slot: number;
  calendar: OpenCalendar;
}

export interface ChosenCalendar extends OpenSlot {
  choice: CalendarChoice;
  /** The unit that events with no record are read in. */
  foundUnit: TempUnit;
}

export function refOf({ id, title, accountKey, accountName }: CalendarRef): CalendarRef {
  return { id, title, accountKey, accountName };
}

export async function checkAccess({ calendar, stores }: Context): Promise<boolean> {
  const access = await calendar.getAccess();
  stores.calendar.update({ access });
  return access === 'granted';
}

/** After a rename or a resync. A new id may also be a calendar made anew, so every day is checked. */
async function follow(
  context: Context,
  choice: CalendarChoice,
  ref: CalendarRef,
): Promise<CalendarChoice> {
  if (sameContent(choice.current.ref, ref)) return choice;
  const followed = { ...choice, current: { ...choice.current, ref } };
  await context.database.write(async (sql) => {
    await factTable.set(sql, 'calendar', followed);
    if (ref.id !== choice.current.ref.id) await dayTable.markEventsDue(sql, ALL_DATES);
  });
  context.stores.calendar.update({ chosen: ref });
  return followed;
}

async function openChosen(context: Context): Promise<ChosenCalendar | null> {
  const stored = await context.database.read((sql) => factTable.get(sql, 'calendar'));
  if (!(await checkAccess(context)) || stored === null) return null;
  const calendar = await context.calendar.open(stored.current.ref);
  context.stores.calendar.update({ gone: calendar === null });
  if (calendar === null) return null;
  const choice = await follow(context, stored, refOf(calendar.info));
  const foundUnit = choice.unreadUnit ?? context.stores.settings.get().settings.tempUnit;
  return { slot: choice.current.slot, calendar, choice, foundUnit };
}

/** One batch of work on the chosen calendar, opened afresh. Null when it could not be done. */
export function withCalendar<Result>(
  context: Context,
  work: (chosen: ChosenCalendar) => Promise<Result>,
): Promise<Result | null> {
  return context.calendarLock(async () => {
    try {
      const chosen = await openChosen(context);
      const result = chosen && (await work(chosen));
      context.stores.calendar.update({ trouble: null });
      return result;
    } catch (error) {
      if (!isFailure(error, 'calendar')) throw error;
      context.stores.calendar.update({ trouble: error.message });
      return null;
    }
  });
}
