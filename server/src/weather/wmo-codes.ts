import type { Condition } from '@skykept/core';

const CODES: Record<Condition, number[]> = {
  clear: [0],
  'mostly-clear': [1],
  'partly-cloudy': [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  sleet: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 97, 99],
};

const BY_CODE = new Map(
  Object.entries(CODES).flatMap(([condition, codes]) =>
    codes.map((code) => [code, condition as Condition] as const),
  ),
);

/** Null for a code that the engine does not document: a model's own codes pass through it. */
export function conditionOfWmo(code: number): Condition | null {
  return BY_CODE.get(code) ?? null;
}
