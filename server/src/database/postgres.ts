import { DataSource } from 'typeorm';
import type { Database } from './database';
import { ENTITIES } from './entities';
import { MIGRATIONS } from './migrations';

const CONNECT_TIMEOUT_MS = 5_000;
/** Any number will do, so long as every process uses the same. */
const ADVISORY_LOCK = 7_595_378;

export async function connectToPostgres(url: string): Promise<Database> {
  const source = await new DataSource({
    type: 'postgres',
    url,
    entities: ENTITIES,
    migrations: MIGRATIONS,
    applicationName: 'skykept',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    parseInt8: true,
  }).initialize();

  // At this level a writer that waited for a row lock goes on with the newest row.
  const write: Database['write'] = (work) => source.transaction('READ COMMITTED', work);

  return {
    read: (work) => work(source.manager),
    write,
    writeAlone: (work) =>
      write(async (manager) => {
        await manager.sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK})`;
        return work(manager);
      }),
    rowLock: { mode: 'for_no_key_update' },
    close: () => source.destroy(),
  };
}
