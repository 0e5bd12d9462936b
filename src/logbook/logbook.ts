import type {
  DateRange,
  DayRecord,
  DayWeather,
  IsoDate,
  Place,
  Settings,
  TempUnit,
} from '@skykept/core';

import type { LinkCode } from '@/services/backend/backend-service';
import type {
  CalendarAccess,
  CalendarInfo,
  CalendarRef,
} from '@/services/calendar/calendar-service';
import type { Entitlement, Offer, Plan } from '@/services/entitlement-service';
import type { SystemService } from '@/services/system-services';

/** What the user changed in the Day Sheet. A field left out stays as it is stored. */
export interface DayEdit {
  /** Custom values, or `forecast` to fetch the day again. */
  values?: DayWeather | 'forecast';
  place?: Place;
  showLocation?: boolean;
  userNote?: string;
}

export interface SaveOutcome {
  /** The day as it is now stored. */
  record: DayRecord;
  /** Why a new place or a return to Forecast did not take. The rest of the edit is saved. */
  unfetched: string | null;
}

export interface MoveOutcome {
  moved: number;
  /** Days that kept their place and weather, and why. */
  failed: IsoDate[];
  reason: string | null;
}

/** Skykept events that a calendar already holds for days this phone has no record of. */
export interface FoundLog {
  days: number;
  latestDate: IsoDate;
  latestTitle: string;
  /** Titles name no unit, so the user confirms this guess. */
  likelyUnit: TempUnit;
}

export type Preferences = Omit<Settings, 'defaultLocationId' | 'updatedAt'>;

export interface DayListActions {
  loadEarlier(): Promise<void>;
  loadLater(): Promise<void>;
  /** Loads the month around the date in place of the loaded days. */
  showMonth(date: IsoDate): Promise<void>;
  showToday(): Promise<void>;
  /** Every YYYY-MM that has a day, oldest first. */
  listMonths(): Promise<string[]>;
}

/** All but the first two need an entitlement, and reject with a `subscription` Failure without one. */
export interface DayActions {
  find(date: IsoDate): Promise<DayRecord | null>;
  /** Whether deleting the day could take with it words typed in a calendar app. */
  mayHoldOutsideText(date: IsoDate): Promise<boolean>;
  /** `opened` is the day as the sheet showed it, so a note that arrived since is not overwritten. */
  save(opened: DayRecord, edit: DayEdit): Promise<SaveOutcome>;
  remove(date: IsoDate): Promise<void>;
  /** Adds the range's missing and deleted days, the newest 60 at most. */
  add(range: DateRange): Promise<void>;
  /** Adds the 14 days before the oldest. */
  addEarlier(): Promise<void>;
  /** Gives the range's days the place, up to today. Adds days never recorded; deleted ones stay so. */
  applyTrip(range: DateRange, place: Place, showLocation: boolean): Promise<MoveOutcome>;
  /** The earliest date that `endTrip` could move; null unless today is away from the default. */
  findTripStart(): Promise<IsoDate | null>;
  /** Moves today, and the days since then that only inherited their place, to the default. */
  endTrip(since: IsoDate): Promise<MoveOutcome>;
}

export interface SettingsActions {
  change(preferences: Partial<Preferences>): Promise<void>;
  /** Moves no day. `days.endTrip(today)` moves today there. */
  setDefaultLocation(place: Place): Promise<void>;
}

export interface PlaceActions {
  search(query: string): Promise<Place[]>;
  /** Puts a picked place at the top of the recent ones. */
  remember(place: Place): Promise<void>;
}

export interface CalendarActions {
  /** Asks the system, and writes the waiting days when it says yes. */
  authorize(): Promise<CalendarAccess>;
  listWritable(): Promise<CalendarInfo[]>;
  createWeatherCalendar(): Promise<CalendarInfo>;
  findLog(calendar: CalendarRef): Promise<FoundLog | null>;
  /** Resolves once stored. Reading back and moving events go on behind, with progress. */
  choose(calendar: CalendarRef, foundUnit?: TempUnit): Promise<void>;
}

export interface SubscriptionActions {
  getOffer(): Promise<Offer>;
  /** An active result starts a refresh. */
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  openManage(): Promise<void>;
}

export interface DeviceActions {
  syncNow(): Promise<void>;
  createLinkCode(): Promise<LinkCode>;
  link(code: string): Promise<void>;
  unlink(): Promise<void>;
  dismissLinkLost(): Promise<void>;
}

/** Everything a screen can do. Actions reject with a Failure; results arrive in the stores. */
export interface Logbook {
  /** A refresh that the user asked for. Rejects when offline or without an entitlement. */
  refresh(): Promise<void>;
  /** The refresh for launch and foreground. It never rejects and never opens the Paywall. */
  wake(): Promise<void>;
  /** Wakes if the phone's date has changed. Cheap enough to call every second. */
  checkDate(): void;
  /** Resolves when no work is going on behind. */
  idle(): Promise<void>;
  list: DayListActions;
  days: DayActions;
  settings: SettingsActions;
  places: PlaceActions;
  calendar: CalendarActions;
  subscription: SubscriptionActions;
  devices: DeviceActions;
  system: SystemService;
}
