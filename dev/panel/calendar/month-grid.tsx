import { addDays, datesIn, isWithin, utcMidnight } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';
import type { CSSProperties, ReactNode } from 'react';

import type { EventDraft } from './event-draft';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MonthGridProps {
  month: DateRange;
  today: IsoDate;
  events: (EventDraft & { color: string })[];
  onOpen(event: EventDraft): void;
  onAdd(date: IsoDate): void;
}

function daysSinceMonday(date: IsoDate): number {
  return (new Date(utcMidnight(date)).getUTCDay() + 6) % 7;
}

export function wholeWeeks({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -daysSinceMonday(from)), to: addDays(to, 6 - daysSinceMonday(to)) };
}

export function MonthGrid({ month, today, events, onOpen, onAdd }: MonthGridProps): ReactNode {
  return (
    <div className="month">
      {WEEKDAYS.map((weekday) => (
        <div key={weekday} className="weekday">
          {weekday}
        </div>
      ))}
      {datesIn(wholeWeeks(month)).map((date) => (
        <div key={date} className={isWithin(date, month) ? 'day' : 'day outside'} data-date={date}>
          <button
            className="number"
            title={`Add an event on ${date}`}
            aria-label={`Add an event on ${date}`}
            aria-current={date === today ? 'date' : undefined}
            onClick={() => onAdd(date)}
          >
            {Number(date.slice(8))}
          </button>
          {events
            .filter(({ firstDay, lastDay }) => isWithin(date, { from: firstDay, to: lastDay }))
            .map((event) => (
              <button
                key={event.key}
                className="event"
                style={{ '--tint': event.color } as CSSProperties}
                onClick={() => onOpen(event)}
              >
                {!event.allDay && `${event.startTime} `}
                {event.title || event.location || 'Untitled'}
              </button>
            ))}
        </div>
      ))}
    </div>
  );
}
