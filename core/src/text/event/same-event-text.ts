import type { EventText } from '../../model/calendar-event';
import { comparable, splitLines } from '../lines';
import { plainNotes } from './notes';

function comparableNotes(notes: string): string {
  return splitLines(plainNotes(notes)).map(comparable).filter(Boolean).join('\n');
}

/** Equal but for the HTML and white space that a calendar may have put in. */
export function sameEventText(found: EventText, ours: EventText): boolean {
  return (
    (found.title === ours.title || comparable(found.title) === comparable(ours.title)) &&
    (found.notes === ours.notes || comparableNotes(found.notes) === comparableNotes(ours.notes))
  );
}
