import type { LinkCode } from '@/services/backend/backend-service';
import { factTable } from '@/services/database/fact-table';
import type { SyncPosition } from '@/services/database/fact-table';
import { syncQueue } from '@/services/database/sync-queue';

import type { Context } from '../context';
import { publishSync, pullPages, reachesBackend } from './pull';
import { pushBatch } from './push';
import { syncLog } from './sync-routine';

async function changePosition(context: Context, change: Partial<SyncPosition>): Promise<void> {
  await context.database.write(async (sql) => {
    await factTable.set(sql, 'sync', { ...(await factTable.get(sql, 'sync')), ...change });
  });
  await publishSync(context);
}

/** The old log is read to its end first, since this phone may be the last to hold it. */
function changeLog(
  context: Context,
  asked: 'join' | 'leave',
  ask: () => Promise<void>,
): Promise<void> {
  return context.syncLock(async () => {
    await pullPages(context);
    await changePosition(context, { asked });
    await ask();
    await reachesBackend(pullPages(context));
  });
}

export function createLinkCode(context: Context): Promise<LinkCode> {
  return context.syncLock(async () => {
    // The joining device takes the log's settings, so they must be there.
    await pullPages(context);
    await pushBatch(context);
    return context.backend.sync.createLinkCode();
  });
}

export function joinLog(context: Context, code: string): Promise<void> {
  return changeLog(context, 'join', () => context.backend.sync.link(code));
}

export function leaveLog(context: Context): Promise<void> {
  return changeLog(context, 'leave', () => context.backend.sync.unlink());
}

export async function syncNow(context: Context): Promise<void> {
  await context.database.write(syncQueue.retryRefused);
  await syncLog(context);
}

export function dismissLinkLost(context: Context): Promise<void> {
  return context.syncLock(() => changePosition(context, { linkLost: false }));
}
