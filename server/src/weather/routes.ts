import { toInstant } from '@skykept/core';
import type { Express } from 'express';
import { z } from 'zod';
import type { Guards } from '../access/guards';
import { Refusal } from '../http/refusal';
import { isoDate, validate } from '../http/validation';
import type { WeatherSource } from './weather-source';

// Stricter than Number(), which reads a blank as the equator.
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

function degrees(limit: number): z.ZodType<number> {
  const error = `must be a number from -${limit} to ${limit}, with a point for decimals`;
  const range = z.number(error).min(-limit).max(limit);
  return z.string(error).trim().regex(DECIMAL).transform(Number).pipe(range);
}

const weatherQuery = z.object({ lat: degrees(90), lon: degrees(180), date: isoDate });

export function addWeatherRoutes(app: Express, source: WeatherSource, guards: Guards): void {
  app.get('/weather', ...guards.anyDevice, async (request, response) => {
    const { lat, lon, date } = validate(weatherQuery, request.query);
    const reply = await source({ latitude: lat, longitude: lon, date });
    if (!reply) throw new Refusal(404, 'No data');
    if (reply.readAt !== undefined) response.setHeader('Weather-As-Of', toInstant(reply.readAt));
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(reply.hoursJson);
  });
}
