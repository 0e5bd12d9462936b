/** Mildest first. */
export const CONDITIONS = [
  'clear',
  'mostly-clear',
  'partly-cloudy',
  'cloudy',
  'fog',
  'drizzle',
  'rain',
  'sleet',
  'snow',
  'thunderstorm',
] as const;
export type Condition = (typeof CONDITIONS)[number];

const NIGHT = '-night';
const WITH_SUN: readonly Condition[] = ['clear', 'mostly-clear', 'partly-cloudy', 'drizzle'];

/** An hour's icon. Unknown daylight counts as day. */
export function iconOf(condition: Condition, isDay: boolean | null): string {
  return isDay === false && WITH_SUN.includes(condition) ? condition + NIGHT : condition;
}

export function conditionOfIcon(icon: string): Condition | null {
  return CONDITIONS.find((condition) => icon === condition || icon === condition + NIGHT) ?? null;
}

export function isNightIcon(icon: string): boolean {
  return icon.endsWith(NIGHT);
}
