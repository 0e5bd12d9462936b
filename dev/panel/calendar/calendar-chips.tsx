import type { ReactNode } from 'react';

import { phone, world } from '../../browser/calendar';
import type { WorldCalendar } from '../../calendar';

function deleteCalendar({ key, title }: WorldCalendar): void {
  if (window.confirm(`Delete “${title}” and its events?`)) world.deleteCalendar(key);
}

export function CalendarChips({ calendars }: { calendars: WorldCalendar[] }): ReactNode {
  return (
    <div className="bar">
      {calendars.map((calendar) => (
        <div key={calendar.key} className="chip" title={calendar.accountName}>
          <label className="tick">
            <input
              type="checkbox"
              style={{ accentColor: calendar.color }}
              checked={!phone.isHidden(calendar.key)}
              onChange={({ target }) => phone.hideCalendar(calendar.key, !target.checked)}
            />
            {calendar.title}
          </label>
          <button
            aria-label={`Delete the calendar ${calendar.title}`}
            onClick={() => deleteCalendar(calendar)}
          >
            ×
          </button>
        </div>
      ))}
      <button
        className="push"
        title="Give every calendar and event a new id"
        onClick={phone.renumberIds}
      >
        Resync
      </button>
    </div>
  );
}
