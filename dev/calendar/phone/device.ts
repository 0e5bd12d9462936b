import type { Clock } from '@/services/clock';

import type { Account, PhoneData, StoredCalendar } from '../world-data';
import type { WorldStore } from '../world-store';
import { createCallGate } from './call-gate';
import type { CallGate } from './call-gate';
import { opaqueIds, rowIds } from './ids';
import type { Ids } from './ids';
import { createPermissions } from './permissions';
import type { Permissions } from './permissions';

/** One phone's view of the world, which the simulated module works on. */
export interface Device {
  ios: boolean;
  data: PhoneData;
  clock: Clock;
  store: WorldStore;
  gate: CallGate;
  permissions: Permissions;
  calendarIds: Ids;
  eventIds: Ids;
  accounts(): Account[];
  calendars(): StoredCalendar[];
  /** This phone's local account of that name, made if need be. */
  localAccount(name: string): Account;
}

export function createDevice(store: WorldStore, data: PhoneData, clock: Clock): Device {
  const ios = data.profile === 'ios';
  const has = (account: Account): boolean =>
    account.phone === data.name || data.accounts.includes(account.key);
  // iOS hides local calendars while iCloud's are on.
  const shows = (account: Account | undefined): boolean =>
    account !== undefined &&
    has(account) &&
    !(ios && account.kind === 'local' && data.accounts.includes('icloud'));

  const device: Device = {
    ios,
    data,
    clock,
    store,
    gate: createCallGate(),
    permissions: createPermissions(data, store.changed),
    calendarIds: ios
      ? opaqueIds(data)
      : rowIds(data.calendarRows, (key) => store.calendars.has(key)),
    eventIds: ios ? opaqueIds(data) : rowIds(data.eventRows, (key) => store.events.has(key)),
    accounts: () => [...store.accounts.values()].filter(has),
    calendars: () =>
      [...store.calendars.values()].filter(({ account }) => shows(store.accounts.get(account))),
    localAccount: (name) => {
      const key = `${data.name}/${name}`;
      const account = store.accounts.get(key) ?? { key, name, kind: 'local', phone: data.name };
      store.accounts.set(key, account);
      return account;
    },
  };
  if (ios) device.localAccount('Default');
  return device;
}
