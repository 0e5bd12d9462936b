import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startTestBackend } from '@test/support/backend';
import { newDevice } from '@test/support/backend-client';
import { TEST_POSTGRES, createScratchDatabase } from '@test/support/backend-database';
import { spawnServer } from '@test/support/backend-process';
import { startMockEngine } from '@test/support/engine';

export const NOW = '2027-01-07T12:00:00.000Z';

const undoings = [];
afterEach(async () => {
  while (undoings.length > 0) await undoings.pop()();
});

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'skykept-'));
  undoings.push(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function newDatabase(original?) {
  const { url, drop } = await createScratchDatabase(original);
  undoings.push(drop);
  return url;
}

/** A backend on the database under test, with a clock that stands still and a first device. */
export async function start({ settings = {}, ...options } = {}) {
  const clock = { now: Date.parse(NOW) };
  const DATABASE_URL = settings.DATABASE_URL ?? (TEST_POSTGRES ? await newDatabase() : ':memory:');
  const backend = await startTestBackend({
    now: () => clock.now,
    settings: { ...settings, DATABASE_URL },
    ...options,
  });
  undoings.push(backend.close);
  return { backend, clock, phone: await newDevice(backend.url) };
}

export async function startEngine() {
  const engine = await startMockEngine();
  undoings.push(engine.close);
  return engine;
}

export async function startWithEngine({ settings = {}, ...options } = {}) {
  const engine = await startEngine();
  const started = await start({
    weatherSource: 'engine',
    settings: { ...engine.settings, ...settings },
    ...options,
  });
  return { engine, ...started };
}

export function startProcess(settings, command?) {
  const server = spawnServer(settings, command);
  undoings.push(() => server.stop('SIGKILL'));
  return server;
}

export async function until(condition) {
  const deadline = Date.now() + 50_000;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Still false: ${condition}`);
    await sleep(5);
  }
}

/** Something to wait for, which the test opens. */
export function newGate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}
