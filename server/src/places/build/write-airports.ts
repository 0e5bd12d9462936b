import type { Database } from 'better-sqlite3';
import { distanceKm } from '../geometry/sphere';
import type { IndexReader } from '../store/index-reader';
import { type AirportNameKind, FAME, NAME_KIND, type Town } from '../store/records';
import { foldedWords, keyOf } from '../text/fold';
import { wordRuns } from '../text/word-runs';
import { LINKING_WORDS } from '../words/area-words';
import { AIRPORT_TITLE_WORDS, AIRPORT_WORDS } from '../words/travel-words';
import { AIRPORT_NAME_PARTS, AIRPORT_NICKNAMES, CITY_CODES, TOWNS_SERVED } from './airport-aliases';
import { batchedInsert } from './batched-insert';
import type { SourceAirport } from './sources';

const FARTHEST_KM = { named: 75, unnamed: 25 };
const MOST_PART_WORDS = 4;
const SHORTEST_PART = 4;
/** People fly to Queenstown in New Zealand, not to its larger namesake. */
const AIRPORT_FAME = 0.4;

/** The keys of each run of a name's telling words, from left to right. */
function partsOf(name: string): string[] {
  const words = foldedWords(name).filter(
    (word) => !AIRPORT_WORDS.has(word) && !AIRPORT_TITLE_WORDS.has(word),
  );
  return wordRuns(words, MOST_PART_WORDS)
    .map(({ key }) => key)
    .filter((key) => key.length > 2 && !LINKING_WORDS.has(key));
}

/** The better known of its municipality, which may be a suburb, and the first town in its name. */
function namedTown(index: IndexReader, airport: SourceAirport): Town | undefined {
  const inName = partsOf(airport.name);
  const stated = (TOWNS_SERVED.get(airport.code) ?? airport.municipality.split(/[/,(]/)).map(keyOf);
  const nearby = index
    .townsNamed([...inName, ...stated])
    .filter((town) => town.kind !== NAME_KIND.ending)
    .filter((town) => distanceKm(town, airport) < FARTHEST_KM.named)
    .sort((a, b) => b.fame - a.fame);
  const first = inName.find((part) => nearby.some(({ key }) => key === part));
  return nearby.find(({ key }) => key === first || stated.includes(key));
}

/** Where the data names no town, or only a village, the best-known one close by is meant. */
function townServed(index: IndexReader, airport: SourceAirport, byFame: Town[]): Town {
  const named = namedTown(index, airport);
  if (named && (named.fame >= FAME.known || !airport.isLarge)) return named;
  const isClose = (town: Town): boolean =>
    Math.abs(town.latitude - airport.latitude) < 1 &&
    distanceKm(town, airport) < FARTHEST_KM.unnamed;
  return byFame.find(isClose) ?? named ?? index.nearestTown(airport);
}

export function writeAirports(
  database: Database,
  index: IndexReader,
  airports: SourceAirport[],
): void {
  const names = batchedInsert(database, 'airportNames');
  const byFame = database
    .prepare<[number], Town>(
      'SELECT * FROM towns WHERE fame >= ? AND NOT isDistrict ORDER BY fame DESC',
    )
    .all(FAME.notable);
  const largestFirst = airports
    .filter(({ code, hasFlights, isLarge }) => code && (hasFlights || isLarge))
    .sort((a, b) => Number(b.isLarge) - Number(a.isLarge));
  for (const airport of largestFirst) {
    const { code, name, keywords, isLarge } = airport;
    const { id } = townServed(index, airport, byFame);
    const add = (kind: AirportNameKind, keys: string[], aliases: Map<string, string[]>): void => {
      for (const key of [...keys, ...(aliases.get(code) ?? []).map(keyOf)]) {
        names.add(key, kind, id, Number(isLarge));
      }
    };
    add('code', [keyOf(code)], CITY_CODES);
    add('nickname', [], AIRPORT_NICKNAMES);
    const parts = [name, ...keywords].flatMap(partsOf).filter((key) => key.length >= SHORTEST_PART);
    add('part', parts, AIRPORT_NAME_PARTS);
  }
  names.finish();
  database
    .prepare('UPDATE towns SET fame = fame + ? WHERE id IN (SELECT town FROM airportNames)')
    .run(AIRPORT_FAME);
}
