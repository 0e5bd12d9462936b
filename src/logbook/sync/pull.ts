import { MINUTE_MS, isFailure, toInstant } from '@skykept/core';
import type { SyncPage } from '@skykept/core';

import type { Sql } from '@/services/database/database';
import type { DayRow } from '@/services/database/day-row';
import { factTable } from '@/services/database/fact-table';
import type { SyncPosition } from '@/services/database/fact-table';
import { syncQueue } from '@/services/database/sync-queue';

import { commit } from '../commit';
import type { Context } from '../context';
import { requireNetwork } from '../guards';
import { withProgress } from '../progress';
import { publishSettings } from '../settings';
import { receiveDays, receiveLocations, receiveSettings } from './receive';

export function publishSync(context: Context): Promise<void> {
  return context.database.read(async (sql) => {
    const { lastSyncedAt, devices, linkLost } = await factTable.get(sql, 'sync');
    context.stores.sync.update({ lastSyncedAt, devices, linkLost, ...(await syncQueue.size(sql)) });
  });
}

/** Joining, leaving and a new token all show as another log, which must be read and told everything. */
async function startOver(
  sql: Sql,
  before: SyncPosition,
  { logId, devices }: SyncPage,
): Promise<SyncPosition> {
  await syncQueue.restart(sql);
  const linkLost =
    devices === 1 && (before.linkLost || (before.devices > 1 && before.asked !== 'leave'));
  const position = {
    ...before,
    logId,
    devices,
    linkLost,
    cursor: null,
    caughtUp: false,
    heldSettings: null,
  };
  await factTable.set(sql, 'sync', position);
  return position;
}

async function takePage(
  context: Context,
  sql: Sql,
  before: SyncPosition,
  page: SyncPage,
): Promise<DayRow[]> {
  const settings = page.settings ?? before.heldSettings;
  const position = {
    ...before,
    cursor: page.cursor,
    devices: page.devices,
    heldSettings: settings,
  };
  await receiveLocations(sql, page.locations);
  if (page.more) {
    await factTable.set(sql, 'sync', position);
  } else {
    if (settings)
      await receiveSettings(context, sql, settings, before.asked === 'join' && !before.caughtUp);
    const lastSyncedAt = toInstant(Math.floor(context.clock.now() / MINUTE_MS) * MINUTE_MS);
    const linkLost = before.linkLost && page.devices === 1;
    await factTable.set(sql, 'sync', {
      ...position,
      lastSyncedAt,
      linkLost,
      asked: null,
      caughtUp: true,
      heldSettings: null,
    });
  }
  return receiveDays(sql, page.days);
}

/** Takes in everything that the server has had since the last pull. The caller holds the sync lock. */
export async function pullPages(context: Context): Promise<void> {
  await requireNetwork(context);
  await withProgress(context, 'syncing', null, async (advance) => {
    for (let more = true; more;) {
      let position = await context.database.read((sql) => factTable.get(sql, 'sync'));
      const page = await context.backend.sync.pull(position.cursor);
      if (page.logId !== position.logId) {
        const askedFromTheStart = position.cursor === null;
        position = await context.database.write((sql) => startOver(sql, position, page));
        if (!askedFromTheStart) continue;
      }
      await commit(context, (sql) => takePage(context, sql, position, page));
      if ((page.settings ?? position.heldSettings) || page.locations.length > 0)
        await publishSettings(context);
      // The echo of a few of our own changes is not worth a progress bar.
      if (page.more) advance(page.days.length);
      more = page.more;
    }
  }).finally(() => publishSync(context));
}

/** False when the backend could not be reached or would not answer; the app goes on without it. */
export async function reachesBackend(work: Promise<unknown>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    if (!isFailure(error) || error.kind === 'storage') throw error;
    return false;
  }
}

export function tryPull(context: Context): Promise<boolean> {
  return reachesBackend(context.syncLock(() => pullPages(context)));
}
