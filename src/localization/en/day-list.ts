import { daysBetween, LIMITS } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';

import { count } from './counts';
import { dateSpan, longDate } from './dates';

export const dayList = {
  menu: 'Menu',
  refresh: 'Refresh',
  refreshing: 'Refreshing…',
  offline: 'Offline — showing saved days',
  backendDown: 'Skykept cannot reach its weather service.',
  remainingTitle: (days: number): string => `${count(days, 'day')} still to fill`,
  remainingDetail: `Each refresh fills up to ${LIMITS.daysPerRefresh}.`,
  fillMore: 'Fill more',
  empty: 'No days recorded yet — Add today',
  todayMissing: 'Today is not recorded — Add today',
  addHint: 'Skykept gets the weather and writes it to your calendar.',
  addOffline: 'You can add it when you are back online.',
  updated: (when: string): string => `Updated ${when}`,
  custom: 'Custom',
  customValues: 'Custom values',
  note: 'Note',
  hasNote: 'Has a note',
  noWeather: {
    loading: { title: 'Getting the weather', detail: 'It will appear in a moment.' },
    waiting: { title: 'No weather yet', detail: 'The next refresh fills it in.' },
    noData: { title: 'No data', detail: 'You can enter this day yourself.' },
    failed: { title: 'Could not get the weather', detail: 'The next refresh tries again.' },
  },
  spokenPlace: (name: string): string => `in ${name}`,
  gap: (range: DateRange): string => `${dateSpan(range)} not recorded`,
  addGap: ({ from, to }: DateRange): string =>
    from === to
      ? 'Add'
      : `Add ${count(Math.min(daysBetween(from, to) + 1, LIMITS.daysPerRefresh), 'day')}`,
  loadEarlier: 'Load earlier',
  loadLater: 'Load later',
  logStart: (date: IsoDate): string => `Your log begins on ${longDate(date)}.`,
  addEarlier: `Add ${LIMITS.earlierDays} earlier days`,
  backToToday: 'Back to today',
  jump: 'Jump to a month',
  noMonths: 'Months appear here once they have a day.',
  parts: { night: 'Night', morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
  low: (temperature: string): string => `Low ${temperature}`,
};
