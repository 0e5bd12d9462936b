import type { IsoDate } from '../dates/calendar-dates';

export interface EventText {
  title: string;
  notes: string;
}

/** One of the user's own events that names a location. */
export interface PlacedEvent {
  locationText: string;
  allDay: boolean;
  /** The days it covers on this phone, both included. */
  firstDay: IsoDate;
  lastDay: IsoDate;
  durationMs: number;
}

/** The name of the calendar that the app offers to make. */
export const WEATHER_CALENDAR = 'Weather';

export function isNamedWeather({ title }: { title: string }): boolean {
  return title.trim().toLowerCase() === WEATHER_CALENDAR.toLowerCase();
}
