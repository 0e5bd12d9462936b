import type { SavedLocation } from '@skykept/core';

import type { Sql } from './database';
import type { QueueState } from './sync-queue';

async function select(
  sql: Sql,
  clauses: string,
  ...params: (string | number)[]
): Promise<SavedLocation[]> {
  const found = await sql.all<{ body: string }>(`SELECT body FROM locations ${clauses}`, ...params);
  return found.map(({ body }) => JSON.parse(body));
}

export const locationTable = {
  find: async (sql: Sql, id: string | null): Promise<SavedLocation | null> =>
    id === null ? null : ((await select(sql, 'WHERE id = ?', id))[0] ?? null),

  recent: (sql: Sql, limit: number): Promise<SavedLocation[]> =>
    select(sql, 'ORDER BY last_used_at DESC LIMIT ?', limit),

  waitingToSync: (sql: Sql): Promise<SavedLocation[]> => select(sql, `WHERE queue = 'waiting'`),

  async names(sql: Sql): Promise<string[]> {
    const found = await sql.all<{ name: string }>(`SELECT body ->> 'name' AS name FROM locations`);
    return found.map(({ name }) => name);
  },

  async save(sql: Sql, location: SavedLocation, queue: QueueState): Promise<void> {
    await sql.run(
      'REPLACE INTO locations (id, body, queue) VALUES (?, ?, ?)',
      location.id,
      JSON.stringify(location),
      queue,
    );
  },
};
