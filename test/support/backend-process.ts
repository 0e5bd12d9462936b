import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const KEPT_OUTPUT = 100_000;

export function tsx(file: string, ...args: string[]): string[] {
  return [process.execPath, '--import', 'tsx', file, ...args];
}

export interface ServerProcess {
  /** Resolves to its address, or rejects with its output if it exits first. */
  listening: Promise<string>;
  /** Resolves to the exit code. */
  exited: Promise<number | null>;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A server as a process of its own, on a free port. It inherits none of this shell's settings. */
export function spawnServer(
  settings: Record<string, string>,
  [program = '', ...args]: string[] = tsx('server/src/main.ts'),
  cwd: string = ROOT,
): ServerProcess {
  const child = spawn(program, args, {
    cwd,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', PORT: '0', ...settings },
  });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';

  const listening = new Promise<string>((resolve, reject) => {
    function collect(text: string) {
      if (output.length > KEPT_OUTPUT) return;
      output += text;
      const url = /Listening on (http:[^"\s]+)["\s]/.exec(output)?.[1];
      if (url) resolve(url);
    }
    child.stdout.setEncoding('utf8').on('data', collect);
    child.stderr.setEncoding('utf8').on('data', collect);
    exited.then(() => reject(new Error(`The server exited.\n${output}`)), reject);
  });
  // Some callers expect the exit, and never ask for the address.
  listening.catch(() => undefined);

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  return { listening, exited, output: () => output, stop };
}
