import { DAY_MS } from '../dates/calendar-dates';
import { DAY_PARTS } from '../model/weather';
import type { DayPart, WeatherHour } from '../model/weather';
import { withoutNoise } from '../text/units/conversions';
import { CONDITIONS, conditionOfIcon, isNightIcon } from './conditions';
import type { Condition } from './conditions';

/** An hour with its time and icon read. */
export interface Hour extends WeatherHour {
  /** 0–23 on the place's clocks. */
  clock: number;
  part: DayPart;
  condition: Condition | null;
  dark: boolean;
}

export interface PartHours {
  part: DayPart;
  hours: Hour[];
}

const HOURS_PER_PART = 6;

function inOrder(hours: WeatherHour[]): WeatherHour[] {
  return [...hours].sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

export function readHours(hours: WeatherHour[]): Hour[] {
  return inOrder(hours).map((hour) => {
    const clock = Number(hour.time.slice(11, 13));
    const condition = conditionOfIcon(hour.icon);
    const part = DAY_PARTS[Math.floor(clock / HOURS_PER_PART)] ?? 'night';
    return { ...hour, clock, part, condition, dark: condition !== null && isNightIcon(hour.icon) };
  });
}

/** The parts that have hours, in order. */
export function splitIntoParts(hours: Hour[]): PartHours[] {
  return DAY_PARTS.map((part) => ({
    part,
    hours: hours.filter((hour) => hour.part === part),
  })).filter((part) => part.hours.length > 0);
}

/** Morning, afternoon and evening; the night only when there is nothing else. */
export function splitIntoSegments(hours: Hour[]): PartHours[] {
  const parts = splitIntoParts(hours);
  return parts.length > 1 ? parts.filter(({ part }) => part !== 'night') : parts;
}

export function hoursOf(hours: Hour[], condition: Condition): Hour[] {
  return hours.filter((hour) => hour.condition === condition);
}

/** The most frequent condition. A tie goes to the more severe. */
export function vote(hours: Hour[]): Condition | null {
  const counts = CONDITIONS.map((condition) => hoursOf(hours, condition).length);
  return CONDITIONS[counts.lastIndexOf(Math.max(1, ...counts))] ?? null;
}

export function sum(values: number[]): number {
  return withoutNoise(values.reduce((total, value) => total + value, 0));
}

export function amountOf(hours: Hour[]): number {
  return sum(hours.map((hour) => hour.precipMm).filter((mm) => mm > 0));
}

/** When the hours' date ends at their place, in epoch milliseconds. */
export function endOfDay(hours: WeatherHour[]): number {
  const latest = inOrder(hours).pop();
  if (!latest) throw new RangeError('A day with no hours has no known end.');
  return Date.parse(latest.time.replace(/T[\d:.]+/, 'T00:00:00')) + DAY_MS;
}
