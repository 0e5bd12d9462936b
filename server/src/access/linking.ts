import { MINUTE_MS, toInstant } from '@skykept/core';
import type { Instant } from '@skykept/core';
import { In, LessThanOrEqual, MoreThan } from 'typeorm';
import type { Context } from '../context';
import { Devices, LinkCodes } from '../database/entities';
import { Refusal } from '../http/refusal';
import { moveDevice } from './devices';
import { CODE_LENGTH, hashOf, newLinkCode, normaliseLinkCode } from './secrets';

const CODE_LIFE_MS = 10 * MINUTE_MS;

const WRONG_LENGTH = `A link code has ${CODE_LENGTH} letters and digits. Check it and try again.`;
const WRONG_CODE = 'That code is wrong, used or expired. Show a new one on the other device.';
const OWN_CODE = 'That is this device’s own code. Enter it on the other device.';
const ALREADY_LINKED = 'These devices are already linked.';

export async function createLinkCode(
  { database, now }: Context,
  tokenHash: string,
): Promise<{ code: string; expiresAt: Instant }> {
  const code = newLinkCode();
  const expiresAt = now() + CODE_LIFE_MS;
  await database.write((manager) =>
    manager.insert(LinkCodes, { codeHash: hashOf(code), tokenHash, expiresAt }),
  );
  return { code, expiresAt: toInstant(expiresAt) };
}

/** Moves the device to the log of the one that shows the code. A refusal leaves the code unspent. */
export async function joinLog(
  { database, now }: Context,
  tokenHash: string,
  typedCode: string,
): Promise<void> {
  const code = normaliseLinkCode(typedCode);
  if (code.length !== CODE_LENGTH) throw new Refusal(400, WRONG_LENGTH);
  const codeHash = hashOf(code);

  await database.write(async (manager) => {
    const offer = await manager.findOneBy(LinkCodes, { codeHash, expiresAt: MoreThan(now()) });
    if (!offer) throw new Refusal(404, WRONG_CODE);
    if (offer.tokenHash === tokenHash) throw new Refusal(400, OWN_CODE);

    // Both are locked, in a fixed order, or two devices entering each other's code would swap logs.
    const pair = await manager.find(Devices, {
      where: { tokenHash: In([tokenHash, offer.tokenHash]) },
      order: { tokenHash: 'ASC' },
      lock: database.rowLock,
    });
    const guest = pair.find((device) => device.tokenHash === tokenHash);
    const host = pair.find((device) => device !== guest);
    const spent = await manager.delete(LinkCodes, { codeHash });
    if (!guest || !host || !spent.affected) throw new Refusal(404, WRONG_CODE);
    if (guest.logId === host.logId) throw new Refusal(400, ALREADY_LINKED);
    await moveDevice(manager, guest, host.logId, now());
  });
}

export async function eraseExpiredCodes({ database, now }: Context): Promise<void> {
  await database.write((manager) =>
    manager.delete(LinkCodes, { expiresAt: LessThanOrEqual(now()) }),
  );
}
