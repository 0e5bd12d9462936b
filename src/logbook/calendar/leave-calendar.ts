import { EPOCH, addDays, daysBetween, isDeleted, isLive, overlapOf, spanOf } from '@skykept/core';
import type { DateRange } from '@skykept/core';

import type { MarkedEvent } from '@/services/calendar/calendar-service';
import { withVersion } from '@/services/database/day-row';
import type { DayRow } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';
import { eventLinkTable, newLink } from '@/services/database/event-link-table';
import type { EventLink } from '@/services/database/event-link-table';
import { factTable } from '@/services/database/fact-table';
import type { CalendarSlot } from '@/services/database/fact-table';

import { changedRows, commit } from '../commit';
import type { Context } from '../context';
import { withProgress } from '../progress';
import { alignEvents, readTextFacts } from './align-events';
import { LISTING_DAYS, findEvents } from './find-events';
import type { EventsByDate } from './find-events';
import { keepOutsideText } from './outside-text';
import { withCalendar } from './with-calendar';
import type { ChosenCalendar, OpenSlot } from './with-calendar';

const DAYS_PER_BATCH = 90;

async function keepOldEventsText(
  context: Context,
  old: OpenSlot,
  found: EventsByDate,
): Promise<void> {
  await commit(context, async (sql) => {
    const facts = await readTextFacts(context, sql);
    const links = await eventLinkTable.on(sql, old.slot, [...found.keys()]);
    const changedLinks: EventLink[] = [];
    const rows = await changedRows(sql, [...found.keys()], (row, date) => {
      if (!isLive(row?.version)) return row;
      const link = links.get(date) ?? newLink(date, old.calendar.info.id);
      const { day, joined } = keepOutsideText(row.version, found.get(date) ?? [], link, facts);
      if (joined.length > 0) changedLinks.push({ ...link, known: [...link.known, ...joined] });
      return withVersion(row, day);
    });
    await eventLinkTable.save(sql, old.slot, changedLinks);
    return rows;
  });
}

/** An event that the log has no weather for is all that is left of its day, so it stays. */
function fateOf(row: DayRow | undefined, arrived: MarkedEvent[]): 'remove' | 'stay' | 'wait' {
  if (!row) return 'stay';
  if (isDeleted(row.version)) return 'remove';
  if (row.version.weather === null)
    return row.version.editedAt.values === EPOCH ? 'stay' : 'remove';
  return row.event === 'written' && arrived.some((event) => event.onItsDate) ? 'remove' : 'wait';
}

/** Write, check, then remove the old. True when nothing in the range is left to move. */
async function moveBatch(
  context: Context,
  chosen: ChosenCalendar,
  left: CalendarSlot,
  range: DateRange,
): Promise<boolean> {
  if (chosen.slot === left.slot) return false;
  const calendar = await context.calendar.open(left.ref);
  if (calendar === null || calendar.info.id === chosen.calendar.info.id) return true;

  const old = { slot: left.slot, calendar };
  const found = await findEvents(context, old, range);
  const dates = [...found.keys()];
  if (dates.length === 0) return calendar.canList;

  await keepOldEventsText(context, old, found);
  await alignEvents(context, chosen, spanOf(dates), dates);
  const arrived = await findEvents(context, chosen, spanOf(dates));
  const rows = await context.database.read((sql) => dayTable.rowsOn(sql, dates));
  let finished = calendar.canList;
  for (const [date, events] of found) {
    const fate = fateOf(rows.get(date), arrived.get(date) ?? []);
    finished &&= fate !== 'wait';
    for (const event of fate === 'remove' ? events : []) await event.remove();
  }
  return finished;
}

function forget(context: Context, { slot }: CalendarSlot): Promise<void | null> {
  return withCalendar(context, ({ choice }) =>
    context.database.write(async (sql) => {
      if (choice.current.slot === slot) return;
      await factTable.set(sql, 'calendar', {
        ...choice,
        leaving: choice.leaving.filter((left) => left.slot !== slot),
      });
      await eventLinkTable.clear(sql, slot);
    }),
  );
}

/** Takes our events out of an earlier calendar. It keeps no position, so it resumes by running again. */
export async function leaveCalendar(context: Context, left: CalendarSlot): Promise<void> {
  const span = await context.database.read(dayTable.span);
  let finished = true;
  if (span !== null) {
    const daysIn = ({ from, to }: DateRange): number => Math.max(daysBetween(from, to) + 1, 0);
    await withProgress(context, 'changingCalendar', daysIn(span), async (advance) => {
      const earliest = addDays(span.from, -LISTING_DAYS);
      for (
        let to = addDays(span.to, LISTING_DAYS);
        to >= earliest;
        to = addDays(to, -DAYS_PER_BATCH)
      ) {
        const range = { from: addDays(to, 1 - DAYS_PER_BATCH), to };
        const moved = await withCalendar(context, (chosen) =>
          moveBatch(context, chosen, left, range),
        );
        finished &&= moved === true;
        if (moved === null) return;
        advance(daysIn(overlapOf(range, span)));
      }
    });
  }
  if (finished) await forget(context, left);
}
