// Runs the server's tests on a throw-away PostgreSQL cluster; with --bench, its benchmark instead.
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { listen } from '@server/http/listen';

/** Debian keeps the server's programs off the PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  const found = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('Install PostgreSQL, and put its initdb on the PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function otherOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<string> {
  const { url, close } = await listen(() => undefined);
  await close();
  return new URL(url).port;
}

function runOn(url: string, args: string[]): number {
  const command = args.includes('--bench')
    ? ['tsx', 'bench/run.ts', 'server']
    : ['jest', 'test/server', ...args];
  const env = { ...process.env, TEST_DATABASE_URL: url };
  return spawnSync('npx', command, { env, stdio: 'inherit' }).status ?? 1;
}

async function withCluster(folder: string): Promise<void> {
  const [programs, owner, port] = [findPrograms(), otherOwner(), await freePort()];
  const run = (program: string, ...args: string[]): unknown =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const password = randomUUID();
  const passwordFile = join(folder, 'password');
  writeFileSync(passwordFile, password);
  if (owner) for (const path of [folder, passwordFile]) chownSync(path, owner.uid, owner.gid);

  const login = ['--username=skykept', '--auth=scram-sha-256', `--pwfile=${passwordFile}`];
  run('initdb', ...login, '--encoding=UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ''`, 'start');
  try {
    const url = `postgres://skykept:${password}@127.0.0.1:${port}/postgres`;
    process.exitCode = runOn(url, process.argv.slice(2));
  } finally {
    run('pg_ctl', '--mode=immediate', 'stop');
  }
}

// Ctrl-C ends the tests, and this process lives on to stop the cluster.
process.on('SIGINT', () => undefined);

const folder = mkdtempSync(join(tmpdir(), 'skykept-postgres-'));
withCluster(folder)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => rmSync(folder, { recursive: true }));
