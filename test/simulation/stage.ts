import { createCalendarWorld } from '@dev/calendar';
import { isFailure } from '@skykept/core';
import { PLACES, startTestBackend } from '@test/support/backend';
import { createTestPhone } from '@test/support/phone';
import type { TestPhone } from '@test/support/phone';

import type { History } from './history';
import { createLedger } from './ledger';
import { createNetwork } from './network';
import { tellTaleWeather } from './weather';

const NEVER = new Promise(() => undefined);

export interface Armed {
  writesUntilDeath: number;
  badCall: { how: 'fail' | 'failAfter' | 'slow'; skip: number } | null;
}

/** Lets a phone die between any two writes, and its calendar calls fail or stall. */
function arm(phone: TestPhone, hold: () => Promise<void>): Armed {
  const armed: Armed = { writesUntilDeath: Infinity, badCall: null };
  const diesNow = () => {
    if (armed.writesUntilDeath-- > 0) return false;
    armed.writesUntilDeath = Infinity;
    phone.kill();
    return true;
  };
  const takeBadCall = (...kinds: string[]) => {
    const { badCall } = armed;
    if (!badCall || !kinds.includes(badCall.how) || badCall.skip-- > 0) return undefined;
    armed.badCall = null;
    return badCall.how === 'slow'
      ? hold()
      : Promise.reject(new Error('The calendar store is busy'));
  };
  phone.beforeSql = (source) => void (source === 'COMMIT' && diesNow());
  const send = phone.fetch;
  phone.fetch = (url, init) =>
    init.method !== 'GET' && diesNow() ? (NEVER as never) : send(url, init);
  phone.calendar.intercept({
    before: async ({ write }) => {
      const { logbook } = phone;
      if (!phone.isAlive() || (write && diesNow())) return NEVER;
      // No app can guard the instant between its last look at an event and its write.
      await takeBadCall('fail', ...(write ? [] : ['slow']));
      return phone.isAlive() && phone.logbook === logbook ? undefined : NEVER;
    },
    after: ({ write }) => write && takeBadCall('failAfter'),
  });
  return armed;
}

/** A server, calendars and onboarded, linked phones, for one history. */
export async function createStage({ profiles, sharedCalendar, eventRule }: History) {
  const time = { nowMs: Date.parse('2027-06-10T12:00:00Z'), step: 0 };
  const now = () => time.nowMs;
  const backend = await startTestBackend({
    now,
    weatherSource: tellTaleWeather(now),
    settings: { LINK_GUESSES: 1000 },
  });
  const network = createNetwork();
  const world = createCalendarWorld();
  const calendars = [
    world.addCalendar({ account: 'google', title: 'Weather' }),
    'personal',
    'work',
  ];
  const phones = profiles.map((profile) =>
    createTestPhone({ backendUrl: backend.url, world, profile, now }),
  );
  phones.forEach(network.connect);

  const stage = {
    time,
    backend,
    network,
    world,
    calendars,
    phones,
    armed: new Map(phones.map((phone) => [phone, arm(phone, network.hold)])),
    ledger: createLedger(),
    /** The events without our marker, as they must stay. */
    bystanders: new Map<string, string>(),
    phoneAt: (index: number) => phones[index % phones.length]!,
    calendarOf: (phone: TestPhone) =>
      world.calendars().find(({ title }) => title === phone.stores.calendar.get().chosen?.title)!
        .key,

    /** Starts some work and runs the world until it is quiet. The work may be refused, or left waiting. */
    async attempt(phone: TestPhone, work: () => Promise<unknown>) {
      work().catch((error) => isFailure(error) || phone.errors.push(error));
      await stage.run();
    },

    async run() {
      await network.run();
      for (const phone of phones.filter((each) => !each.isAlive())) {
        await phone.launch();
        await stage.attempt(phone, phone.logbook.wake);
      }
    },

    async link(joiner: TestPhone) {
      const host = phones.find((phone) => phone !== joiner);
      let code: string | undefined;
      if (host)
        await stage.attempt(
          host,
          async () => ({ code } = await host.logbook.devices.createLinkCode()),
        );
      if (code) await stage.attempt(joiner, () => joiner.logbook.devices.link(code!));
    },

    noteBystander: (key: string) =>
      void stage.bystanders.set(
        key,
        JSON.stringify(world.events().find((event) => event.key === key)),
      ),

    async close() {
      phones.forEach((phone) => phone.kill());
      network.close();
      await backend.close(0);
      phones.forEach((phone) => phone.sqlite.close());
    },
  };

  for (const calendar of calendars) {
    stage.noteBystander(
      world.addEvent({ calendar, firstDay: '2027-06-10', title: '☀️ 20°/0°', notes: 'Sunny' }),
    );
  }
  for (const [index, phone] of phones.entries()) {
    await phone.launch();
    phone.calendar.setPermission('granted');
    await phone.chooseCalendar(calendars[sharedCalendar ? 0 : index]!);
  }
  const first = phones[0]!;
  await stage.attempt(first, async () => {
    if (eventRule) await first.logbook.settings.change({ newDayRule: 'allDayEvent' });
    await first.logbook.settings.setDefaultLocation(PLACES.lisbon);
  });
  if (phones[1]) await stage.link(phones[1]);
  return stage;
}

export type Stage = Awaited<ReturnType<typeof createStage>>;
