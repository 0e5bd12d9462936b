import type {
  Coordinates,
  DayVersion,
  DeletedDay,
  Instant,
  IsoDate,
  Place,
  SavedLocation,
  Settings,
  SyncPage,
  Versioned,
  WeatherHour,
  WireDay,
} from '@skykept/core';

export interface HoursReply {
  /** Empty when the backend has no data for the day. */
  hours: WeatherHour[];
  /** When the backend read them, if it says. */
  asOfMs: number | null;
}

export interface WeatherService {
  fetchHours(place: Coordinates, date: IsoDate): Promise<HoursReply>;
}

export interface PlaceService {
  search(query: string): Promise<Place[]>;
  resolveEventText(text: string): Promise<Place | null>;
}

/** The stored row's new version, or the row that the server had moved on to. */
export type WriteReply<Row> = { version: string } | { current: Versioned<Row> };

export interface LinkCode {
  code: string;
  expiresAt: Instant;
}

export interface SyncService {
  pull(since: Instant | null): Promise<SyncPage>;
  sendDay(day: DayVersion, baseVersion: string | null): Promise<WriteReply<WireDay | DeletedDay>>;
  sendSettings(settings: Settings, baseVersion: string | null): Promise<WriteReply<Settings>>;
  sendLocation(location: SavedLocation): Promise<void>;
  createLinkCode(): Promise<LinkCode>;
  link(code: string): Promise<void>;
  unlink(): Promise<void>;
}

/** Every call rejects with an `unavailable` or a `refused` Failure. */
export interface Backend {
  weather: WeatherService;
  places: PlaceService;
  sync: SyncService;
}
