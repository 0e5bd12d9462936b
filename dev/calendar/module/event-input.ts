import type { Device } from '../phone/device';
import type { Span, StoredEvent } from '../world-data';
import { parseDate } from './event-times';
import type { DateInput } from './event-times';
import { nativeError } from './native-error';

export interface EventInput {
  title?: string | null;
  notes?: string | null;
  location?: string | null;
  allDay?: boolean;
  startDate?: DateInput;
  endDate?: DateInput;
  alarms?: unknown[] | null;
  availability?: string;
}

const ANDROID_AVAILABILITIES = ['busy', 'free', 'tentative'];

/** The fields that a write names, but for its times. Null clears one. */
export function fieldsOf({ ios }: Device, input: EventInput): Partial<StoredEvent> {
  const { title, notes, location, availability } = input;
  if (!ios && availability && !ANDROID_AVAILABILITIES.includes(availability)) {
    throw nativeError('ERR_ARGUMENT_CAST', `"${availability}" is no availability`);
  }
  const alarms = input.alarms === null ? 0 : input.alarms?.length;
  const fields = Object.entries({ title, notes, location, availability, alarms });
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
}

export function timesOf(device: Device, input: EventInput, before?: Span): Span {
  return {
    allDay: input.allDay ?? before?.allDay ?? false,
    startMs: before && !input.startDate ? before.startMs : parseDate(device, input.startDate),
    endMs: before && !input.endDate ? before.endMs : parseDate(device, input.endDate),
  };
}
