import type { IsoDate } from '../../dates/calendar-dates';
import { splitLines } from '../lines';
import { LINE_TAG, htmlToText } from './html-to-text';
import { isMarkerLine, markerOf, splitAtMarker } from './marker';
import type { MarkedText } from './marker';

const HAS_LINE_TAG = new RegExp(LINE_TAG, 'i');
const STARTS_WITH_LINE_TAG = new RegExp(`^[^\\r\\n]*?${LINE_TAG}`, 'i');
const ENDS_WITH_LINE_TAG = new RegExp(`${LINE_TAG}\\s*$`, 'i');
const BLANK_LINE = /(?:^|\n)\r?\n/;

export function endsWithLineTag(text: string): boolean {
  return ENDS_WITH_LINE_TAG.test(text);
}

/**
 * People type tags in plain notes, so a tag proves nothing. What tells is the line break that we
 * wrote before the marker: in HTML it has become a tag, or an element encloses the whole text.
 */
function isHtml({ before, after }: MarkedText): boolean {
  const enclosed = /^\s*<[a-z!]/i.test(before) && /<\/[\w-]+>\s*$/.test(after);
  // A plain note that ends in "<br>" has our blank line somewhere above it.
  const brokenByTag =
    endsWithLineTag(before) && (!BLANK_LINE.test(before) || STARTS_WITH_LINE_TAG.test(after));
  return enclosed || brokenByTag || HAS_LINE_TAG.test(splitLines(before).pop() ?? '');
}

/** An event's notes as plain text, in whichever form the calendar handed them back. */
export function plainNotes(notes: string): string {
  const marked = splitAtMarker(notes);
  if (!marked) {
    const text = htmlToText(notes);
    return STARTS_WITH_LINE_TAG.test(notes) || splitAtMarker(text) ? text : notes;
  }
  if (isHtml(marked)) return htmlToText(notes);
  const { before, date, after } = marked;
  return STARTS_WITH_LINE_TAG.test(after) ? before + htmlToText(markerOf(date) + after) : notes;
}

/** The date that an event's notes claim for it, if they have our marker. */
export function findMarker(notes: string | null): IsoDate | null {
  if (!notes?.includes('wx')) return null;
  return splitAtMarker(plainNotes(notes))?.date ?? null;
}

/** The notes' plain lines, blank ones too, without the marker. */
export function unmarkedLines(notes: string): string[] {
  const text = plainNotes(notes);
  const lines = splitLines(text);
  const marked = splitAtMarker(text);
  if (!marked || lines.some(isMarkerLine)) return lines.filter((line) => !isMarkerLine(line));
  const above = splitLines(marked.before);
  const below = splitLines(marked.after);
  const markerLine = `${above.pop()?.trim()} ${below.shift()?.trim()}`.trim();
  return [...above, markerLine, ...below];
}
