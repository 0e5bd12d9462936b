/** Raise it with any change to the tables or to what the build writes in them. */
export const FORMAT_VERSION = 1;

export const SCHEMA = `
  CREATE TABLE towns (
    id INTEGER PRIMARY KEY, name TEXT, country TEXT, region TEXT,
    latitude REAL, longitude REAL, timezone TEXT, fame REAL
  );
  CREATE TABLE names (key TEXT, town INTEGER, PRIMARY KEY (key, town)) WITHOUT ROWID;
  CREATE TABLE points (packed BLOB);
`;
