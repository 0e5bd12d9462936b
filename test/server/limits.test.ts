import { datesIn } from '@skykept/core';
import { newDevice } from '@test/support/backend-client';
import { start } from './setup';

const WRONG = 'AAAA AAAA';
const LATER = '2027-02-01T00:00:00Z';

async function statuses(items, send) {
  const found = [];
  for (const item of items) found.push((await send(item)).status);
  return found;
}

test('a token over its rate is told when to retry, and others carry on', async () => {
  const { phone, backend } = await start({ settings: { RATE_LIMIT_PER_MINUTE: 2 } });
  expect(await statuses(['/sync', '/geocode?q=Rome'], phone.get)).toEqual([200, 200]);

  const { status, headers, body } = await phone.putDay('2027-01-07');
  expect([status, body.error]).toEqual([429, 'Too many requests. Try again in a minute.']);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(Number(headers.get('Retry-After'))).toBeLessThanOrEqual(60);
  expect((await (await newDevice(backend.url)).get('/sync')).status).toBe(200);
});

test.each([
  ['share the proxy’s address by default', {}, [200, 429, 429, 429]],
  ['have their own addresses with TRUST_PROXY', { TRUST_PROXY: 1 }, [200, 200, 429, 200]],
])('new tokens behind a proxy %s', async (_, proxy, expected) => {
  const { backend } = await start({ settings: { TOKENS_PER_HOUR: 2, ...proxy } });
  const forwardedFor = (client) =>
    fetch(`${backend.url}/token`, { method: 'POST', headers: { 'X-Forwarded-For': client } });
  const clients = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'];
  expect(await statuses(clients, forwardedFor)).toEqual(expected);
});

test('link codes are limited', async () => {
  const { phone } = await start({ settings: { LINK_CODES_PER_HOUR: 2 } });
  const show = () => phone.send('POST', '/link-codes');
  expect(await statuses([1, 2, 3], show)).toEqual([200, 200, 429]);
});

test('after ten wrong codes even a right one must wait', async () => {
  const { phone, backend } = await start();
  const tablet = await newDevice(backend.url);
  const codes = [await phone.linkCode(), ...Array(10).fill(WRONG), await phone.linkCode()];
  expect(await statuses(codes, tablet.link)).toEqual([200, ...Array(10).fill(404), 429]);
});

test('new tokens buy no further guesses for an address', async () => {
  const { backend } = await start({ settings: { LINK_GUESSES: 1 } });
  const guess = async (code) => (await newDevice(backend.url)).link(code);
  expect(await statuses(Array(11).fill(WRONG), guess)).toEqual([...Array(10).fill(404), 429]);
});

test('a log at its row limit refuses new rows, but takes edits and deletions', async () => {
  const { phone } = await start({ settings: { MAX_LOG_ROWS: 2 } });
  await statuses(['2027-01-01', '2027-01-02'], phone.putDay);

  expect(await phone.putDay('2027-01-03')).toMatchObject({
    status: 422,
    body: { error: 'The log has reached its limit of 2 rows.' },
  });
  await phone.putDay('2027-01-01', { userNote: 'edited', updatedAt: LATER });
  await phone.send('DELETE', `/days/2027-01-02?updatedAt=${LATER}`);
  expect((await phone.sync()).days).toMatchObject([{ userNote: 'edited' }, { deleted: true }]);
});

test('a log at its size limit has room again after a deletion', async () => {
  const { phone } = await start({ settings: { MAX_LOG_MEGABYTES: 1 } });
  const putLong = (date) => phone.putDay(date, { userNote: '雪'.repeat(50_000) });
  const week = datesIn({ from: '2027-01-01', to: '2027-01-07' });
  expect(await statuses(week, putLong)).toEqual([...Array(6).fill(200), 422]);

  await phone.send('DELETE', `/days/2027-01-01?updatedAt=${LATER}`);
  expect((await putLong('2027-01-07')).status).toBe(200);
});
