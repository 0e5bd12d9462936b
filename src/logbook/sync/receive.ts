import {
  compareUpdates,
  dayFromWire,
  isLive,
  isPlaceholder,
  mergeDays,
  mergeSettings,
  sameContent,
  toSavedLocation,
} from '@skykept/core';
import type {
  DayVersion,
  DeletedDay,
  IsoDate,
  SavedLocation,
  Settings,
  Versioned,
  WireDay,
} from '@skykept/core';

import type { Sql } from '@/services/database/database';
import { withNewWeather } from '@/services/database/day-row';
import type { DayRow } from '@/services/database/day-row';
import { eventLinkTable } from '@/services/database/event-link-table';
import { factTable } from '@/services/database/fact-table';
import { locationTable } from '@/services/database/location-table';

import { changedRows } from '../commit';
import type { Context } from '../context';
import { readSettings } from '../settings';

/** Whether values or a place's name that were read from an event give way to others. */
function replacesReadText(before: DayVersion | undefined, after: DayVersion): boolean {
  if (!isLive(before)) return false;
  if (!isLive(after)) return before.readBack;
  const nameWasRead = before.locationId === null && before.placeName !== null;
  return (
    (before.readBack && !after.readBack) || (nameWasRead && after.placeName !== before.placeName)
  );
}

function mergedVersion(row: DayRow | undefined, theirs: DayVersion): DayVersion {
  if (!row || isPlaceholder(row.version)) return theirs;
  const theirsFollowsMine = row.queue === 'sent' && theirs.updatedAt >= row.version.updatedAt;
  return theirsFollowsMine ? theirs : mergeDays(row.version, theirs, row.noteHistory);
}

/** A client that sends only the documented fields leaves the place's name to its location. */
async function named(sql: Sql, day: DayVersion): Promise<DayVersion> {
  if (!isLive(day) || day.placeName !== null) return day;
  return { ...day, placeName: (await locationTable.find(sql, day.locationId))?.name ?? null };
}

/** The rows after taking in the server's days. One that now holds more than the server's is queued. */
export async function receiveDays(
  sql: Sql,
  days: Versioned<WireDay | DeletedDay>[],
): Promise<DayRow[]> {
  const arrived = new Map<string, { theirs: DayVersion; serverVersion: string }>();
  for (const day of days) {
    arrived.set(day.date, {
      theirs: await named(sql, dayFromWire(day)),
      serverVersion: day.version,
    });
  }
  const noLongerReadBack: IsoDate[] = [];
  const rows = await changedRows(sql, [...arrived.keys()], (row, date) => {
    const arrival = arrived.get(date);
    if (!arrival || arrival.serverVersion === row?.serverVersion) return row;
    const { theirs, serverVersion } = arrival;
    const version = mergedVersion(row, theirs);
    if (replacesReadText(row?.version, version)) noLongerReadBack.push(date);
    return {
      ...(row && sameContent(version, row.version) ? row : withNewWeather(row, version)),
      queue: sameContent(version, theirs) ? 'sent' : 'waiting',
      serverVersion,
      noteHistory: { synced: isLive(theirs) ? theirs.userNote : '', replaced: [] },
    };
  });
  // What was taken for a description or a place's name may have been typed, and is in no record now.
  await eventLinkTable.forgetText(sql, noLongerReadBack);
  return rows;
}

export async function receiveLocations(
  sql: Sql,
  locations: Versioned<SavedLocation>[],
): Promise<void> {
  for (const { id, region, lastUsedAt, updatedAt, ...place } of locations) {
    const theirs = {
      ...toSavedLocation({ ...place, region: region ?? null }, lastUsedAt),
      id,
      updatedAt,
    };
    const mine = await locationTable.find(sql, id);
    if (mine === null || compareUpdates(theirs, mine) >= 0)
      await locationTable.save(sql, theirs, 'sent');
  }
}

/** A phone that joins a log takes that log's settings whole. */
export async function receiveSettings(
  context: Context,
  sql: Sql,
  { version, ...theirs }: Versioned<Settings>,
  joining: boolean,
): Promise<void> {
  const row = await readSettings(context, sql);
  if (version === row.serverVersion) return;
  const replaced = joining ? {} : row.replaced;
  // A log restored from a backup holds older settings than the phones that wrote them.
  const fellBack =
    !joining && row.serverVersion === null && compareUpdates(row.settings, theirs) > 0;
  const merged = fellBack ? row.settings : mergeSettings(row.settings, theirs, replaced);
  const home = await locationTable.find(sql, merged.defaultLocationId);
  const settings = { ...merged, defaultLocationId: home?.id ?? row.settings.defaultLocationId };
  const agreed = sameContent(settings, theirs);
  await factTable.set(sql, 'settings', {
    settings,
    replaced: agreed ? {} : replaced,
    queue: agreed ? 'sent' : 'waiting',
    serverVersion: version,
  });
}
