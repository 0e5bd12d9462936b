import { toInstant } from '@skykept/core';
import type { Express, Request } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Guards } from '../access/guards';
import { Refusal } from '../http/refusal';
import { isoDate, validate } from '../http/validation';
import type { PlaceDate, WeatherSource } from './weather-source';

// Stricter than Number(), which reads a blank as the equator.
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

function degrees(limit: number): z.ZodType<number> {
  const error = `must be a number from -${limit} to ${limit}, with a point for decimals`;
  const range = z.number(error).min(-limit).max(limit);
  return z.string(error).trim().regex(DECIMAL).transform(Number).pipe(range);
}

const weatherQuery = z
  .object({ lat: degrees(90), lon: degrees(180), date: isoDate })
  .transform(({ lat, lon, date }) => ({ latitude: lat, longitude: lon, date }));

// Everyone in a town sends the same address, and checking it costs more than finding a cached day.
const checkedAddresses = new LRUCache<string, PlaceDate, Request>({
  maxSize: 500_000,
  sizeCalculation: (_wanted, address) => address.length,
  memoMethod: (_address, _stale, { context: request }) => validate(weatherQuery, request.query),
});

export function addWeatherRoutes(app: Express, source: WeatherSource, guards: Guards): void {
  app.get('/weather', ...guards.anyDevice, async (request, response) => {
    const reply = await source(checkedAddresses.memo(request.url, { context: request }));
    if (!reply) throw new Refusal(404, 'No data');
    if (reply.readAt !== undefined) response.setHeader('Weather-As-Of', toInstant(reply.readAt));
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(reply.hoursJson);
  });
}
