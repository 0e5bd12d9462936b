import type { PermissionResponse } from 'expo-calendar';

import type { CalendarDevice } from './calendar-device';
import { calendarFailure } from './calendar-failure';
import type { CalendarAccess } from './calendar-service';

const SETTLE_TRIES = 5;
const SETTLE_PAUSE_MS = 200;

function accessOf({ granted, canAskAgain }: PermissionResponse): CalendarAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export async function getAccess({ module }: CalendarDevice): Promise<CalendarAccess> {
  return accessOf(await module.getCalendarPermissions());
}

/** Always asks: with write-only access iOS offers an upgrade, though it says it cannot ask again. */
export async function requestAccess({ module }: CalendarDevice): Promise<CalendarAccess> {
  let response = await module.requestCalendarPermissions();
  // Just after a grant, iOS can still report the status from before it.
  if (!response.granted) response = await module.getCalendarPermissions();
  for (let tries = 0; tries < SETTLE_TRIES && response.status === 'undetermined'; tries += 1) {
    await new Promise((resolve) => setTimeout(resolve, SETTLE_PAUSE_MS));
    response = await module.getCalendarPermissions();
  }
  return accessOf(response);
}

export async function requireAccess(device: CalendarDevice): Promise<void> {
  if ((await getAccess(device)) !== 'granted') throw calendarFailure('noAccess');
}
