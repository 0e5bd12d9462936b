import { LIMITS } from '../../model/limits';
import type { TempUnit } from '../../model/settings';
import type { DayWeather } from '../../model/weather';
import { EMOJI_PALETTE } from '../../summary/emoji';
import { comparable, oneLine } from '../lines';
import { formatHighLow } from '../units/format';
import { defuseMarkers } from './marker';

/** A title in our form, with whatever stands around it. Its numbers are in an unknown unit. */
export interface Title {
  before: string;
  emojis: string[];
  high: number;
  low: number;
  /** Words between the temperatures and the place. */
  after: string;
  /** All that follows the dot. */
  place: string;
}

/** Calendars add and drop the selector that follows an emoji, so it plays no part. */
const PALETTE = new Map(EMOJI_PALETTE.map(({ emoji }) => [comparable(emoji), emoji]));
const EMOJI = [...PALETTE.keys()].join('|');
const DEGREES = '([-−]?\\d{1,3})°';
// One emoji more than we write, so that a longer row is seen to be too long.
const OUR_FORM = new RegExp(
  `((?:(?:${EMOJI})[\\ufe0e\\ufe0f]?){1,${LIMITS.maxEmojis + 1}}) ?${DEGREES} ?/ ?${DEGREES}`,
);

export function composeTitle(weather: DayWeather, place: string, tempUnit: TempUnit): string {
  const title = `${weather.emojis.join('')} ${formatHighLow(weather, tempUnit)}`;
  const name = defuseMarkers(oneLine(place));
  return name ? `${title} · ${name}` : title;
}

export function parseTitle(text: string): Title | null {
  const line = oneLine(text);
  const match = OUR_FORM.exec(line);
  if (!match) return null;
  const [ours, row = '', ...degrees] = match;
  const emojis = Array.from(row).flatMap((character) => PALETTE.get(character) ?? []);
  const [high = 0, low = 0] = degrees.map((figure) => Number(figure.replace('−', '-')));
  if (emojis.length > LIMITS.maxEmojis || high < low) return null;
  const [after = '', ...place] = line.slice(match.index + ours.length).split(' · ');
  const before = line.slice(0, match.index);
  return { before, emojis, high, low, after, place: place.join(' · ') };
}

/** The words around our part of a title, without the punctuation that tied them to it. */
export function extraWords({ before, after }: Title, afterPlace: string): string {
  const following = [after, afterPlace].map((words) => words.replace(/^ ?[-–—·,:;|] /, ''));
  return oneLine([before.replace(/ [-–—·|] $/, ''), ...following].join(' '));
}

const HOTTEST_LIKELY_C = { high: 50, low: 37 };
const SHARE_BEYOND_TYPOS = 0.1;
const DAYS_BEYOND_WINTER = 240;

/** Titles name no unit. "75°/60°" can only be Fahrenheit, but "24°/15°" can be either. */
export function guessTempUnit(titles: string[], fallback: TempUnit): TempUnit {
  const days = titles.flatMap((title) => parseTitle(title) ?? []);
  const tooHot = days.filter(
    ({ high, low }) => high > HOTTEST_LIKELY_C.high || low > HOTTEST_LIKELY_C.low,
  );
  if (tooHot.length > days.length * SHARE_BEYOND_TYPOS) return 'F';
  return days.length >= DAYS_BEYOND_WINTER ? 'C' : fallback;
}
