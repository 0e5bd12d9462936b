import { firstSettings } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import type { Stores } from '@/services/app-state';

import { createStore } from './create-store';

type StateOf<Name extends keyof Stores> = ReturnType<Stores[Name]['get']>;

/** The stores as they stand before the logbook has read its database. */
export function createStores(today: IsoDate): Stores {
  return {
    dayList: createStore<StateOf<'dayList'>>({
      today,
      records: [],
      hasEarlier: false,
      hasLater: false,
      oldest: null,
    }),
    settings: createStore<StateOf<'settings'>>({
      settings: firstSettings({ tempUnit: 'C', precipUnit: 'mm' }),
      defaultLocation: null,
      recentLocations: [],
    }),
    calendar: createStore<StateOf<'calendar'>>({
      access: null,
      chosen: null,
      gone: false,
      trouble: null,
    }),
    activity: createStore<StateOf<'activity'>>({
      refreshing: false,
      progress: null,
      daysRemaining: 0,
    }),
    connection: createStore<StateOf<'connection'>>({ online: true, backendDown: false }),
    subscription: createStore<StateOf<'subscription'>>({ entitlement: null }),
    sync: createStore<StateOf<'sync'>>({
      lastSyncedAt: null,
      waiting: 0,
      refused: 0,
      devices: 1,
      linkLost: false,
    }),
  };
}
