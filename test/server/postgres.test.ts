import { openDatabase } from '@server/database/open-database';
import { TEST_POSTGRES, runSql } from '@test/support/backend-database';
import { newDatabase, start, until } from './setup';

(TEST_POSTGRES ? describe : describe.skip)('on PostgreSQL', () => {
  test('migrations that begin at the same instant run once', async () => {
    const url = await newDatabase();
    const databases = await Promise.all([url, url, url, url].map(openDatabase));
    const done = await databases[0].read((manager) => manager.query('SELECT name FROM migrations'));
    await Promise.all(databases.map((database) => database.close()));
    expect(done.filter(({ name }) => name.startsWith('CreateTables'))).toHaveLength(1);
  });

  test('a cursor does not pass a write that commits late', async () => {
    const { phone, backend, clock } = await start();
    const { settings, database } = backend.context;
    await runSql(
      settings.DATABASE_URL,
      `CREATE FUNCTION linger() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_sleep(2); RETURN NEW; END'`,
      `CREATE TRIGGER slow_day AFTER INSERT ON entries FOR EACH ROW
        WHEN (NEW.name = '2027-01-01') EXECUTE FUNCTION linger()`,
    );
    const sleepers = (manager) =>
      manager.query(`SELECT 1 FROM pg_stat_activity WHERE wait_event = 'PgSleep'`);

    const slow = phone.putDay('2027-01-01');
    await until(async () => (await database.read(sleepers)).length > 0);
    clock.now += 1_000;
    await phone.putDay('2027-01-02');
    const first = await phone.sync();
    await slow;
    const second = await phone.sync(first.cursor);

    const dates = [...first.days, ...second.days].map(({ date }) => date);
    expect(dates).toEqual(['2027-01-01', '2027-01-02']);
  });

  test('the server outlives the loss of its connections', async () => {
    const { phone, backend } = await start();
    await phone.putDay('2027-01-01');
    await runSql(
      backend.context.settings.DATABASE_URL,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
    await until(async () => (await phone.get('/health')).status === 200);
    expect((await phone.sync()).days).toHaveLength(1);
  });
});
