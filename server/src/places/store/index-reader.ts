import type { Coordinates } from '@skykept/core';
import type { Database } from 'better-sqlite3';
import { nearestLabel } from '../geometry/point-set';
import { type AirportTown, NAME_KIND, type NamedArea, type NamedTown, type Town } from './records';
import { LEADING_WEIGHT } from './schema';

export interface IndexReader {
  town(id: number): Town;
  nearestTown(point: Coordinates): Town;
  townsNamed(keys: string[]): NamedTown[];
  /** The weightiest names that start with the key. */
  townsStarting(key: string, limit: number): NamedTown[];
  /** The `area` of each town that has the key as its main name. */
  areasOfNamesakes(key: string): string[];
  areaName(path: string): string | null;
  areasNamed(keys: string[]): NamedArea[];
  areasStarting(key: string): NamedArea[];
  airportsNamed(keys: string[]): AirportTown[];
}

const LAST_CHARACTER = '\u{10ffff}';
const TOWNS = 'SELECT key, kind, words, towns.*';
const AREAS = `SELECT key, path, isCode, isRough, areas.population, chiefTown, latitude, longitude
  FROM areaNames JOIN areas USING (path) JOIN towns ON id = chiefTown`;

export function createIndexReader(database: Database): IndexReader {
  const byKeys = <Row>(select: string): ((keys: string[]) => Row[]) => {
    const statement = database.prepare<[string], Row>(
      `${select} WHERE key IN (SELECT value FROM json_each(?))`,
    );
    return (keys) => statement.all(JSON.stringify(keys));
  };
  const byPrefix = (names: string): IndexReader['townsStarting'] => {
    const statement = database.prepare<[string, string, number], NamedTown>(
      `${TOWNS} FROM (SELECT * FROM ${names} key BETWEEN ? AND ? ORDER BY weight DESC LIMIT +?)
       JOIN towns ON id = town`,
    );
    return (key, limit) => statement.all(key, key + LAST_CHARACTER, limit);
  };
  const leading = byPrefix(`names INDEXED BY leadingNames WHERE weight >= ${LEADING_WEIGHT} AND`);
  const any = byPrefix('names WHERE');
  const townById = database.prepare('SELECT * FROM towns WHERE id = ?');
  const namesakeAreas = database.prepare<[string], string>(
    `SELECT area FROM names JOIN towns ON id = town WHERE key = ? AND kind = ${NAME_KIND.main}`,
  );
  const areaName = database.prepare<[string], string>('SELECT name FROM areas WHERE path = ?');
  const areasBetween = database.prepare<[string, string], NamedArea>(
    `${AREAS} WHERE key BETWEEN ? AND ? AND NOT isCode`,
  );
  const packed = database.prepare('SELECT packed FROM points').pluck().get() as Buffer;
  const points = new Float32Array(new Uint8Array(packed).buffer);

  return {
    town: (id) => townById.get(id) as Town,
    nearestTown: (point) => townById.get(nearestLabel(points, point)) as Town,
    townsNamed: byKeys(`${TOWNS} FROM names JOIN towns ON id = town`),
    townsStarting: (key, limit) => {
      const found = leading(key, limit);
      return found.length === limit ? found : any(key, limit);
    },
    areasOfNamesakes: (key) => namesakeAreas.pluck().all(key),
    areaName: (path) => areaName.pluck().get(path) ?? null,
    areasNamed: byKeys(AREAS),
    areasStarting: (key) => areasBetween.all(key, key + LAST_CHARACTER),
    airportsNamed: byKeys(
      'SELECT key, kind, isLarge, towns.* FROM airportNames JOIN towns ON id = town',
    ),
  };
}
