import type { IsoDate } from '../dates/calendar-dates';

/** One day, already formatted, so that a widget only draws it. */
export interface WidgetEntry {
  date: IsoDate;
  emojis: string;
  /** Such as "24°". */
  high: string;
  low: string;
  /** Empty when the day names no place. */
  place: string;
  /** The entry as a sentence, for screen readers. */
  spoken: string;
  sample: boolean;
}

/** Today and the next three days, where they are known. A widget shows the current date's entry. */
export interface WidgetSnapshot {
  entries: WidgetEntry[];
}
