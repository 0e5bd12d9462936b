import { LIMITS } from '../../model/limits';
import type { Units } from '../../model/settings';
import type { DayWeather } from '../../model/weather';
import { wholeNumber } from '../units/format';
import type { CustomErrors } from './custom-fields';

type Limited = Pick<
  DayWeather,
  'emojis' | 'highC' | 'lowC' | 'precipProb' | 'precipMm' | 'gustKph' | 'description'
>;

function isOutside(value: number | null, least: number, most: number = Number.MAX_VALUE): boolean {
  return value !== null && !(value >= least && value <= most);
}

function tooLong(what: string, length: number, limit: number): string {
  return `Shorten the ${what} to ${limit} characters. It has ${length}.`;
}

/** Tests metric values against the limits, and words each miss in the user's units. Empty if none. */
export function weatherErrors(weather: Limited, { tempUnit }: Units): CustomErrors {
  const { minTempC, maxTempC, maxEmojis, typedDescription } = LIMITS;
  const [coldest, hottest] = [minTempC, maxTempC].map((limit) => wholeNumber(limit, tempUnit));
  const outOfRange = `Enter a temperature between ${coldest} and ${hottest} °${tempUnit}.`;
  const errors: CustomErrors = {};
  if (isOutside(weather.emojis.length, 1, maxEmojis))
    errors.emojis = `Pick 1 to ${maxEmojis} emoji.`;
  if (isOutside(weather.highC, minTempC, maxTempC)) errors.high = outOfRange;
  if (isOutside(weather.lowC, minTempC, maxTempC)) errors.low = outOfRange;
  if (!errors.high && !errors.low && weather.highC < weather.lowC) {
    errors.high = 'The high must be at least the low.';
  }
  if (isOutside(weather.precipProb, 0, 100))
    errors.precipProb = 'Enter a chance between 0 and 100%.';
  if (isOutside(weather.precipMm, 0)) errors.precipAmount = 'Enter an amount of 0 or more.';
  if (isOutside(weather.gustKph, 0)) errors.gust = 'Enter a speed of 0 or more.';
  if (weather.description.length > typedDescription) {
    errors.description = tooLong('description', weather.description.length, typedDescription);
  }
  return errors;
}

/** Joined text can take a note past the limit. Such a note can still be saved if it does not grow. */
export function noteError(typed: string, storedBefore: string): string | null {
  const limit = Math.max(LIMITS.typedNote, storedBefore.length);
  return typed.length > limit ? tooLong('note', typed.length, limit) : null;
}
