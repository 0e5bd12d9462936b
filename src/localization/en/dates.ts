import { dateInSystemZone, utcMidnight } from '@skykept/core';
import type { DateRange, Instant, IsoDate } from '@skykept/core';

// A date has no zone, so it is read as a UTC midnight and named in UTC.
const weekdays = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });
const months = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });

export const weekdayName = (date: IsoDate): string => weekdays.format(utcMidnight(date));
export const shortWeekday = (date: IsoDate): string => weekdayName(date).slice(0, 3);
export const monthName = (date: IsoDate): string => months.format(utcMidnight(date));
const shortMonth = (date: IsoDate): string => monthName(date).slice(0, 3);
export const dayOfMonth = (date: IsoDate): number => Number(date.slice(8));
export const yearOf = (date: IsoDate): string => date.slice(0, 4);

/** "January 2027" */
export function monthAndYear(date: IsoDate): string {
  return `${monthName(date)} ${yearOf(date)}`;
}

/** "7 January 2027" */
export function longDate(date: IsoDate): string {
  return `${dayOfMonth(date)} ${monthAndYear(date)}`;
}

/** "Thursday 7 January 2027" */
export function fullDate(date: IsoDate): string {
  return `${weekdayName(date)} ${longDate(date)}`;
}

/** "Thursday 7 January" */
export function weekdayAndDate(date: IsoDate): string {
  return `${weekdayName(date)} ${dayOfMonth(date)} ${monthName(date)}`;
}

/** "7 Jan" */
export function shortDate(date: IsoDate): string {
  return `${dayOfMonth(date)} ${shortMonth(date)}`;
}

/** "7 Jan", "3–7 Jan", "28 Jan – 3 Feb" or "28 Dec 2026 – 3 Jan 2027" */
export function dateSpan({ from, to }: DateRange): string {
  if (from === to) return shortDate(to);
  if (yearOf(from) !== yearOf(to)) {
    return `${shortDate(from)} ${yearOf(from)} – ${shortDate(to)} ${yearOf(to)}`;
  }
  return monthName(from) === monthName(to)
    ? `${dayOfMonth(from)}–${shortDate(to)}`
    : `${shortDate(from)} – ${shortDate(to)}`;
}

/** The date of a moment, in the phone's zone. */
export function dateOf(instant: Instant): IsoDate {
  return dateInSystemZone(Date.parse(instant));
}

/** On the phone's own 12- or 24-hour clock. */
export function clockTime(instant: Instant): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "14:05", or "6 Jan, 14:05" when that was not today. */
export function timeOrDate(instant: Instant, today: IsoDate): string {
  const date = dateOf(instant);
  return date === today ? clockTime(instant) : `${shortDate(date)}, ${clockTime(instant)}`;
}
