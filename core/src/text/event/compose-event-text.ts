import type { EventText } from '../../model/calendar-event';
import type { Day } from '../../model/day';
import type { TextPreferences } from '../../model/settings';
import type { DayWeather } from '../../model/weather';
import { SAMPLE_LINE, gustLine, precipLine, readDetailLine } from '../detail-lines';
import { oneLine, splitLines } from '../lines';
import { defuseMarkers, markerOf } from './marker';
import { endsWithLineTag } from './notes';
import { composeTitle } from './title';

export type EventDay = Pick<Day, 'date' | 'showLocation' | 'placeName' | 'userNote'> & {
  weather: DayWeather;
};

/** A full stop keeps a typed description from being read back as a rain line or as HTML. */
export function descriptionLine(description: string): string {
  const line = defuseMarkers(oneLine(description));
  return readDetailLine(line) || endsWithLineTag(line) ? `${line}.` : line;
}

export function composeEventText(day: EventDay, prefs: TextPreferences): EventText {
  const { weather } = day;
  const weatherLines = [
    descriptionLine(weather.description),
    precipLine(weather, prefs),
    gustLine(weather, prefs),
    weather.sample ? SAMPLE_LINE : null,
  ].filter(Boolean);
  const note = defuseMarkers(day.userNote).trim();
  // The blank line tells the note from the weather when the event is read back.
  const noteLines = note ? ['', ...splitLines(note)] : [];
  return {
    title: composeTitle(weather, day.showLocation ? (day.placeName ?? '') : '', prefs.tempUnit),
    notes: [...weatherLines, ...noteLines, markerOf(day.date)].join('\n'),
  };
}
