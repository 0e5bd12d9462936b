export type Lock = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs the work that it is given one piece at a time, in order. */
export function createLock(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** One run at a time. Calls made during a run share a single run after it. */
export function coalesce<Result>(work: () => Promise<Result>): () => Promise<Result> {
  const lock = createLock();
  let waiting: Promise<Result> | null = null;
  return () =>
    (waiting ??= lock(() => {
      waiting = null;
      return work();
    }));
}

/** Keeps `limit` in flight. After a failure it starts no more, and rejects once the rest end. */
export async function forEachLimited<Item>(
  items: Item[],
  limit: number,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let next = 0;
  const worker = async (): Promise<void> => {
    while (next < items.length && errors.length === 0) {
      await work(items[next++] as Item).catch((error: unknown) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: Math.min(limit, items.length) }, worker));
  if (errors.length > 0) throw errors[0];
}
