import { entitlementService } from '@skykept/billing';
import { Failure } from '@skykept/core';
import * as expoCalendar from 'expo-calendar';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Logbook } from '@/logbook';
import { openLogbook } from '@/logbook/open-logbook';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createDeviceCalendar } from '@/services/calendar/device-calendar';
import { localDate } from '@/services/clock';
import { openDatabase } from '@/services/database/database';
import { backendUrl } from '@/services/device/build-settings';
import { calendarPlatform } from '@/services/device/calendar-platform';
import { deviceClock as clock } from '@/services/device/device-clock';
import { deviceNetwork } from '@/services/device/device-network';
import { deviceSystem } from '@/services/device/device-system';
import { deviceTokenStore } from '@/services/device/device-token-store';
import { createStores } from '@/store';
import type { Stores } from '@/store';
import { deviceWidgets } from '@/widgets/device-widgets';

const CANNOT_OPEN = Platform.select({
  web: 'Skykept is open in another tab. Close that tab, then reload this one.',
  default: 'Skykept could not open your saved days. Free some space and try again.',
});

interface StartedApp {
  logbook: Logbook;
  stores: Stores;
}

/** The one place where the real adapters meet the logbook. */
async function assembleApp(): Promise<StartedApp> {
  const connection = await openDatabaseAsync('skykept.db').catch((cause: unknown) => {
    throw new Failure('storage', CANNOT_OPEN, { cause });
  });
  const stores = createStores(localDate(clock));
  const logbook = await openLogbook(
    {
      database: await openDatabase(connection),
      backend: createHttpBackend({ url: backendUrl, fetch, clock, tokens: deviceTokenStore }),
      calendar: createDeviceCalendar({
        module: expoCalendar,
        platform: calendarPlatform,
        clock,
      }),
      entitlement: entitlementService,
      network: deviceNetwork,
      widget: deviceWidgets,
      system: deviceSystem,
      clock,
      reportError: console.error,
    },
    stores,
  );
  return { logbook, stores };
}

let started: Promise<StartedApp> | undefined;

/** Android mounts the screens again in a living process, where two logbooks would race. */
export function startApp(): Promise<StartedApp> {
  started ??= assembleApp().catch((error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}
