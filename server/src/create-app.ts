import express from 'express';
import type { Express } from 'express';
import type { Guards } from './access/guards';
import { addAccessRoutes } from './access/routes';
import type { Context } from './context';
import { addGeocodeRoutes } from './geocode/routes';
import { refuseUnknownRoute, replyWithError } from './http/error-replies';
import { standardHeaders } from './http/headers';
import { logRequests } from './http/logging';
import type { RateLimits } from './http/rate-limits';
import { Refusal } from './http/refusal';
import { addSyncRoutes } from './sync/routes';
import { addWeatherRoutes } from './weather/routes';
import type { WeatherSource } from './weather/weather-source';

/** The middleware that every request passes, with no routes yet. */
export function createBaseApp({ logger, settings }: Context): Express {
  return express()
    .disable('etag')
    .set('trust proxy', settings.TRUST_PROXY ?? false)
    .use(logRequests(logger), standardHeaders(settings.CORS_ORIGINS));
}

export function createApp(
  context: Context,
  weather: WeatherSource,
  guards: Guards,
  limits: RateLimits,
): Express {
  const app = createBaseApp(context);
  addWeatherRoutes(app, weather, guards);
  addSyncRoutes(app, context, guards);
  addGeocodeRoutes(app, context, guards);
  addAccessRoutes(app, context, guards, limits);

  app.get('/health', async (_request, response) => {
    await context.database
      .read((manager) => manager.query('SELECT 1'))
      .catch(() => Promise.reject(new Refusal(503, 'The database cannot be reached.')));
    response.json({ status: 'ok' });
  });

  return app.use(refuseUnknownRoute, replyWithError);
}
