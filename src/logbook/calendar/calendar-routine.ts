import { ALL_DATES, addDays, daysBetween, sameContent, spanOf } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { localDate } from '@/services/clock';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';
import type { CalendarChoice } from '@/services/database/fact-table';

import type { Context } from '../context';
import { withProgress } from '../progress';
import { alignEvents, alignRange } from './align-events';
import { LISTING_DAYS, visitYears } from './find-events';
import { leaveCalendar } from './leave-calendar';
import { withCalendar } from './with-calendar';

// Short batches keep a listing fresh, and let a save through during a long job.
const DAYS_PER_BATCH = 60;

function readChoice({ database }: Context): Promise<CalendarChoice | null> {
  return database.read((sql) => factTable.get(sql, 'calendar'));
}

/** Reads back the whole log that a newly chosen calendar holds. */
export async function readBackLog(context: Context): Promise<void> {
  const choice = await readChoice(context);
  if (!choice?.unreadUnit) return;
  const { slot } = choice.current;
  const finished = await withProgress(context, 'readingBack', null, (advance) =>
    visitYears(localDate(context.clock), (range) =>
      withCalendar(context, async (chosen) => {
        if (chosen.slot !== slot || !chosen.calendar.canList) return null;
        const dates = new Set((await chosen.calendar.listMarked(range)).map(({ date }) => date));
        if (dates.size > 0) await alignEvents(context, chosen, range, [...dates]);
        advance(dates.size);
        return dates.size;
      }),
    ),
  );
  if (!finished) return;
  await withCalendar(context, async (chosen) => {
    if (chosen.slot !== slot) return;
    await context.database.write((sql) =>
      factTable.set(sql, 'calendar', { ...chosen.choice, unreadUnit: null }),
    );
  });
}

/** Dates, newest first, in runs that each fit one short listing. */
function inBatches(dates: IsoDate[]): IsoDate[][] {
  const batches: IsoDate[][] = [];
  for (const date of dates) {
    const batch = batches.at(-1);
    if (batch?.[0] && daysBetween(date, batch[0]) < DAYS_PER_BATCH) batch.push(date);
    else batches.push([date]);
  }
  return batches;
}

async function writeDueEvents(context: Context): Promise<void> {
  const { stores } = context;
  const due = await context.database.read(dayTable.awaitingCalendar);
  let trouble: string | null = null;
  await withProgress(context, 'writing', due.length, async (advance) => {
    for (const dates of inBatches(due)) {
      await alignRange(context, spanOf(dates), dates);
      // One event that cannot be written must not hold up the rest, nor be forgotten.
      trouble ??= stores.calendar.get().trouble;
      if (!canWrite(context)) return;
      advance(dates.length);
    }
  });
  if (trouble !== null) stores.calendar.update({ trouble });
}

/** The loaded rows' events follow new settings; older ones do when they are loaded. */
async function followSettings(context: Context): Promise<void> {
  const { database, stores } = context;
  const { tempUnit, precipUnit, includePrecip, includeWind } = stores.settings.get().settings;
  const style = { tempUnit, precipUnit, includePrecip, includeWind };
  const before = await database.read((sql) => factTable.get(sql, 'eventStyle'));
  if (sameContent(before, style)) return;
  await database.write(async (sql) => {
    await factTable.set(sql, 'eventStyle', style);
    // Titles name no unit, so a log left in two units could not be read back after a reinstall.
    await dayTable.markEventsDue(sql, before?.tempUnit === tempUnit ? context.loaded : ALL_DATES);
  });
}

function canWrite({ stores }: Context): boolean {
  const { access, chosen, gone } = stores.calendar.get();
  return (access ?? 'granted') === 'granted' && chosen !== null && !gone;
}

/** Brings the calendar into line with every change. Safe to run again at any time. */
export async function alignCalendar(context: Context): Promise<void> {
  if (!canWrite(context)) return;
  await readBackLog(context);
  for (const left of (await readChoice(context))?.leaving ?? []) await leaveCalendar(context, left);
  await followSettings(context);
  await writeDueEvents(context);
}

/** Looks for outside changes to the loaded rows' events, and for ones moved off the log's ends. */
export async function checkLoadedEvents(context: Context): Promise<void> {
  const { today, hasEarlier, hasLater } = context.stores.dayList.get();
  const { from, to } = context.loaded;
  await alignRange(context, {
    from: hasEarlier ? from : addDays(from, -LISTING_DAYS),
    to: hasLater ? to : addDays(today, LISTING_DAYS),
  });
}
