import { DAY_MS, MINUTE_MS, dateAt, locationIdOf } from '@skykept/core';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { createDayCache } from './day-cache';
import type { DayCache, ReadDay } from './day-cache';
import type { Endpoint } from './engine/fetch-readings';
import { readHours } from './engine/read-hours';
import { localDay } from './local-day';
import type { PlaceDate, WeatherSource } from './weather-source';

const BRIEF_CACHE_MS = 10 * MINUTE_MS;
/** No model that the engine serves by the hour looks further. */
const FORECAST_REACH_MS = 17 * DAY_MS;

function endpointAt(name: Endpoint['name'], url: string | undefined, model: string): Endpoint[] {
  return url ? [{ name, url, model }] : [];
}

/** A forecast must not outlive its day: the phone takes the first reply after that as the record. */
function expiryOf(readAt: number, endsAt: number, complete: boolean): number | null {
  if (readAt <= endsAt) return Math.min(readAt + BRIEF_CACHE_MS, Math.max(endsAt, readAt + 1));
  return complete ? null : readAt + BRIEF_CACHE_MS;
}

/** The operator's engine, behind the cache. */
export function createEngineSource(
  context: Context,
  cache: DayCache = createDayCache(context),
): WeatherSource {
  const { settings, gazetteer, logger, now } = context;
  const forecast = endpointAt(
    'forecast',
    settings.WEATHER_FORECAST_URL,
    settings.WEATHER_FORECAST_MODEL,
  );
  const archive = endpointAt(
    'archive',
    settings.WEATHER_ARCHIVE_URL,
    settings.WEATHER_ARCHIVE_MODEL,
  );
  if (forecast.length === 0) {
    logger.warn('WEATHER_FORECAST_URL is not set, so /weather answers 503.');
    return () => Promise.reject(new Refusal(503, 'This server has no weather engine set up.'));
  }

  const isTooOld = (endsAt: number): boolean =>
    now() >= endsAt + settings.WEATHER_HISTORY_DAYS * DAY_MS;

  async function readDay(wanted: PlaceDate): Promise<ReadDay | null> {
    const readAt = now();
    if (wanted.date > dateAt(readAt + FORECAST_REACH_MS)) return null;
    const zone = gazetteer.timezoneAt(wanted.latitude, wanted.longitude);
    const { endsAt, hours: localHours } = localDay(wanted.date, zone);
    if (isTooOld(endsAt)) return null;

    const endpoints = readAt < endsAt ? forecast : [...forecast, ...archive];
    const signal = AbortSignal.timeout(settings.WEATHER_TIMEOUT_MS);
    const { hours, complete } = await readHours(endpoints, wanted, localHours, signal);
    if (!complete && Math.abs(endsAt - readAt) < DAY_MS) {
      logger.warn('The weather engine lacks hours for today or yesterday. Has its sync stalled?');
    }
    if (hours.length === 0) return null;
    const expiresAt = expiryOf(readAt, endsAt, complete);
    return { endsAt, readAt, expiresAt, hoursJson: JSON.stringify(hours) };
  }

  return async (wanted) => {
    const key = { place: locationIdOf(wanted), date: wanted.date };
    const day = await cache(key, () => readDay(wanted));
    return day && !isTooOld(day.endsAt) ? day : null;
  };
}
