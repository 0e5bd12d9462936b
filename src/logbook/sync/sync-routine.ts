import type { Context } from '../context';
import { withProgress } from '../progress';
import { publishSync, pullPages } from './pull';
import { ROWS_PER_BATCH, pushBatch } from './push';

// For rows that come back to be merged. Past that, they wait for the next sync.
const SPARE_BATCHES = 3;

/** Pulls, then empties the queue. The lock is let go between batches, so a refresh can get in. */
export async function syncLog(context: Context): Promise<void> {
  await context.syncLock(() => pullPages(context));
  const { waiting } = context.stores.sync.get();
  await withProgress(
    context,
    'syncing',
    waiting < ROWS_PER_BATCH ? 0 : waiting,
    async (advance) => {
      let batchesLeft = Math.ceil(waiting / ROWS_PER_BATCH) + SPARE_BATCHES;
      while (context.stores.sync.get().waiting > 0 && batchesLeft-- > 0) {
        advance(
          await context.syncLock(() => pushBatch(context)).finally(() => publishSync(context)),
        );
      }
    },
  );
}
