import type { Units } from '../../model/settings';
import type { DayWeather } from '../../model/weather';
import { gustUnitOf } from '../units/conversions';
import type { Unit } from '../units/conversions';
import { amountNumber, wholeNumber } from '../units/format';

/** The Custom form as it is typed, in the user's units. */
export interface CustomFields {
  emojis: string[];
  high: string;
  low: string;
  precipProb: string;
  precipAmount: string;
  gust: string;
  description: string;
}

export type CustomErrors = Partial<Record<keyof CustomFields, string>>;

export function toCustomFields(weather: DayWeather | null, units: Units): CustomFields {
  const whole = (metric: number | null | undefined, unit: Unit): string =>
    metric == null ? '' : wholeNumber(metric, unit);
  return {
    emojis: [...(weather?.emojis ?? [])],
    high: whole(weather?.highC, units.tempUnit),
    low: whole(weather?.lowC, units.tempUnit),
    precipProb: whole(weather?.precipProb, '%'),
    precipAmount: weather?.precipMm == null ? '' : amountNumber(weather.precipMm, units.precipUnit),
    gust: whole(weather?.gustKph, gustUnitOf(units.precipUnit)),
    description: weather?.description ?? '',
  };
}
