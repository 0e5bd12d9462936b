import type { Instant } from '../dates/instants';
import { PLACE_REASONS, isDeleted } from '../model/day';
import type { Day, DayVersion } from '../model/day';
import { compareContent, compareText } from './content';

/** More hours, then the later fetch. Positive: the first. */
export function compareFetches(first: Day, second: Day): number {
  return (
    (first.weather?.hoursAvailable ?? -1) - (second.weather?.hoursAvailable ?? -1) ||
    compareText(first.fetchedAt ?? '', second.fetchedAt ?? '')
  );
}

/** Which of two days is better founded, where no user's change decides. Positive: the first. */
export function compareFoundations(first: Day, second: Day): number {
  return (
    Number(second.readBack) - Number(first.readBack) ||
    PLACE_REASONS.indexOf(first.placeReason) - PLACE_REASONS.indexOf(second.placeReason) ||
    compareFetches(first, second)
  );
}

/** Last write wins, with every tie broken the same way on phone and server. Positive: the first. */
export function compareDayVersions(first: DayVersion, second: DayVersion): number {
  const byTime = compareText(first.updatedAt, second.updatedAt);
  if (isDeleted(first) || isDeleted(second)) {
    return byTime || Number(isDeleted(first)) - Number(isDeleted(second));
  }
  return byTime || compareFoundations(first, second) || compareContent(first, second);
}

/** Last write wins for settings and locations. Positive: the first. */
export function compareUpdates(
  first: { updatedAt: Instant },
  second: { updatedAt: Instant },
): number {
  return compareText(first.updatedAt, second.updatedAt) || compareContent(first, second);
}
