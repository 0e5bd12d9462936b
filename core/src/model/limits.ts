/** Limits that the forms and the server share. Lengths are in UTF-16 units. */
export const LIMITS = {
  minTempC: -90,
  maxTempC: 60,
  maxEmojis: 4,
  typedDescription: 200,
  typedNote: 4_000,
  /** Far above a typed note, since rival notes and text from the calendar are joined to it. */
  storedNote: 50_000,
  placeQuery: 1_000,
  daysPerRefresh: 60,
  daysPerTrip: 366,
  earlierDays: 14,
} as const;
