import { randomUUID } from 'node:crypto';
import { compareDayVersions, compareUpdates, dayFromWire } from '@skykept/core';
import type { DeletedDay, SavedLocation, Settings, WireDay } from '@skykept/core';
import type { Context } from '../context';
import { Entries, Logs } from '../database/entities';
import type { Entry, Log } from '../database/entities';
import { Refusal } from '../http/refusal';
import type { ServerSettings } from '../settings';

export type Change = { name: string; baseVersion?: string | null } & (
  | { kind: 'settings'; row: Settings }
  | { kind: 'location'; row: SavedLocation }
  | { kind: 'day'; row: WireDay | DeletedDay }
);

export interface WriteResult {
  applied: boolean;
  /** Of the row that is now stored. */
  version: string;
}

type LogSize = Pick<Log, 'rowCount' | 'byteCount'>;

function replaces(change: Change, stored: Entry): boolean {
  if (change.baseVersion === stored.version) return true;
  const row = JSON.parse(stored.json);
  if (change.baseVersion) {
    const current = { ...row, version: stored.version };
    throw new Refusal(409, 'Another device changed this first.', { current });
  }
  return change.kind === 'day'
    ? compareDayVersions(dayFromWire(change.row), dayFromWire(row)) > 0
    : compareUpdates(change.row, row) > 0;
}

/** Only growth is refused, so a full log can still be edited and trimmed. */
function checkGrowth(before: LogSize, after: LogSize, settings: ServerSettings): void {
  const { MAX_LOG_ROWS, MAX_LOG_MEGABYTES } = settings;
  if (after.rowCount > Math.max(before.rowCount, MAX_LOG_ROWS)) {
    throw new Refusal(422, `The log has reached its limit of ${MAX_LOG_ROWS} rows.`);
  }
  if (after.byteCount > Math.max(before.byteCount, MAX_LOG_MEGABYTES * 1_000_000)) {
    throw new Refusal(422, `The log has reached its limit of ${MAX_LOG_MEGABYTES} MB.`);
  }
}

/**
 * Writers to one log take turns on its row, and stamp their entry while they hold it. Stamps
 * therefore rise in the order of commits, and no cursor can pass a write that commits late.
 */
export function writeEntry(
  { database, settings, now }: Context,
  logId: string,
  change: Change,
): Promise<WriteResult> {
  const key = { logId, kind: change.kind, name: change.name };
  const json = JSON.stringify(change.row);
  const byteCount = Buffer.byteLength(json);

  return database.write(async (manager) => {
    const log = await manager.findOneOrFail(Logs, { where: { id: logId }, lock: database.rowLock });
    const stored = await manager.findOneBy(Entries, key);
    if (stored && !replaces(change, stored)) return { applied: false, version: stored.version };

    const size = {
      rowCount: log.rowCount + (stored ? 0 : 1),
      byteCount: log.byteCount + byteCount - (stored?.byteCount ?? 0),
    };
    checkGrowth(log, size, settings);

    const version = randomUUID();
    const arrivedAt = Math.max(now(), log.lastArrival + 1);
    const entry = { ...key, version, arrivedAt, byteCount, json };
    await manager.upsert(Entries, entry, Object.keys(key));
    await manager.update(Logs, { id: logId }, { ...size, lastArrival: arrivedAt });
    return { applied: true, version };
  });
}
