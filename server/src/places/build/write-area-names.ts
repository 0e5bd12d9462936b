import type { Database } from 'better-sqlite3';
import iso from 'iso-3166-2';
import { countryOf, depthOf, FAME, NAME_KIND } from '../store/records';
import { toWeight } from '../store/schema';
import { foldedWords, joinKey, keyOf } from '../text/fold';
import { LINKING_WORDS, REGION_WORDS, TITLE_WORDS, TOWN_WORDS } from '../words/area-words';
import { AREA_CODES, AREA_NAMES, LANGUAGES, ROUGH_NAMES } from './area-aliases';
import { type BatchedInsert, batchedInsert } from './batched-insert';
import type { Subdivision } from './subdivisions';

/** Countries whose addresses abbreviate the region or province. */
const USES_CODES = new Set(['US', 'CA', 'AU', 'BR', 'MX', 'IT', 'CH', 'IN']);

/** Each area's path, by `country:key` and `country:CODE`. A region comes before a county of the same name. */
type Paths = Map<string, string>;

function isTitle(word: string): boolean {
  return REGION_WORDS.has(word) || TOWN_WORDS.has(word) || TITLE_WORDS.has(word);
}

/** "Provincia di Siena" is found by that and by "Siena". */
function keysOf(name: string, country: string): string[] {
  // Nobody writes "Orange" for Orange County, or "Columbia" for the District.
  if (country === 'US') return [keyOf(name)];
  const words = foldedWords(name.replace(/[([].*/, '').replace('&', 'and'));
  const bare = words.filter((word) => !isTitle(word));
  const keys = [joinKey(words), joinKey(bare)];
  while (bare.length < words.length && LINKING_WORDS.has(bare[0] ?? '')) {
    bare.shift();
    keys.push(joinKey(bare));
  }
  return [...new Set(keys)].filter((key) => /\D./.test(key));
}

function townNamesFrom(database: Database, leastFame: number): Set<string> {
  const keys = database.prepare<[number, number], string>(
    'SELECT key FROM names WHERE kind = ? AND weight >= ?',
  );
  return new Set(keys.pluck().all(NAME_KIND.main, toWeight(leastFame)));
}

function addCountries(names: BatchedInsert, countries: string[], famousTowns: Set<string>): void {
  for (const language of LANGUAGES) {
    const translations = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    for (const country of countries) {
      const key = keyOf(translations.of(country) ?? '');
      // Grenada is Granada in Spanish, and Brazil is Brasilia in Finnish.
      if (key && !famousTowns.has(key)) names.add(key, country, 0, 0);
    }
  }
  for (const [long, short] of Object.entries(iso.codes)) {
    for (const code of [long, short]) names.add(keyOf(code), short, 1, 0);
  }
}

function addSubdivisions(
  names: BatchedInsert,
  paths: Paths,
  subdivisions: Subdivision[],
  townNames: Set<string>,
): void {
  for (const { country, code, names: spellings, regionOfAirports } of subdivisions) {
    const keys = spellings.flatMap((name) => keysOf(name, country));
    const path =
      [...keys, code].map((key) => paths.get(`${country}:${key}`)).find(Boolean) ??
      regionOfAirports;
    const isRough = Number(!path);
    for (const key of keys) {
      if (path || !townNames.has(key)) names.add(key, path ?? country, 0, isRough);
    }
    if (path && USES_CODES.has(country) && /^[A-Z]{2,3}$/.test(code)) {
      names.add(keyOf(code), path, 1, 0);
    }
  }
}

function addAliases(names: BatchedInsert, paths: Paths): void {
  for (const table of [AREA_NAMES, AREA_CODES, ROUGH_NAMES]) {
    for (const [subject, aliases] of table) {
      const [country, region] = subject.split(':');
      const path = region ? paths.get(`${country}:${keyOf(region)}`) : subject;
      if (!path) throw new Error(`The place data has no region named ${subject}.`);
      for (const alias of aliases) {
        names.add(keyOf(alias), path, Number(table === AREA_CODES), Number(table === ROUGH_NAMES));
      }
    }
  }
}

export function writeAreaNames(database: Database, subdivisions: Subdivision[]): void {
  const areas = database
    .prepare<[], { path: string; name: string }>('SELECT path, name FROM areas')
    .all();
  const names = batchedInsert(database, 'areaNames');
  const paths: Paths = new Map();
  for (const { path, name } of areas) {
    const country = countryOf(path);
    const isCounty = depthOf(path) === 2;
    for (const key of keysOf(name, country)) {
      names.add(key, path, 0, 0);
      if (!isCounty || !paths.has(`${country}:${key}`)) paths.set(`${country}:${key}`, path);
    }
    const code = /\.([A-Z]{2})$/.exec(path)?.[1];
    if (code && USES_CODES.has(country)) names.add(keyOf(code), path, 1, 0);
    if (code) paths.set(`${country}:${code}`, path);
  }
  const countries = areas.map(({ path }) => path).filter((path) => depthOf(path) === 0);
  addCountries(names, countries, townNamesFrom(database, FAME.famous));
  addAliases(names, paths);
  addSubdivisions(names, paths, subdivisions, townNamesFrom(database, FAME.known));
  names.finish();
}
