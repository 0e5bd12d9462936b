import { EPOCH, blankDay, readEventText } from '@skykept/core';
import type { Day, IsoDate, TempUnit } from '@skykept/core';

import type { MarkedEvent } from '@/services/calendar/calendar-service';

/** A finished day is what its event shows. Today, or a title typed over, keeps its note. */
export function readBackDay(
  event: MarkedEvent,
  placeholder: Day | undefined,
  today: IsoDate,
  unit: TempUnit,
): Day {
  const blank = blankDay(event.date, EPOCH);
  const inUnit = readEventText(event, unit);
  // Events older than a change of units keep the old one, which shows when no °C can be that high.
  const { weather, placeName, note } = inUnit.weather ? inUnit : readEventText(event, 'F');
  if (weather !== null && event.date < today) {
    return {
      ...blank,
      source: 'custom',
      readBack: true,
      weather,
      placeName,
      showLocation: placeName !== null,
      userNote: note,
    };
  }
  return { ...(placeholder ?? blank), userNote: note };
}
