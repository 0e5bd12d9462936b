import type { EventText } from '../../model/calendar-event';
import { comparable, oneLine, splitLines } from '../lines';
import { descriptionLine } from './compose-event-text';
import { defuseMarkers } from './marker';
import { unmarkedLines } from './notes';
import { parseEvent } from './parse-event';
import type { Line } from './parse-event';
import { extraWords, parseTitle } from './title';

export interface KnownText {
  /** Whole titles and notes, of the record or as written or seen. An entry may have several lines. */
  lines: string[];
  placeNames: string[];
}

/** The same for a line as it was typed and as we would write it. */
function keyOf(line: string): string {
  return descriptionLine(comparable(line));
}

/** What follows the longest known place name that the text starts with. */
function afterKnownPlace(text: string, known: KnownText): string {
  const place = text.normalize('NFC');
  const lengths = [...known.placeNames, ...known.lines.map((line) => parseTitle(line)?.place ?? '')]
    .map((name) => defuseMarkers(oneLine(name)).normalize('NFC'))
    .filter((name) => place.startsWith(name) && /^(?:$|[ ,.:;!?(])/.test(place.slice(name.length)))
    .map((name) => name.length);
  return place.slice(Math.max(0, ...lengths));
}

/** We write one line of each form at most, so a second was typed, however like ours it reads. */
function typedLines(lines: Line[]): Line[] {
  const forms = lines.map((line) =>
    line.form === 'detail' ? Object.keys(line.detail).join() : line.form,
  );
  return lines.filter(
    ({ form }, index) => form === 'typed' || forms.indexOf(forms[index] ?? '') < index,
  );
}

/** What someone typed into an event outside the app: plain lines, in order and once each. */
export function foreignLines(found: EventText, known: KnownText): string[] {
  const seen = new Set(
    known.lines
      .flatMap((entry) => [entry, ...splitLines(entry), ...unmarkedLines(entry)])
      .map(keyOf),
  ).add('');
  const { title, lines } = parseEvent(found);
  const fromTitle =
    title && !seen.has(keyOf(found.title))
      ? extraWords(title, afterKnownPlace(title.place, known))
      : oneLine(found.title);
  const fromNotes = typedLines(lines).map(({ text }) => text.trim());
  return [fromTitle, ...fromNotes].filter((line) => {
    const key = keyOf(line);
    return !seen.has(key) && seen.add(key);
  });
}
