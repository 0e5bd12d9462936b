import type { ReactNode } from 'react';

import { CalendarApp } from './calendar/calendar-app';
import { PhoneSwitches } from './phone-switches';
import { usePanelMode } from './use-panel-mode';

export function DevPanel(): ReactNode {
  const { mode, close } = usePanelMode();
  if (mode === 'away') return null;
  return (
    <aside className="panel" aria-label="Dev panel">
      {mode === 'over' && (
        <button className="primary" onClick={close}>
          Back to the app
        </button>
      )}
      <CalendarApp />
      <PhoneSwitches />
    </aside>
  );
}
