import type { Stores } from '@/services/app-state';
import { localDate } from '@/services/clock';
import { coalesce, createLock } from '@/services/concurrency';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';
import type { Entitlement } from '@/services/entitlement-service';

import { chooseCalendar, findLog } from './calendar/choose-calendar';
import { mayHoldOutsideText } from './calendar/may-hold-outside-text';
import type { Context, LogbookServices } from './context';
import { firstPage, loadEarlier, loadLater, reloadDays, showMonth } from './day-list';
import { addEarlierDays, addMissingDays } from './days/add-days';
import { findDay, removeDay, saveDay } from './days/save-day';
import { applyTrip, endTrip, findTripStart } from './days/trips';
import { requireEntitlement, requireNetwork } from './guards';
import type { Logbook } from './logbook';
import { dateHasChanged, lookAround, refreshLog } from './refresh';
import { createRoutines } from './routines';
import { searchPlaces } from './search-places';
import { changeSettings, publishSettings, rememberPlace } from './settings';
import { createLinkCode, dismissLinkLost, joinLog, leaveLog, syncNow } from './sync/devices';
import { publishSync } from './sync/pull';

type Action<Args extends unknown[], Result> = (context: Context, ...args: Args) => Promise<Result>;
type Binder = <Args extends unknown[], Result>(
  action: Action<Args, Result>,
) => (...args: Args) => Promise<Result>;

function createLogbook(context: Context): Logbook {
  const { calendar, clock, database, entitlement, stores } = context;
  const routines = createRoutines(context);
  const refresh = coalesce(() => refreshLog(context).finally(routines.followUp));
  const wake = (): Promise<void> => routines.inBackground(lookAround(context).then(refresh));

  const reading: Binder =
    (action) =>
    (...args) =>
      action(context, ...args);
  const loading: Binder =
    (action) =>
    (...args) =>
      action(context, ...args).finally(routines.checkEvents);
  const changing: Binder =
    (action) =>
    (...args) =>
      action(context, ...args).finally(routines.followUp);
  // The one gate: whatever adds, fetches or edits a day passes through here.
  const paid: Binder =
    (action) =>
    (...args) =>
      requireEntitlement(context).then(() => changing(action)(...args));

  const takeEntitlement = (current: Entitlement): Entitlement => {
    stores.subscription.update({ entitlement: current });
    if (current.active) wake();
    return current;
  };

  context.network.onChange((online) => {
    const cameBack = online && !stores.connection.get().online;
    stores.connection.update({ online });
    if (cameBack) wake();
  });

  return {
    refresh: paid(() => requireNetwork(context).then(refresh)),
    wake,
    checkDate: () => void (dateHasChanged(context) && wake()),
    idle: routines.idle,
    list: {
      loadEarlier: loading(() => loadEarlier(context)),
      loadLater: loading(loadLater),
      showMonth: loading(showMonth),
      showToday: loading(() => reloadDays(context, firstPage(localDate(clock)))),
      listMonths: () => database.read((sql) => dayTable.months(sql, localDate(clock))),
    },
    days: {
      find: reading(findDay),
      mayHoldOutsideText: reading(mayHoldOutsideText),
      save: paid(saveDay),
      remove: paid(removeDay),
      add: paid(addMissingDays),
      addEarlier: paid(addEarlierDays),
      applyTrip: paid(applyTrip),
      findTripStart: reading(findTripStart),
      endTrip: paid(endTrip),
    },
    settings: {
      change: changing(changeSettings),
      setDefaultLocation: async (place) => {
        const { id } = await rememberPlace(context, place);
        await changeSettings(context, { defaultLocationId: id });
        wake();
      },
    },
    places: {
      search: reading(searchPlaces),
      remember: async (place) => void (await changing(rememberPlace)(place)),
    },
    calendar: {
      authorize: async () => {
        const access = await calendar.requestAccess();
        stores.calendar.update({ access });
        if (access === 'granted') wake();
        return access;
      },
      listWritable: () => calendar.listWritable(),
      createWeatherCalendar: () => calendar.createWeatherCalendar(),
      findLog: reading(findLog),
      choose: changing(chooseCalendar),
    },
    subscription: {
      getOffer: () => entitlement.getOffer(),
      purchase: (plan) => entitlement.purchase(plan).then(takeEntitlement),
      restore: () => entitlement.restore().then(takeEntitlement),
      openManage: () => entitlement.openManage(),
    },
    devices: {
      syncNow: changing(syncNow),
      createLinkCode: changing(createLinkCode),
      link: (code) => joinLog(context, code).finally(() => void wake()),
      unlink: changing(leaveLog),
      dismissLinkLost: reading(dismissLinkLost),
    },
    system: context.system,
  };
}

/** Resolves with the first rows in the stores, having waited for the database alone. */
export async function openLogbook(services: LogbookServices, stores: Stores): Promise<Logbook> {
  const context: Context = {
    ...services,
    stores,
    calendarLock: createLock(),
    syncLock: createLock(),
    loaded: firstPage(localDate(services.clock)),
    latestMoves: new Map(),
    runningJobs: [],
  };
  await Promise.all([reloadDays(context), publishSettings(context), publishSync(context)]);
  const choice = await context.database.read((sql) => factTable.get(sql, 'calendar'));
  stores.calendar.update({ chosen: choice?.current.ref ?? null });
  return createLogbook(context);
}
