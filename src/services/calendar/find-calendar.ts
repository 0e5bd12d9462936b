import { addDays } from '@skykept/core';

import { localDate } from '@/services/clock';

import type { CalendarDevice } from './calendar-device';
import type { CalendarRef } from './calendar-service';
import type { ListedCalendar } from './list-calendars';
import { listEvents } from './list-events';

const EVIDENCE_DAYS = 360;
/** One marked event may be a stray copy, unless the calendar holds little else. */
const EVENTS_OF_A_LOG = 7;

async function holdsLog(device: CalendarDevice, calendar: ListedCalendar): Promise<boolean> {
  const today = localDate(device.clock);
  const range = { from: addDays(today, -EVIDENCE_DAYS), to: today };
  const events = await listEvents(device, calendar.native, range);
  const marked = events.filter(({ markerDate }) => markerDate !== null).length;
  return marked >= EVENTS_OF_A_LOG || marked > events.length / 2;
}

/**
 * A rename keeps a calendar's id, and a resync keeps its account and title. When in doubt this finds
 * nothing, since asking the user again is better than writing into the wrong calendar.
 */
export async function findCalendar(
  device: CalendarDevice,
  calendars: ListedCalendar[],
  ref: CalendarRef,
): Promise<ListedCalendar | null> {
  const ios = device.platform === 'ios';
  const hasId = ({ info }: ListedCalendar): boolean => info.id === ref.id;
  // A resync on iOS renumbers the account too.
  const inAccount = calendars.filter(
    ({ info }) =>
      info.accountKey === ref.accountKey || (ios && info.accountName === ref.accountName),
  );
  const namesakes = inAccount.filter(({ info }) => info.title === ref.title);

  // iOS never uses an id twice, but Android's row numbers pass from one calendar to another.
  const certain = (ios ? calendars : namesakes).find(hasId);
  if (certain) return certain;
  if (namesakes.length === 1) return namesakes[0] ?? null;

  const holders: ListedCalendar[] = [];
  for (const candidate of namesakes.length > 0 ? namesakes : inAccount.filter(hasId)) {
    if (await holdsLog(device, candidate)) holders.push(candidate);
  }
  return holders.length === 1 ? (holders[0] ?? null) : null;
}
