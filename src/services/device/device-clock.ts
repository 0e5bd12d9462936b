import { zoneOffsets } from '@skykept/core';
import { getTimeZone } from 'react-native-localize';

import type { Clock } from '@/services/clock';

let known: { zone: string; offsetAt: Clock['offsetMinutes'] } | undefined;

export const deviceClock: Clock = {
  now: () => Date.now(),
  offsetMinutes: (epochMs) => {
    const zone = getTimeZone();
    // The name only shows a change: Hermes refuses some names that the system uses.
    if (known?.zone !== zone) known = { zone, offsetAt: zoneOffsets() };
    return known.offsetAt(epochMs);
  },
};
