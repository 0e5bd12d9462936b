import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import { Logs } from '../database/entities';

/**
 * Gives every log a new `logId`, which makes its phones upload all that they hold. The generation
 * is random, since a counter would repeat if one backup were restored twice.
 */
export async function renewLogIds(database: Database): Promise<number> {
  const { affected } = await database.write((manager) =>
    manager.updateAll(Logs, { generation: randomUUID() }),
  );
  return affected ?? 0;
}
