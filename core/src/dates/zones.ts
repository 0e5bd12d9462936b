import { MINUTE_MS, dateAt } from './calendar-dates';
import type { IsoDate } from './calendar-dates';

/**
 * How far a zone stands ahead of UTC at any moment; with none named, the zone that the system is
 * in now. `Date` cannot tell that: Hermes keeps the zone in which the app was started.
 */
export function zoneOffsets(timeZone?: string): (epochMs: number) => number {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    ...(timeZone && { timeZone }),
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return (epochMs) => {
    const numbers = wallClock.format(epochMs).match(/\d+/g)?.map(Number) ?? [];
    const [month = NaN, day, year = NaN, hour = NaN, minute] = numbers;
    // Some engines call a day's first hour 24.
    const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
    return shown / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
  };
}

export function dateInSystemZone(epochMs: number): IsoDate {
  return dateAt(epochMs, zoneOffsets()(epochMs));
}
