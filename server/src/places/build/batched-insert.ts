import type { Database, Statement } from 'better-sqlite3';

type Value = string | number | null;

export interface BatchedInsert {
  add(...row: Value[]): void;
  finish(): void;
}

const ROWS_PER_BATCH = 100;

/** Calls into SQLite cost more than the rows do, so rows go in batches. The first of a key stays. */
export function batchedInsert(database: Database, table: string): BatchedInsert {
  const width = database.prepare(`SELECT * FROM ${table}`).columns().length;
  const placeholders = `(${Array(width).fill('?').join()})`;
  const prepare = (rows: number): Statement =>
    database.prepare(
      `INSERT OR IGNORE INTO ${table} VALUES ${Array(rows).fill(placeholders).join()}`,
    );
  const full = prepare(ROWS_PER_BATCH);
  let values: Value[] = [];
  return {
    add(...row) {
      if (values.push(...row) < width * ROWS_PER_BATCH) return;
      full.run(values);
      values = [];
    },
    finish() {
      if (values.length > 0) prepare(values.length / width).run(values);
    },
  };
}
