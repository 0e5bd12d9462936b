import type { TextPreferences } from '../model/settings';
import type { DayWeather } from '../model/weather';
import { EMOJI_PALETTE } from '../summary/emoji';
import { SAMPLE_LINE, gustLine, precipLine } from './detail-lines';
import { capitalize, oneLine } from './lines';
import { formatTemperature } from './units/format';

const PICTURES = /[\u{1f000}-\u{1faff}\u2600-\u27bf\u2b00-\u2bff\u231a-\u23ff]|\ufe0f|\u200d/gu;

const SPOKEN_UNITS: Record<string, [one: string, many: string]> = {
  '°': ['degree', 'degrees'],
  '%': ['percent chance', 'percent chance'],
  mm: ['millimetre', 'millimetres'],
  in: ['inch', 'inches'],
  'km/h': ['kilometre an hour', 'kilometres an hour'],
  mph: ['mile an hour', 'miles an hour'],
};

function spellOutSigns(line: string): string {
  return line
    .replace(/-/g, 'minus ')
    .replace('<', 'less than ')
    .replace(
      /([\d.]+) ?(°|%|mm|in|km\/h|mph)/g,
      (_match, figure: string, unit: string) =>
        `${figure} ${SPOKEN_UNITS[unit]?.[figure === '1' ? 0 : 1]}`,
    );
}

function nameEmojis(emojis: string[]): string {
  const entries = emojis.flatMap((emoji) => EMOJI_PALETTE.filter((entry) => entry.emoji === emoji));
  return capitalize(entries.map(({ name }) => name.toLowerCase()).join(', then '));
}

/** The day as a screen reader should say it, with words for emoji, signs and units. */
export function speakWeather(weather: DayWeather, prefs: TextPreferences): string {
  const sky = oneLine(weather.description.replace(PICTURES, '')) || nameEmojis(weather.emojis);
  const high = formatTemperature(weather.highC, prefs.tempUnit);
  const low = formatTemperature(weather.lowC, prefs.tempUnit);
  const figures = [
    `High ${high}, low ${low}`,
    precipLine(weather, prefs),
    gustLine(weather, prefs),
  ];
  return [
    sky,
    ...figures.map((line) => spellOutSigns(line ?? '')),
    weather.sample ? SAMPLE_LINE : '',
  ]
    .filter(Boolean)
    .map((sentence) => (/[.!?…]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}
