import { HOUR_MS } from '@skykept/core';
import { eraseAbandonedLogs } from './access/devices';
import { eraseExpiredCodes } from './access/linking';
import type { Context } from './context';
import { eraseExpiredWeather } from './weather/day-cache';

/** Erases what nobody can use any more. Several processes may do so at once. */
export async function keepHouse(context: Context): Promise<void> {
  await eraseExpiredCodes(context);
  await eraseExpiredWeather(context);
  await eraseAbandonedLogs(context);
}

/** Runs now and hourly. The function returned stops it, and waits for a round under way. */
export function scheduleHousekeeping(context: Context): () => Promise<void> {
  const run = (): Promise<void> =>
    keepHouse(context).catch((err) => context.logger.error({ err }, 'Housekeeping failed.'));
  let round = run();
  const timer = setInterval(() => (round = round.then(run)), HOUR_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
