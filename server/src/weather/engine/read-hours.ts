import { HOUR_MS, LIMITS, iconOf } from '@skykept/core';
import type { WeatherHour } from '@skykept/core';
import type { LocalHour } from '../local-day';
import type { PlaceDate } from '../weather-source';
import { conditionOfWmo } from '../wmo-codes';
import { fetchReadings } from './fetch-readings';
import type { Endpoint, Readings } from './fetch-readings';

interface FoundHour {
  hour: WeatherHour;
  /** Its condition and amount are known too. */
  whole: boolean;
}

export interface EngineDay {
  hours: WeatherHour[];
  complete: boolean;
}

function findHour(readings: Readings, { epochMs, time }: LocalHour): FoundHour | null {
  // Daylight and chance are filled in even where the engine has no weather.
  const tempC = readings('temperature_2m', epochMs);
  if (tempC === null || tempC < LIMITS.minTempC || tempC > LIMITS.maxTempC) return null;

  const code = readings('weather_code', epochMs);
  const condition = code === null ? null : conditionOfWmo(code);
  // The engine stamps amount, chance and gust with the end of the hour that they cover.
  const hourEnd = epochMs + HOUR_MS;
  const precipMm = readings('precipitation', hourEnd);
  return {
    whole: code !== null && precipMm !== null,
    hour: {
      time,
      tempC,
      icon: condition ? iconOf(condition, readings('is_day', epochMs) !== 0) : 'unknown',
      precipProb: readings('precipitation_probability', hourEnd),
      precipMm: precipMm ?? 0,
      gustKph: readings('wind_gusts_10m', hourEnd),
    },
  };
}

/** Asks the endpoints in order until the day is complete. A later one only fills the gaps. */
export async function readHours(
  endpoints: Endpoint[],
  wanted: PlaceDate,
  localHours: LocalHour[],
  signal: AbortSignal,
): Promise<EngineDay> {
  const found = new Map<LocalHour, FoundHour>();
  const gaps = (): LocalHour[] => localHours.filter((local) => !found.get(local)?.whole);

  for (const endpoint of endpoints) {
    if (gaps().length === 0) break;
    const readings = await fetchReadings(endpoint, wanted, signal);
    for (const local of gaps()) {
      const candidate = findHour(readings, local);
      if (candidate && (candidate.whole || !found.has(local))) found.set(local, candidate);
    }
  }
  return {
    hours: localHours.flatMap((local) => found.get(local)?.hour ?? []),
    complete: gaps().length === 0,
  };
}
