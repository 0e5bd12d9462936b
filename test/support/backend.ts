import { fixedGazetteer } from '@dev/backend/fixed-places';
import { createScriptedWeather } from '@dev/backend/scripted-weather';
import type { ScriptedWeather } from '@dev/backend/scripted-weather';
import { hashOf } from '@server/access/secrets';
import type { Context } from '@server/context';
import { Devices } from '@server/database/entities';
import { createLogger } from '@server/http/logging';
import type { Gazetteer } from '@server/places';
import { readSettings } from '@server/settings';
import type { ServerSettings } from '@server/settings';
import { startBackend } from '@server/start-backend';
import { createEngineSource } from '@server/weather/engine-source';
import type { WeatherSource } from '@server/weather/weather-source';

export { PLACES } from '@dev/backend/fixed-places';

export interface TestBackendOptions {
  /** Rate limits keep to the real clock. */
  now?: () => number;
  /** By the names of the environment variables. */
  settings?: Partial<Record<keyof ServerSettings, string | number>>;
  /** In place of the canned weather. `engine` is the production source, which reads the settings. */
  weatherSource?: WeatherSource | 'engine';
  /** False makes the canned weather pass for real. */
  sample?: boolean;
  gazetteer?: Gazetteer;
  /** Given each line that the server logs. */
  onLog?: (line: string) => void;
}

export interface TestBackend {
  url: string;
  weather: ScriptedWeather;
  context: Context;
  /** One token or all of them get 401 from now on. */
  revokeTokens(token?: string): Promise<void>;
  close(graceMs?: number): Promise<void>;
}

/** The real app on an in-memory database and a loopback port. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  const { now = Date.now, sample = true, gazetteer = fixedGazetteer(), onLog } = options;
  const given = Object.entries({ PORT: 0, DATABASE_URL: ':memory:', ...options.settings });
  const settings = readSettings(Object.fromEntries(given.map(([name, v]) => [name, String(v)])));
  const logger = createLogger(onLog ? 'info' : 'silent', { write: (line) => onLog?.(line) });
  const weather = createScriptedWeather(gazetteer, sample);
  const { weatherSource = weather.source } = options;

  const { url, context, guards, close } = await startBackend(
    { settings, logger, gazetteer, now },
    weatherSource === 'engine' ? createEngineSource : () => weatherSource,
  );

  async function revokeTokens(token?: string) {
    await context.database.write((manager) =>
      token ? manager.delete(Devices, { tokenHash: hashOf(token) }) : manager.deleteAll(Devices),
    );
    guards.forgetTokens();
  }

  return { url, weather, context, revokeTokens, close };
}
