import { DAY_MS } from '@skykept/core';

import type { Device } from '../phone/device';
import { parseDate, toReportedSpan } from './event-times';
import type { DateInput } from './event-times';
import { nativeEvent, occurrenceSpan } from './native-event';
import type { NativeEvent, Sighting } from './native-event';

const FOUR_YEARS_MS = (4 * 365 + 1) * DAY_MS;

export interface EventQuery {
  calendarKeys: (string | undefined)[];
  start: DateInput;
  end: DateInput;
  unwrapped?: boolean;
}

export function listEvents(device: Device, query: EventQuery): NativeEvent[] {
  const { ios, data, store } = device;
  device.permissions.demand('read');
  const from = parseDate(device, query.start);
  const to = Math.min(parseDate(device, query.end), ios ? from + FOUR_YEARS_MS : Infinity);
  const listed = query.calendarKeys.filter((key) => ios || !data.hidden.includes(key ?? ''));

  const sightings: Sighting[] = [];
  for (const event of listed.flatMap((key = '') => store.eventsNear(key, from, to))) {
    const count = event.occurrences ?? 1;
    for (let occurrence = 0; occurrence < count; occurrence += 1) {
      const span = toReportedSpan(device, occurrenceSpan(event, occurrence));
      const { startMs, endMs } = span;
      const overlaps = ios ? startMs < to && endMs > from : startMs <= to && endMs >= from;
      if (!overlaps || event.detached?.includes(occurrence)) continue;
      if (!ios && event.malformedRule) throw new Error('Invalid recurrence rule');
      sightings.push({ event, span, occurrence, unwrapped: query.unwrapped });
    }
  }
  return sightings
    .sort((first, second) => first.span.startMs - second.span.startMs)
    .map((sighting) => nativeEvent(device, sighting));
}
