import { HOUR_MS } from '../dates/calendar-dates';
import type { Condition } from './conditions';
import type { Hour } from './hours';

/** `wintry` is an amount near freezing that no icon explains, so its form is not known. */
export type Fall = 'rain' | 'sleet' | 'snow' | 'thunder' | 'wintry';

export interface WetHour extends Hour {
  fall: Fall;
  /** An icon in this hour or one beside it says what fell. */
  explained: boolean;
}

const FALLS: Partial<Record<Condition, Fall>> = {
  drizzle: 'rain',
  rain: 'rain',
  sleet: 'sleet',
  snow: 'snow',
  thunderstorm: 'thunder',
};

const SNOW_UP_TO_C = 2;

export function fallOfIcon(hour: Hour | undefined): Fall | undefined {
  return hour?.condition ? FALLS[hour.condition] : undefined;
}

/**
 * The hours with an amount, and what it fell as. An icon shows a moment and an amount covers an
 * hour, so the start or end of a spell often stands under the dry icon next to it.
 */
export function findWetHours(hours: Hour[]): WetHour[] {
  const whenCold = hours.some((hour) => hour.condition === 'snow') ? 'snow' : 'wintry';
  return hours.flatMap((hour, index) => {
    if (!(hour.precipMm > 0)) return [];
    const shown = [hour, hours[index + 1], hours[index - 1]]
      .filter((near) => near && Math.abs(Date.parse(near.time) - Date.parse(hour.time)) <= HOUR_MS)
      .map(fallOfIcon)
      .find(Boolean);
    const fall = shown ?? (hour.tempC > SNOW_UP_TO_C ? 'rain' : whenCold);
    return { ...hour, fall, explained: shown !== undefined };
  });
}

/** The amounts decide. With none, the icons do, so that a chance of snow is not called rain. */
export function isAllSnow(hours: Hour[]): boolean {
  const measured = findWetHours(hours).map(({ fall }) => fall);
  const falls = measured.length > 0 ? measured : hours.flatMap((hour) => fallOfIcon(hour) ?? []);
  return falls.length > 0 && falls.every((fall) => fall === 'snow');
}
