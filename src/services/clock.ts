import { dateAt } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

/** The phone's time and zone. Either can be wrong, or change at any moment. */
export interface Clock {
  now(): number;
  /** How far the phone's zone stands ahead of UTC at that moment. */
  offsetMinutes(epochMs: number): number;
}

export function localDate(clock: Clock, epochMs: number = clock.now()): IsoDate {
  return dateAt(epochMs, clock.offsetMinutes(epochMs));
}
