import { ENTITIES, Entries, LinkCodes } from '@server/database/entities';
import { keepHouse } from '@server/housekeeping';
import { DAY_MS, MINUTE_MS } from '@skykept/core';
import { newDevice } from '@test/support/backend-client';
import { start } from './setup';

async function twoDevices() {
  const started = await start();
  const tablet = await newDevice(started.backend.url);
  await started.phone.putDay('2027-01-01', { userNote: 'phone' });
  await tablet.putDay('2027-01-02', { userNote: 'tablet' });
  const rowsOf = (entity) => started.backend.context.database.read((db) => db.find(entity));
  return { ...started, tablet, rowsOf };
}

const notesOf = async (device) => (await device.sync()).days.map(({ userNote }) => userNote);
const refusal = (status, words) => ({ status, body: { error: expect.stringContaining(words) } });

test('a code, however it is typed, moves a device to the other’s log', async () => {
  const { phone, tablet } = await twoDevices();
  const { code, expiresAt } = (await phone.send('POST', '/link-codes')).body;
  expect(expiresAt).toBe('2027-01-07T12:10:00.000Z');

  const typed = ` ${code.slice(0, 4)} – ${code.slice(4)}\n`.toLowerCase();
  expect((await tablet.link(typed)).status).toBe(200);
  await tablet.putDay('2027-01-03', { userNote: 'shared' });

  expect(await notesOf(phone)).toEqual(['phone', 'shared']);
  expect(await tablet.sync()).toEqual({ ...(await phone.sync()), devices: 2 });
});

test('a code works once, even for devices that race', async () => {
  const { phone, backend } = await start();
  const guests = await Promise.all(Array.from({ length: 8 }, () => newDevice(backend.url)));
  const code = await phone.linkCode();

  const replies = await Promise.all(guests.map((guest) => guest.link(code)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(404)]);
  expect((await phone.sync()).devices).toBe(2);
});

test('two devices that enter each other’s code at once end in one log', async () => {
  const { backend } = await start();
  for (let round = 0; round < 10; round += 1) {
    const [one, two] = [await newDevice(backend.url), await newDevice(backend.url)];
    const codes = [await one.linkCode(), await two.linkCode()];
    const replies = await Promise.all([one.link(codes[1]), two.link(codes[0])]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await one.sync()).logId).toBe((await two.sync()).logId);
  }
});

test('a code lasts ten minutes, and is then erased', async () => {
  const { phone, tablet, clock, backend, rowsOf } = await twoDevices();
  const expired = await phone.linkCode();
  clock.now += 1;
  const live = await phone.linkCode();
  clock.now += 10 * MINUTE_MS - 1;

  expect(await tablet.link(expired)).toMatchObject(refusal(404, 'expired'));
  await keepHouse(backend.context);
  expect(await rowsOf(LinkCodes)).toHaveLength(1);
  expect((await tablet.link(live)).status).toBe(200);
});

test('a mistake gets its own sentence, and spends no code', async () => {
  const { phone, tablet } = await twoDevices();
  const code = await phone.linkCode();

  expect(await phone.link(code)).toMatchObject(refusal(400, 'own code'));
  expect(await tablet.link(code.slice(1))).toMatchObject(refusal(400, '8 letters and digits'));
  expect(await notesOf(tablet)).toEqual(['tablet']);
  expect((await tablet.link(code)).status).toBe(200);
  expect(await tablet.link(await phone.linkCode())).toMatchObject(refusal(400, 'already linked'));
});

test('leaving gives a new, empty log, voids the leaver’s codes and leaves the rest', async () => {
  const { phone, tablet } = await twoDevices();
  const earlierLogs = [(await phone.sync()).logId, (await tablet.sync()).logId];
  await tablet.link(await phone.linkCode());
  const shown = await tablet.linkCode();
  await tablet.send('DELETE', '/link');

  const page = await tablet.sync();
  expect(page).toMatchObject({ days: [], devices: 1 });
  expect(earlierLogs).not.toContain(page.logId);
  expect((await phone.link(shown)).status).toBe(404);
  expect(await phone.sync()).toMatchObject({ days: [{ userNote: 'phone' }], devices: 1 });
});

test('a device that is alone keeps its log when it leaves', async () => {
  const { phone } = await twoDevices();
  expect((await phone.send('DELETE', '/link')).status).toBe(200);
  expect(await notesOf(phone)).toEqual(['phone']);
});

test('a log that no device holds is erased after a day, and no other', async () => {
  const { phone, tablet, clock, backend, rowsOf } = await twoDevices();
  await tablet.link(await phone.linkCode());
  await phone.send('DELETE', '/link');

  await keepHouse(backend.context);
  expect(await rowsOf(Entries)).toHaveLength(2);
  clock.now += DAY_MS + 1;
  await keepHouse(backend.context);
  expect(await rowsOf(Entries)).toHaveLength(1);
  expect(await notesOf(tablet)).toEqual(['phone']);
});

test('the database holds neither tokens nor codes', async () => {
  const { phone, rowsOf } = await twoDevices();
  const code = await phone.linkCode();
  const everything = JSON.stringify(await Promise.all(ENTITIES.map(rowsOf)));

  expect(everything).toMatch(/tokenHash.*codeHash/);
  expect(everything).not.toContain(phone.token);
  expect(everything).not.toContain(code);
});
