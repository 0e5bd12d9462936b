import { Failure } from '@skykept/core';

import { createLock } from '@/services/concurrency';

import { MIGRATIONS } from './migrations';

type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Sql {
  run(source: string, ...params: SqlValue[]): Promise<unknown>;
  all<Row>(source: string, ...params: SqlValue[]): Promise<Row[]>;
}

type Session = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

/** Reads and writes share one queue, so no read sees half a transaction. */
export interface Database {
  read: Session;
  write: Session;
}

function storageFailure(cause: unknown): never {
  throw new Failure(
    'storage',
    'Skykept could not use this phone’s storage. Free some space and try again.',
    { cause },
  );
}

async function inTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN').catch(storageFailure);
  try {
    const result = await work();
    await connection.execAsync('COMMIT').catch(storageFailure);
    return result;
  } catch (error) {
    // A full disk rolls back by itself, and then this has nothing left to undo.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqliteConnection, sql: Sql): Promise<void> {
  const [stored] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Failure('storage', 'A newer Skykept saved these days. Update the app to open them.');
  }
  for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
    await inTransaction(connection, () =>
      connection
        .execAsync(`${migration} PRAGMA user_version = ${version + index + 1};`)
        .catch(storageFailure),
    );
  }
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const sql: Sql = {
    run: (source, ...params) => connection.runAsync(source, params).catch(storageFailure),
    all: <Row>(source: string, ...params: SqlValue[]) =>
      connection.getAllAsync<Row>(source, params).catch(storageFailure),
  };
  await migrate(connection, sql);
  const lock = createLock();
  return {
    read: (work) => lock(() => work(sql)),
    write: (work) => lock(() => inTransaction(connection, () => work(sql))),
  };
}
