import { createEventIndex } from './event-index';
import type { EventIndex } from './event-index';
import { notesToHtml } from './notes-to-html';
import type { Account, PhoneData, SavedWorld, StoredCalendar, StoredEvent } from './world-data';

/** The truth that phones and outside changes share. Keys never change and are never used twice. */
export interface WorldStore {
  accounts: Map<string, Account>;
  calendars: Map<string, StoredCalendar>;
  events: Map<string, StoredEvent>;
  eventsNear: EventIndex['near'];
  phones: PhoneData[];
  newKey(kind: string): string;
  accountOf(calendarKey: string): Account | undefined;
  putCalendar(calendar: StoredCalendar): StoredCalendar;
  dropCalendar(key: string): void;
  /** Gives the event as its account stored it. */
  putEvent(event: StoredEvent): StoredEvent;
  dropEvent(key: string): void;
  changed(): void;
  subscribe(listener: () => void): () => void;
  save(): SavedWorld;
}

function byKey<Row extends { key: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.key, row]));
}

export function required<Row>(rows: Map<string, Row>, key: string): Row {
  const row = rows.get(key);
  if (!row) throw new Error(`The calendar world has no "${key}".`);
  return row;
}

export function createWorldStore(saved: SavedWorld): WorldStore {
  const accounts = byKey(saved.accounts);
  const calendars = byKey(saved.calendars);
  const events = byKey(saved.events);
  const index = createEventIndex(saved.events);
  const listeners = new Set<() => void>();
  let { lastKey } = saved;

  function forget(eventKey: string): void {
    index.replace(events.get(eventKey), undefined);
    events.delete(eventKey);
  }

  const store: WorldStore = {
    accounts,
    calendars,
    events,
    eventsNear: index.near,
    phones: saved.phones,
    newKey: (kind) => `${kind}-${++lastKey}`,
    accountOf: (calendarKey) => accounts.get(calendars.get(calendarKey)?.account ?? ''),
    putCalendar: (calendar) => {
      calendars.set(calendar.key, calendar);
      store.changed();
      return calendar;
    },
    dropCalendar: (key) => {
      calendars.delete(key);
      for (const event of events.values()) if (event.calendar === key) forget(event.key);
      store.changed();
    },
    putEvent: (given) => {
      const { notes } = given;
      const isNewText = notes !== null && notes !== events.get(given.key)?.notes;
      const asHtml = isNewText && store.accountOf(given.calendar)?.htmlNotes;
      const event = asHtml ? { ...given, notes: notesToHtml(notes) } : given;
      index.replace(events.get(event.key), event);
      events.set(event.key, event);
      store.changed();
      return event;
    },
    dropEvent: (key) => {
      forget(key);
      store.changed();
    },
    changed: () => listeners.forEach((listener) => listener()),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    save: () =>
      structuredClone({
        accounts: [...accounts.values()],
        calendars: [...calendars.values()],
        events: [...events.values()],
        phones: store.phones,
        lastKey,
      }),
  };
  return store;
}
