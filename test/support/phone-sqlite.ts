import type { Database, Statement } from 'better-sqlite3';

import type { SqliteConnection } from '@/services/database/database';

/** expo-sqlite's calls on better-sqlite3. `before` sees each statement, and may fail or hold it. */
export function sqliteConnection(
  sqlite: Database,
  before: (source: string) => unknown = () => undefined,
): SqliteConnection {
  const statements = new Map<string, Statement>();
  const prepared = async (source: string) => {
    await before(source);
    if (!statements.has(source)) statements.set(source, sqlite.prepare(source));
    return statements.get(source)!;
  };
  return {
    execAsync: async (source) => {
      await before(source);
      sqlite.exec(source);
    },
    runAsync: async (source, params) => (await prepared(source)).run(params),
    getAllAsync: async (source, params) => (await prepared(source)).all(params) as never,
  };
}
