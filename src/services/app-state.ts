import type { DayRecord, Instant, IsoDate, SavedLocation, Settings } from '@skykept/core';

import type { CalendarAccess, CalendarRef } from './calendar/calendar-service';
import type { Entitlement } from './entitlement-service';

export interface Store<State> {
  get(): State;
  /** Tells listeners only when a field really changed. */
  update(change: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

export interface DayListState {
  today: IsoDate;
  /** The loaded days, newest first. A day that did not change keeps its object. */
  records: DayRecord[];
  hasEarlier: boolean;
  /** True after a jump to a month, until the list reaches today again. */
  hasLater: boolean;
  /** The first day of the whole log. */
  oldest: IsoDate | null;
}

export interface SettingsState {
  settings: Settings;
  /** Null until onboarding is done. */
  defaultLocation: SavedLocation | null;
  /** Latest first; the default is always among them. */
  recentLocations: SavedLocation[];
}

export interface CalendarState {
  /** Null until the system has answered. */
  access: CalendarAccess | null;
  chosen: CalendarRef | null;
  /** The chosen calendar was deleted. */
  gone: boolean;
  /** Why the last attempt to write events failed. */
  trouble: string | null;
}

export type Job =
  'fetching' | 'moving' | 'writing' | 'readingBack' | 'changingCalendar' | 'syncing';

/** Counted in days. `total` is null while it is not known. */
export interface Progress {
  job: Job;
  done: number;
  total: number | null;
}

export interface ActivityState {
  refreshing: boolean;
  progress: Progress | null;
  /** Days of a long gap that later refreshes will fill. */
  daysRemaining: number;
}

export interface ConnectionState {
  online: boolean;
  /** The phone has a network, but the last refresh could not get its weather or sync. */
  backendDown: boolean;
}

export interface SubscriptionState {
  /** Null until the store has answered. */
  entitlement: Entitlement | null;
}

export interface SyncState {
  lastSyncedAt: Instant | null;
  /** Changes not yet sent. */
  waiting: number;
  /** Changes that the server turned down; they stay on this phone. */
  refused: number;
  /** How many devices share the log, this one included. */
  devices: number;
  /** This phone was linked until the server stopped knowing it. */
  linkLost: boolean;
}

/** What the logbook tells the screens. */
export interface Stores {
  dayList: Store<DayListState>;
  settings: Store<SettingsState>;
  calendar: Store<CalendarState>;
  activity: Store<ActivityState>;
  connection: Store<ConnectionState>;
  subscription: Store<SubscriptionState>;
  sync: Store<SyncState>;
}
