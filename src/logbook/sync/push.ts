import { isFailure, isLive, sameContent } from '@skykept/core';
import type { DeletedDay, IsoDate, SavedLocation, WireDay } from '@skykept/core';

import type { WriteReply } from '@/services/backend/backend-service';
import { forEachLimited } from '@/services/concurrency';
import type { DayRow } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';
import type { SettingsRow } from '@/services/database/fact-table';
import { locationTable } from '@/services/database/location-table';

import { changedRows, commit } from '../commit';
import type { Context } from '../context';
import { publishSettings, readSettings } from '../settings';
import { receiveDays, receiveSettings } from './receive';

export const ROWS_PER_BATCH = 100;
const WRITES_IN_FLIGHT = 8;

/** A change that the server turns down is set aside, so that it cannot block the queue. */
function orRefused<Reply>(sending: Promise<Reply>): Promise<Reply | 'refused'> {
  return sending.catch((error: unknown) => {
    if (isFailure(error, 'refused')) return 'refused' as const;
    throw error;
  });
}

async function pushLocation(
  { backend, database }: Context,
  location: SavedLocation,
): Promise<void> {
  const reply = await orRefused(backend.sync.sendLocation(location));
  await database.write(async (sql) => {
    if (!sameContent(await locationTable.find(sql, location.id), location)) return;
    await locationTable.save(sql, location, reply === 'refused' ? 'refused' : 'sent');
  });
}

async function pushSettings(context: Context, sent: SettingsRow): Promise<void> {
  const reply = await orRefused(
    context.backend.sync.sendSettings(sent.settings, sent.serverVersion),
  );
  await context.database.write(async (sql) => {
    const row = await readSettings(context, sql);
    const unchanged = sameContent(row.settings, sent.settings);
    if (reply === 'refused') {
      if (unchanged) await factTable.set(sql, 'settings', { ...row, queue: 'refused' });
    } else if ('current' in reply) {
      await receiveSettings(context, sql, reply.current, false);
    } else {
      const acknowledged = { ...row, serverVersion: reply.version };
      await factTable.set(
        sql,
        'settings',
        unchanged ? { ...acknowledged, queue: 'sent', replaced: {} } : acknowledged,
      );
    }
  });
  await publishSettings(context);
}

function acknowledge(row: DayRow, sent: DayRow, serverVersion: string): DayRow {
  const unchanged = sameContent(row.version, sent.version);
  return {
    ...row,
    serverVersion,
    queue: unchanged ? 'sent' : 'waiting',
    noteHistory: {
      synced: isLive(sent.version) ? sent.version.userNote : '',
      replaced: unchanged ? [] : row.noteHistory.replaced,
    },
  };
}

async function pushDays(context: Context, rows: DayRow[]): Promise<void> {
  const answers = new Map<
    IsoDate,
    { sent: DayRow; reply: WriteReply<WireDay | DeletedDay> | 'refused' }
  >();
  const storeAnswers = (): Promise<DayRow[]> =>
    commit(context, async (sql) => {
      const rivals = [...answers.values()].flatMap(({ reply }) =>
        reply !== 'refused' && 'current' in reply ? reply.current : [],
      );
      const settled = await changedRows(sql, [...answers.keys()], (row, date) => {
        const answer = answers.get(date);
        if (!row || !answer) return row;
        const { sent, reply } = answer;
        if (reply === 'refused')
          return sameContent(row.version, sent.version) ? { ...row, queue: 'refused' } : row;
        return 'version' in reply ? acknowledge(row, sent, reply.version) : row;
      });
      return [...settled, ...(await receiveDays(sql, rivals))];
    });

  await forEachLimited(rows, WRITES_IN_FLIGHT, async (sent) => {
    const reply = await orRefused(context.backend.sync.sendDay(sent.version, sent.serverVersion));
    answers.set(sent.version.date, { sent, reply });
  }).finally(storeAnswers);
}

/** Sends the front of the queue, and gives how many rows that was. The caller holds the sync lock. */
export async function pushBatch(context: Context): Promise<number> {
  const { position, locations, settings, days } = await context.database.read(async (sql) => ({
    position: await factTable.get(sql, 'sync'),
    locations: await locationTable.waitingToSync(sql),
    settings: await readSettings(context, sql),
    days: await dayTable.waitingToSync(sql, ROWS_PER_BATCH),
  }));
  // Nothing is sent until a pull has said which log the token is in, and what that log holds.
  if (position.asked !== null || !position.caughtUp) return 0;

  // Locations go first, so that the server never holds a row whose place it lacks.
  await forEachLimited(locations, WRITES_IN_FLIGHT, (location) => pushLocation(context, location));
  if (settings.queue === 'waiting') await pushSettings(context, settings);
  if (days.length > 0) await pushDays(context, days);
  return locations.length + Number(settings.queue === 'waiting') + days.length;
}
