import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@skykept/core';
import { LessThan } from 'typeorm';
import type { EntityManager } from 'typeorm';
import type { Context } from '../context';
import { Devices, LinkCodes, Logs } from '../database/entities';
import type { Device } from '../database/entities';
import { hashOf, newToken } from './secrets';

async function createLog(manager: EntityManager): Promise<string> {
  const id = randomUUID();
  await manager.insert(Logs, { id, generation: '0', lastArrival: 0, rowCount: 0, byteCount: 0 });
  return id;
}

/** A new device with an empty log of its own. Only the token's hash is kept. */
export async function issueToken({ database }: Context): Promise<string> {
  const token = newToken();
  await database.write(async (manager) =>
    manager.insert(Devices, { tokenHash: hashOf(token), logId: await createLog(manager) }),
  );
  return token;
}

export async function findLogId({ database }: Context, tokenHash: string): Promise<string | null> {
  const [device] = await database.read<{ log_id: string }[]>(
    (manager) => manager.sql`SELECT log_id FROM devices WHERE token_hash = ${tokenHash}`,
  );
  return device?.log_id ?? null;
}

export async function moveDevice(
  manager: EntityManager,
  device: Device,
  logId: string,
  at: number,
): Promise<void> {
  await manager.update(Devices, { tokenHash: device.tokenHash }, { logId });
  await manager.update(Logs, { id: device.logId }, { leftAt: at });
}

/** Moves the device to a new, empty log, unless it is alone in its own. The codes that it showed stop working. */
export function leaveLog({ database, now }: Context, tokenHash: string): Promise<void> {
  return database.write(async (manager) => {
    const lock = database.rowLock;
    const device = await manager.findOneOrFail(Devices, { where: { tokenHash }, lock });
    await manager.delete(LinkCodes, { tokenHash });
    if ((await manager.countBy(Devices, { logId: device.logId })) === 1) return;
    await moveDevice(manager, device, await createLog(manager), now());
  });
}

/**
 * Nobody can reach a log once its last device has left, so it is erased. That waits a day, which
 * keeps the work off the request and lets writes that were under way finish.
 */
export async function eraseAbandonedLogs({ database, now }: Context): Promise<void> {
  const leftAt = LessThan(now() - DAY_MS);
  const logs = await database.read((manager) => manager.findBy(Logs, { leftAt }));
  for (const { id } of logs) {
    await database.write(async (manager) => {
      const held = await manager.existsBy(Devices, { logId: id });
      if (held) await manager.update(Logs, { id, leftAt }, { leftAt: null });
      else await manager.delete(Logs, { id, leftAt });
    });
  }
}
