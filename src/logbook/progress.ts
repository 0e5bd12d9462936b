import type { Job, Progress } from '@/services/app-state';

import type { Context } from './context';

// A day or two is over before a progress bar could be read.
const FEWEST_DAYS_SHOWN = 3;

function publish({ runningJobs, stores }: Context): void {
  const shown = runningJobs.findLast(({ done, total }) => (total ?? done) >= FEWEST_DAYS_SHOWN);
  stores.activity.update({ progress: shown ? { ...shown } : null });
}

export async function withProgress<Result>(
  context: Context,
  job: Job,
  total: number | null,
  work: (advance: (days: number) => void) => Promise<Result>,
): Promise<Result> {
  const progress: Progress = { job, done: 0, total };
  context.runningJobs.push(progress);
  publish(context);
  try {
    return await work((days) => {
      progress.done = Math.min(progress.done + days, total ?? Infinity);
      publish(context);
    });
  } finally {
    context.runningJobs.splice(context.runningJobs.indexOf(progress), 1);
    publish(context);
  }
}
