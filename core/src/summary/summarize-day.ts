import type { DaySegment, DayWeather, WeatherHour } from '../model/weather';
import { withoutNoise } from '../text/units/conversions';
import type { Condition } from './conditions';
import { describeDay } from './description/describe-day';
import { UNKNOWN_SKY_EMOJI, emojiOf } from './emoji';
import { amountOf, hoursOf, readHours, splitIntoSegments, sum, vote } from './hours';
import type { Hour, PartHours } from './hours';
import { isAllSnow } from './precipitation';

const FULL_DAY = 24;
const SHORTEST_FULL_DAY = 23;

interface Run {
  condition: Condition;
  hours: Hour[];
}

function emojiOfRun({ condition, hours }: Run): string {
  const dark = hoursOf(hours, condition).every((hour) => hour.dark);
  return emojiOf(condition, dark);
}

function emojisOf(segments: PartHours[]): string[] {
  const runs: Run[] = [];
  for (const { hours } of segments) {
    const condition = vote(hours);
    const current = runs.at(-1);
    if (current?.condition === condition) current.hours.push(...hours);
    else if (condition) runs.push({ condition, hours: [...hours] });
  }
  const emojis = runs.map(emojiOfRun).filter((emoji, index, all) => emoji !== all[index - 1]);
  return emojis.length > 0 ? emojis : [UNKNOWN_SKY_EMOJI];
}

function toSegment({ part, hours }: PartHours): DaySegment {
  const condition = vote(hours);
  return {
    part,
    emoji: condition ? emojiOfRun({ condition, hours }) : UNKNOWN_SKY_EMOJI,
    tempC: withoutNoise(sum(hours.map((hour) => hour.tempC)) / hours.length),
    precipMm: amountOf(hours),
  };
}

function highest(values: (number | null)[]): number | null {
  const known = values.filter((value): value is number => Number.isFinite(value));
  return known.length > 0 ? Math.max(...known) : null;
}

/** One date's hours, in any order, as a day. Null when no hour has a temperature. */
export function summarizeDay(weatherHours: WeatherHour[]): DayWeather | null {
  const hours = readHours(weatherHours.filter((hour) => Number.isFinite(hour.tempC)));
  if (hours.length === 0) return null;
  const segments = splitIntoSegments(hours);
  // Adding zero turns -0, which JSON cannot carry, into 0.
  const temperatures = hours.map((hour) => hour.tempC + 0);
  return {
    emojis: emojisOf(segments),
    highC: Math.max(...temperatures),
    lowC: Math.min(...temperatures),
    precipProb: highest(hours.map((hour) => hour.precipProb)),
    precipMm: amountOf(hours),
    gustKph: highest(hours.map((hour) => hour.gustKph)),
    description: describeDay(hours),
    hoursAvailable: Math.min(hours.length, FULL_DAY),
    segments: segments.map(toSegment),
    allSnow: isAllSnow(hours),
    sample: hours.some((hour) => hour.sample === true),
  };
}

/** Summarised from less than a whole day. The 23 hours of a clock change are a whole day. */
export function isPartialDay({ hoursAvailable }: Pick<DayWeather, 'hoursAvailable'>): boolean {
  return hoursAvailable > 0 && hoursAvailable < SHORTEST_FULL_DAY;
}
