import type { Hour } from './hours';

export function isAllSnow(hours: Hour[]): boolean {
  const wet = hours.filter((hour) => hour.precipMm > 0);
  return wet.length > 0 && wet.every((hour) => hour.condition === 'snow');
}
