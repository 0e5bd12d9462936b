import type { DayRecord } from '@skykept/core';

import { useStore } from './use-app';

/** The name of the day's place, when that is not the default one. */
export function useAwayPlace({ locationId, placeName }: DayRecord): string | null {
  return useStore('settings', ({ defaultLocation }) => {
    // A day read back from its event has a name at most.
    const home = locationId
      ? locationId === defaultLocation?.id
      : placeName === defaultLocation?.name;
    return home ? null : placeName;
  });
}
