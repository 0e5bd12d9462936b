import {
  EPOCH,
  Failure,
  blankDay,
  editDay,
  forecastValues,
  isDeleted,
  joinNotes,
  placeValues,
  refetchedDay,
} from '@skykept/core';
import type { Day, FetchedWeather, IsoDate, PlaceReason, SavedLocation } from '@skykept/core';

import { withNewWeather, withVersion } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';

import { changeDay } from '../commit';
import type { Context } from '../context';
import { requireNetwork } from '../guards';
import { fetchWeather } from './fetch-days';

export interface Move {
  location: SavedLocation;
  /** Left out when the day is only fetched again where it is. */
  reason?: PlaceReason;
  showLocation?: boolean;
  /** Fetch whatever the day holds, custom values included. */
  toForecast?: boolean;
}

function needsFetch(day: Day, { location, toForecast = false }: Move): boolean {
  return (
    toForecast ||
    (day.source === 'forecast' && (day.locationId !== location.id || day.weather === null))
  );
}

async function fetchOrExplain(
  context: Context,
  location: SavedLocation,
  date: IsoDate,
): Promise<FetchedWeather> {
  await requireNetwork(context);
  const fetched = await fetchWeather(context, location, date);
  if (fetched === null)
    throw new Failure('refused', `There is no weather data for ${location.name} on that date.`);
  return fetched;
}

/** Whether something that the move would undo happened while its fetch was under way. */
function wasOvertaken(before: Day, now: Day, move: Move, fetched: FetchedWeather | null): boolean {
  return (
    now.editedAt.place !== before.editedAt.place ||
    now.editedAt.values !== before.editedAt.values ||
    (move.reason === undefined && now.locationId !== move.location.id) ||
    (fetched === null && needsFetch(now, move))
  );
}

function weatherChange(day: Day, { location }: Move, fetched: FetchedWeather | null): Partial<Day> {
  if (fetched === null) return {};
  const samePlace = day.source === 'forecast' && day.locationId === location.id;
  return samePlace ? (refetchedDay(day, fetched) ?? {}) : forecastValues(fetched);
}

/** A name read from an event's title may run on into words typed there, which the note then keeps. */
function placeChange(day: Day, location: SavedLocation, reason: PlaceReason): Partial<Day> {
  const read = day.locationId === null ? (day.placeName ?? '') : '';
  const others = read.startsWith(location.name) ? read.slice(location.name.length) : read;
  const typed = others.includes(' ') ? others.trim() : '';
  return { ...placeValues(location, reason), userNote: joinNotes(day.userNote, typed) };
}

/** A forecast day's place and weather change together or not at all. A custom day keeps its values. */
export async function moveDay(context: Context, date: IsoDate, move: Move): Promise<void> {
  context.latestMoves.set(date, move);
  const overtaken = new Failure(
    'refused',
    'That day was changed while its weather was being fetched.',
  );
  const rows = await context.database.read((sql) => dayTable.rowsOn(sql, [date]));
  const before = rows.get(date)?.version ?? blankDay(date, EPOCH);
  if (isDeleted(before)) throw overtaken;

  const fetched = needsFetch(before, move)
    ? await fetchOrExplain(context, move.location, date)
    : null;
  await changeDay(context, date, (row) => {
    const day = row?.version ?? before;
    if (
      context.latestMoves.get(date) !== move ||
      isDeleted(day) ||
      wasOvertaken(before, day, move, fetched)
    ) {
      throw overtaken;
    }
    const change = {
      ...weatherChange(day, move, fetched),
      ...(move.reason && placeChange(day, move.location, move.reason)),
      showLocation: move.showLocation ?? day.showLocation,
    };
    return (fetched ? withNewWeather : withVersion)(row, editDay(day, change, context.clock.now()));
  });
}
