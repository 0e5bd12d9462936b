import Sqlite from 'better-sqlite3';
import { IANAZone } from 'luxon';

import type { DayEdit, Logbook } from '@/logbook';
import type { LogbookServices } from '@/logbook/context';
import { openLogbook } from '@/logbook/open-logbook';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createDeviceCalendar } from '@/services/calendar/device-calendar';
import { localDate } from '@/services/clock';
import { openDatabase } from '@/services/database/database';
import { createStores } from '@/store';
import type { Stores } from '@/store';
import type { CalendarWorld } from '@dev/calendar';
import type { DayVersion, WidgetSnapshot } from '@skykept/core';

import { sqliteConnection } from './phone-sqlite';

type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface PhoneOptions {
  backendUrl: string;
  world: CalendarWorld;
  profile?: 'ios' | 'android';
  zone?: string;
  now?: () => number;
  /** In place of the usual ones, such as the dev entitlement for a test of the Paywall. */
  services?: Partial<LogbookServices>;
}

const NEVER = new Promise<never>(() => undefined);
const offsets = new Map<string, number>();

function offsetIn(zone: string, epochMs: number) {
  const key = `${zone} ${Math.floor(epochMs / 900_000)}`;
  if (!offsets.has(key)) offsets.set(key, IANAZone.create(zone).offset(epochMs));
  return offsets.get(key)!;
}

/** The real logbook, calendar adapter and backend client, on real SQLite and the simulator. */
export function createTestPhone(options: PhoneOptions) {
  const { backendUrl, world, profile = 'ios', zone = 'Europe/Lisbon', now = Date.now } = options;
  const clock = {
    now: (): number => now() + phone.clockErrorMs,
    offsetMinutes: (epochMs: number): number => offsetIn(phone.zone, epochMs),
  };
  let run = { alive: false, onNetwork: (_online: boolean): void => undefined };

  async function servicesFor(thisRun: typeof run): Promise<LogbookServices> {
    // A dead app's calls never return, so none of its clean-up runs either.
    const whileAlive = async <Result>(call: () => Result) => {
      const result = await (thisRun.alive ? call() : NEVER);
      return thisRun.alive ? result : NEVER;
    };
    const entitlement = async () => ({
      active: phone.entitled,
      plan: 'yearly' as const,
      expiresAt: null,
    });
    return {
      database: await openDatabase(
        sqliteConnection(phone.sqlite, (source) =>
          whileAlive(() => {
            phone.queries += 1;
            phone.beforeSql(source);
          }),
        ),
      ),
      backend: createHttpBackend({
        url: backendUrl,
        clock,
        fetch: (url, init) =>
          whileAlive(() => {
            if (!phone.online) throw new TypeError('Network request failed');
            phone.requests.push(`${init.method} ${url.slice(backendUrl.length)}`);
            return phone.fetch(url, init);
          }),
        tokens: {
          read: async () => phone.token,
          write: (token) => whileAlive(() => void (phone.token = token)),
        },
      }),
      calendar: createDeviceCalendar({ module: phone.calendar.module, platform: profile, clock }),
      entitlement: {
        getEntitlement: entitlement,
        purchase: entitlement,
        restore: entitlement,
        getOffer: async () => ({
          prices: { monthly: '€1', yearly: '€9' },
          trialDays: 14,
          trialAvailable: false,
        }),
        openManage: async () => void phone.opened.push('subscription'),
      },
      network: {
        isOnline: async () => phone.online,
        onChange: (listener) => {
          thisRun.onNetwork = listener;
          return () => undefined;
        },
      },
      widget: { publish: async (snapshot) => void phone.snapshots.push(snapshot) },
      system: {
        appVersion: '1.0.0',
        regionUnits: () => ({ tempUnit: 'C', precipUnit: 'mm' }),
        contactSupport: async () => void phone.opened.push('support'),
        openSystemSettings: async () => void phone.opened.push('system settings'),
        openLink: async (url) => void phone.opened.push(url),
      },
      clock,
      reportError: (error) => void phone.errors.push(error),
      ...options.services,
    };
  }

  const phone = {
    logbook: undefined as unknown as Logbook,
    stores: undefined as unknown as Stores,
    sqlite: new Sqlite(':memory:'),
    calendar: world.addPhone({ profile, clock }),
    clock,

    zone,
    clockErrorMs: 0,
    online: true,
    entitled: true,
    token: null as string | null,
    fetch: ((url, init) => fetch(url, init)) as Fetch,
    beforeSql: (_source: string): void => undefined,

    queries: 0,
    requests: [] as string[],
    snapshots: [] as WidgetSnapshot[],
    opened: [] as string[],
    errors: [] as unknown[],

    /** Starts the app, without the refresh that the screens then ask for. */
    async launch(): Promise<{ logbook: Logbook; stores: Stores }> {
      phone.kill();
      if (phone.sqlite.inTransaction) phone.sqlite.exec('ROLLBACK');
      run = { ...run, alive: true };
      phone.stores = createStores(localDate(clock));
      phone.logbook = await openLogbook(await servicesFor(run), phone.stores);
      return { logbook: phone.logbook, stores: phone.stores };
    },
    kill: (): void => void (run.alive = false),
    isAlive: (): boolean => run.alive,
    setOnline(online: boolean): void {
      phone.online = online;
      run.onNetwork(online);
    },
    /** Refreshes, and waits for the calendar, the backend and the widget. */
    async settle(): Promise<void> {
      await phone.logbook.wake();
      await phone.logbook.idle();
    },
    async chooseCalendar(key: string, foundUnit?: 'C' | 'F'): Promise<void> {
      const calendars = await phone.logbook.calendar.listWritable();
      const wanted = calendars.find(({ id }) => phone.calendar.calendarKey(id) === key)!;
      await phone.logbook.calendar.choose(wanted, foundUnit);
    },
    async edit(date: string, edit: DayEdit) {
      const outcome = await phone.logbook.days.save((await phone.logbook.days.find(date))!, edit);
      await phone.logbook.idle();
      return outcome;
    },
    day: async (date: string) => (await phone.logbook.days.find(date))!,
    dates: (): string[] => phone.stores.dayList.get().records.map(({ date }) => date),
    /** Straight from the database, deleted days included. */
    versions: (): DayVersion[] =>
      phone.sqlite
        .prepare('SELECT body FROM days ORDER BY date')
        .pluck()
        .all()
        .map((body) => JSON.parse(body as string)),
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
