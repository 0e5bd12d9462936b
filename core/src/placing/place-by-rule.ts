import { EPOCH } from '../dates/instants';
import type { Day } from '../model/day';
import type { SavedLocation } from '../model/place';

/** What a day's calendar events gave. `failed` means that the question went unanswered. */
export type EventLookup = SavedLocation | 'none' | 'failed';

export interface PlacingFacts {
  lookup: EventLookup;
  /** The latest earlier day. */
  previous: Day | null;
  home: SavedLocation;
}

type Placement = Pick<Day, 'locationId' | 'placeName' | 'placeReason' | 'placeUnsettled'>;

function choosePlacement(day: Day, { lookup, previous, home }: PlacingFacts): Placement {
  if (typeof lookup === 'object') {
    return {
      locationId: lookup.id,
      placeName: lookup.name,
      placeReason: 'calendarEvent',
      placeUnsettled: false,
    };
  }
  const placeUnsettled = lookup === 'failed';
  // A user's move changes that day alone, so a day that has a place does not follow it.
  const follows = day.placeReason === 'previousDay' && previous?.editedAt.place === EPOCH;
  if (day.locationId !== null && !follows) return { ...day, placeUnsettled };
  if (previous?.locationId == null) {
    return { locationId: home.id, placeName: home.name, placeReason: 'default', placeUnsettled };
  }
  return {
    locationId: previous.locationId,
    placeName: previous.placeName,
    placeReason: 'previousDay',
    placeUnsettled: placeUnsettled || previous.placeUnsettled,
  };
}

/** Places a new day, or one whose look-up failed before. Its weather is the caller's to fetch. */
export function placeByRule(day: Day, facts: PlacingFacts): Day {
  const placed = { ...day, ...choosePlacement(day, facts) };
  const userChose = day.locationId !== null && day.editedAt.showLocation !== EPOCH;
  if (userChose || placed.locationId === day.locationId) return placed;

  const { previous, home } = facts;
  const goesOn =
    previous !== null && previous.showLocation && previous.locationId === placed.locationId;
  const eventLeadsAway = placed.placeReason === 'calendarEvent' && placed.locationId !== home.id;
  return { ...placed, showLocation: goesOn || eventLeadsAway };
}

/** A day that is away from home only because the day before was. */
export function inheritsAwayPlace(day: Day, homeId: string): boolean {
  return day.placeReason === 'previousDay' && day.locationId !== homeId;
}
