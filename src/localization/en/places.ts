import { daysBetween } from '@skykept/core';
import type { DateRange, IsoDate, Place } from '@skykept/core';

import { count } from './counts';
import { dateSpan, shortDate } from './dates';

export const places = {
  searchTitle: 'Find a location',
  searchLabel: 'Town or city',
  searchHint: 'Add a region or country to tell namesakes apart, as in “Paris, Texas”.',
  noResultsTitle: 'No places found',
  noResultsDetail: 'Check the spelling, or try a larger town nearby.',
  offlineTitle: 'You are offline',
  offlineDetail: 'Search needs a connection. It will run as soon as you have one.',
  failedTitle: 'Search did not work',
  area: ({ region, country }: Place): string => [region, country].filter(Boolean).join(', '),
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  tripTitle: (name: string): string => `Days in ${name}`,
  tripHint: (date: IsoDate): string =>
    `Tap a day before ${shortDate(date)} for the start of your stay, or a day after it for the end.`,
  tripSpan: (range: DateRange): string =>
    `${dateSpan(range)} · ${count(daysBetween(range.from, range.to) + 1, 'day')}`,
  backIn: (name: string): string => `Back in ${name}?`,
  backHint: 'Since when? Earlier days that you or a calendar event placed stay where they are.',
  backTodayOnly: (name: string): string =>
    `Today moves to ${name}, and new days follow on from it. Earlier days keep their places.`,
  backSince: (date: IsoDate, today: IsoDate): string =>
    `Back since ${date === today ? 'today' : shortDate(date)}`,
  moved: (days: number, name: string): string => `${count(days, 'day')} moved to ${name}`,
  notMoved: (days: number, reason: string | null): string =>
    `${count(days, 'day')} could not be moved. ${reason ?? 'Please try again.'}`,
};
