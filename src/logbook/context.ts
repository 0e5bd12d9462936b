import type { DateRange, IsoDate } from '@skykept/core';

import type { Progress, Stores } from '@/services/app-state';
import type { Backend } from '@/services/backend/backend-service';
import type { CalendarService } from '@/services/calendar/calendar-service';
import type { Clock } from '@/services/clock';
import type { Lock } from '@/services/concurrency';
import type { Database } from '@/services/database/database';
import type { EntitlementService } from '@/services/entitlement-service';
import type { NetworkService, SystemService, WidgetService } from '@/services/system-services';

export interface LogbookServices {
  database: Database;
  backend: Backend;
  calendar: CalendarService;
  entitlement: EntitlementService;
  network: NetworkService;
  widget: WidgetService;
  system: SystemService;
  clock: Clock;
  /** Hears of errors in work that no caller is waiting for. */
  reportError(error: unknown): void;
}

/** The services, and the little that one running logbook holds in memory. */
export interface Context extends LogbookServices {
  stores: Stores;
  calendarLock: Lock;
  syncLock: Lock;
  /** The dates that the Day List has loaded, and how many rows the user has asked for. */
  loaded: DateRange & { size: number };
  /** The latest move asked for each date, so that an earlier, slower one gives way. */
  latestMoves: Map<IsoDate, object>;
  runningJobs: Progress[];
}
