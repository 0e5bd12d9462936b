import { DAY_MS, HOUR_MS, MINUTE_MS, dateAt, utcMidnight } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';

import { localDate } from '@/services/clock';

import type { CalendarDevice } from './calendar-device';

export interface EventTimes {
  allDay: boolean;
  startMs: number;
  endMs: number;
}

interface WrittenTimes {
  startDate: Date;
  endDate: Date;
  timeZone?: string;
  endTimeZone?: string;
}

/** Android keeps all-day events between UTC midnights; all else is in the phone's zone. */
export function daysCovered({ platform, clock }: CalendarDevice, times: EventTimes): DateRange {
  const inUtc = times.allDay && platform === 'android';
  const dayOf = (ms: number): IsoDate => (inUtc ? dateAt(ms) : localDate(clock, ms));
  return { from: dayOf(times.startMs), to: dayOf(Math.max(times.startMs, times.endMs - 1000)) };
}

/** iOS takes the day from the phone's zone, where midday is safe from both midnights. */
export function allDayTimes({ platform, clock }: CalendarDevice, date: IsoDate): WrittenTimes {
  const midnight = utcMidnight(date);
  if (platform === 'android') {
    const endDate = new Date(midnight + DAY_MS);
    return { startDate: new Date(midnight), endDate, timeZone: 'UTC', endTimeZone: 'UTC' };
  }
  const utcNoon = midnight + 12 * HOUR_MS;
  const noon = utcNoon - clock.offsetMinutes(utcNoon) * MINUTE_MS;
  return { startDate: new Date(noon), endDate: new Date(noon + HOUR_MS) };
}
