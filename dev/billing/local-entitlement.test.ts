import { DAY_MS } from '@skykept/core';

import { createLocalEntitlement } from './local-entitlement';

function setUp() {
  const items = new Map();
  const time = { now: Date.parse('2026-06-10T12:00:00Z') };
  const launch = () =>
    createLocalEntitlement({
      storage: {
        getItem: async (key) => items.get(key),
        setItem: async (key, value) => items.set(key, value),
      },
      clock: { now: () => time.now },
    });
  return { time, launch, store: launch() };
}

test('the trial lasts 14 days, over a relaunch, and is given once', async () => {
  const { time, launch, store } = setUp();
  await store.purchase('trial');
  time.now += 14 * DAY_MS - 1;
  expect(await launch().getEntitlement()).toEqual({
    active: true,
    plan: 'trial',
    expiresAt: '2026-06-24T12:00:00.000Z',
  });
  time.now += 1;
  expect((await store.restore()).active).toBe(false);
  expect((await store.getOffer()).trialAvailable).toBe(false);
  await expect(store.purchase('trial')).rejects.toThrow('already been used');
});

test('a cancelled or refused purchase changes nothing, and the next succeeds', async () => {
  const { store } = setUp();
  store.setNextPurchase('cancelled');
  expect((await store.purchase('trial')).plan).toBe('none');
  store.setNextPurchase('refused');
  await expect(store.purchase('yearly')).rejects.toThrow('declined');
  expect((await store.getOffer()).trialAvailable).toBe(true);
  expect(await store.purchase('monthly')).toMatchObject({ active: true, plan: 'monthly' });
});

test.each([
  ['none', false, false],
  ['trial', true, true],
  ['active', true, true],
  ['lapsed', false, false],
  ['restorable', false, true],
])('set to %s, active is %s, and %s after a restore', async (state, before, after) => {
  const { store } = setUp();
  await store.setState(state);
  expect(await store.getState()).toBe(state);
  expect((await store.getEntitlement()).active).toBe(before);
  expect((await store.restore()).active).toBe(after);
});
