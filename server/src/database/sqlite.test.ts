import { join } from 'node:path';
import { newFolder } from '@test/server/setup';
import Sqlite from 'better-sqlite3';
import { connectToSqlite } from './sqlite';

test('opening a new file waits for another process that is creating it', async () => {
  const file = join(newFolder(), 'server.sqlite');
  const rival = new Sqlite(file).exec('BEGIN IMMEDIATE');
  setTimeout(() => rival.close(), 300);

  const database = await connectToSqlite(file);
  const pragma = (name) => database.read((manager) => manager.query(`PRAGMA ${name}`));
  expect(await pragma('journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  expect(await pragma('synchronous')).toEqual([{ synchronous: 2 }]);
  await database.close();
});

test('a write that fails is never seen, and takes no overlapping write with it', async () => {
  const database = await connectToSqlite(':memory:');
  await database.write((manager) => manager.query('CREATE TABLE notes (note TEXT)'));
  const add = (manager, note) => manager.sql`INSERT INTO notes VALUES (${note})`;
  const notes = () => database.read((manager) => manager.query('SELECT note FROM notes'));

  const outcomes = await Promise.allSettled([
    database.write((manager) => add(manager, 'undone').then(() => Promise.reject(new Error()))),
    notes(),
    database.write((manager) => add(manager, 'kept')),
  ]);
  expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: [] }, { status: 'fulfilled' }]);
  expect(await notes()).toEqual([{ note: 'kept' }]);
  await database.close();
});
