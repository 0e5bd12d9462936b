import type { IsoDate } from '../dates/calendar-dates';
import type { Instant } from '../dates/instants';
import type { SavedLocation } from './place';
import type { DayWeather } from './weather';

export const DAY_SOURCES = ['forecast', 'custom'] as const;
export type DaySource = (typeof DAY_SOURCES)[number];

/** Why a day has its place, from the worst-founded reason to the best. */
export const PLACE_REASONS = [
  'unknown',
  'default',
  'previousDay',
  'calendarEvent',
  'chosen',
] as const;
export type PlaceReason = (typeof PLACE_REASONS)[number];

export const DAY_STATES = ['pending', 'fetched', 'saved', 'stale', 'error'] as const;
export type DayState = (typeof DAY_STATES)[number];

/** When a user last changed each part of a day, so that edits to different parts both survive. */
export interface EditStamps {
  place: Instant;
  values: Instant;
  showLocation: Instant;
  note: Instant;
}

/** The part of a day that syncs. */
export interface Day {
  date: IsoDate;
  /** Null for a day read back from an event, which at most names its place. */
  locationId: string | null;
  placeName: string | null;
  placeReason: PlaceReason;
  /** A look-up that the place depends on failed, and is tried again at each refresh. */
  placeUnsettled: boolean;
  showLocation: boolean;
  source: DaySource;
  weather: DayWeather | null;
  fetchedAt: Instant | null;
  /** Fetched after the day ended at its place. */
  final: boolean;
  /** The values come from an event's text. */
  readBack: boolean;
  userNote: string;
  editedAt: EditStamps;
  /** Advanced only by a user's change; the epoch until then. */
  updatedAt: Instant;
}

export interface DeletedDay {
  date: IsoDate;
  deleted: true;
  updatedAt: Instant;
}

export type DayVersion = Day | DeletedDay;

export type FetchProblem = 'noData' | 'failed';

/** A day as this phone shows it. */
export interface DayRecord extends Day {
  location: SavedLocation | null;
  state: DayState;
  /** How the last fetch went wrong. Weather from an earlier fetch is kept. */
  problem: FetchProblem | null;
}

export function isDeleted(version: DayVersion): version is DeletedDay {
  return 'deleted' in version;
}

export function isLive(version: DayVersion | null | undefined): version is Day {
  return version != null && !isDeleted(version);
}

export function stampsAt(instant: Instant): EditStamps {
  return { place: instant, values: instant, showLocation: instant, note: instant };
}

/** A day that still needs its place and its weather. */
export function blankDay(date: IsoDate, updatedAt: Instant): Day {
  return {
    date,
    locationId: null,
    placeName: null,
    placeReason: 'unknown',
    placeUnsettled: false,
    showLocation: false,
    source: 'forecast',
    weather: null,
    fetchedAt: null,
    final: false,
    readBack: false,
    userNote: '',
    editedAt: stampsAt(updatedAt),
    updatedAt,
  };
}
