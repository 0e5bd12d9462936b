import {
  locationIdOf,
  noteError,
  parseCustomFields,
  sameContent,
  toCustomFields,
} from '@skykept/core';
import type {
  CustomErrors,
  CustomFields,
  DateRange,
  DayRecord,
  DaySource,
  DayWeather,
  Place,
  Units,
} from '@skykept/core';

import type { DayEdit } from '@/logbook';

/** The Day Sheet's form, as it stands. */
export interface Draft {
  source: DaySource;
  fields: CustomFields;
  place: Place | null;
  /** The days that take the place, when more than this one do. */
  trip: DateRange | null;
  showLocation: boolean;
  userNote: string;
}

export type DraftErrors = CustomErrors & { note?: string };

export interface DraftReading {
  changed: boolean;
  errors: DraftErrors;
  /** Only what differs from the day. It is complete when there are no errors. */
  edit: DayEdit;
  /** What the day would show; null when that awaits a fetch or valid values. */
  weather: DayWeather | null;
  /** Saving would fetch the day's weather. */
  fetches: boolean;
}

export function draftOf(day: DayRecord, units: Units): Draft {
  const { source, location, showLocation, userNote } = day;
  return {
    source,
    fields: toCustomFields(day.weather, units),
    place: location,
    trip: null,
    showLocation,
    userNote,
  };
}

export function readDraft(draft: Draft, day: DayRecord, units: Units): DraftReading {
  const edit: DayEdit = {};
  const errors: DraftErrors = {};

  if (draft.place && locationIdOf(draft.place) !== day.locationId) edit.place = draft.place;
  if (draft.showLocation !== day.showLocation) edit.showLocation = draft.showLocation;
  if (draft.userNote !== day.userNote) edit.userNote = draft.userNote;

  const custom = draft.source === 'custom';
  const retyped = custom && !sameContent(draft.fields, toCustomFields(day.weather, units));
  const newValues = retyped || draft.source !== day.source;
  const changed = newValues || draft.trip !== null || Object.keys(edit).length > 0;

  let weather = day.weather;
  if (custom && newValues) {
    const parsed = parseCustomFields(draft.fields, day.weather, units);
    weather = 'weather' in parsed ? parsed.weather : null;
    if ('weather' in parsed) edit.values = parsed.weather;
    else Object.assign(errors, parsed.errors);
  } else if (newValues) {
    edit.values = 'forecast';
  }

  const note = noteError(draft.userNote, day.userNote);
  if (note) errors.note = note;

  const fetches = !custom && (newValues || edit.place !== undefined);
  return { changed, errors, edit, weather: fetches ? null : weather, fetches };
}
