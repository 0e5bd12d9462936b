import type { PrecipUnit, TempUnit } from '../../model/settings';

export type GustUnit = 'km/h' | 'mph';
export type Unit = TempUnit | PrecipUnit | GustUnit | '%' | 'cm' | 'm/s' | 'kn';

/** Degrees Celsius, millimetres or kilometres an hour in one of each unit. */
const METRIC_SIZE: Record<Unit, number> = {
  C: 1,
  F: 5 / 9,
  '%': 1,
  mm: 1,
  cm: 10,
  in: 25.4,
  'km/h': 1,
  mph: 1.609344,
  'm/s': 3.6,
  kn: 1.852,
};

const FREEZING_F = 32;

/** Drops the error of binary arithmetic, so that ten times 0.1 mm is 1 mm. Never gives -0. */
export function withoutNoise(value: number): number {
  return Number(value.toFixed(9)) + 0;
}

export function toMetric(value: number, unit: Unit): number {
  return withoutNoise((unit === 'F' ? value - FREEZING_F : value) * METRIC_SIZE[unit]);
}

export function fromMetric(value: number, unit: Unit): number {
  return withoutNoise(value / METRIC_SIZE[unit] + (unit === 'F' ? FREEZING_F : 0));
}

export function gustUnitOf(precipUnit: PrecipUnit): GustUnit {
  return precipUnit === 'in' ? 'mph' : 'km/h';
}
