import type { EventText } from '../../model/calendar-event';
import { LIMITS } from '../../model/limits';
import type { TempUnit } from '../../model/settings';
import type { DayWeather } from '../../model/weather';
import { weatherErrors } from '../custom/limit-errors';
import { oneLine } from '../lines';
import { toMetric } from '../units/conversions';
import { parseEvent } from './parse-event';
import type { Line } from './parse-event';
import { extraWords } from './title';
import type { Title } from './title';

export interface ReadEvent {
  /** Null when the title is not in our form. All the text is then in the note. */
  weather: DayWeather | null;
  placeName: string | null;
  note: string;
}

const LONGEST_PLACE_NAME = 200;

function weatherOfTitle({ emojis, high, low }: Title, tempUnit: TempUnit): DayWeather | null {
  const weather = {
    emojis,
    highC: toMetric(high, tempUnit),
    lowC: toMetric(low, tempUnit),
    precipProb: null,
    precipMm: null,
    gustKph: null,
    description: '',
    hoursAvailable: 0,
    segments: [],
    allSnow: false,
    sample: false,
  };
  const errors = weatherErrors(weather, { tempUnit, precipUnit: 'mm' });
  return Object.keys(errors).length === 0 ? weather : null;
}

/** One in our words wins, since text may have been typed above it. */
function findDescription(block: Line[]): Line | undefined {
  const [first] = block;
  const fits = first?.form === 'typed' && oneLine(first.text).length <= LIMITS.typedDescription;
  return block.find(({ form }) => form === 'description') ?? (fits ? first : undefined);
}

/** Takes the weather from the lines above the first blank one, and leaves the rest. */
function readLines(lines: Line[]): { shown: Partial<DayWeather>; rest: Line[] } {
  const blank = lines.findIndex(({ form }) => form === 'blank');
  const block = blank < 0 ? lines : lines.slice(0, blank);
  const description = findDescription(block);
  const shown = { description: oneLine(description?.text ?? '') };
  const taken = new Set([description]);
  for (const line of block) {
    if (line.form !== 'detail' || Object.keys(line.detail).some((key) => key in shown)) continue;
    Object.assign(shown, line.detail);
    taken.add(line);
  }
  return { shown, rest: lines.filter((line) => !taken.has(line)) };
}

function toNote(fromTitle: string, lines: Line[]): string {
  const fromNotes = lines.map(({ text }) => text).join('\n');
  return `${fromTitle}\n${fromNotes.trim()}`.trim();
}

/** What an event shows, as a day. Text that fits nowhere else is kept in the note. */
export function readEventText(text: EventText, tempUnit: TempUnit): ReadEvent {
  const { title, lines } = parseEvent(text);
  const weather = title && weatherOfTitle(title, tempUnit);
  if (!title || !weather) {
    return { weather: null, placeName: null, note: toNote(oneLine(text.title), lines) };
  }
  const { shown, rest } = readLines(lines);
  const placeName = title.place && title.place.length <= LONGEST_PLACE_NAME ? title.place : null;
  return {
    weather: { ...weather, ...shown },
    placeName,
    note: toNote(extraWords(title, placeName ? '' : title.place), rest),
  };
}
