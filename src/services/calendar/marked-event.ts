import { sameEventText } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { calendarFailure, failingAs } from './calendar-failure';
import type { MarkedEvent } from './calendar-service';
import type { ListedEvent } from './list-events';

export type ListedMarked = ListedEvent & { markerDate: IsoDate };

/** Gives a listed event as it is now, or null when it is gone or no longer has its marker. */
export type Reread = (event: ListedMarked) => Promise<ListedMarked | null>;

export function isMarked(event: ListedEvent): event is ListedMarked {
  return event.markerDate !== null;
}

function sitsOnItsDate({ allDay, days, markerDate, native }: ListedMarked): boolean {
  return allDay && days.from === markerDate && days.to === markerDate && !native.recurrenceRule;
}

/**
 * A native event writes to whatever has its id by then, so each write reads the event again first.
 * Text that changed since the listing stops the write, because nobody has kept that text yet.
 */
export function toMarkedEvent(listed: ListedMarked, reread: Reread): MarkedEvent {
  let seen = listed;

  async function current(): Promise<ListedMarked | null> {
    const event = await reread(seen);
    if (event && !sameEventText(event, seen)) throw calendarFailure('changed');
    return event;
  }

  return {
    id: listed.id,
    date: listed.markerDate,
    title: listed.title,
    notes: listed.notes,
    onItsDate: sitsOnItsDate(listed),
    rewrite: ({ title, notes }) =>
      failingAs('unwritable', async () => {
        const event = await current();
        if (!event) throw calendarFailure('changed');
        await event.native.update({ title, notes });
        seen = { ...event, title, notes };
      }),
    remove: () =>
      failingAs('unremovable', async () => {
        const event = await current();
        await event?.native.delete().catch(async (error: unknown) => {
          if (await reread(event)) throw error;
        });
      }),
  };
}
