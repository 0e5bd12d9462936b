import type { EntityManager, FindOneOptions } from 'typeorm';

export type Work<Result> = (manager: EntityManager) => Promise<Result>;

/** All that differs between SQLite and PostgreSQL. Calls must not be nested. */
export interface Database {
  /** Sees only what is committed. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction, on disk by the time it resolves. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** A write that waits for every other such write, in any process. */
  writeAlone<Result>(work: Work<Result>): Promise<Result>;
  /** The `lock` option that holds found rows until a write ends. */
  rowLock: FindOneOptions['lock'];
  close(): Promise<void>;
}
