import type { Device } from '../phone/device';
import type { Account, AccountKind } from '../world-data';

export interface NativeSource {
  id: string;
  name: string;
  type: string;
  isLocalAccount?: boolean;
}

const TYPES: Record<AccountKind, { ios: string; android: string }> = {
  icloud: { ios: 'caldav', android: 'bitfire.at.davdroid' },
  google: { ios: 'caldav', android: 'com.google' },
  exchange: { ios: 'exchange', android: 'com.google.android.gm.exchange' },
  local: { ios: 'local', android: 'LOCAL' },
};

export function sourceOf(device: Device, { key, name, kind }: Account): NativeSource {
  if (device.ios) return { id: device.calendarIds.idOf(key), name, type: TYPES[kind].ios };
  return { id: name, name, type: TYPES[kind].android, isLocalAccount: kind === 'local' };
}
