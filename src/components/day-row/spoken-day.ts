import { speakWeather } from '@skykept/core';
import type { DayRecord, TextPreferences } from '@skykept/core';

import type { NoWeather } from '@/hooks/use-no-weather';
import { fullDate, text } from '@/localization';

interface Context {
  place: string | null;
  noWeather: NoWeather | null;
  preferences: TextPreferences;
}

/** A day as a screen reader hears it. */
export function spokenDay(record: DayRecord, { place, noWeather, preferences }: Context): string {
  const { dayList } = text;
  return [
    `${fullDate(record.date)}${place ? `, ${dayList.spokenPlace(place)}` : ''}:`,
    record.weather && speakWeather(record.weather, preferences),
    noWeather && `${noWeather.title}. ${noWeather.detail}`,
    record.source === 'custom' && `${dayList.customValues}.`,
    record.userNote && `${dayList.hasNote}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
