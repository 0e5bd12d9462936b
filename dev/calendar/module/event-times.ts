import { DAY_MS, HOUR_MS, MINUTE_MS, dateAt, utcMidnight } from '@skykept/core';

import { localDate } from '@/services/clock';
import type { Clock } from '@/services/clock';

import type { Device } from '../phone/device';
import type { Span } from '../world-data';
import { nativeError } from './native-error';

export type DateInput = Date | string;

const SECOND_MS = 1000;
const IOS_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}(Z|[+-]\d\d:\d\d)$/;

export function parseDate({ ios }: Device, input: DateInput | undefined): number {
  const text = typeof input === 'object' ? input.toISOString() : (input ?? '');
  if (!IOS_DATE.test(text) || !(ios || text.endsWith('Z'))) {
    throw nativeError('ERR_INVALID_DATE_FORMAT', `Cannot read the date "${text}"`);
  }
  return Date.parse(text);
}

/** The first moment, on the phone's clocks, of the day that UTC starts at `midnight`. */
function startOfLocalDay(clock: Clock, midnight: number): number {
  const guess = midnight - clock.offsetMinutes(midnight) * MINUTE_MS;
  const start = midnight - clock.offsetMinutes(guess) * MINUTE_MS;
  const skipsMidnight = start + clock.offsetMinutes(start) * MINUTE_MS < midnight;
  return skipsMidnight ? start + HOUR_MS : start;
}

/** What the system makes of written times. iOS takes days in its own zone, Android in UTC. */
export function toStoredSpan({ ios, clock }: Device, span: Span): Span {
  if (!span.allDay) return span;
  const dayOf = (ms: number): number => utcMidnight(ios ? localDate(clock, ms) : dateAt(ms));
  const startMs = dayOf(span.startMs);
  // On iOS an end at the next midnight adds a second day.
  const endMs = dayOf(span.endMs) + (ios ? DAY_MS : 0);
  return { allDay: true, startMs, endMs: Math.max(endMs, startMs + DAY_MS) };
}

/** The times that the phone reports for a stored event. */
export function toReportedSpan({ ios, clock }: Device, { allDay, startMs, endMs }: Span): Span {
  if (!allDay || !ios) return { allDay, startMs, endMs };
  return {
    allDay,
    startMs: startOfLocalDay(clock, startMs),
    endMs: startOfLocalDay(clock, endMs) - SECOND_MS,
  };
}
