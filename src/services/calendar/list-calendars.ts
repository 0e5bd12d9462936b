import type { ExpoCalendar, Source } from 'expo-calendar';

import type { CalendarDevice, CalendarPlatform } from './calendar-device';
import type { CalendarInfo } from './calendar-service';

/** A native calendar beside a copy of its fields, which are unsafe to read once it is deleted. */
export interface ListedCalendar {
  native: ExpoCalendar;
  info: CalendarInfo;
  writable: boolean;
}

function describe(native: ExpoCalendar, platform: CalendarPlatform): ListedCalendar {
  const source: Partial<Source> = native.source ?? {};
  const isLocal = source.isLocalAccount === true || source.type?.toLowerCase() === 'local';
  return {
    native,
    writable: native.allowsModifications,
    info: {
      id: native.id,
      title: native.title || 'Untitled',
      // Android's source id only repeats the name, which two kinds of account can share.
      accountKey: platform === 'ios' ? (source.id ?? '') : [source.type, source.name].join(':'),
      accountName: isLocal ? 'On this phone' : source.name || 'Other',
      color: native.color ?? null,
      hidden: native.isVisible === false,
      phoneOnly: isLocal || native.isSynced === false,
    },
  };
}

export async function listCalendars(device: CalendarDevice): Promise<ListedCalendar[]> {
  const { module, platform } = device;
  const calendars = await module.getCalendars(module.EntityTypes.EVENT);
  return calendars.map((calendar) => describe(calendar, platform));
}

/** Whether an id from an earlier listing still names the same calendar, shown or hidden as it was. */
export function isUnchanged(before: CalendarInfo, calendars: ListedCalendar[]): boolean {
  const fields = ['id', 'title', 'accountKey', 'hidden'] as const;
  return calendars.some(({ info }) => fields.every((field) => info[field] === before[field]));
}
