import { fixedGazetteer } from '@dev/backend/fixed-places';
import { test as base, expect } from '@playwright/test';
import type { BrowserContextOptions } from '@playwright/test';
import { PLACES, startTestBackend } from '@test/support/backend';
import type { TestBackend } from '@test/support/backend';

import { Phone, TODAY, USUAL_DEVICE } from './phone';
import { serveApp } from './serve-app';

export { expect };

export const LONG_PLACE = {
  name: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
  region: 'Grand Est',
  country: 'France',
  latitude: 48.63,
  longitude: 4.65,
  timezone: 'Europe/Paris',
};

export const PROFILES = ['ios', 'android'] as const;

interface PhoneOptions extends BrowserContextOptions {
  profile?: (typeof PROFILES)[number];
  backendUrl?: string;
  /** For a backend in a process of its own, whose clock the test cannot set. */
  realClock?: boolean;
}

interface Fixtures {
  profile: (typeof PROFILES)[number];
  /** Whether days say that their weather is a sample. */
  sample: boolean;
  /** When the clocks of the phones and the backend start. */
  startsAt: string;
  now: () => number;
  backend: TestBackend;
  /** A browser profile of its own, with the app freshly installed. */
  newPhone(options?: PhoneOptions): Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  profile: ['ios', { option: true }],
  sample: [false, { option: true }],

  startsAt: [`${TODAY}T12:00:00Z`, { option: true }],

  now: async ({ startsAt }, provide) => {
    const shift = Date.parse(startsAt) - Date.now();
    await provide(() => Date.now() + shift);
  },

  backend: async ({ now, sample }, provide) => {
    const gazetteer = fixedGazetteer([...Object.values(PLACES), LONG_PLACE]);
    const backend = await startTestBackend({ now, sample, gazetteer });
    await provide(backend);
    await backend.close(0);
  },

  newPhone: async ({ browser, backend, now, profile: usualProfile }, provide) => {
    const closers = [];
    const faults = [];

    await provide(async (options = {}) => {
      const { profile = usualProfile, backendUrl = backend.url, realClock, ...rest } = options;
      const site = await serveApp(backendUrl);
      const context = await browser.newContext({ ...USUAL_DEVICE, baseURL: site.url, ...rest });
      closers.push(() => context.close().then(() => site.close(0)));

      context.on('weberror', (error) => faults.push(error.error()));
      context.on('console', (message) => {
        const isOurs =
          message.type() === 'error' && !message.text().startsWith('Failed to load resource');
        if (isOurs) faults.push(message.text());
      });
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        const known = protocol === 'data:' || [site.url, backendUrl].includes(origin);
        if (!known) faults.push(`A request to ${origin}`);
      });
      if (!realClock) await context.clock.setSystemTime(now());

      const phone = new Phone(await context.newPage());
      await phone.install(profile);
      return phone;
    });

    await Promise.all(closers.map((close) => close()));
    expect(faults, 'No error is logged, and no host but the backend is contacted').toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),
});
