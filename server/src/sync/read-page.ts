import { toInstant } from '@skykept/core';
import type { Instant, SyncPage } from '@skykept/core';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import type { EntryKind } from '../database/entities';

const PAGE_ROWS = 500;
/** Above the largest body that a write accepts, so every page holds at least one row. */
const PAGE_BYTES = 500_000;

interface LogState {
  generation: string;
  last_arrival: number;
  devices: number;
}

interface Arrival {
  kind: EntryKind;
  version: string;
  arrived_at: number;
  body: string;
}

function readLogState(manager: EntityManager, logId: string): Promise<[LogState]> {
  return manager.sql`
    SELECT generation, last_arrival, (SELECT COUNT(*) FROM devices WHERE log_id = id) AS devices
    FROM logs WHERE id = ${logId}`;
}

function readArrivals(manager: EntityManager, logId: string, since: number): Promise<Arrival[]> {
  return manager.sql`
    SELECT kind, version, arrived_at, body FROM (
      SELECT *, SUM(byte_count) OVER (ORDER BY arrived_at ROWS UNBOUNDED PRECEDING) AS bytes_so_far
      FROM (
        SELECT kind, version, arrived_at, byte_count, body FROM entries
        WHERE log_id = ${logId} AND arrived_at > ${since}
        ORDER BY arrived_at LIMIT ${PAGE_ROWS}
      ) AS next_rows
    ) AS measured
    WHERE bytes_so_far <= ${PAGE_BYTES} ORDER BY arrived_at`;
}

/** What reached the log after `since`, oldest first. */
export function readPage({ database }: Context, logId: string, since: Instant): Promise<SyncPage> {
  return database.read(async (manager) => {
    const [log] = await readLogState(manager, logId);
    const sinceMs = Date.parse(since);
    const arrivals = sinceMs < log.last_arrival ? await readArrivals(manager, logId, sinceMs) : [];
    // Never a time that the log has yet to reach, which would skip the writes until then.
    const cursor = arrivals.at(-1)?.arrived_at ?? log.last_arrival;

    const rowsOf = <Row>(kind: EntryKind): Row[] =>
      arrivals
        .filter((arrival) => arrival.kind === kind)
        .map(({ body, version }) => ({ ...JSON.parse(body), version }));

    return {
      settings: rowsOf<SyncPage['settings']>('settings')[0] ?? null,
      locations: rowsOf('location'),
      days: rowsOf('day'),
      cursor: toInstant(cursor),
      more: cursor < log.last_arrival,
      logId: `${logId}.${log.generation}`,
      devices: log.devices,
    };
  });
}
