import { composeEventText, editDay, foreignLines, joinNotes } from '@skykept/core';
import type { Day, EventText, TextPreferences } from '@skykept/core';

import type { EventLink } from '@/services/database/event-link-table';

export interface TextFacts {
  preferences: TextPreferences;
  /** A title that ends in one of these is ours; one that ends in other words was typed. */
  placeNames: string[];
}

export function eventTextOf(day: Day, preferences: TextPreferences): EventText | null {
  return day.weather && composeEventText({ ...day, weather: day.weather }, preferences);
}

export function linesOf(text: EventText | null | undefined): string[] {
  return text ? [text.title, text.notes] : [];
}

/** The day with whatever was typed into these events outside the app joined to its note. */
export function keepOutsideText(
  day: Day,
  events: EventText[],
  link: EventLink | undefined,
  facts: TextFacts,
): { day: Day; joined: string[] } {
  if (events.length === 0) return { day, joined: [] };
  const known = [
    day.userNote,
    ...linesOf(eventTextOf(day, facts.preferences)),
    ...linesOf(link?.ours),
    ...(link?.known ?? []),
  ];
  const placeNames =
    day.placeName === null ? facts.placeNames : [day.placeName, ...facts.placeNames];
  const joined: string[] = [];
  for (const event of events)
    joined.push(...foreignLines(event, { lines: [...known, ...joined], placeNames }));
  if (joined.length === 0) return { day, joined };
  // When it was typed is not known, so it must not outrank a deletion made on another phone.
  const userNote = joinNotes(day.userNote, joined.join('\n'));
  return { day: editDay(day, { userNote }, Date.parse(day.updatedAt)), joined };
}
