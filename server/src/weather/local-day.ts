import { HOUR_MS, addDays } from '@skykept/core';
import type { IsoDate } from '@skykept/core';
import { DateTime } from 'luxon';

export interface LocalHour {
  epochMs: number;
  /** ISO, with the offset that the place had at that hour. */
  time: string;
}

export interface LocalDay {
  /** The whole UTC hours within the date: 23 to 25, and on the half hour in some zones. */
  hours: LocalHour[];
  endsAt: number;
}

/** Where clocks go back to midnight, the date starts at the first of the two. */
function startOf(date: IsoDate, zone: string): number {
  const midnights = DateTime.fromISO(date, { zone }).getPossibleOffsets();
  return Math.min(...midnights.map((midnight) => midnight.toMillis()));
}

export function localDay(date: IsoDate, zone: string): LocalDay {
  const endsAt = startOf(addDays(date, 1), zone);
  if (Number.isNaN(endsAt)) throw new RangeError(`Unknown time zone ${zone}.`);

  const hours: LocalHour[] = [];
  const first = Math.ceil(startOf(date, zone) / HOUR_MS) * HOUR_MS;
  for (let epochMs = first; epochMs < endsAt; epochMs += HOUR_MS) {
    const local = DateTime.fromMillis(epochMs, { zone, locale: 'en-US' });
    hours.push({ epochMs, time: local.toFormat("yyyy-MM-dd'T'HH:mm:ssZZ") });
  }
  return { hours, endsAt };
}
