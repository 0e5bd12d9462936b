// Packs the server, installs it in an empty folder, and uses it there as an operator would.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dateAt } from '@skykept/core';
import type { WeatherHour } from '@skykept/core';
import { newDevice } from '@test/support/backend-client';
import { spawnServer } from '@test/support/backend-process';
import { startMockEngine } from '@test/support/engine';

function install(folder: string): void {
  const npm = (cwd: string, ...args: string[]): unknown =>
    execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

  npm(join(__dirname, '..'), 'pack', '--workspace=server', `--pack-destination=${folder}`);
  const [tarball] = readdirSync(folder);
  npm(folder, 'install', `./${tarball}`, `--prefix=${folder}`, '--no-audit', '--no-fund');
}

async function checkServing(folder: string): Promise<void> {
  const engine = await startMockEngine();
  const command = join(folder, 'node_modules/.bin/skykept-server');
  const server = spawnServer(engine.settings, [command], folder);
  try {
    const phone = await newDevice(await server.listening);
    const [place] = (await phone.get('/geocode?q=Tokyo')).body;
    assert.equal(place.timezone, 'Asia/Tokyo');

    const today = dateAt(Date.now());
    const hours: WeatherHour[] = (await phone.weather(place, today)).body;
    assert.equal(hours.length, 24);
    assert.equal(hours[0]?.time, `${today}T00:00:00+09:00`);
    assert.equal(engine.requests.length, 1);

    await phone.putDay(today);
    assert.equal((await phone.sync()).days[0]?.date, today);
    assert.ok(existsSync(join(folder, 'data/skykept.sqlite')));
    assert.equal(await server.stop(), 0);
  } finally {
    await server.stop('SIGKILL');
    await engine.close();
  }
}

async function check(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'skykept-packed-'));
  try {
    install(folder);
    await checkServing(folder);
    console.log('The packed server installs, starts, and serves /geocode, /weather and /sync.');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

void check();
