import { DAY_MS, toInstant } from '@skykept/core';

import type { Device } from '../phone/device';
import type { Span, StoredEvent } from '../world-data';
import { fieldsOf, timesOf } from './event-input';
import type { EventInput } from './event-input';
import { toReportedSpan, toStoredSpan } from './event-times';
import { nativeError } from './native-error';
import { nativeObject } from './native-object';

export interface NativeEvent {
  update(input: EventInput): Promise<void>;
  delete(): Promise<void>;
}

export interface Sighting {
  event: StoredEvent;
  /** The times to report. */
  span: Span;
  /** Which occurrence of a repeating event, counted from zero. */
  occurrence?: number;
  /** It came from the root `listEvents`, which leaves out the JavaScript wrapper. */
  unwrapped?: boolean;
}

function reportedTime({ ios, data: { digits } }: Device, epochMs: number): string {
  const time = toInstant(epochMs);
  return ios || !digits ? time : time.replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}

function reportedFields(device: Device, { event, span }: Sighting, id: string): object {
  const { ios, store } = device;
  const cancelled = ios ? 'cancelled' : 'canceled';
  const isLocal = store.accountOf(event.calendar)?.kind === 'local';
  return {
    id,
    calendarId: device.calendarIds.idOf(event.calendar),
    title: ios ? (event.title ?? '') : event.title,
    notes: event.notes,
    location: event.location,
    allDay: event.allDay,
    startDate: reportedTime(device, span.startMs),
    endDate: reportedTime(device, span.endMs),
    timeZone: ios && event.allDay ? undefined : 'UTC',
    status: event.cancelled ? cancelled : ios ? 'none' : null,
    recurrenceRule: event.occurrences ? { frequency: 'daily' } : null,
    alarms: Array.from({ length: ios ? (event.alarms ?? 0) : 0 }, () => ({ relativeOffset: -30 })),
    availability: ios && isLocal ? 'notSupported' : (event.availability ?? 'busy'),
  };
}

export function occurrenceSpan({ allDay, startMs, endMs }: Span, occurrence: number): Span {
  return { allDay, startMs: startMs + occurrence * DAY_MS, endMs: endMs + occurrence * DAY_MS };
}

/** Like the real one it holds an id and a copy of the fields, and writes to whatever has that id. */
export function nativeEvent(device: Device, sighting: Sighting): NativeEvent {
  const { ios, store, gate, permissions, eventIds } = device;
  const { occurrence = 0, unwrapped } = sighting;
  const id = eventIds.idOf(sighting.event.key);
  let fields: object | null = reportedFields(device, sighting, id);

  function target(): StoredEvent | undefined {
    permissions.demand('write');
    if (ios && !fields) throw nativeError('ERR_ITEM_NO_LONGER_EXISTS', 'The item is gone');
    const event = store.events.get(eventIds.keyOf(id) ?? '');
    if (!ios) return event;
    if (!event) throw new Error('The operation could not be completed');
    if (!store.calendars.get(event.calendar)?.writable) throw new Error('Calendar is read only');
    if (!event.occurrences) return event;
    // iOS changes one occurrence alone, where Android changes the whole series.
    store.putEvent({ ...event, detached: [...(event.detached ?? []), occurrence] });
    const { occurrences, detached, ...single } = event;
    return { ...single, ...occurrenceSpan(event, occurrence), key: store.newKey('event') };
  }

  function update(input: EventInput): void {
    const values = Object.values(input);
    if (unwrapped && (!ios || values.some((value) => value instanceof Date))) {
      throw nativeError('ERR_ARGUMENT_CAST', 'The arguments were not converted');
    }
    const event = target();
    if (!event) throw new Error('Event not found after update');
    const named = Object.entries(input).filter(([, value]) => !(unwrapped && value === null));
    const movesIt = input.startDate ?? input.endDate ?? input.allDay !== undefined;
    const times = movesIt
      ? toStoredSpan(device, timesOf(device, input, toReportedSpan(device, event)))
      : {};
    const changes = fieldsOf(device, Object.fromEntries(named));
    const saved = store.putEvent({ ...event, ...changes, ...times });
    fields = reportedFields(device, { event: saved, span: toReportedSpan(device, saved) }, id);
  }

  function remove(): void {
    const event = target();
    if (event) store.dropEvent(event.key);
    fields = null;
  }

  return nativeObject(() => fields, {
    update: (input: EventInput) => gate.run('updateEvent', () => update(input)),
    delete: () => gate.run('deleteEvent', remove),
  });
}
