import type { Device } from '../phone/device';
import type { StoredCalendar } from '../world-data';
import { defaultCalendar } from './native-calendar';
import { nativeError } from './native-error';
import { sourceOf } from './sources';
import type { NativeSource } from './sources';

export interface CalendarInput {
  title?: string;
  color?: string;
  entityType?: string;
  sourceId?: string;
  source?: Partial<NativeSource>;
  accessLevel?: string;
  isVisible?: boolean;
  allowedReminders?: string[];
  allowedAvailabilities?: string[];
  allowedAttendeeTypes?: string[];
}

type Placement = Omit<StoredCalendar, 'key' | 'title' | 'color'>;

const WRITING_LEVELS = ['owner', 'editor', 'contributor', 'root'];

function placeOnIos(device: Device, { entityType, sourceId }: CalendarInput): Placement {
  if (entityType !== 'event') throw nativeError('ERR_ENTITY_NOT_SUPPORTED', 'No entity type');
  const account = sourceId
    ? device.accounts().find((candidate) => sourceOf(device, candidate).id === sourceId)
    : device.store.accountOf(defaultCalendar(device).key);
  if (account?.kind !== 'icloud' && account?.kind !== 'local') {
    throw new Error('That account does not allow calendars to be added or removed');
  }
  return { account: account.key, writable: true };
}

function placeOnAndroid(device: Device, input: CalendarInput): Placement {
  const { name, isLocalAccount } = input.source ?? {};
  if (!name) throw new Error('IllegalArgumentException: the name must not be empty');
  const named = device.accounts().find((account) => !isLocalAccount && account.name === name);
  const account = named ?? device.localAccount(name);
  const lists = [input.allowedReminders, input.allowedAvailabilities, input.allowedAttendeeTypes];
  return {
    account: account.key,
    writable: WRITING_LEVELS.includes(input.accessLevel ?? ''),
    missingColumn: lists.some((list) => !list?.length),
    unknownToServer: account.kind !== 'local',
  };
}

export function createCalendar(device: Device, input: CalendarInput): StoredCalendar {
  const { ios, store } = device;
  const { title, color = '#000000' } = input;
  device.permissions.demand('write');
  if (title === undefined) throw nativeError('ERR_MISSING_PARAMETER', 'A calendar needs a title');
  const placement = ios ? placeOnIos(device, input) : placeOnAndroid(device, input);
  const key = store.newKey('calendar');
  if (input.isVisible === false) device.data.hidden.push(key);
  return store.putCalendar({ key, title, color, ...placement });
}
