import type { IndexReader } from '../store/index-reader';
import type { Town } from '../store/records';
import { townByAirportCode } from './airports/by-code';
import { townByAirportName } from './airports/by-name';
import { chooseTown } from './choose-town';
import { findReadings } from './find-readings';
import { parseText } from './parse/parse-text';
import { stopsOf } from './parse/stops';

/** The town in a calendar event's location text. A wrong town is worse than none. */
export function resolveEventText(index: IndexReader, text: string): Town | null {
  const stops = stopsOf(text);
  const parsed = parseText(index, stops.at(-1) ?? '');
  const readings = findReadings(parsed);
  return (
    townByAirportCode(parsed, stops.length > 1) ??
    townByAirportName(parsed, readings) ??
    chooseTown(parsed, readings)
  );
}
