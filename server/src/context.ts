import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Gazetteer } from './places';
import type { ServerSettings } from './settings';

/** What every feature is given. */
export interface Context {
  settings: ServerSettings;
  database: Database;
  gazetteer: Gazetteer;
  logger: Logger;
  now: () => number;
}
