import { DAY_MS, MINUTE_MS, daysBetween } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { localDate } from '@/services/clock';
import type { Clock } from '@/services/clock';
import { deviceClock as realClock } from '@/services/device/device-clock';

import { switches } from './switches';

const { offsetMinutes } = realClock;

/** The real time of day, on the date that the dev panel chose. */
export const deviceClock: Clock = {
  offsetMinutes,
  now: () => {
    const now = realClock.now();
    const moved = now + switches.get().daysAhead * DAY_MS;
    return moved + (offsetMinutes(now) - offsetMinutes(moved)) * MINUTE_MS;
  },
};

export function setToday(date: IsoDate | null): void {
  switches.update({ daysAhead: date ? daysBetween(localDate(realClock), date) : 0 });
}
