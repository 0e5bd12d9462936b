import * as SQLite from 'expo-sqlite';

import { switches } from './switches';

/** The real SQLite. An open database cannot be deleted, so a reinstall is finished here. */
export async function openDatabaseAsync(name: string): Promise<SQLite.SQLiteDatabase> {
  const database = await SQLite.openDatabaseAsync(name);
  if (!switches.get().uninstalled) return database;
  await database.closeAsync();
  await SQLite.deleteDatabaseAsync(name);
  switches.update({ uninstalled: false });
  return SQLite.openDatabaseAsync(name);
}
