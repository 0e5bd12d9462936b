/** YYYY-MM-DD. Such dates sort as text. */
export type IsoDate = string;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function utcMidnight(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00.000Z`);
}

/** The date at a moment, on clocks that stand `offsetMinutes` ahead of UTC. */
export function dateAt(epochMs: number, offsetMinutes: number = 0): IsoDate {
  return new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const midnight = utcMidnight(text);
  return !Number.isNaN(midnight) && dateAt(midnight) === text;
}

export function addDays(date: IsoDate, count: number): IsoDate {
  return dateAt(utcMidnight(date) + count * DAY_MS);
}

export function daysBetween(earlier: IsoDate, later: IsoDate): number {
  return (utcMidnight(later) - utcMidnight(earlier)) / DAY_MS;
}

/** Oldest first; empty when the range ends before it starts. */
export function datesIn({ from, to }: DateRange): IsoDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isWithin(date: IsoDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** The calendar month that holds the date. */
export function monthAround(date: IsoDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  const nextMonth = `${addDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addDays(nextMonth, -1) };
}

export const ALL_DATES: DateRange = { from: '0000-01-01', to: '9999-12-31' };

/** The shortest range that holds every date, of which there must be one. */
export function spanOf(dates: IsoDate[]): DateRange {
  return {
    from: dates.reduce((first, date) => (date < first ? date : first)),
    to: dates.reduce((last, date) => (date > last ? date : last)),
  };
}

export function onlyDate(date: IsoDate): DateRange {
  return { from: date, to: date };
}

/** The dates that both ranges hold; it ends before it starts when there are none. */
export function overlapOf(first: DateRange, second: DateRange): DateRange {
  return {
    from: first.from > second.from ? first.from : second.from,
    to: first.to < second.to ? first.to : second.to,
  };
}
