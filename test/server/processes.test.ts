import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { clientOf, newDevice } from '@test/support/backend-client';
import { TEST_POSTGRES } from '@test/support/backend-database';
import { tsx } from '@test/support/backend-process';
import { newDatabase, newFolder, newGate, start, startEngine, startProcess, until } from './setup';

// The first server ever started builds the gazetteer's index.
jest.setTimeout(240_000);

const SERVERS = TEST_POSTGRES ? 2 : 1;

test('processes that start together on an empty database all come up', async () => {
  const settings = { DATABASE_URL: await newDatabase() };
  const urls = await Promise.all([1, 2, 3].map(() => startProcess(settings).listening));
  const { token } = await newDevice(urls[0]);
  await clientOf(urls[1], token).putDay('2027-01-07');
  expect((await clientOf(urls[2], token).sync()).days).toHaveLength(1);
});

test(`kill -9 of 1 server in ${SERVERS}, under 50 writers, loses no acknowledged write`, async () => {
  const settings = { DATABASE_URL: await newDatabase(), RATE_LIMIT_PER_MINUTE: '1000000' };
  const servers = Array.from({ length: SERVERS }, () => startProcess(settings));
  const urls = await Promise.all(servers.map(({ listening }) => listening));
  const { token } = await newDevice(urls[0]);

  const acknowledged = new Map();
  const answersFrom = new Map();
  const refusals = [];
  const seen = new Map();
  let [sent, dropped, reads, running] = [0, 0, 0, true];
  let cursor, restarted;

  async function write(server) {
    while (running && sent < 20_000) {
      const [url, date] = [urls[server], addDays('1970-01-01', sent++)];
      const reply = await clientOf(url, token)
        .putDay(date)
        .catch(() => null);
      if (!reply) {
        dropped += 1;
        await restarted;
      } else if (reply.status === 200) {
        acknowledged.set(date, reply.body.version);
        answersFrom.set(url, (answersFrom.get(url) ?? 0) + 1);
      } else refusals.push(reply.body);
    }
  }

  async function follow() {
    const pages = await clientOf(urls[reads++ % SERVERS], token).pages(cursor);
    for (const { date, version } of pages.flatMap(({ days }) => days)) seen.set(date, version);
    cursor = pages.at(-1).cursor;
  }

  async function read() {
    while (running) await follow().catch(() => restarted);
  }

  const work = Promise.all([read(), ...Array.from({ length: 50 }, (_, n) => write(n % SERVERS))]);
  const bothBusy = () => until(() => urls.every((url) => answersFrom.get(url) >= 150));
  try {
    await bothBusy();
    restarted = servers[0].stop('SIGKILL').then(async () => {
      urls[0] = await startProcess(settings).listening;
    });
    await restarted;
    await bothBusy();
  } finally {
    running = false;
    await work;
  }
  await follow();

  expect(dropped).toBeGreaterThan(0);
  expect(refusals).toEqual([]);
  expect([...acknowledged].filter(([date, version]) => seen.get(date) !== version)).toEqual([]);
  const stored = (await clientOf(urls[0], token).pages()).flatMap(({ days }) => days);
  expect(new Map(stored.map(({ date, version }) => [date, version]))).toEqual(seen);
});

test('SIGTERM lets a request under way finish, then the process exits cleanly', async () => {
  const engine = await startEngine();
  const gate = newGate();
  engine.set('forecast', { wait: gate.opened });
  const server = startProcess({
    ...engine.settings,
    DATABASE_URL: await newDatabase(),
    WEATHER_HISTORY_DAYS: '36500',
  });
  const phone = await newDevice(await server.listening);

  const reply = phone.weather(PLACES.kolkata, '2026-06-01');
  await until(() => engine.requests.length === 1);
  server.stop('SIGTERM');
  await until(async () => !(await phone.get('/health').catch(() => null)));
  gate.open();

  expect((await reply).body[0].time).toBe('2026-06-01T00:30:00+05:30');
  expect(await server.exited).toBe(0);
  expect(server.output()).toContain('Stopped.');
});

test('a signal sent to `npm run server` reaches the server', async () => {
  const npm = startProcess({ DATABASE_URL: ':memory:' }, [
    'npm',
    'run',
    '--no-update-notifier',
    'server',
  ]);
  await npm.listening;
  await npm.stop('SIGTERM');
  expect(npm.output()).toContain('Stopped.');
});

test('a database that cannot be opened is named', async () => {
  const server = startProcess({ DATABASE_URL: newFolder() });
  expect(await server.exited).toBe(1);
  expect(server.output()).toContain('DATABASE_URL cannot be opened');
});

test('a bad setting or a busy port stops the server with one line', async () => {
  const { backend } = await start();
  const badSetting = startProcess({ WEATHER_HISTORY_DAYS: 'two years' });
  const busyPort = startProcess({ PORT: new URL(backend.url).port, DATABASE_URL: ':memory:' });

  expect([await badSetting.exited, await busyPort.exited]).toEqual([1, 1]);
  expect(badSetting.output()).toMatch(/^.*WEATHER_HISTORY_DAYS must be a whole number.*\n$/);
  expect(busyPort.output()).toMatch(/cannot run: .*address already in use/);
});

test('the dev backend marks its weather, and keeps its data away from DATABASE_URL', async () => {
  const folder = newFolder();
  const DATABASE_URL = join(folder, 'production.sqlite');
  const settings = { DEV_DATA_DIR: folder, DATABASE_URL, LOG_LEVEL: 'info' };
  const first = startProcess(settings, tsx('dev/backend/main.ts'));
  const { token } = await newDevice(await first.listening);
  await first.stop();

  const phone = clientOf(await startProcess(settings, tsx('dev/backend/main.ts')).listening, token);
  const [bergen] = (await phone.get('/geocode?q=Bergen')).body;
  const { body, headers } = await phone.weather(bergen, '2040-01-01');
  expect(body).toMatchObject(Array(24).fill({ sample: true }));
  expect(headers.has('Weather-As-Of')).toBe(false);
  expect(existsSync(DATABASE_URL)).toBe(false);
});
