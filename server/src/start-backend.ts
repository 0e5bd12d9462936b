import { createGuards } from './access/guards';
import type { Guards } from './access/guards';
import type { Context } from './context';
import { createApp } from './create-app';
import { openDatabase } from './database/open-database';
import { listen } from './http/listen';
import type { Listener } from './http/listen';
import { createRateLimits } from './http/rate-limits';
import type { WeatherSource } from './weather/weather-source';

export type WeatherSourceFactory = (context: Context) => WeatherSource;

export interface Backend extends Listener {
  context: Context;
  guards: Guards;
}

/** Opens the database and serves every route. */
export async function startBackend(
  given: Omit<Context, 'database'>,
  createWeather: WeatherSourceFactory,
): Promise<Backend> {
  const { settings } = given;
  const context = { ...given, database: await openDatabase(settings.DATABASE_URL) };
  const limits = createRateLimits(context);
  const guards = createGuards(context, limits);
  const app = createApp(context, createWeather(context), guards, limits);
  const listener = await listen(app, settings.PORT, settings.HOST);

  async function close(graceMs?: number): Promise<void> {
    await listener.close(graceMs);
    limits.close();
    await context.database.close();
  }

  let closing: Promise<void> | undefined;
  return { url: listener.url, context, guards, close: (graceMs) => (closing ??= close(graceMs)) };
}
