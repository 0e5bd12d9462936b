import Sqlite from 'better-sqlite3';
import { createIndexReader } from '../store/index-reader';
import { FORMAT_VERSION, TABLES } from '../store/schema';
import { readSourceAirports } from './sources';
import { readSubdivisions } from './subdivisions';
import { writeAirports } from './write-airports';
import { writeAreaNames } from './write-area-names';
import { writeAreas } from './write-areas';
import { writeTowns } from './write-towns';

/** Turns the data packages into one SQLite file. */
export function buildIndex(file: string): void {
  const database = new Sqlite(file);
  try {
    database.exec(`PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -4000;
      PRAGMA temp.cache_size = -1000; BEGIN; ${TABLES}`);
    writeTowns(database);
    writeAreas(database);
    const index = createIndexReader(database);
    const airports = readSourceAirports();
    writeAreaNames(database, readSubdivisions(index, airports));
    writeAirports(database, index, airports);
    database.exec(`PRAGMA user_version = ${FORMAT_VERSION}; COMMIT`);
  } finally {
    database.close();
  }
}
