import type { CalendarPlatform } from '@/services/calendar/calendar-device';

export type AccountKind = 'icloud' | 'google' | 'exchange' | 'local';

export interface Account {
  key: string;
  name: string;
  kind: AccountKind;
  /** The one phone that has a local account. */
  phone?: string;
  /** It turns every note that it is given into HTML. */
  htmlNotes?: boolean;
}

export interface StoredCalendar {
  key: string;
  account: string;
  title: string | null;
  color: string;
  writable: boolean;
  /** Made on Android without one of the `allowed…` lists, which breaks every `getCalendars`. */
  missingColumn?: boolean;
  /** Made on Android under a synced account, which drops it at the next sync. */
  unknownToServer?: boolean;
}

export interface Span {
  allDay: boolean;
  /** An all-day event belongs to no zone: it runs between UTC midnights, the end left out. */
  startMs: number;
  endMs: number;
}

export interface StoredEvent extends Span {
  key: string;
  calendar: string;
  title: string | null;
  notes: string | null;
  location: string | null;
  cancelled?: boolean;
  /** How many days running it occurs. */
  occurrences?: number;
  /** The occurrences, counted from zero, that have left the series. */
  detached?: number[];
  /** Its repeat rule is one that Android cannot parse. */
  malformedRule?: boolean;
  alarms?: number;
  availability?: string;
}

/** Android asks again after `denied`, and not after `blocked`. Only iOS has `writeOnly`. */
export type Permission = 'undetermined' | 'granted' | 'denied' | 'blocked' | 'writeOnly';

export interface PhoneData {
  name: string;
  profile: CalendarPlatform;
  /** The synced accounts that it is signed in to. */
  accounts: string[];
  /** Its language's digits from zero to nine, if they are not 0–9. */
  digits?: string;
  permission: Permission;
  hidden: string[];
  resyncs: number;
  /** Android's tables: an id is a position here, counted from one. */
  calendarRows: string[];
  eventRows: string[];
}

/** Everything in a world, as JSON can carry it. */
export interface SavedWorld {
  accounts: Account[];
  calendars: StoredCalendar[];
  events: StoredEvent[];
  phones: PhoneData[];
  lastKey: number;
}

export function firstWorld(): SavedWorld {
  return {
    accounts: [
      { key: 'google', name: 'you@example.com', kind: 'google' },
      { key: 'icloud', name: 'iCloud', kind: 'icloud' },
      { key: 'exchange', name: 'Office', kind: 'exchange' },
    ],
    calendars: [
      { key: 'home', account: 'icloud', title: 'Home', color: '#34AADC', writable: true },
      { key: 'personal', account: 'google', title: 'Personal', color: '#33B679', writable: true },
      { key: 'holidays', account: 'google', title: 'Holidays', color: '#F6BF26', writable: false },
      { key: 'work', account: 'exchange', title: 'Work', color: '#FF8A65', writable: true },
    ],
    events: [],
    phones: [],
    lastKey: 0,
  };
}
