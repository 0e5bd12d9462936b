import * as SQLite from 'expo-sqlite';

import { switches } from './switches';

/** Resolves once no earlier tab is left. The lock is then held for as long as this page lives. */
const turn = new Promise((resolve) => {
  void navigator.locks.request('skykept.database', () => new Promise(() => resolve(null)));
});

/** Another tab holds the file, or for a moment the page before a reload. expo-sqlite tries once a page. */
function reloadWhenFree(error: unknown): never {
  if (String(error).includes('NoModificationAllowedError')) {
    void turn.then(() => window.location.reload());
  }
  throw error;
}

/** The real SQLite. An open database cannot be deleted, so a reinstall is finished here. */
export async function openDatabaseAsync(name: string): Promise<SQLite.SQLiteDatabase> {
  const database = await SQLite.openDatabaseAsync(name).catch(reloadWhenFree);
  if (!switches.get().uninstalled) return database;
  await database.closeAsync();
  await SQLite.deleteDatabaseAsync(name);
  switches.update({ uninstalled: false });
  return SQLite.openDatabaseAsync(name);
}
