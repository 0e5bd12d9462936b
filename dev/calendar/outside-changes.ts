import { DAY_MS, dateAt, utcMidnight } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { notesToHtml } from './notes-to-html';
import type { Span, StoredCalendar, StoredEvent } from './world-data';
import { required } from './world-store';
import type { WorldStore } from './world-store';

/** All-day, with both days included, or timed, between ISO instants. */
export type When = { firstDay: IsoDate; lastDay?: IsoDate } | { start: string; end: string };
export type EventDetails = Partial<Omit<StoredEvent, 'key' | keyof Span>>;
export type NewCalendar = Pick<StoredCalendar, 'account' | 'title'> & Partial<StoredCalendar>;

/** What people and servers do to a calendar behind the app's back. Things are named by key. */
export interface OutsideChanges {
  addCalendar(calendar: NewCalendar): string;
  editCalendar(key: string, change: Partial<Omit<StoredCalendar, 'key'>>): void;
  deleteCalendar(key: string): void;
  addEvent(event: { calendar: string } & EventDetails & When): string;
  editEvent(key: string, change: EventDetails): void;
  deleteEvent(key: string): void;
  /** The copy stays on the same days and in the same calendar, unless told otherwise. */
  copyEvent(key: string, to?: { firstDay?: IsoDate; calendar?: string }): string;
  /** A bare date keeps the event's length. */
  moveEvent(key: string, to: IsoDate | When): void;
  returnNotesAsHtml(key: string): void;
  /** Has an account turn the notes of every later write into HTML. */
  setHtmlAccount(account: string, htmlNotes: boolean): void;
  /** The servers drop the calendars that an Android phone made under their accounts. */
  syncAccounts(): void;
}

function spanOf(when: When): Span {
  if ('start' in when) {
    return { allDay: false, startMs: Date.parse(when.start), endMs: Date.parse(when.end) };
  }
  const { firstDay, lastDay = firstDay } = when;
  return { allDay: true, startMs: utcMidnight(firstDay), endMs: utcMidnight(lastDay) + DAY_MS };
}

function shifted({ allDay, startMs, endMs }: Span, firstDay: IsoDate): Span {
  const shift = utcMidnight(firstDay) - utcMidnight(dateAt(startMs));
  return { allDay, startMs: startMs + shift, endMs: endMs + shift };
}

export function createOutsideChanges(store: WorldStore): OutsideChanges {
  const eventAt = (key: string): StoredEvent => required(store.events, key);
  const editEvent = (key: string, change: Partial<StoredEvent>): void => {
    store.putEvent({ ...eventAt(key), ...change });
  };
  const addEvent = (event: Omit<StoredEvent, 'key'>): string => {
    required(store.calendars, event.calendar);
    return store.putEvent({ ...event, key: store.newKey('event') }).key;
  };

  return {
    addCalendar: (calendar) => {
      required(store.accounts, calendar.account);
      const key = store.newKey('calendar');
      return store.putCalendar({ key, color: '#B39DDB', writable: true, ...calendar }).key;
    },
    editCalendar: (key, change) => {
      store.putCalendar({ ...required(store.calendars, key), ...change });
    },
    deleteCalendar: store.dropCalendar,
    addEvent: (event) =>
      addEvent({ title: null, notes: null, location: null, ...event, ...spanOf(event) }),
    editEvent,
    deleteEvent: store.dropEvent,
    copyEvent: (key, to = {}) => {
      const event = eventAt(key);
      const { calendar = event.calendar, firstDay = dateAt(event.startMs) } = to;
      return addEvent({ ...event, calendar, ...shifted(event, firstDay) });
    },
    moveEvent: (key, to) =>
      editEvent(key, typeof to === 'string' ? shifted(eventAt(key), to) : spanOf(to)),
    returnNotesAsHtml: (key) => editEvent(key, { notes: notesToHtml(eventAt(key).notes ?? '') }),
    setHtmlAccount: (account, htmlNotes) => {
      required(store.accounts, account).htmlNotes = htmlNotes;
      store.changed();
    },
    syncAccounts: () => {
      for (const calendar of store.calendars.values()) {
        if (calendar.unknownToServer) store.dropCalendar(calendar.key);
      }
    },
  };
}
