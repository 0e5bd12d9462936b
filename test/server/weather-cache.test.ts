import { CachedDays } from '@server/database/entities';
import { keepHouse } from '@server/housekeeping';
import { createEngineSource } from '@server/weather/engine-source';
import { DAY_MS, MINUTE_MS } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { NO_VALUES } from '@test/support/engine';
import { NOW, newDatabase, newGate, startWithEngine, until } from './setup';

const { lisbon, oslo } = PLACES;
const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';

test('a finished day is kept for good, in the database', async () => {
  const settings = { DATABASE_URL: await newDatabase() };
  const first = await startWithEngine({ settings });
  const { body } = await first.phone.weather(lisbon, YESTERDAY);
  await first.backend.close();

  const second = await startWithEngine({ settings });
  second.clock.now += 400 * DAY_MS;
  await keepHouse(second.backend.context);
  const again = await second.phone.weather(lisbon, YESTERDAY);
  expect(again.body).toEqual(body);
  expect(again.headers.get('Weather-As-Of')).toBe(NOW);
  expect(second.engine.requests).toEqual([]);
});

test('a cached day still ends at the history limit', async () => {
  const { phone, clock } = await startWithEngine({ settings: { WEATHER_HISTORY_DAYS: 1 } });
  expect((await phone.weather(lisbon, YESTERDAY)).status).toBe(200);
  clock.now += DAY_MS;
  expect((await phone.weather(lisbon, YESTERDAY)).status).toBe(404);
});

test.each([
  ['an unfinished day', TODAY, null],
  ['a day that lacks an hour', YESTERDAY, '2027-01-06T09:00Z'],
  ['a day that lacks its last amount', YESTERDAY, '2027-01-07T00:00Z'],
])('%s is kept for ten minutes', async (_, date, gap) => {
  const settings = { WEATHER_ARCHIVE_URL: '' };
  const { phone, engine, clock } = await startWithEngine({ settings });
  engine.set('forecast', { values: (at) => (at === Date.parse(gap) ? NO_VALUES : {}) });

  const callsAfter = async (minutes) => {
    clock.now += minutes * MINUTE_MS;
    await phone.weather(lisbon, date);
    return engine.requests.length;
  };
  expect([await callsAfter(0), await callsAfter(9), await callsAfter(1)]).toEqual([1, 1, 2]);
});

test('a reply cached before the day ended is not served after it', async () => {
  const { phone, engine, clock } = await startWithEngine();
  clock.now = Date.parse('2027-01-07T23:59:30+01:00');
  await phone.weather(oslo, TODAY);

  engine.set('forecast', { values: () => ({ temperature_2m: -4 }) });
  clock.now += MINUTE_MS;
  const { body, headers } = await phone.weather(oslo, TODAY);
  expect(body[0].tempC).toBe(-4);
  expect(headers.get('Weather-As-Of')).toBe('2027-01-07T23:00:30.000Z');
});

test('a request after midnight does not settle for a read that began before it', async () => {
  const { backend, engine, clock } = await startWithEngine();
  const source = createEngineSource(backend.context);
  const gate = newGate();
  engine.set('forecast', { wait: gate.opened });

  clock.now = Date.parse('2027-01-07T23:59:59Z');
  const early = source({ ...lisbon, date: TODAY });
  await until(() => engine.requests.length === 1);
  clock.now += 2_000;
  const late = source({ ...lisbon, date: TODAY });
  gate.open();

  expect([(await early).readAt, (await late).readAt]).toEqual([clock.now - 2_000, clock.now]);
});

test.each([
  [502, { raw: { status: 500, body: '' } }],
  [404, { values: () => NO_VALUES }],
])('a %d is never kept', async (status, behaviour) => {
  const { phone, engine } = await startWithEngine();
  engine.set('forecast', behaviour);
  expect((await phone.weather(lisbon, TODAY)).status).toBe(status);
  engine.set('forecast', {});
  expect((await phone.weather(lisbon, TODAY)).body).toHaveLength(24);
});

test('simultaneous requests make one engine call for each place-day', async () => {
  const { phone, engine } = await startWithEngine();
  const gate = newGate();
  engine.set('forecast', { wait: gate.opened });

  const replies = Array.from({ length: 20 }, (_, n) => phone.weather(n % 2 ? oslo : lisbon, TODAY));
  await until(() => engine.requests.length >= 2);
  await phone.get('/health');
  gate.open();

  const offsets = (await Promise.all(replies)).map(({ body }) => body[0].time.slice(-6));
  expect(offsets).toEqual(Array(10).fill(['+00:00', '+01:00']).flat());
  expect(engine.requests).toHaveLength(2);
});

test('housekeeping erases expired forecasts', async () => {
  const { phone, backend, clock } = await startWithEngine();
  await phone.weather(lisbon, YESTERDAY);
  await phone.weather(lisbon, TODAY);
  clock.now += 10 * MINUTE_MS;
  await keepHouse(backend.context);

  const kept = await backend.context.database.read((manager) => manager.find(CachedDays));
  expect(kept.map(({ date }) => date)).toEqual([YESTERDAY]);
});
