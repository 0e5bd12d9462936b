import { MINUTE_MS } from '@skykept/core';
import type { Request, RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { RateLimits } from '../http/rate-limits';
import { Refusal } from '../http/refusal';
import { findLogId } from './devices';
import { hashOf } from './secrets';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by either guard. */
    tokenHash: string;
    /** Set by the `ownLog` guard. */
    logId: string;
  }
}

const REMEMBERED_TOKENS = 50_000;

/** Each guard demands a token, and counts the request against that token's rate. */
export interface Guards {
  /** For public data. It trusts a token that the database knew within the last minute. */
  anyDevice: RequestHandler[];
  /** For a log's data. It always asks the database, as another process may have moved the token. */
  ownLog: RequestHandler[];
  /** Makes the next request of every token ask the database. */
  forgetTokens(): void;
}

function tokenHashOf(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal(401, 'Send a token from POST /token as a bearer header.');
  return hashOf(token);
}

export function createGuards(context: Context, limits: RateLimits): Guards {
  // Sized rather than counted, since `max` would allocate every slot at start-up.
  const known = new LRUCache<string, true>({
    maxSize: REMEMBERED_TOKENS,
    sizeCalculation: () => 1,
    ttl: MINUTE_MS,
  });

  async function lookUp(tokenHash: string): Promise<string> {
    const logId = await findLogId(context, tokenHash);
    if (!logId) throw new Refusal(401, 'The token is not known. Get a new one.');
    known.set(tokenHash, true);
    return logId;
  }

  const anyDevice: RequestHandler = (request, { locals }, next) => {
    locals.tokenHash = tokenHashOf(request);
    return known.has(locals.tokenHash) ? next() : lookUp(locals.tokenHash).then(() => next());
  };

  const ownLog: RequestHandler = async (request, { locals }, next) => {
    locals.tokenHash = tokenHashOf(request);
    locals.logId = await lookUp(locals.tokenHash);
    next();
  };

  return {
    anyDevice: [anyDevice, limits.requests],
    ownLog: [ownLog, limits.requests],
    forgetTokens: () => known.clear(),
  };
}
