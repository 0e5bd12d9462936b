import { EPOCH, stampAfter } from '../dates/instants';
import { sameContent } from '../merge/content';
import { isDeleted } from '../model/day';
import type { Day, DayVersion, EditStamps, PlaceReason } from '../model/day';
import type { SavedLocation } from '../model/place';
import type { DayWeather } from '../model/weather';

/** What a user decides of each part. A forecast's numbers are not among those things. */
const DECISIONS: Record<keyof EditStamps, (day: Day) => unknown> = {
  place: (day) => [day.locationId, day.placeReason],
  values: (day) => (day.source === 'custom' ? day.weather : null),
  showLocation: (day) => day.showLocation,
  note: (day) => day.userNote,
};

/** A user's change: it stamps the parts that differ, past the version that it replaces. */
export function editDay(day: Day, change: Partial<Day>, nowMs: number): Day {
  const changed = { ...day, ...change };
  const updatedAt = stampAfter(day.updatedAt, nowMs);
  const stamps = Object.entries(DECISIONS)
    .filter(([, decision]) => !sameContent(decision(day), decision(changed)))
    .map(([part]) => [part, updatedAt]);
  if (stamps.length === 0) return changed;
  return { ...changed, editedAt: { ...day.editedAt, ...Object.fromEntries(stamps) }, updatedAt };
}

export function customValues(weather: DayWeather): Partial<Day> {
  return { source: 'custom', weather, readBack: false, placeUnsettled: false };
}

export function placeValues(location: SavedLocation, placeReason: PlaceReason): Partial<Day> {
  return { locationId: location.id, placeName: location.name, placeReason, placeUnsettled: false };
}

/** A row that holds a date's spot and nothing else. It is not synced, and can be dropped. */
export function isPlaceholder(version: DayVersion): boolean {
  return (
    !isDeleted(version) &&
    version.weather === null &&
    version.userNote === '' &&
    version.updatedAt === EPOCH
  );
}
