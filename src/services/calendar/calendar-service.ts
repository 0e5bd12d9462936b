import type { DateRange, EventText, IsoDate, PlacedEvent } from '@skykept/core';

/** `blocked`: the system may not ask again, so its Settings app is the way in. */
export type CalendarAccess = 'granted' | 'askable' | 'blocked';

/** Enough to find a calendar again after a resync has renumbered it. */
export interface CalendarRef {
  id: string;
  title: string;
  accountKey: string;
  accountName: string;
}

export interface CalendarInfo extends CalendarRef {
  color: string | null;
  hidden: boolean;
  /** It syncs to no account. */
  phoneOnly: boolean;
}

/** An event that carries our marker, with its text as the calendar gave it. */
export interface MarkedEvent extends EventText {
  id: string;
  /** The marker's date. */
  date: IsoDate;
  /** It is all-day and covers the marker's date alone. */
  onItsDate: boolean;
  rewrite(text: EventText): Promise<void>;
  /** Succeeds when the event is already gone. */
  remove(): Promise<void>;
}

/** One calendar, for one batch of work. */
export interface OpenCalendar {
  info: CalendarInfo;
  /** False for a hidden Android calendar, whose empty listing proves nothing. */
  canList: boolean;
  /** Marked events that sit in the range or within two days of it, whatever their marker's date. */
  listMarked(range: DateRange): Promise<MarkedEvent[]>;
  /** For when `canList` is false. Null unless the id names a marked event of this calendar. */
  findMarked(eventId: string): Promise<MarkedEvent | null>;
  /** Makes an all-day event and gives its id. */
  create(date: IsoDate, text: EventText): Promise<string>;
}

export interface PlacedEventListing {
  events: PlacedEvent[];
  /** False when some calendar could not be read. */
  complete: boolean;
}

/** Every method rejects with a `calendar` Failure, also when access is not full. */
export interface CalendarService {
  getAccess(): Promise<CalendarAccess>;
  requestAccess(): Promise<CalendarAccess>;
  listWritable(): Promise<CalendarInfo[]>;
  /** Gives the writable calendar named "Weather", making it if there is none. */
  createWeatherCalendar(): Promise<CalendarInfo>;
  /** Null only when the calendars could be listed and this one is gone. */
  open(calendar: CalendarRef): Promise<OpenCalendar | null>;
  /** Events with a location in every calendar but the log's; none cancelled or marked. */
  listPlacedEvents(range: DateRange, logCalendar: CalendarRef | null): Promise<PlacedEventListing>;
}
