import { fixedGazetteer } from '@dev/backend/fixed-places';
import { PLACES } from '@test/support/backend';
import { clientOf, newDevice } from '@test/support/backend-client';
import { start, startWithEngine, until } from './setup';

const GUARDED = [
  'GET /weather',
  'GET /geocode',
  'GET /sync',
  'PUT /settings',
  'PUT /days/2027-01-07',
  'DELETE /days/2027-01-07',
  'PUT /locations/1',
  'POST /link-codes',
  'POST /link',
  'DELETE /link',
];

test('every route but /health and /token needs a known token', async () => {
  const { phone, backend } = await start();
  const other = await newDevice(backend.url);
  await phone.get('/geocode?q=Rome');
  await backend.revokeTokens(phone.token);

  for (const client of [clientOf(backend.url), clientOf(backend.url, 'made-up'), phone]) {
    for (const route of GUARDED) {
      expect([route, (await client.send(...route.split(' '))).status]).toEqual([route, 401]);
    }
    expect((await client.get('/health')).status).toBe(200);
  }
  expect((await other.get('/sync')).status).toBe(200);
});

test('a database failure is never taken for an unknown token, and shows in /health', async () => {
  const { phone, backend } = await start();
  jest.spyOn(backend.context.database, 'read').mockRejectedValue(new Error('Connection lost'));

  expect(await phone.get('/sync')).toMatchObject({
    status: 500,
    body: { error: 'The server failed. Try again later.' },
  });
  expect((await phone.get('/health')).status).toBe(503);
});

test('/geocode lists matches, or one place or none for an event’s text', async () => {
  const { phone } = await start();
  const found = async (query) => (await phone.get(`/geocode?${new URLSearchParams(query)}`)).body;

  expect(await found({ q: ' lo ' })).toEqual([PLACES.losAngeles, PLACES.longyearbyen]);
  expect(await found({ q: 'Hotel Forum, Rome', mode: 'event' })).toEqual([PLACES.rome]);
  expect(await found({ q: 'Room 4', mode: 'event' })).toEqual([]);
});

test('pages on loopback and on listed origins may call the server, and no others', async () => {
  const { backend } = await start({ settings: { CORS_ORIGINS: 'https://Preview.example/' } });
  async function preflight(origin) {
    const headers = { Origin: origin, 'Access-Control-Request-Method': 'PUT' };
    const response = await fetch(`${backend.url}/settings`, { method: 'OPTIONS', headers });
    return Object.fromEntries(response.headers);
  }

  for (const origin of ['http://localhost:8081', 'http://127.0.0.1:9', 'https://preview.example']) {
    expect(await preflight(origin)).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-headers': 'Authorization,Content-Type',
      'access-control-allow-methods': expect.stringMatching(/PUT.*DELETE/),
      'access-control-expose-headers': 'Retry-After,Weather-As-Of',
      'access-control-max-age': '86400',
    });
  }
  const stranger = await preflight('http://localhost.example');
  expect(stranger).not.toHaveProperty('access-control-allow-origin');
});

test('no cache between server and phone may keep a reply', async () => {
  const { phone } = await start();
  for (const reply of [await phone.get('/sync'), await phone.weather(PLACES.rome, '2027-01-07')]) {
    expect(reply.headers.get('Cache-Control')).toBe('no-store');
  }
});

test('logs hold no token, code, note, coordinates or search text, even on errors', async () => {
  const lines = [];
  const search = (q) => {
    throw new TypeError(`Cannot search for\n    at ${q}`);
  };
  const { phone, engine } = await startWithEngine({
    gazetteer: { ...fixedGazetteer(), search },
    onLog: (line) => lines.push(line),
  });
  engine.set('forecast', { raw: { status: 400, body: '{"reason":"Given: 59.91"}' } });

  const code = await phone.linkCode();
  await phone.link(code);
  await phone.putDay('2027-01-05', { userNote: 'Proposed' });
  await phone.send('PUT', '/days/2027-01-05', '{"userNote": Proposed}');
  await phone.weather(PLACES.oslo, '2027-01-05');
  await phone.get('/geocode?q=Clinic&mode=event');
  await phone.get('/geocode?q=Clinic');
  await phone.get('/Clinic');
  await until(() => lines.length === 9);

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'POST', route: '/token', status: 200, responseTime: expect.any(Number) },
    { route: '/link-codes', status: 200 },
    { route: '/link', status: 400 },
    { route: '/days/:date', status: 200 },
    { route: '/days/:date', status: 400 },
    {
      status: 502,
      err: {
        message: 'The weather engine answered with status 400.',
        cause: { endpoint: 'forecast', reason: 'Given: #.#' },
      },
    },
    { route: '/geocode', status: 200 },
    { status: 500, err: { type: 'TypeError', frames: expect.any(Array) } },
    { route: null, status: 404 },
  ]);
  const secrets = [phone.token, code, 'Proposed', '59.91', '10.75', 'Clinic', '127.0.0.1'];
  expect(secrets.filter((secret) => lines.join().includes(secret))).toEqual([]);
});
