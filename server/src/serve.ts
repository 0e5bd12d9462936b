import { scheduleHousekeeping } from './housekeeping';
import { createLogger } from './http/logging';
import { openGazetteer } from './places';
import { readSettings } from './settings';
import type { Environment } from './settings';
import { startBackend } from './start-backend';
import type { WeatherSourceFactory } from './start-backend';

/** Enough for a slow engine, and under the ten seconds after which supervisors kill a process. */
const SHUTDOWN_GRACE_MS = 9_000;

/** The listeners stay, since npm passes on a signal that the terminal has already delivered. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Runs the backend as this process's job, until a signal asks it to stop. */
export async function serve(
  environment: Environment,
  createWeather: WeatherSourceFactory,
): Promise<void> {
  const settings = readSettings(environment);
  const logger = createLogger(settings.LOG_LEVEL);
  const gazetteer = await openGazetteer(settings.GAZETTEER_FILE);
  const backend = await startBackend({ settings, logger, gazetteer, now: Date.now }, createWeather);
  const stopHousekeeping = scheduleHousekeeping(backend.context);
  const stopped = stopSignal();
  logger.info({ url: backend.url }, `Listening on ${backend.url}`);

  await stopped;
  await stopHousekeeping();
  await backend.close(SHUTDOWN_GRACE_MS);
  gazetteer.close();
  logger.info('Stopped.');
}

export function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(`Skykept's server cannot run: ${error.message || error.code}`);
  process.exit(1);
}
