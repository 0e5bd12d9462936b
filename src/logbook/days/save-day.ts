import {
  EPOCH,
  Failure,
  customValues,
  editDay,
  isFailure,
  isLive,
  joinNotes,
  noteError,
  onlyDate,
  stampAfter,
  weatherErrors,
} from '@skykept/core';
import type { Day, DayRecord, IsoDate } from '@skykept/core';

import { withNewWeather, withVersion } from '@/services/database/day-row';
import type { DayRow } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';

import { changeDay } from '../commit';
import type { Context } from '../context';
import type { DayEdit, SaveOutcome } from '../logbook';
import { rememberPlace, requireHome } from '../settings';
import { moveDay } from './move-day';
import type { Move } from './move-day';

export async function findDay(context: Context, date: IsoDate): Promise<DayRecord | null> {
  const [record] = await context.database.read((sql) => dayTable.records(sql, onlyDate(date)));
  return record ?? null;
}

function validate({ stores }: Context, opened: DayRecord, { values, userNote }: DayEdit): void {
  const [error] = [
    ...(typeof values === 'object'
      ? Object.values(weatherErrors(values, stores.settings.get().settings))
      : []),
    userNote === undefined ? null : noteError(userNote, opened.userNote),
  ];
  if (error) throw new Failure('refused', error);
}

/** The stored day, or the one that the sheet showed if it was deleted elsewhere meanwhile. */
function dayToEdit(row: DayRow | undefined, opened: DayRecord, nowMs: number): Day {
  if (isLive(row?.version)) return row.version;
  const { location, state, problem, ...day } = opened;
  return { ...day, updatedAt: stampAfter(row?.version.updatedAt ?? EPOCH, nowMs) };
}

function saveTyped(
  context: Context,
  opened: DayRecord,
  { values, showLocation, userNote }: DayEdit,
): Promise<void> {
  const typedNote = userNote?.replace(/\r\n?/g, '\n').trim() ?? opened.userNote;
  return changeDay(context, opened.date, (row) => {
    const nowMs = context.clock.now();
    const day = dayToEdit(row, opened, nowMs);
    const change: Partial<Day> = { showLocation: showLocation ?? day.showLocation };
    if (typedNote !== opened.userNote) {
      change.userNote =
        day.userNote === opened.userNote ? typedNote : joinNotes(day.userNote, typedNote);
    }
    return typeof values === 'object'
      ? withNewWeather(row, editDay(day, { ...change, ...customValues(values) }, nowMs))
      : withVersion(row, editDay(day, change, nowMs));
  });
}

async function moveFor(
  context: Context,
  opened: DayRecord,
  { place, values }: DayEdit,
): Promise<Move> {
  const toForecast = values === 'forecast';
  if (place) return { location: await rememberPlace(context, place), reason: 'chosen', toForecast };
  if (opened.location) return { location: opened.location, toForecast };
  const home = requireHome(context);
  if (opened.placeName !== null && opened.placeName !== home.name) {
    throw new Failure(
      'refused',
      `Pick ${opened.placeName} as this day’s location to fetch its weather.`,
    );
  }
  return { location: home, reason: 'default', toForecast };
}

/** What was typed is stored first, so a failed fetch cannot lose it. */
export async function saveDay(
  context: Context,
  opened: DayRecord,
  edit: DayEdit,
): Promise<SaveOutcome> {
  validate(context, opened, edit);
  await saveTyped(context, opened, edit);
  let unfetched: string | null = null;
  if (edit.place || edit.values === 'forecast') {
    try {
      await moveDay(context, opened.date, await moveFor(context, opened, edit));
    } catch (error) {
      if (!isFailure(error)) throw error;
      unfetched = error.message;
    }
  }
  return { record: (await findDay(context, opened.date)) ?? opened, unfetched };
}

export function removeDay(context: Context, date: IsoDate): Promise<void> {
  return changeDay(context, date, (row) => {
    if (!isLive(row?.version)) return row;
    return withNewWeather(row, {
      date,
      deleted: true,
      updatedAt: stampAfter(row.version.updatedAt, context.clock.now()),
    });
  });
}
