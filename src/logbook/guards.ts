import { Failure } from '@skykept/core';

import type { Context } from './context';

export async function isEntitled({ entitlement, stores }: Context): Promise<boolean> {
  const current = await entitlement.getEntitlement();
  stores.subscription.update({ entitlement: current });
  return current.active;
}

export async function isOnline({ network, stores }: Context): Promise<boolean> {
  const online = await network.isOnline();
  stores.connection.update({ online });
  return online;
}

export async function requireEntitlement(context: Context): Promise<void> {
  if (!(await isEntitled(context))) {
    throw new Failure('subscription', 'Adding and editing days needs a subscription.');
  }
}

export async function requireNetwork(context: Context): Promise<void> {
  if (!(await isOnline(context))) {
    throw new Failure('offline', 'You’re offline. Try again when you’re connected.');
  }
}
