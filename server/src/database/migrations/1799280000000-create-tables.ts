import type { MigrationInterface, QueryRunner } from 'typeorm';

const STATEMENTS = [
  `CREATE TABLE logs (
    id TEXT NOT NULL PRIMARY KEY,
    generation TEXT NOT NULL,
    last_arrival BIGINT NOT NULL,
    row_count INTEGER NOT NULL,
    byte_count BIGINT NOT NULL,
    left_at BIGINT
  )`,
  'CREATE INDEX logs_by_leaving ON logs (left_at) WHERE left_at IS NOT NULL',

  `CREATE TABLE devices (
    token_hash TEXT NOT NULL PRIMARY KEY,
    log_id TEXT NOT NULL REFERENCES logs (id)
  )`,
  'CREATE INDEX devices_by_log ON devices (log_id)',

  `CREATE TABLE link_codes (
    code_hash TEXT NOT NULL PRIMARY KEY,
    token_hash TEXT NOT NULL REFERENCES devices (token_hash) ON DELETE CASCADE,
    expires_at BIGINT NOT NULL
  )`,
  'CREATE INDEX link_codes_by_device ON link_codes (token_hash)',

  `CREATE TABLE entries (
    log_id TEXT NOT NULL REFERENCES logs (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    version TEXT NOT NULL,
    arrived_at BIGINT NOT NULL,
    byte_count INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (log_id, kind, name)
  )`,
  'CREATE UNIQUE INDEX entries_by_arrival ON entries (log_id, arrived_at)',

  `CREATE TABLE weather_days (
    place TEXT NOT NULL,
    date TEXT NOT NULL,
    ends_at BIGINT NOT NULL,
    read_at BIGINT NOT NULL,
    expires_at BIGINT,
    hours TEXT NOT NULL,
    PRIMARY KEY (place, date)
  )`,
  'CREATE INDEX weather_days_by_expiry ON weather_days (expires_at) WHERE expires_at IS NOT NULL',
];

export class CreateTables implements MigrationInterface {
  name = 'CreateTables1799280000000';

  async up(runner: QueryRunner): Promise<void> {
    for (const statement of STATEMENTS) await runner.query(statement);
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const table of ['weather_days', 'entries', 'link_codes', 'devices', 'logs']) {
      await runner.query(`DROP TABLE ${table}`);
    }
  }
}
