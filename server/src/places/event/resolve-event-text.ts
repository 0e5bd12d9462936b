import type { IndexReader } from '../store/index-reader';
import type { Town } from '../store/records';
import { airportTown } from './airports';
import { chooseTown } from './choose-town';
import { stopsOf, withoutLinks } from './clean-text';
import { parseText } from './parse-text';
import { findReadings } from './readings';

/** The town in a calendar event's location text. A wrong town is worse than none. */
export function resolveEventText(index: IndexReader, text: string): Town | null {
  const stops = stopsOf(withoutLinks(text));
  const parsed = parseText(index, stops.at(-1) ?? '');
  const readings = findReadings(parsed);
  return airportTown(parsed, readings, stops.length > 1) ?? chooseTown(parsed, readings);
}
