import type { ServerResponse } from 'node:http';
import { listen } from '@server/http/listen';
import { DAY_MS, HOUR_MS, utcMidnight } from '@skykept/core';

export type EndpointName = 'forecast' | 'archive';

/** The engine's variables, as stamped at one instant. */
export type Values = Record<string, number | null>;

export interface Behaviour {
  /** Laid over the usual values. */
  values?: (epochMs: number) => Values;
  /** Sent as it is, in place of any values. */
  raw?: { status: number; body: string };
  /** Holds the reply until it resolves. */
  wait?: Promise<unknown>;
}

export interface MockEngine {
  /** What the backend needs to read this engine. */
  settings: { WEATHER_FORECAST_URL: string; WEATHER_ARCHIVE_URL: string };
  requests: { endpoint: EndpointName; query: Record<string, string> }[];
  set(endpoint: EndpointName, behaviour: Behaviour): void;
  close(): Promise<void>;
}

/** An hour with no weather, as the engine writes it: daylight and chance stay filled in. */
export const NO_VALUES: Values = {
  temperature_2m: null,
  weather_code: null,
  precipitation: null,
  wind_gusts_10m: null,
};

/** Clear and dry, from 11° to 21° on every day. */
function usualValues(endpoint: EndpointName, epochMs: number, longitude: number): Values {
  const solarHour = new Date(epochMs + Math.round(longitude / 15) * HOUR_MS).getUTCHours();
  return {
    temperature_2m: Math.round(160 + 50 * Math.cos(((solarHour - 15) * Math.PI) / 12)) / 10,
    weather_code: 0,
    is_day: solarHour >= 6 && solarHour < 18 ? 1 : 0,
    precipitation_probability: endpoint === 'archive' ? null : 5,
    precipitation: 0,
    wind_gusts_10m: 12,
  };
}

function hourlyReply(endpoint: EndpointName, query: Record<string, string>, { values }: Behaviour) {
  const start = utcMidnight(query.start_date ?? '');
  const length = (utcMidnight(query.end_date ?? '') + DAY_MS - start) / HOUR_MS;
  const stamps = Array.from({ length }, (_, index) => start + index * HOUR_MS);
  const longitude = Number(query.longitude);
  const rows = stamps.map((at) => ({ ...usualValues(endpoint, at, longitude), ...values?.(at) }));
  const names = query.hourly?.split(',') ?? [];
  return {
    // The engine names its grid cell, not the place asked for.
    latitude: Number(query.latitude) + 0.03,
    longitude: longitude - 0.04,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly: {
      time: stamps.map((at) => at / 1000),
      ...Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name] ?? null)])),
    },
  };
}

/** Speaks like a self-hosted Open-Meteo asked in GMT and unixtime, on a loopback port. */
export async function startMockEngine({ port = 0 } = {}): Promise<MockEngine> {
  const behaviours: Record<EndpointName, Behaviour> = { forecast: {}, archive: {} };
  const requests: MockEngine['requests'] = [];

  async function answer({ pathname, searchParams }: URL, response: ServerResponse) {
    const send = (status: number, body: string) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(body);
    const endpoint = (['forecast', 'archive'] as const).find((name) => pathname === `/v1/${name}`);
    if (!endpoint) return send(404, '{"error":true,"reason":"Not Found"}');

    const query = Object.fromEntries(searchParams);
    const behaviour = behaviours[endpoint];
    requests.push({ endpoint, query });
    await behaviour.wait;
    if (behaviour.raw) return send(behaviour.raw.status, behaviour.raw.body);
    return send(200, JSON.stringify(hourlyReply(endpoint, query, behaviour)));
  }

  const { url, close } = await listen(
    (request, response) => answer(new URL(request.url ?? '', 'http://127.0.0.1'), response),
    port,
  );
  return {
    settings: {
      WEATHER_FORECAST_URL: `${url}/v1/forecast`,
      WEATHER_ARCHIVE_URL: `${url}/v1/archive`,
    },
    requests,
    set: (endpoint, behaviour) => void (behaviours[endpoint] = behaviour),
    close: () => close(),
  };
}
