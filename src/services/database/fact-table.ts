import type {
  DayWeather,
  Instant,
  IsoDate,
  NewDayRule,
  ReplacedSettings,
  Settings,
  TempUnit,
  TextPreferences,
  Versioned,
} from '@skykept/core';

import type { CalendarRef } from '@/services/calendar/calendar-service';

import type { Sql } from './database';
import type { QueueState } from './sync-queue';

export interface SettingsRow {
  settings: Settings;
  replaced: ReplacedSettings;
  queue: QueueState;
  serverVersion: string | null;
}

export interface CalendarSlot {
  slot: number;
  ref: CalendarRef;
}

export interface CalendarChoice {
  current: CalendarSlot;
  /** Earlier choices that may still hold our events. */
  leaving: CalendarSlot[];
  /** The unit of the events that the calendar held, until they have all been read back. */
  unreadUnit: TempUnit | null;
}

export interface SyncPosition {
  logId: string | null;
  cursor: Instant | null;
  devices: number;
  lastSyncedAt: Instant | null;
  /** What the user asked for since the last whole pull. The reply may have been lost. */
  asked: 'join' | 'leave' | null;
  /** This log has been read to its end at least once. */
  caughtUp: boolean;
  linkLost: boolean;
  /** Settings wait for the last page, which their default location may be on. */
  heldSettings: Versioned<Settings> | null;
}

export interface OutlookDay {
  date: IsoDate;
  locationId: string | null;
  placeName: string | null;
  weather: DayWeather | null;
}

/** The forecast of the days after today, for the widget alone. */
export interface Outlook {
  basis: { date: IsoDate; locationId: string | null; rule: NewDayRule };
  fetchedAtMs: number;
  days: OutlookDay[];
}

/** The things of which there is one. */
interface Facts {
  settings: SettingsRow | null;
  calendar: CalendarChoice | null;
  sync: SyncPosition;
  /** The last date before a gap that is only partly filled. */
  gapAfter: IsoDate | null;
  outlook: Outlook | null;
  /** The settings that the calendar routine last took up. */
  eventStyle: TextPreferences | null;
}

const AT_FIRST_LAUNCH: Facts = {
  settings: null,
  calendar: null,
  sync: {
    logId: null,
    cursor: null,
    devices: 1,
    lastSyncedAt: null,
    asked: null,
    caughtUp: false,
    linkLost: false,
    heldSettings: null,
  },
  gapAfter: null,
  outlook: null,
  eventStyle: null,
};

export const factTable = {
  async get<Name extends keyof Facts>(sql: Sql, name: Name): Promise<Facts[Name]> {
    const [found] = await sql.all<{ body: string }>('SELECT body FROM facts WHERE name = ?', name);
    return found ? JSON.parse(found.body) : AT_FIRST_LAUNCH[name];
  },

  async set<Name extends keyof Facts>(sql: Sql, name: Name, value: Facts[Name]): Promise<void> {
    await sql.run(
      `INSERT INTO facts (name, body) VALUES (?, ?)
       ON CONFLICT (name) DO UPDATE SET body = excluded.body WHERE body <> excluded.body`,
      name,
      JSON.stringify(value),
    );
  },
};
