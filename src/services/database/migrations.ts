/** Entry N takes the database to format N + 1. Never edit one that has been released. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE days (
    date TEXT PRIMARY KEY NOT NULL,
    body TEXT NOT NULL,
    problem TEXT,
    given_up INTEGER NOT NULL,
    event TEXT NOT NULL,
    queue TEXT NOT NULL,
    server_version TEXT,
    note_history TEXT NOT NULL,
    live INTEGER AS (body ->> 'deleted' IS NULL) STORED,
    wants_fetch INTEGER AS (
      body ->> 'source' = 'forecast' AND NOT body ->> 'final' AND NOT given_up
    ) STORED,
    place_unsettled INTEGER AS (body ->> 'placeUnsettled') STORED
  );
  CREATE INDEX days_live ON days (date) WHERE live;
  CREATE INDEX days_wanting_fetch ON days (date) WHERE wants_fetch;
  CREATE INDEX days_with_unsettled_place ON days (date) WHERE place_unsettled;
  CREATE INDEX days_awaiting_calendar ON days (date) WHERE event <> 'written';
  CREATE INDEX days_by_queue ON days (queue, date);

  CREATE TABLE locations (
    id TEXT PRIMARY KEY NOT NULL,
    body TEXT NOT NULL,
    queue TEXT NOT NULL,
    last_used_at TEXT AS (body ->> 'lastUsedAt') STORED
  );
  CREATE INDEX locations_by_use ON locations (last_used_at);
  CREATE INDEX locations_by_queue ON locations (queue);

  CREATE TABLE event_links (
    slot INTEGER NOT NULL,
    date TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (slot, date)
  );

  CREATE TABLE facts (name TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);
  `,
];
