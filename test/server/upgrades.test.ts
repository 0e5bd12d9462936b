import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isPostgres } from '@server/settings';
import { PLACES } from '@test/support/backend';
import { clientOf, newDevice } from '@test/support/backend-client';
import { runSql } from '@test/support/backend-database';
import { tsx } from '@test/support/backend-process';
import { newDatabase, start, startProcess, startWithEngine } from './setup';

const fixture = (name) => readFileSync(join(__dirname, '../fixtures', name), 'utf8');
const afterRestore = (settings) =>
  startProcess(settings, tsx('server/src/main.ts', 'after-restore'));

test('a database of the first release opens whole', async () => {
  const DATABASE_URL = await newDatabase();
  // TypeORM's own table is the one whose definition differs between the databases.
  const id = isPostgres(DATABASE_URL) ? 'SERIAL' : 'INTEGER';
  await runSql(
    DATABASE_URL,
    `CREATE TABLE migrations (id ${id} PRIMARY KEY, "timestamp" BIGINT, name VARCHAR)`,
    ...fixture('server-v1.sql')
      .trim()
      .split(/;\r?\n/),
  );
  const known = JSON.parse(fixture('server-v1.json'));
  const { backend, engine, phone } = await startWithEngine({ settings: { DATABASE_URL } });

  for (const [token, log] of Object.entries(known.tokens)) {
    expect(await clientOf(backend.url, token).sync()).toEqual(known.logs[log]);
  }
  const { body, headers } = await phone.weather(PLACES.oslo, '2027-01-05');
  expect([body.length, headers.get('Weather-As-Of')]).toEqual([24, known.weatherAsOf]);
  expect(engine.requests).toEqual([]);

  await phone.link(known.linkCode);
  const { days, cursor } = known.logs.shared;
  await phone.putDay(days[0].date, { userNote: 'Still writable', baseVersion: days[0].version });
  expect(await phone.sync(cursor)).toMatchObject({
    days: [{ userNote: 'Still writable' }],
    devices: 3,
  });
});

test('a database from a newer release is refused', async () => {
  const settings = { DATABASE_URL: await newDatabase() };
  await (await start({ settings })).backend.close();
  await runSql(
    settings.DATABASE_URL,
    `INSERT INTO migrations ("timestamp", name) VALUES (4000000000000, 'Later4000000000000')`,
  );
  await expect(start({ settings })).rejects.toThrow('newer version');
});

test('a move made through one server holds at once on another', async () => {
  const settings = { DATABASE_URL: await newDatabase() };
  const [one, two] = [await start({ settings }), await start({ settings })];
  await one.phone.putDay('2027-01-07');
  const throughOne = clientOf(one.backend.url, two.phone.token);

  await two.phone.link(await one.phone.linkCode());
  expect((await throughOne.sync()).days).toHaveLength(1);
  await two.phone.send('DELETE', '/link');
  expect((await throughOne.sync()).days).toEqual([]);
});

test('after-restore gives each restore a logId never seen before, and keeps rows and links', async () => {
  const live = await newDatabase();
  const { phone, backend } = await start({ settings: { DATABASE_URL: live } });
  await phone.putDay('2027-01-01');
  await (await newDevice(backend.url)).link(await phone.linkCode());
  const backedUp = await phone.sync();
  await backend.close();

  const logIds = new Set([backedUp.logId]);
  for (let restore = 0; restore < 2; restore += 1) {
    const settings = { DATABASE_URL: await newDatabase(live) };
    const command = afterRestore(settings);
    expect(await command.exited).toBe(0);

    const restored = await start({ settings });
    const page = await clientOf(restored.backend.url, phone.token).sync();
    expect(page).toEqual({ ...backedUp, devices: 2, logId: page.logId });
    logIds.add(page.logId);
  }
  expect(logIds.size).toBe(3);
});

test('after-restore fails on an empty database, which is likely the wrong one', async () => {
  const command = afterRestore({ DATABASE_URL: await newDatabase() });
  expect(await command.exited).toBe(1);
  expect(command.output()).toContain('Check DATABASE_URL');
});
