#!/usr/bin/env node
import { openDatabase } from './database/open-database';
import { exitWithError, serve } from './serve';
import { readSettings } from './settings';
import { renewLogIds } from './sync/after-restore';
import { createEngineSource } from './weather/engine-source';

const USAGE = `Usage:
  skykept-server                 serve the API
  skykept-server after-restore   make every phone upload its log again

Settings are environment variables, such as PORT, DATABASE_URL and WEATHER_FORECAST_URL.`;

async function afterRestore(): Promise<void> {
  const database = await openDatabase(readSettings(process.env).DATABASE_URL);
  const count = await renewLogIds(database).finally(database.close);
  if (count === 0) throw new Error('The database holds no logs. Check DATABASE_URL.');
  console.log(`Logs renewed: ${count}. Each phone will upload its days at its next sync.`);
}

async function run(command: string): Promise<void> {
  if (command === '') return serve(process.env, createEngineSource);
  if (command === 'after-restore') return afterRestore();
  if (command === '--help') return console.log(USAGE);
  throw new Error(`"${command}" is not a command.\n\n${USAGE}`);
}

run(process.argv.slice(2).join(' ')).catch(exitWithError);
