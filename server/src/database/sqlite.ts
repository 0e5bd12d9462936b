import { setTimeout as sleep } from 'node:timers/promises';
import { DataSource } from 'typeorm';
import type { EntityManager } from 'typeorm';
import type { Database, Work } from './database';
import { ENTITIES } from './entities';
import { MIGRATIONS } from './migrations';

/** This switch, unlike other statements, fails at once if another process is making it too. */
async function switchToWal(manager: EntityManager, triesLeft: number = 100): Promise<void> {
  await manager.query('PRAGMA journal_mode = WAL').catch(async (error: { code?: string }) => {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await sleep(50);
    await switchToWal(manager, triesLeft - 1);
  });
}

export async function connectToSqlite(file: string): Promise<Database> {
  const source = await new DataSource({
    type: 'better-sqlite3',
    database: file,
    entities: ENTITIES,
    migrations: MIGRATIONS,
  }).initialize();
  const { manager } = source.createQueryRunner();
  await switchToWal(manager);
  // In WAL mode the default would let a power cut undo an acknowledged write.
  await manager.query('PRAGMA synchronous = FULL');

  // TypeORM gives every caller the one connection, so overlapping work would share a transaction.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: Work<Result>): Promise<Result> {
    const result = queue.then(() => work(manager));
    queue = result.catch(() => undefined);
    return result;
  }

  // TypeORM's own BEGIN locks late, and then fails instead of waiting for another process.
  function write<Result>(work: Work<Result>): Promise<Result> {
    return inTurn(async () => {
      await manager.query('BEGIN IMMEDIATE');
      try {
        const result = await work(manager);
        await manager.query('COMMIT');
        return result;
      } catch (error) {
        // After some errors, a full disk among them, SQLite has rolled back already.
        await manager.query('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  return {
    read: inTurn,
    write,
    writeAlone: write,
    rowLock: undefined,
    close: () => inTurn(() => source.destroy()),
  };
}
