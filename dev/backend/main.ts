import { exitWithError, serve } from '@server/serve';
import type { WeatherSourceFactory } from '@server/start-backend';
import { cannedHours } from './canned-weather';

const createSampleSource: WeatherSourceFactory =
  ({ gazetteer }) =>
  async (wanted) => {
    const zone = gazetteer.timezoneAt(wanted.latitude, wanted.longitude);
    return { hoursJson: JSON.stringify(cannedHours(wanted, zone)) };
  };

const environment = {
  LOG_LEVEL: 'warn',
  ...process.env,
  // Days of sample weather must never reach a production database.
  DATABASE_URL: `${process.env.DEV_DATA_DIR || '.data'}/dev-backend.sqlite`,
};

serve(environment, createSampleSource).catch(exitWithError);
