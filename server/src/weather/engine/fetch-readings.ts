import { addDays } from '@skykept/core';
import { z } from 'zod';
import { Refusal } from '../../http/refusal';
import type { PlaceDate } from '../weather-source';

export interface Endpoint {
  name: 'forecast' | 'archive';
  url: string;
  model: string;
}

const series = z.array(z.number().nullable());

const variables = z.object({
  temperature_2m: series,
  weather_code: series.optional(),
  is_day: series.optional(),
  precipitation_probability: series.optional(),
  precipitation: series.optional(),
  wind_gusts_10m: series.optional(),
});

const hourlyReply = z.object({
  hourly: variables
    .extend({ time: z.array(z.number()) })
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
});

const errorReply = z.object({ reason: z.string() }).catch({ reason: '' });

/** The two 400s that speak of the data. Any other is a fault in the request or the engine. */
const NO_DATA = /out of allowed range|no data is available/i;
const LONGEST_LOGGED_REASON = 300;

export type Variable = keyof typeof variables.shape;

/** A variable's value as stamped at an instant, or null if the engine has none. */
export type Readings = (variable: Variable, epochMs: number) => number | null;

function addressOf({ url, model }: Endpoint, { latitude, longitude, date }: PlaceDate): URL {
  const address = new URL(url);
  const query = {
    latitude: String(latitude),
    longitude: String(longitude),
    // In a local zone the engine would apply today's offset to every date.
    timezone: 'GMT',
    timeformat: 'unixtime',
    start_date: addDays(date, -1),
    end_date: addDays(date, 1),
    hourly: Object.keys(variables.shape).join(','),
    models: model,
  };
  for (const [name, value] of Object.entries(query)) address.searchParams.set(name, value);
  return address;
}

export async function fetchReadings(
  endpoint: Endpoint,
  wanted: PlaceDate,
  signal: AbortSignal,
): Promise<Readings> {
  function failure(what: string, reason: string = ''): Refusal {
    const refusal = new Refusal(
      502,
      `The weather engine ${signal.aborted ? 'took too long' : what}.`,
    );
    // The engine may quote the coordinates or the date.
    const withoutNumbers = reason.slice(0, LONGEST_LOGGED_REASON).replace(/\b\d+/g, '#');
    refusal.cause = { endpoint: endpoint.name, reason: withoutNumbers };
    return refusal;
  }

  const response = await fetch(addressOf(endpoint, wanted), { signal, redirect: 'manual' }).catch(
    () => Promise.reject(failure('could not be reached')),
  );
  // The engine sends its status before it reads any data, so even a 200 may not hold JSON.
  const body: unknown = await response.json().catch(() => null);
  const { reason } = errorReply.parse(body);
  if (response.status === 400 && NO_DATA.test(reason)) return () => null;
  if (!response.ok) throw failure(`answered with status ${response.status}`, reason);

  const hourly = hourlyReply.safeParse(body).data?.hourly;
  if (!hourly) throw failure('sent a reply that cannot be read');
  return (variable, epochMs) => hourly[variable]?.[hourly.time.indexOf(epochMs / 1000)] ?? null;
}
