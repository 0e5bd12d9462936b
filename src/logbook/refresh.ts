import { localDate } from '@/services/clock';

import { checkLoadedEvents, readBackLog } from './calendar/calendar-routine';
import { checkAccess } from './calendar/with-calendar';
import type { Context } from './context';
import { reloadDays } from './day-list';
import { fillDays, findGapStart } from './days/fill-days';
import { isEntitled, isOnline } from './guards';
import { tryPull } from './sync/pull';

export function dateHasChanged({ clock, stores }: Context): boolean {
  return localDate(clock) !== stores.dayList.get().today;
}

/** What can have changed while the app was away, and is known without the backend. */
export async function lookAround(
  context: Context,
): Promise<{ online: boolean; entitled: boolean }> {
  if (dateHasChanged(context)) {
    context.stores.dayList.update({ today: localDate(context.clock) });
    await reloadDays(context);
  }
  const [online, entitled] = await Promise.all([
    isOnline(context),
    isEntitled(context),
    // A calendar that fails is reported when its events are checked.
    checkAccess(context).catch(() => false),
  ]);
  return { online, entitled };
}

/** Other phones and the calendar are heard first, so that no day is fetched over one they hold. */
export async function refreshLog(context: Context): Promise<void> {
  const { stores, database, clock } = context;
  stores.activity.update({ refreshing: true });
  try {
    const { online, entitled } = await lookAround(context);
    // Read before the pull: a newer day from another phone would hide this phone's gap.
    const gapStart = await database.read((sql) => findGapStart(sql, localDate(clock)));
    const pulled = await tryPull(context);
    if (online && !pulled) stores.connection.update({ backendDown: true });

    await readBackLog(context);
    const canFill = online && entitled && stores.settings.get().defaultLocation !== null;
    const fetched = !canFill || (await fillDays(context, gapStart));
    stores.connection.update({ backendDown: online && !(pulled && fetched) });
    await checkLoadedEvents(context);
  } finally {
    stores.activity.update({ refreshing: false });
  }
}
