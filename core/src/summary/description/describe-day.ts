import { vote } from '../hours';
import type { Hour } from '../hours';

export function describeDay(hours: Hour[]): string {
  const words = (vote(hours) ?? 'conditions not recorded').replace('-', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
