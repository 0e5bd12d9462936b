import type { Condition } from './conditions';

export interface PaletteEmoji {
  emoji: string;
  /** What a screen reader says. */
  name: string;
}

const BY_DAY: Record<Condition, string> = {
  clear: '☀️',
  'mostly-clear': '🌤️',
  'partly-cloudy': '⛅',
  cloudy: '☁️',
  fog: '🌫️',
  drizzle: '🌦️',
  rain: '🌧️',
  sleet: '🌨️',
  snow: '❄️',
  thunderstorm: '⛈️',
};

const MOON = '🌙';

const AFTER_DARK: Record<Condition, string> = {
  ...BY_DAY,
  clear: MOON,
  'mostly-clear': MOON,
  'partly-cloudy': BY_DAY.cloudy,
  drizzle: BY_DAY.rain,
};

/** For hours with a temperature but no known condition: any sky would be a guess. */
export const UNKNOWN_SKY_EMOJI = '🌡️';

export function emojiOf(condition: Condition, dark: boolean): string {
  return (dark ? AFTER_DARK : BY_DAY)[condition];
}

/** Titles are recognised by these, so one that has been released must stay. */
export const EMOJI_PALETTE: readonly PaletteEmoji[] = [
  { emoji: BY_DAY.clear, name: 'Sunny' },
  { emoji: BY_DAY['mostly-clear'], name: 'Mostly sunny' },
  { emoji: BY_DAY['partly-cloudy'], name: 'Partly cloudy' },
  { emoji: BY_DAY.cloudy, name: 'Cloudy' },
  { emoji: BY_DAY.fog, name: 'Fog' },
  { emoji: BY_DAY.drizzle, name: 'Drizzle' },
  { emoji: BY_DAY.rain, name: 'Rain' },
  { emoji: BY_DAY.sleet, name: 'Sleet' },
  { emoji: BY_DAY.snow, name: 'Snow' },
  { emoji: BY_DAY.thunderstorm, name: 'Thunderstorm' },
  { emoji: MOON, name: 'Clear night' },
  { emoji: '💨', name: 'Wind' },
  { emoji: '🌈', name: 'Rainbow' },
  { emoji: '🧊', name: 'Ice' },
  { emoji: '🌪️', name: 'Tornado' },
  { emoji: UNKNOWN_SKY_EMOJI, name: 'Thermometer' },
];
