import { renewLogIds } from '@server/sync/after-restore';
import { PLACES } from '@test/support/backend';
import { fillLog } from '@test/support/phone-log';
import { createScene, day, typedWeather } from '@test/support/phone-scene';

let scene, iphone, pixel;
beforeEach(async () => {
  scene = await createScene();
  iphone = await scene.onboard();
  await fillLog(iphone, 4);
  await iphone.settle();
  pixel = await scene.onboard({ profile: 'android' }, 'work');
});
afterEach(() => scene.close());

async function apart(...deeds) {
  [iphone, pixel].forEach((phone) => phone.setOnline(false));
  for (const deed of deeds) {
    scene.passMinutes();
    await deed();
  }
  for (const phone of [pixel, iphone, pixel]) {
    phone.online = true;
    await phone.settle();
  }
  expect(pixel.versions()).toEqual(iphone.versions());
}
const answerWith = (status, headers = {}) =>
  Promise.resolve(Response.json({ error: 'No.' }, { status, headers }));

test('the joining phone takes the log’s settings, and days of both are kept', async () => {
  await iphone.logbook.settings.change({ includeWind: false });
  scene.passMinutes();
  await pixel.logbook.settings.change({ tempUnit: 'F' });
  await pixel.edit(day(0), { userNote: 'Ferry was late' });
  await scene.link(iphone, pixel);
  expect(pixel.stores.settings.get().settings).toMatchObject({ includeWind: false, tempUnit: 'C' });
  expect((await iphone.day(day(0))).userNote).toBe('Ferry was late');
  expect(scene.world.events('work')).toHaveLength(4);
  expect(iphone.stores.sync.get()).toMatchObject({ devices: 2, waiting: 0 });
});

describe('two linked phones', () => {
  beforeEach(() => scene.link(iphone, pixel));

  test('a note on one survives a later move on the other', async () => {
    await apart(
      () => iphone.edit(day(-1), { userNote: 'Picnic' }),
      () => pixel.edit(day(-1), { values: typedWeather(), place: PLACES.oslo }),
    );
    expect(await iphone.day(day(-1))).toMatchObject({
      userNote: 'Picnic',
      location: { name: 'Oslo' },
      source: 'custom',
    });
  });

  test('rival notes are joined, and a replaced note stays replaced', async () => {
    await apart(
      () => iphone.edit(day(-1), { userNote: 'Left at six' }),
      () => pixel.edit(day(-1), { userNote: 'Ferry was late' }),
    );
    expect((await iphone.day(day(-1))).userNote).toBe('Left at six\nFerry was late');
    await apart(
      () => iphone.edit(day(-1), { userNote: 'Ours' }),
      () => pixel.edit(day(-1), { showLocation: true }),
    );
    expect((await pixel.day(day(-1))).userNote).toBe('Ours');
  });

  test('a later fetch outranks neither a delete nor custom values', async () => {
    await apart(
      () => iphone.logbook.days.remove(day(0)),
      () => scene.passDays(1),
    );
    expect(await pixel.day(day(0))).toBeNull();
    await apart(
      () => iphone.edit(day(1), { values: typedWeather() }),
      () => scene.passDays(1),
    );
    expect((await pixel.day(day(1))).weather).toEqual(typedWeather());
  });

  test('changes to different settings both survive', async () => {
    await apart(
      () => iphone.logbook.settings.change({ tempUnit: 'F' }),
      () => pixel.logbook.settings.change({ includeWind: false }),
    );
    expect(pixel.stores.settings.get().settings).toMatchObject({
      tempUnit: 'F',
      includeWind: false,
    });
  });

  test('a lost reply does not bring a replaced note back', async () => {
    iphone.fetch = (url, init) =>
      fetch(url, init).then((reply) =>
        init.method === 'PUT' ? Promise.reject(new Error('Lost')) : reply,
      );
    await iphone.edit(day(-1), { userNote: 'Draft' });
    iphone.fetch = fetch;
    await apart(() => iphone.edit(day(-1), { userNote: 'Final' }));
    expect((await pixel.day(day(-1))).userNote).toBe('Final');
  });

  test('on one calendar they make no second event', async () => {
    await pixel.chooseCalendar(scene.logCalendar);
    await apart(
      () => scene.passDays(2),
      () => pixel.edit(day(-1), { userNote: 'x' }),
    );
    expect(scene.world.events()).toHaveLength(6);
  });

  test('after a 401 a phone keeps everything, uploads it and says that the link is lost', async () => {
    await scene.backend.revokeTokens(pixel.token);
    await pixel.settle();
    expect(pixel.stores.sync.get()).toMatchObject({ devices: 1, linkLost: true, waiting: 0 });
    const third = await scene.newPhone();
    await scene.link(pixel, third);
    expect(third.versions()).toEqual(iphone.versions());
    expect(pixel.stores.sync.get().linkLost).toBe(false);
  });

  test('a server restored from a backup gets back what it lost, settings included', async () => {
    const { database } = scene.backend.context;
    const query = (source) => database.write((manager) => manager.query(source));
    await query('CREATE TABLE backup AS SELECT * FROM entries');
    await iphone.logbook.settings.change({ tempUnit: 'F' });
    await iphone.edit(day(-1), { userNote: 'After the backup' });
    await query('REPLACE INTO entries SELECT * FROM backup');
    await renewLogIds(database);
    await apart();
    expect((await pixel.day(day(-1))).userNote).toBe('After the backup');
    expect(pixel.stores.settings.get().settings.tempUnit).toBe('F');
  });

  test('a phone that leaves keeps its days and shares no more', async () => {
    await pixel.logbook.devices.unlink();
    await pixel.edit(day(-1), { userNote: 'Private' });
    await iphone.settle();
    expect(pixel.stores.sync.get()).toMatchObject({ devices: 1, linkLost: false });
    expect([pixel.versions().length, (await iphone.day(day(-1))).userNote]).toEqual([4, '']);
  });
});

