import type { DayPart } from '../../model/weather';

// Descriptions in users' calendars are recognised by these words, so a released one must stay.

export const LONGEST_DESCRIPTION = 56;
export const NOTHING_KNOWN = 'Conditions not recorded';

export const SKY_ADJECTIVES = [
  'sunny',
  'mostly sunny',
  'clear',
  'mostly clear',
  'partly cloudy',
  'mostly cloudy',
  'cloudy',
] as const;
export const SKY_NOUNS = ['sun and cloud', 'patchy cloud'] as const;
export type Sky = (typeof SKY_ADJECTIVES | typeof SKY_NOUNS)[number];

export const SKY_TURNS: Partial<Record<Sky, string>> = {
  clear: 'clearing',
  'mostly clear': 'clearing',
  cloudy: 'clouding over',
  'mostly cloudy': 'clouding over',
};

export const SPELL_NOUNS = [
  'fog',
  'a little drizzle',
  'drizzle',
  'light rain',
  'rain',
  'heavy rain',
  'wintry showers',
  'sleet',
  'freezing rain',
  'light snow',
  'snow',
  'heavy snow',
  'a thunderstorm',
  'thunderstorms',
  'thunder',
] as const;
export type SpellNoun = (typeof SPELL_NOUNS)[number];

export const STRENGTH = /^(?:light|heavy) /;

export const PART_NAMES: Record<DayPart, string> = {
  night: 'overnight',
  morning: 'morning',
  afternoon: 'afternoon',
  evening: 'evening',
};

export const SPANS = {
  allDay: 'all day',
  muchOfDay: 'for much of the day',
  intoAfternoon: 'into the afternoon',
  midday: 'around midday',
  scattered: 'at times',
} as const;
export type Span = (typeof SPANS)[keyof typeof SPANS];

/** "in the afternoon and evening", "overnight and in the morning". */
export function during(parts: DayPart[]): string {
  const byDay = parts.filter((part) => part !== 'night');
  return [
    parts.includes('night') && PART_NAMES.night,
    byDay.length > 0 && `in the ${byDay.join(' and ')}`,
  ]
    .filter(Boolean)
    .join(' and ');
}
