import type { EventText } from '../../model/calendar-event';
import { isGeneratedDescription } from '../../summary/description/grammar';
import { readDetailLine } from '../detail-lines';
import type { Detail } from '../detail-lines';
import { comparable } from '../lines';
import { unmarkedLines } from './notes';
import { parseTitle } from './title';
import type { Title } from './title';

export type Line =
  | { form: 'blank' | 'description' | 'typed'; text: string }
  | { form: 'detail'; text: string; detail: Detail };

export interface ParsedEvent {
  title: Title | null;
  /** Every line of the notes but the marker. */
  lines: Line[];
}

function parseLine(text: string): Line {
  if (!text.trim()) return { form: 'blank', text };
  const line = comparable(text);
  const detail = readDetailLine(line);
  if (detail) return { form: 'detail', text, detail };
  return { form: isGeneratedDescription(line) ? 'description' : 'typed', text };
}

/** Sorts an event's text into our own forms and what someone typed. */
export function parseEvent({ title, notes }: EventText): ParsedEvent {
  return { title: parseTitle(title), lines: unmarkedLines(notes).map(parseLine) };
}
