import { spawn } from 'node:child_process';
import type { SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export interface ProcessGroup {
  /** Aborts when the group begins to stop. */
  stopping: AbortSignal;
  startNode(name: string, args: string[], options: SpawnOptions): void;
  stop(): void;
  ended(): Promise<unknown>;
}

/** Processes that stop together: on a signal, or as soon as one of them ends. */
export function createProcessGroup(): ProcessGroup {
  const controller = new AbortController();
  const stopping = controller.signal;
  const stop = (): void => controller.abort();
  const exits: Promise<unknown>[] = [];
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  // A signal sent to npm alone ends at its shell, which leaves this process an orphan.
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && stop(), 500).unref();

  return {
    stopping,
    stop,
    startNode: (name, args, options) => {
      const child = spawn(process.execPath, args, options);
      stopping.addEventListener('abort', () => child.kill());
      child.on('exit', (code) => {
        if (!stopping.aborted && code !== 0) {
          console.error(`${name} stopped unexpectedly.`);
          process.exitCode = 1;
        }
        stop();
      });
      exits.push(once(child, 'exit'));
    },
    ended: () => Promise.all(exits),
  };
}
