import { MINUTE_MS, daysBetween } from '../dates/calendar-dates';
import type { IsoDate } from '../dates/calendar-dates';
import { stampAfter, toInstant } from '../dates/instants';
import { sameContent } from '../merge/content';
import type { Day } from '../model/day';
import type { DayWeather, WeatherHour } from '../model/weather';
import { endOfDay, summarizeDay } from '../summary';

export interface FetchedWeather {
  weather: DayWeather;
  asOfMs: number;
  final: boolean;
}

// The engine's archive runs up to a week behind, so hours that are missing may yet turn up.
const DAYS_UNTIL_DATA_SETTLES = 10;
const SAME_FETCH_MS = 5 * MINUTE_MS;

export function summarizeFetch(hours: WeatherHour[], asOfMs: number): FetchedWeather | null {
  const weather = summarizeDay(hours);
  return weather && { weather, asOfMs, final: asOfMs >= endOfDay(hours) };
}

export function forecastValues({ weather, asOfMs, final }: FetchedWeather): Partial<Day> {
  return { source: 'forecast', weather, fetchedAt: toInstant(asOfMs), final, readBack: false };
}

/** A forecast day after another fetch for the same place; null when it holds better data. */
export function refetchedDay(day: Day, fetched: FetchedWeather): Day | null {
  if (day.weather === null || day.fetchedAt === null) return { ...day, ...forecastValues(fetched) };
  if (fetched.weather.hoursAvailable < day.weather.hoursAvailable) return null;
  const nothingNew =
    day.final === fetched.final &&
    sameContent(day.weather, fetched.weather) &&
    fetched.asOfMs - Date.parse(day.fetchedAt) < SAME_FETCH_MS;
  if (nothingNew) return day;
  return {
    ...day,
    ...forecastValues(fetched),
    fetchedAt: stampAfter(day.fetchedAt, fetched.asOfMs),
  };
}

/** Whether a day that got no data, or too little, is old enough to stop asking for. */
export function dataHasSettled(date: IsoDate, today: IsoDate): boolean {
  return daysBetween(date, today) > DAYS_UNTIL_DATA_SETTLES;
}
