import { EPOCH, NO_NOTE_HISTORY } from '@skykept/core';

import type { Sql } from './database';

/** The queue is a column of each synced row, so a change and its place in the queue are one write. */
export type QueueState = 'sent' | 'waiting' | 'refused';

const countOf = (queue: QueueState): string => `
  (SELECT count(*) FROM days WHERE queue = '${queue}') +
  (SELECT count(*) FROM locations WHERE queue = '${queue}') +
  (SELECT count(*) FROM facts WHERE name = 'settings' AND body ->> 'queue' = '${queue}')
  AS ${queue}`;

interface QueueSize {
  waiting: number;
  refused: number;
}

export const syncQueue = {
  async size(sql: Sql): Promise<QueueSize> {
    const [size] = await sql.all<QueueSize>(`SELECT ${countOf('waiting')}, ${countOf('refused')}`);
    return size as QueueSize;
  },

  async retryRefused(sql: Sql): Promise<void> {
    await sql.run(`UPDATE days SET queue = 'waiting' WHERE queue = 'refused'`);
    await sql.run(`UPDATE locations SET queue = 'waiting' WHERE queue = 'refused'`);
    await sql.run(
      `UPDATE facts SET body = json_set(body, '$.queue', 'waiting')
       WHERE name = 'settings' AND body ->> 'queue' = 'refused'`,
    );
  },

  /** Forgets what the old log had, and queues everything but placeholders for the new one. */
  async restart(sql: Sql): Promise<void> {
    await sql.run(
      `UPDATE days SET queue = 'waiting', server_version = NULL, note_history = ?
       WHERE body ->> 'updatedAt' <> ? OR body ->> 'weather' IS NOT NULL OR body ->> 'userNote' <> ''`,
      JSON.stringify(NO_NOTE_HISTORY),
      EPOCH,
    );
    await sql.run(`UPDATE locations SET queue = 'waiting'`);
    await sql.run(
      `UPDATE facts SET body = json_set(body, '$.queue', 'waiting', '$.serverVersion', NULL)
       WHERE name = 'settings'`,
    );
  },
};
