import {
  EPOCH,
  Failure,
  firstSettings,
  locationIdOf,
  stampAfter,
  toSavedLocation,
} from '@skykept/core';
import type { Place, SavedLocation, SettingName, Settings } from '@skykept/core';

import type { Sql } from '@/services/database/database';
import { factTable } from '@/services/database/fact-table';
import type { SettingsRow } from '@/services/database/fact-table';
import { locationTable } from '@/services/database/location-table';
import { syncQueue } from '@/services/database/sync-queue';

import type { Context } from './context';

const RECENT_LOCATIONS = 12;

export async function readSettings(context: Context, sql: Sql): Promise<SettingsRow> {
  return (
    (await factTable.get(sql, 'settings')) ?? {
      settings: firstSettings(context.system.regionUnits()),
      replaced: {},
      queue: 'sent',
      serverVersion: null,
    }
  );
}

export function publishSettings(context: Context): Promise<void> {
  return context.database.read(async (sql) => {
    const { settings } = await readSettings(context, sql);
    const recent = await locationTable.recent(sql, RECENT_LOCATIONS);
    const home = await locationTable.find(sql, settings.defaultLocationId);
    const homeIsListed = home === null || recent.some(({ id }) => id === home.id);
    context.stores.settings.update({
      settings,
      defaultLocation: home,
      recentLocations: homeIsListed ? recent : [...recent, home],
    });
    context.stores.sync.update(await syncQueue.size(sql));
  });
}

export async function changeSettings(
  context: Context,
  change: Partial<Pick<Settings, SettingName>>,
): Promise<void> {
  await context.database.write(async (sql) => {
    const row = await readSettings(context, sql);
    const replaced = (Object.keys(change) as SettingName[])
      .filter((name) => change[name] !== row.settings[name])
      .map((name) => [name, row.settings[name]]);
    if (replaced.length === 0) return;
    const updatedAt = stampAfter(row.settings.updatedAt, context.clock.now());
    await factTable.set(sql, 'settings', {
      ...row,
      settings: { ...row.settings, ...change, updatedAt },
      replaced: { ...Object.fromEntries(replaced), ...row.replaced },
      queue: 'waiting',
    });
  });
  await publishSettings(context);
}

export async function rememberPlace(context: Context, place: Place): Promise<SavedLocation> {
  const location = await context.database.write(async (sql) => {
    const stored = await locationTable.find(sql, locationIdOf(place));
    const used = toSavedLocation(
      place,
      stampAfter(stored?.updatedAt ?? EPOCH, context.clock.now()),
    );
    await locationTable.save(sql, used, 'waiting');
    return used;
  });
  await publishSettings(context);
  return location;
}

export function requireHome({ stores }: Context): SavedLocation {
  const home = stores.settings.get().defaultLocation;
  if (home === null) throw new Failure('refused', 'Choose a default location first.');
  return home;
}
