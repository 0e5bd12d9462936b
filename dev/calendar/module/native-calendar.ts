import type { Device } from '../phone/device';
import type { StoredCalendar } from '../world-data';
import { required } from '../world-store';
import { fieldsOf, timesOf } from './event-input';
import type { EventInput } from './event-input';
import { toStoredSpan } from './event-times';
import type { DateInput } from './event-times';
import { listEvents } from './list-events';
import { nativeError } from './native-error';
import { nativeEvent } from './native-event';
import type { NativeEvent } from './native-event';
import { nativeObject } from './native-object';
import { sourceOf } from './sources';
import type { NativeSource } from './sources';

export interface NativeCalendar {
  listEvents(start: DateInput, end: DateInput): Promise<NativeEvent[]>;
  createEvent(input: EventInput): Promise<NativeEvent>;
  delete(): Promise<void>;
}

export function defaultCalendar(device: Device): StoredCalendar {
  const calendar = device.calendars().find(({ writable }) => writable);
  if (!calendar) throw nativeError('ERR_DEFAULT_CALENDAR_NOT_FOUND', 'No default calendar');
  return calendar;
}

function reportedFields(device: Device, calendar: StoredCalendar, id: string): object {
  const { ios, data, store } = device;
  const { key, title, color, writable } = calendar;
  const source = sourceOf(device, required(store.accounts, calendar.account));
  const wasStored = store.calendars.has(key);
  return {
    id,
    title,
    color,
    allowsModifications: writable,
    isVisible: ios ? undefined : !data.hidden.includes(key),
    isSynced: ios ? undefined : true,
    get source(): NativeSource {
      if (ios && wasStored && !store.calendars.has(key))
        throw new Error('Crash: a deleted calendar’s source');
      return source;
    },
  };
}

/** Like the real one it holds an id and a copy of the fields, and works on whatever has that id. */
export function nativeCalendar(device: Device, calendar: StoredCalendar): NativeCalendar {
  const { ios, store, gate, permissions, calendarIds } = device;
  const id = calendarIds.idOf(calendar.key);
  const target = (): StoredCalendar | undefined => store.calendars.get(calendarIds.keyOf(id) ?? '');
  let fields: object | null = reportedFields(device, calendar, id);

  function createEvent(input: EventInput): NativeEvent {
    if (!permissions.isWriteOnly()) permissions.demand('write');
    // With write-only access, iOS itself chooses where the event goes.
    const home = permissions.isWriteOnly() ? defaultCalendar(device) : target();
    if (ios && !home?.writable) throw new Error('That calendar does not allow events to be added');
    const span = timesOf(device, input);
    const event = {
      key: store.newKey('event'),
      calendar: (home ?? calendar).key,
      title: null,
      notes: null,
      location: null,
      ...fieldsOf(device, input),
      ...toStoredSpan(device, span),
    };
    if (store.accountOf(event.calendar)?.kind === 'google') event.alarms ||= 1;
    // Android does not check the calendar, so the event of a deleted one goes nowhere.
    if (home) store.putEvent(event);
    // The result only echoes the times that it was given.
    return nativeEvent(device, { event, span });
  }

  function remove(): void {
    permissions.demand('write');
    store.dropCalendar(target()?.key ?? '');
    fields = null;
  }

  return nativeObject(() => fields, {
    listEvents: (start: DateInput, end: DateInput) =>
      gate.run('listEvents', () =>
        listEvents(device, { calendarKeys: [target()?.key], start, end }),
      ),
    createEvent: (input: EventInput) => gate.run('createEvent', () => createEvent(input)),
    delete: () => gate.run('deleteCalendar', remove),
  });
}
