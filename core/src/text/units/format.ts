import type { PrecipUnit, TempUnit } from '../../model/settings';
import type { DayWeather } from '../../model/weather';
import { fromMetric, toMetric, withoutNoise } from './conversions';
import type { Unit } from './conversions';

const SMALLEST_SHOWN: Record<PrecipUnit, number> = { mm: 0.1, in: 0.01 };
const WHOLE_FROM_MM = 10;

/** A metric value as a whole number of the unit. */
export function wholeNumber(metric: number, unit: Unit): string {
  // A typed 69.5 °F comes back from Celsius a hair short.
  return String(Math.round(Number(fromMetric(metric, unit).toFixed(6))));
}

/** An amount without its unit: "4.5", "12", or "<0.1" for a trace. */
export function amountNumber(mm: number, unit: PrecipUnit): string {
  const amount = fromMetric(mm, unit);
  if (mm > 0 && amount < SMALLEST_SHOWN[unit]) return `<${SMALLEST_SHOWN[unit]}`;
  const steps = unit === 'mm' && amount >= WHOLE_FROM_MM ? 1 : 1 / SMALLEST_SHOWN[unit];
  return String(Math.round(withoutNoise(amount * steps)) / steps);
}

/** What stands for a trace whose true size is not known. */
export function traceMm(unit: PrecipUnit): number {
  return toMetric(SMALLEST_SHOWN[unit] / 2, unit);
}

export function formatTemperature(celsius: number, tempUnit: TempUnit): string {
  return `${wholeNumber(celsius, tempUnit)}°`;
}

export function formatHighLow(
  { highC, lowC }: Pick<DayWeather, 'highC' | 'lowC'>,
  tempUnit: TempUnit,
): string {
  return `${formatTemperature(highC, tempUnit)}/${formatTemperature(lowC, tempUnit)}`;
}

export function formatAmount(mm: number, precipUnit: PrecipUnit): string {
  return `${amountNumber(mm, precipUnit)} ${precipUnit}`;
}
