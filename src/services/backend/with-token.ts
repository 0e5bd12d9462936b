import { MINUTE_MS } from '@skykept/core';

import type { Clock } from '@/services/clock';

import { bodyOf, unavailable } from './transport';
import type { BackendReply, BackendRequest, Transport } from './transport';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
}

export type Send = (request: BackendRequest) => Promise<BackendReply>;

function keychainFailed(cause: unknown): never {
  throw unavailable(cause);
}

/** Sends with this device's token, asking for one at first launch and after a 401. */
export function withToken(transport: Transport, tokens: TokenStore, clock: Clock): Send {
  let current: Promise<string> | null = null;
  let unprovenSinceMs: number | null = null;

  const issue = async (): Promise<string> => {
    // A server that turns down its own new tokens would otherwise be asked for one each request.
    if (unprovenSinceMs !== null && Math.abs(clock.now() - unprovenSinceMs) < MINUTE_MS) {
      throw unavailable();
    }
    const { token } = bodyOf<{ token: string }>(
      await transport({ method: 'POST', path: '/token' }),
    );
    await tokens.write(token).catch(keychainFailed);
    unprovenSinceMs = clock.now();
    return token;
  };

  const share = (token: Promise<string>): Promise<string> => {
    current = token;
    token.catch(() => {
      if (current === token) current = null;
    });
    return token;
  };

  const obtain = (): Promise<string> =>
    current ?? share(tokens.read().then((stored) => stored ?? issue(), keychainFailed));

  return async (request) => {
    const used = obtain();
    let reply = await transport(request, await used);
    if (reply.status === 401) {
      reply = await transport(request, await (current === used ? share(issue()) : obtain()));
    }
    if (reply.status !== 401) unprovenSinceMs = null;
    return reply;
  };
}