test('with a failing backend changes wait, over a restart too', async () => {
  iphone.fetch = () => answerWith(503);
  await iphone.edit(day(-1), { userNote: 'Queued' });
  await iphone.launch();
  expect(iphone.stores.sync.get().waiting).toBe(1);
  iphone.fetch = fetch;
  await iphone.settle();
  expect(iphone.stores.sync.get().waiting).toBe(0);
});

test('a refused change does not block the queue, and Sync now tries it again', async () => {
  iphone.fetch = (url, init) =>
    url.endsWith(`/days/${day(-1)}`) ? answerWith(400) : fetch(url, init);
  await iphone.edit(day(-1), { userNote: 'Refused' });
  await iphone.edit(day(-2), { userNote: 'Fine' });
  expect(iphone.stores.sync.get()).toMatchObject({ waiting: 0, refused: 1 });
  iphone.fetch = fetch;
  await iphone.logbook.devices.syncNow();
  expect(iphone.stores.sync.get()).toMatchObject({ waiting: 0, refused: 0 });
});

test('after a 429 nothing is sent until the time it named', async () => {
  iphone.fetch = () => answerWith(429, { 'Retry-After': '90' });
  await iphone.settle();
  Object.assign(iphone, { fetch, requests: [] });
  scene.passMinutes(1);
  await iphone.settle();
  expect(iphone.requests).toEqual([]);
  scene.passMinutes(1);
  await iphone.settle();
  expect(iphone.stores.connection.get().backendDown).toBe(false);
});

test('a server that turns down every token is asked for one new token, not one a request', async () => {
  iphone.fetch = (url, init) => (url.endsWith('/token') ? fetch(url, init) : answerWith(401));
  iphone.requests = [];
  scene.passDays(20);
  await iphone.settle();
  expect(iphone.requests.filter((request) => request === 'POST /token')).toHaveLength(1);
});

test.each([200, 404])(
  'a portal’s page with status %i is a failure, not "No data"',
  async (status) => {
    iphone.fetch = async () => new Response('<h1>Sign in to the Wi-Fi</h1>', { status });
    scene.passDays(1);
    await iphone.settle();
    expect((await iphone.day(day(1))).problem).toBe('failed');
  },
);
