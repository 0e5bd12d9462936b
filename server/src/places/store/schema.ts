/** Raise it with any change to the tables or to what the build writes in them. */
export const FORMAT_VERSION = 8;

/** Fame as the one-byte number by which names are sorted. */
export function toWeight(fame: number): number {
  return Math.round(10 * fame);
}

/** Names of this weight have a small index of their own, which answers short prefixes. */
export const LEADING_WEIGHT = toWeight(6.5);

export const TABLES = `
  CREATE TABLE towns (
    id INTEGER PRIMARY KEY, name TEXT, area TEXT, latitude REAL, longitude REAL, timezone TEXT,
    population INTEGER, fame REAL, isDistrict INTEGER
  );
  CREATE TABLE names (
    key TEXT, town INTEGER, kind INTEGER, words INTEGER, weight INTEGER, PRIMARY KEY (key, town)
  ) WITHOUT ROWID;
  CREATE TABLE areas (
    path TEXT PRIMARY KEY, name TEXT, population INTEGER, chiefTown INTEGER
  ) WITHOUT ROWID;
  CREATE TABLE areaNames (
    key TEXT, path TEXT, isCode INTEGER, isRough INTEGER, PRIMARY KEY (key, path)
  ) WITHOUT ROWID;
  CREATE TABLE airportNames (
    key TEXT, kind TEXT, town INTEGER, isLarge INTEGER, PRIMARY KEY (key, kind, town)
  ) WITHOUT ROWID;
  CREATE TABLE points (packed BLOB);
  CREATE INDEX leadingNames ON names (key, weight, kind, words) WHERE weight >= ${LEADING_WEIGHT};
`;
