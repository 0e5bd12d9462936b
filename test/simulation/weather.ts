import { DateTime } from 'luxon';

import type { WeatherSource } from '@server/weather/weather-source';
import { HOUR_MS, locationIdOf } from '@skykept/core';
import { PLACES } from '@test/support/backend';

import { TOWNS } from './history';

const TOWN_IDS = TOWNS.map((town) => locationIdOf(PLACES[town]));
const FORECAST_LASTS_MS = HOUR_MS / 6;
export const FINAL_HIGH = 30;

/** The low tells which town a day's weather is from. */
export function townWithLow(lowC: number) {
  return { id: TOWN_IDS[lowC], name: PLACES[TOWNS[lowC]!].name };
}

/** Forecasts keep changing, and the high reaches its final value once the day has ended. */
export function tellTaleWeather(now: () => number): WeatherSource {
  return async (wanted) => {
    const lowC = TOWN_IDS.indexOf(locationIdOf(wanted));
    const start = DateTime.fromISO(wanted.date, { zone: PLACES[TOWNS[lowC]!].timezone });
    const ended = now() >= start.toMillis() + 24 * HOUR_MS;
    const highC = ended ? FINAL_HIGH : 20 + (Math.floor(now() / FORECAST_LASTS_MS) % 5);
    const hours = ['07', '13', '19'].map((hour, index) => ({
      time: `${wanted.date}T${hour}:00:00${start.toFormat('ZZ')}`,
      tempC: index === 0 ? lowC : highC,
      icon: index === start.day % 3 ? 'rain' : 'clear',
      precipProb: 60,
      precipMm: index === start.day % 3 ? 4 : 0,
      gustKph: 45,
    }));
    return { hoursJson: JSON.stringify(hours), readAt: now() };
  };
}
