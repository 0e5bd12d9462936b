import { CONDITIONS, summarizeDay } from '@skykept/core';
import type { WeatherHour } from '@skykept/core';

import { readHours, splitIntoParts, vote } from '../../core/src/summary/hours';
import { checkDescription, dutiesOf } from './check-description';
import type { Miss } from './check-description';
import type { SourceDay } from './read-days';

export interface Score {
  days: number;
  /** For thunder, snow, sleet and rain: the days that had it, and those that say so. */
  duties: Map<string, { due: number; told: number }>;
  misses: (Miss & { source: string; description: string })[];
  /** The hours 06–23, and how many of them each way of picking icons gets right. */
  hours: { all: number; segments: number; mostFrequent: number; worst: number };
}

/** Sources stamp an amount with the end of its hour, and the backend with its start. */
export function shiftAmounts(hours: WeatherHour[]): WeatherHour[] {
  const inOrder = [...hours].sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
  return inOrder.map((hour, index) => ({ ...hour, precipMm: inOrder[index + 1]?.precipMm ?? 0 }));
}

function describe(hours: WeatherHour[]): string {
  return summarizeDay(hours)?.description ?? '';
}

function countMatches(weatherHours: WeatherHour[], counts: Score['hours']): void {
  const hours = readHours(weatherHours);
  const mostFrequent = vote(hours.filter(({ part }) => part !== 'night'));
  const worst = CONDITIONS.findLast((each) => hours.some(({ condition }) => condition === each));
  for (const segment of splitIntoParts(hours).filter(({ part }) => part !== 'night')) {
    const winner = vote(segment.hours);
    for (const { condition } of segment.hours.filter((hour) => hour.condition !== null)) {
      counts.all += 1;
      counts.segments += Number(condition === winner);
      counts.mostFrequent += Number(condition === mostFrequent);
      counts.worst += Number(condition === worst);
    }
  }
}

/** Checks each day twice: with its amounts as they are stamped, and moved an hour earlier. */
export function scoreDays(days: SourceDay[], describeHours: typeof describe = describe): Score {
  const score: Score = {
    days: days.length,
    duties: new Map(),
    misses: [],
    hours: { all: 0, segments: 0, mostFrequent: 0, worst: 0 },
  };
  const check = (source: string, hours: WeatherHour[]): string => {
    const description = describeHours(hours);
    const misses = checkDescription(description, hours);
    score.misses.push(...misses.map((miss) => ({ ...miss, source, description })));
    return description;
  };
  for (const { source, hours } of days) {
    const text = check(source, hours).toLowerCase();
    check(`${source} (amounts shifted)`, shiftAmounts(hours));
    for (const { name, words } of dutiesOf(hours)) {
      const { due, told } = score.duties.get(name) ?? { due: 0, told: 0 };
      score.duties.set(name, { due: due + 1, told: told + Number(words.test(text)) });
    }
    countMatches(hours, score.hours);
  }
  return score;
}
