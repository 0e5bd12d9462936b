import { conditionOfIcon } from '../conditions';

export function isGeneratedDescription(line: string): boolean {
  return conditionOfIcon(line.toLowerCase().replace(' ', '-')) !== null;
}
