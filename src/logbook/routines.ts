import { coalesce } from '@/services/concurrency';

import { alignCalendar, checkLoadedEvents } from './calendar/calendar-routine';
import type { Context } from './context';
import { reachesBackend } from './sync/pull';
import { syncLog } from './sync/sync-routine';
import { createWidgetRoutine } from './widget/widget-routine';

export interface Routines {
  /** Brings the calendar, the backend and the widget into line, without holding up the caller. */
  followUp(): void;
  /** For when more rows have been loaded. */
  checkEvents(): void;
  inBackground(work: Promise<unknown>): Promise<void>;
  idle(): Promise<void>;
}

export function createRoutines(context: Context): Routines {
  const running = new Set<Promise<void>>();
  const inBackground = (work: Promise<unknown>): Promise<void> => {
    const watched: Promise<void> = work
      .catch(context.reportError)
      .then(() => void running.delete(watched));
    running.add(watched);
    return watched;
  };

  const calendar = coalesce(() => alignCalendar(context));
  const loadedEvents = coalesce(() => checkLoadedEvents(context));
  const widget = coalesce(createWidgetRoutine(context));
  const sync = coalesce(async () => {
    if (context.stores.sync.get().waiting === 0) return;
    await reachesBackend(syncLog(context));
    // Days may have arrived.
    inBackground(calendar());
    inBackground(widget());
  });

  return {
    // Calendar work can find text typed outside, which then has to be sent.
    followUp: () => [calendar().then(sync), sync(), widget()].forEach(inBackground),
    checkEvents: () => void inBackground(loadedEvents().then(sync)),
    inBackground,
    idle: async () => {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
