import type { CalendarModule, CalendarPlatform } from '@/services/calendar/calendar-device';
import type { Clock } from '@/services/clock';

import { createModule } from '../module/create-module';
import type { PhoneData } from '../world-data';
import type { WorldStore } from '../world-store';
import type { CallControls } from './call-gate';
import { createDevice } from './device';
import type { PermissionControls } from './permissions';

export interface PhoneOptions extends Pick<PhoneData, 'digits'> {
  profile: CalendarPlatform;
  clock: Clock;
  /** A phone of this name in a saved world carries on where it was. */
  name?: string;
  /** The synced accounts it has. By default all, less iCloud on Android. */
  accounts?: string[];
}

export interface SimulatedPhone extends PermissionControls, CallControls {
  profile: CalendarPlatform;
  /** Takes the place of `expo-calendar`. */
  module: CalendarModule;
  /** The keys of the calendars that this phone has. */
  calendarKeys(): string[];
  calendarId(key: string): string;
  calendarKey(id: string): string | undefined;
  eventId(key: string): string;
  isHidden(calendarKey: string): boolean;
  hideCalendar(calendarKey: string, hidden?: boolean): void;
  /** A full resync. On Android, old ids come to name other calendars and events. */
  renumberIds(): void;
}

function phoneData(store: WorldStore, options: PhoneOptions): PhoneData {
  const { profile, name = store.newKey('phone') } = options;
  const saved = store.phones.find((phone) => phone.name === name);
  if (saved) return saved;
  const data: PhoneData = {
    name,
    profile,
    accounts: options.accounts ?? ['google', 'exchange', ...(profile === 'ios' ? ['icloud'] : [])],
    digits: options.digits,
    permission: 'undetermined',
    hidden: [],
    resyncs: 0,
    calendarRows: [],
    eventRows: [],
  };
  store.phones.push(data);
  return data;
}

export function createPhone(store: WorldStore, options: PhoneOptions): SimulatedPhone {
  const data = phoneData(store, options);
  const device = createDevice(store, data, options.clock);
  const { run, ...callControls } = device.gate;

  return {
    ...device.permissions.controls,
    ...callControls,
    profile: data.profile,
    module: createModule(device),
    calendarKeys: () => device.calendars().map(({ key }) => key),
    calendarId: device.calendarIds.idOf,
    calendarKey: device.calendarIds.keyOf,
    eventId: device.eventIds.idOf,
    isHidden: (calendarKey) => data.hidden.includes(calendarKey),
    hideCalendar: (calendarKey, hidden = true) => {
      data.hidden = data.hidden.filter((key) => key !== calendarKey);
      if (hidden) data.hidden.push(calendarKey);
      store.changed();
    },
    renumberIds: () => {
      // Ids are dealt on first sight, but events never listed must take part too.
      const own = new Set(device.calendars().map(({ key }) => key));
      for (const event of store.events.values()) {
        if (own.has(event.calendar)) device.eventIds.idOf(event.key);
      }
      device.calendarIds.renumber();
      device.eventIds.renumber();
      store.changed();
    },
  };
}
