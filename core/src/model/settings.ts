import { EPOCH } from '../dates/instants';
import type { Instant } from '../dates/instants';

export const NEW_DAY_RULES = [
  'previousDay',
  'allDayEvent',
  'timedEvent',
  'allDayThenTimed',
] as const;
export type NewDayRule = (typeof NEW_DAY_RULES)[number];

export const TEMP_UNITS = ['C', 'F'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

export const PRECIP_UNITS = ['mm', 'in'] as const;
export type PrecipUnit = (typeof PRECIP_UNITS)[number];

export interface Units {
  tempUnit: TempUnit;
  precipUnit: PrecipUnit;
}

/** The settings that shape a day's text. */
export interface TextPreferences extends Units {
  includePrecip: boolean;
  includeWind: boolean;
}

/** The settings that sync. The choice of calendar stays on each phone. */
export interface Settings extends TextPreferences {
  defaultLocationId: string | null;
  newDayRule: NewDayRule;
  updatedAt: Instant;
}

export function firstSettings(units: Units): Settings {
  return {
    ...units,
    includePrecip: true,
    includeWind: true,
    defaultLocationId: null,
    newDayRule: 'previousDay',
    updatedAt: EPOCH,
  };
}
