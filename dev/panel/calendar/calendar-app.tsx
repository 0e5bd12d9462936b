import { addDays, monthAround, utcMidnight } from '@skykept/core';
import type { IsoDate } from '@skykept/core';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { phone, world } from '../../browser/calendar';
import { controls } from '../../browser/controls';
import { switches } from '../../browser/switches';
import { useRedraw } from '../use-redraw';
import { CalendarChips } from './calendar-chips';
import { draftOf, newDraft } from './event-draft';
import type { EventDraft } from './event-draft';
import { EventEditor } from './event-editor';
import { MonthGrid, wholeWeeks } from './month-grid';

const monthName = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** The phone's own calendar app: what is done here happens behind Skykept's back. */
export function CalendarApp(): ReactNode {
  useRedraw(world.subscribe);
  useRedraw(switches.subscribe);
  const [browsedTo, browseTo] = useState<IsoDate | null>(null);
  const [opened, open] = useState<EventDraft | null>(null);

  const today = controls.today();
  const month = monthAround(browsedTo ?? today);
  const calendars = world.calendars().filter(({ key }) => phone.calendarKeys().includes(key));
  const events = calendars
    .filter(({ key }) => !phone.isHidden(key))
    .flatMap(({ key, color }) =>
      world.eventsNear(key, wholeWeeks(month)).map((event) => ({ ...draftOf(event), color })),
    );
  const add = (date: IsoDate): void => open(calendars[0] ? newDraft(calendars[0].key, date) : null);

  return (
    <section className="calendar" aria-label="Simulated calendar">
      <div className="bar">
        <hgroup>
          <p className="eyebrow">Simulated calendar</p>
          <h2>{monthName.format(utcMidnight(month.from))}</h2>
        </hgroup>
        <button aria-label="Previous month" onClick={() => browseTo(addDays(month.from, -1))}>
          ‹
        </button>
        <button onClick={() => browseTo(null)}>This month</button>
        <button aria-label="Next month" onClick={() => browseTo(addDays(month.to, 1))}>
          ›
        </button>
        <button className="primary" onClick={() => add(today)}>
          New event
        </button>
      </div>
      <MonthGrid month={month} today={today} events={events} onOpen={open} onAdd={add} />
      <CalendarChips calendars={calendars} />
      {opened && <EventEditor opened={opened} calendars={calendars} onClose={() => open(null)} />}
    </section>
  );
}
