import {
  NO_NOTE_HISTORY,
  isLive,
  isPlaceholder,
  sameContent,
  withReplacedNote,
} from '@skykept/core';
import type { Day, DayState, DayVersion, FetchProblem, NoteHistory } from '@skykept/core';

import type { QueueState } from './sync-queue';

/** A day's version, with what only this phone knows about it. */
export interface DayRow {
  version: DayVersion;
  problem: FetchProblem | null;
  /** The backend has no better data and never will, so refreshes stop asking. */
  givenUp: boolean;
  /** `due`: the calendar is behind this version. `missing`: its event was removed outside. */
  event: 'written' | 'due' | 'missing';
  queue: QueueState;
  serverVersion: string | null;
  noteHistory: NoteHistory;
}

/** The row after a change made on this phone: the calendar and the server are now behind it. */
export function withVersion(row: DayRow | undefined, version: DayVersion): DayRow {
  if (row && sameContent(row.version, version)) return row;
  const noteOf = (held: DayVersion | undefined): string => (isLive(held) ? held.userNote : '');
  const oldNote = noteOf(row?.version);
  const noteHistory = row?.noteHistory ?? NO_NOTE_HISTORY;
  const placeholder = isPlaceholder(version);
  return {
    version,
    problem: row?.problem ?? null,
    givenUp: row?.givenUp ?? false,
    event: placeholder ? 'written' : 'due',
    queue: placeholder ? 'sent' : 'waiting',
    serverVersion: row?.serverVersion ?? null,
    noteHistory: oldNote === noteOf(version) ? noteHistory : withReplacedNote(noteHistory, oldNote),
  };
}

/** As `withVersion`, for a version whose weather is new, which ends any trouble with fetching. */
export function withNewWeather(row: DayRow | undefined, version: DayVersion): DayRow {
  return { ...withVersion(row, version), problem: null, givenUp: false };
}

export function stateOf(day: Day, { problem, event }: DayRow): DayState {
  if (day.weather === null) return problem === null ? 'pending' : 'error';
  if (event !== 'written') return event === 'missing' ? 'pending' : 'fetched';
  return day.source === 'forecast' && !day.final ? 'stale' : 'saved';
}
