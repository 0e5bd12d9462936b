import { randomBytes } from 'node:crypto';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from '@server/database/open-database';

/** A PostgreSQL server on which databases may be created. Without it, SQLite is used. */
export const TEST_POSTGRES = process.env.TEST_DATABASE_URL;

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs statements without migrating first. */
export async function runSql(url: string, ...statements: string[]): Promise<void> {
  const database = await connect(url);
  try {
    for (const sql of statements) await database.read((manager) => manager.query(sql));
  } finally {
    await database.close();
  }
}

/** An empty database, or a copy of one that nothing has open. */
export async function createScratchDatabase(original?: string): Promise<ScratchDatabase> {
  if (!TEST_POSTGRES) {
    const folder = await mkdtemp(join(tmpdir(), 'skykept-'));
    const url = join(folder, 'server.sqlite');
    if (original) await copyFile(original, url);
    return { url, drop: () => rm(folder, { recursive: true }) };
  }
  const name = `skykept_test_${randomBytes(8).toString('hex')}`;
  const template = original ? new URL(original).pathname.slice(1) : 'template0';
  await runSql(TEST_POSTGRES, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    url: Object.assign(new URL(TEST_POSTGRES), { pathname: name }).href,
    drop: () => runSql(TEST_POSTGRES, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
