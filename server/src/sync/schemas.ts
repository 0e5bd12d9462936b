import {
  DAY_PARTS,
  DAY_SOURCES,
  DAY_STATES,
  EPOCH,
  LIMITS,
  NEW_DAY_RULES,
  PLACE_REASONS,
  PRECIP_UNITS,
  TEMP_UNITS,
} from '@skykept/core';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { instant, isoDate } from '../http/validation';
import { filledText, flag, listOf, numberFrom, oneOf, orNull, record, text } from './fields';

const LONGEST_ID = 100;
const LONGEST_EMOJI = 64;
/** Far above what the forms allow, since text read back from a calendar event is kept too. */
const LONGEST_LINE = 2_000;

const uuid = z.guid('must be a UUID').toLowerCase();
const temperature = numberFrom(LIMITS.minTempC, LIMITS.maxTempC);
const amount = z.number('must be a number, 0 or more').min(0);
const emoji = filledText(LONGEST_EMOJI);
const change = { updatedAt: instant, baseVersion: filledText(LONGEST_ID).nullish() };

export const syncQuery = z.object({ since: instant.default(EPOCH) });
export const deleteQuery = z.object(change);
export const dayPath = z.object({ date: isoDate });
export const locationPath = z.object({ id: uuid });

// Unlisted fields are dropped, those that stay on the phone among them.

export const settingsBody = record({
  defaultLocationId: orNull(text(LONGEST_ID)),
  newDayRule: oneOf(NEW_DAY_RULES),
  tempUnit: oneOf(TEMP_UNITS),
  precipUnit: oneOf(PRECIP_UNITS),
  includePrecip: flag,
  includeWind: flag,
  ...change,
});

export const locationBody = record({
  id: uuid.optional(),
  name: filledText(LONGEST_LINE),
  region: orNull(text(LONGEST_LINE)),
  country: text(LONGEST_LINE),
  latitude: numberFrom(-90, 90),
  longitude: numberFrom(-180, 180),
  timezone: text(LONGEST_ID).refine(IANAZone.isValidZone, 'must be an IANA time zone'),
  lastUsedAt: instant,
  ...change,
});

const segment = record({ part: oneOf(DAY_PARTS), emoji, tempC: temperature, precipMm: amount });
const stamps = record({ place: instant, values: instant, showLocation: instant, note: instant });

export const dayBody = record({
  date: isoDate.optional(),
  locationId: orNull(text(LONGEST_ID)),
  source: oneOf(DAY_SOURCES),
  showLocation: flag,
  emojis: listOf(emoji, LIMITS.maxEmojis),
  highC: temperature.nullable(),
  lowC: temperature.nullable(),
  precipProb: orNull(numberFrom(0, 100)),
  precipMm: orNull(amount),
  gustKph: orNull(amount),
  description: text(LONGEST_LINE),
  userNote: text(LIMITS.storedNote),
  hoursAvailable: numberFrom(0, 24).int('must be a whole number'),
  fetchedAt: orNull(instant),
  state: oneOf(DAY_STATES).optional(),
  placeName: text(LONGEST_LINE).nullish(),
  placeReason: oneOf(PLACE_REASONS).optional(),
  placeUnsettled: flag.optional(),
  final: flag.optional(),
  readBack: flag.optional(),
  editedAt: stamps.optional(),
  segments: listOf(segment, DAY_PARTS.length).optional(),
  allSnow: flag.optional(),
  sample: flag.optional(),
  ...change,
}).superRefine(({ emojis, highC, lowC }, context) => {
  const refuse = (field: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (highC !== null && lowC !== null) {
    if (highC < lowC) refuse('highC', 'must not be below lowC');
    if (emojis.length === 0) refuse('emojis', 'must not be empty on a day with temperatures');
  } else if (highC !== lowC || emojis.length > 0) {
    refuse(highC === null ? 'highC' : 'lowC', 'must be a number on a day that has weather');
  }
});
