import { isIsoDate } from '../../dates/calendar-dates';
import type { IsoDate } from '../../dates/calendar-dates';

const ALONE_ON_A_LINE = /^[^\S\r\n]*\[wx:(\d{4}-\d\d-\d\d)\][^\S\r\n]*$/gm;
const ANYWHERE = /\[wx:(\d{4}-\d\d-\d\d)\]/g;
const MARKER_LIKE = /\[( *wx *:[\d -]*)\]/gi;

export interface MarkedText {
  before: string;
  date: IsoDate;
  after: string;
}

export function markerOf(date: IsoDate): string {
  return `[wx:${date}]`;
}

/** Round brackets keep what a user typed readable, and stop it from claiming a date. */
export function defuseMarkers(text: string): string {
  return text.replace(MARKER_LIKE, '($1)');
}

/** Of several markers, ours is the first that has a line to itself; the others were pasted in. */
export function splitAtMarker(text: string): MarkedText | null {
  for (const pattern of [ALONE_ON_A_LINE, ANYWHERE]) {
    for (const match of text.matchAll(pattern)) {
      const [marker, date = ''] = match;
      if (!isIsoDate(date)) continue;
      const after = text.slice(match.index + marker.length);
      return { before: text.slice(0, match.index), date, after };
    }
  }
  return null;
}

export function isMarkerLine(line: string): boolean {
  const marked = splitAtMarker(line);
  return marked !== null && marked.before + marked.after === '';
}
