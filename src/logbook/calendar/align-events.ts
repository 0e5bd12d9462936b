import { isFailure, isLive, isWithin, sameContent } from '@skykept/core';
import type { DateRange, Failure, IsoDate } from '@skykept/core';

import { localDate } from '@/services/clock';
import type { Sql } from '@/services/database/database';
import { dayTable } from '@/services/database/day-table';
import { eventLinkTable } from '@/services/database/event-link-table';
import type { EventLink } from '@/services/database/event-link-table';
import { locationTable } from '@/services/database/location-table';

import { changedRows, commit } from '../commit';
import type { Context } from '../context';
import { tryPull } from '../sync/pull';
import { findEvents } from './find-events';
import type { EventsByDate } from './find-events';
import { eventTextOf } from './outside-text';
import type { TextFacts } from './outside-text';
import { planEvent } from './plan-event';
import type { EventPlan, PlanningFacts } from './plan-event';
import { withCalendar } from './with-calendar';
import type { ChosenCalendar } from './with-calendar';

const FAILURES_BEFORE_GIVING_UP = 3;

export async function readTextFacts({ stores }: Context, sql: Sql): Promise<TextFacts> {
  return {
    preferences: stores.settings.get().settings,
    placeNames: await locationTable.names(sql),
  };
}

async function readPlanningFacts(
  context: Context,
  sql: Sql,
  { calendar, foundUnit }: ChosenCalendar,
): Promise<PlanningFacts> {
  const calendarId = calendar.info.id;
  const alone = context.stores.sync.get().devices === 1;
  return {
    ...(await readTextFacts(context, sql)),
    today: localDate(context.clock),
    foundUnit,
    homeName: context.stores.settings.get().defaultLocation?.name ?? null,
    calendarId,
    // Unlisted, a stored id may have been renumbered, or its event tidied away by another phone.
    trustsAbsence: (link) =>
      calendar.canList || !link?.eventId || (alone && link.calendarId === calendarId),
  };
}

function needsWork(
  { row, link, text, keep, write, remove }: EventPlan,
  calendarId: string,
): boolean {
  const linkIsCurrent =
    link.eventId === keep?.id && link.calendarId === calendarId && sameContent(link.ours, text);
  return write || remove.length > 0 || row.event !== 'written' || !linkIsCurrent;
}

/** Null, with nothing stored, when events hold text that the records lack and a sync may bring. */
async function storePlans(
  context: Context,
  chosen: ChosenCalendar,
  dates: IsoDate[],
  found: EventsByDate,
  synced: boolean,
): Promise<EventPlan[] | null> {
  let stored: EventPlan[] | null = null;
  await commit(context, async (sql) => {
    const facts = await readPlanningFacts(context, sql, chosen);
    const rows = await dayTable.rowsOn(sql, dates);
    const links = await eventLinkTable.on(sql, chosen.slot, dates);
    const plans = dates
      .flatMap(
        (date) =>
          planEvent(date, rows.get(date), links.get(date), found.get(date) ?? [], facts) ?? [],
      )
      .filter((plan) => needsWork(plan, facts.calendarId));
    if (!synced && plans.some(({ row, link }) => row.version !== rows.get(link.date)?.version))
      return [];

    await eventLinkTable.save(
      sql,
      chosen.slot,
      plans.flatMap(({ link }) => (link === links.get(link.date) ? [] : link)),
    );
    stored = plans;
    return plans.flatMap(({ row, link }) => (sameContent(row, rows.get(link.date)) ? [] : row));
  });
  return stored;
}

/** The new event comes before any removal, so that a crash never leaves the date with none. */
async function carryOut(
  { calendar }: ChosenCalendar,
  { link, text, keep, write, remove }: EventPlan,
): Promise<EventLink> {
  let eventId = keep?.id ?? null;
  if (text && write) {
    if (keep) await keep.rewrite(text);
    else eventId = await calendar.create(link.date, text);
  }
  for (const event of remove) await event.remove();
  if (text === null) return { ...link, eventId };
  return {
    ...link,
    eventId,
    calendarId: calendar.info.id,
    ours: text,
    known: write ? [] : link.known,
  };
}

async function markDone(
  context: Context,
  { slot, calendar }: ChosenCalendar,
  done: EventPlan[],
): Promise<void> {
  const plans = new Map(done.map((plan) => [plan.link.date, plan]));
  await commit(context, async (sql) => {
    await eventLinkTable.save(
      sql,
      slot,
      done.map(({ link }) => link),
    );
    return changedRows(sql, [...plans.keys()], (row, date) => {
      if (!row) return row;
      const wanted = isLive(row.version)
        ? eventTextOf(row.version, context.stores.settings.get().settings)
        : null;
      const plan = plans.get(date);
      // Only a listing shows that no event is left.
      const inLine = wanted
        ? sameContent(wanted, plan?.text)
        : calendar.canList && sameContent(row.version, plan?.row.version);
      return { ...row, event: inLine ? 'written' : 'due' };
    });
  });
}

/**
 * Brings the events of a range into line with the records, and reads back those that have none.
 * With `only`, other recorded dates are left as they are. Gives the number of dates with events.
 */
export async function alignEvents(
  context: Context,
  chosen: ChosenCalendar,
  range: DateRange,
  only?: IsoDate[],
  synced: boolean = false,
): Promise<number> {
  const found = await findEvents(context, chosen, range);
  // Finding nothing for a date outside the range does not show that it has no event.
  const dates = only?.filter((date) => isWithin(date, range) || found.has(date)) ?? [
    ...new Set([
      ...(await context.database.read((sql) => dayTable.datesIn(sql, range))),
      ...found.keys(),
    ]),
  ];
  const plans = dates.length === 0 ? [] : await storePlans(context, chosen, dates, found, synced);
  if (plans === null) {
    // A backend that has just failed is not waited for again; joining text early loses nothing.
    if (!context.stores.connection.get().backendDown) await tryPull(context);
    return alignEvents(context, chosen, range, only, true);
  }

  const done: EventPlan[] = [];
  const failures: Failure[] = [];
  for (const plan of plans) {
    try {
      done.push({ ...plan, link: await carryOut(chosen, plan) });
    } catch (error) {
      if (!isFailure(error, 'calendar')) throw error;
      if (failures.push(error) === FAILURES_BEFORE_GIVING_UP) break;
    }
  }
  if (done.length > 0) await markDone(context, chosen, done);
  if (failures[0]) throw failures[0];
  return found.size;
}

export function alignRange(
  context: Context,
  range: DateRange,
  only?: IsoDate[],
): Promise<number | null> {
  return withCalendar(context, (chosen) => alignEvents(context, chosen, range, only));
}
