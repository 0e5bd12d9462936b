import { MigrationExecutor } from 'typeorm';
import type { EntityManager } from 'typeorm';
import { isPostgres } from '../settings';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import { connectToPostgres } from './postgres';
import { connectToSqlite } from './sqlite';

async function migrate(manager: EntityManager): Promise<void> {
  const executor = new MigrationExecutor(manager.dataSource, manager.queryRunner);
  executor.transaction = 'none';
  if ((await executor.getExecutedMigrations()).length > MIGRATIONS.length) {
    throw new Error('The database belongs to a newer version of the server.');
  }
  await executor.executePendingMigrations();
}

export function connect(url: string): Promise<Database> {
  return isPostgres(url) ? connectToPostgres(url) : connectToSqlite(url);
}

/** Connects and migrates, in one transaction. Processes that start together take turns. */
export async function openDatabase(url: string): Promise<Database> {
  const database = await connect(url).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL cannot be opened: ${cause.message || cause.code}`, { cause });
  });
  try {
    await database.writeAlone(migrate);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
