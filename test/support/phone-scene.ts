import { createCalendarWorld } from '@dev/calendar';
import { DAY_MS, MINUTE_MS, addDays } from '@skykept/core';
import type { DayWeather } from '@skykept/core';

import { PLACES, startTestBackend } from './backend';
import type { TestBackendOptions } from './backend';
import { createTestPhone } from './phone';
import type { PhoneOptions, TestPhone } from './phone';

export const FIRST_DAY = '2027-03-10';

/** The date that many days after the scene's first. */
export const day = (offset: number) => addDays(FIRST_DAY, offset);

export function typedWeather(change: Partial<DayWeather> = {}): DayWeather {
  return {
    emojis: ['🌈'],
    highC: 31,
    lowC: 13,
    precipProb: null,
    precipMm: null,
    gustKph: null,
    description: 'Double rainbow',
    hoursAvailable: 0,
    segments: [],
    allSnow: false,
    sample: false,
    ...change,
  };
}

/** A backend, a calendar named "Weather" and a clock that stands still, for phones to live in. */
export async function createScene(options: TestBackendOptions = {}) {
  let nowMs = Date.parse(`${FIRST_DAY}T12:00:00Z`);
  const now = () => nowMs;
  const backend = await startTestBackend({ now, sample: false, ...options });
  const world = createCalendarWorld();
  const logCalendar = world.addCalendar({ account: 'google', title: 'Weather' });
  const phones: TestPhone[] = [];

  const scene = {
    backend,
    weather: backend.weather,
    world,
    logCalendar,
    phones,
    now,
    passDays: (days: number) => void (nowMs += days * DAY_MS),
    passMinutes: (minutes = 1) => void (nowMs += minutes * MINUTE_MS),

    async newPhone(phoneOptions: Partial<PhoneOptions> = {}) {
      const phone = createTestPhone({ backendUrl: backend.url, world, now, ...phoneOptions });
      phones.push(phone);
      await phone.launch();
      return phone;
    },

    /** A phone just through onboarding, at home in Lisbon. */
    async onboard(phoneOptions: Partial<PhoneOptions> = {}, calendar = logCalendar) {
      const phone = await scene.newPhone(phoneOptions);
      await phone.logbook.calendar.authorize();
      await phone.chooseCalendar(calendar);
      await phone.logbook.settings.setDefaultLocation(PLACES.lisbon);
      await phone.logbook.idle();
      return phone;
    },

    async link(host: TestPhone, joiner: TestPhone) {
      await joiner.logbook.devices.link((await host.logbook.devices.createLinkCode()).code);
      await joiner.logbook.idle();
      await host.settle();
    },

    eventsFor: (date: string, calendar = logCalendar) =>
      world.events(calendar).filter(({ notes }) => notes.includes(`[wx:${date}]`)),

    /** Throws the first error that a phone met behind the scenes. */
    async close() {
      phones.forEach((phone) => phone.kill());
      await backend.close(0);
      phones.forEach((phone) => phone.sqlite.close());
      const [error] = phones.flatMap((phone) => phone.errors);
      if (error) throw error;
    },
  };
  return scene;
}

/** A promise that a test resolves by hand. */
export function gate() {
  let open = (): void => undefined;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

export async function until(condition: () => boolean) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 1));
}
