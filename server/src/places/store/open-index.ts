import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { buildIndex } from '../build/build-index';
import { FORMAT_VERSION } from './schema';

const LONGEST_BUILD_MS = 5 * 60_000;

function openIfCurrent(file: string): Database | null {
  if (!existsSync(file)) return null;
  const database = new Sqlite(file, { readonly: true });
  try {
    if (database.pragma('user_version', { simple: true }) === FORMAT_VERSION) return database;
  } catch {
    // Cut short, or not a database: it holds nothing that a build cannot make again.
  }
  database.close();
  return null;
}

function replaceIndex(file: string): Database {
  const draft = `${file}.draft`;
  rmSync(draft, { force: true });
  buildIndex(draft);
  renameSync(draft, file);
  return new Sqlite(file, { readonly: true });
}

/** SQLite's file lock makes a second process wait, and ends with its holder if that crashes. */
function whileLocked<T>(lockFile: string, work: () => T): T {
  mkdirSync(dirname(lockFile), { recursive: true });
  const lock = new Sqlite(lockFile, { timeout: LONGEST_BUILD_MS });
  try {
    lock.exec('BEGIN EXCLUSIVE');
    return work();
  } finally {
    lock.close();
  }
}

/** Opens the index, first building it if it is missing, damaged or of another format. */
export function openIndex(file: string): Database {
  return (
    openIfCurrent(file) ??
    whileLocked(`${file}.lock`, () => openIfCurrent(file) ?? replaceIndex(file))
  );
}
