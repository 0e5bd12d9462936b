import { EPOCH, blankDay, isGeneratedDescription, readEventText } from '@skykept/core';
import type { Day, IsoDate, TempUnit } from '@skykept/core';

import type { MarkedEvent } from '@/services/calendar/calendar-service';

export interface ReadingFacts {
  today: IsoDate;
  foundUnit: TempUnit;
  /** Null until a default location is chosen. */
  homeName: string | null;
}

/**
 * A finished day is what its event shows, and so is today if a fetch at home would bury its place
 * or a correction. Otherwise today, or a title typed over, keeps its note.
 */
export function readBackDay(
  event: MarkedEvent,
  placeholder: Day | undefined,
  { today, foundUnit, homeName }: ReadingFacts,
): Day {
  const blank = blankDay(event.date, EPOCH);
  const inUnit = readEventText(event, foundUnit);
  // An event that a change of units did not reach shows it when no °C can be that high.
  const { weather, placeName, note } = inUnit.weather ? inUnit : readEventText(event, 'F');
  const away = placeName !== null && !placeName.startsWith(homeName ?? '');
  const corrected = weather !== null && !isGeneratedDescription(weather.description);
  if (weather !== null && (event.date < today || away || corrected)) {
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
