import { HOUR_MS, MINUTE_MS } from '@skykept/core';
import type { RequestHandler } from 'express';
import { MemoryStore, rateLimit } from 'express-rate-limit';
import type { Options } from 'express-rate-limit';
import type { Context } from '../context';

const GUESS_WINDOW_MS = 10 * MINUTE_MS;
/** Many phones can stand behind one carrier's address. */
const GUESSERS_PER_ADDRESS = 10;

export interface RateLimits {
  requests: RequestHandler;
  tokens: RequestHandler;
  linkCodes: RequestHandler;
  /** By address too, since a guesser could otherwise take a new token for each try. */
  linkGuesses: RequestHandler[];
  close(): void;
}

const byToken: Partial<Options> = {
  keyGenerator: (_request, response) => response.locals.tokenHash,
};

export function createRateLimits({ settings, logger }: Context): RateLimits {
  const stores: MemoryStore[] = [];
  // The library checks each limiter's first request for signs of a proxy that is not trusted.
  const warn = (err: unknown): void =>
    logger.warn({ err }, 'Rate limits may count the wrong address. Check TRUST_PROXY.');

  function limiter(error: string, options: Partial<Options>): RequestHandler {
    const store = new MemoryStore();
    stores.push(store);
    return rateLimit({ store, message: { error }, logger: { warn, error: warn }, ...options });
  }

  const guesses = (options: Partial<Options>): RequestHandler =>
    limiter('Too many wrong codes. Wait ten minutes, then try again.', {
      windowMs: GUESS_WINDOW_MS,
      skipSuccessfulRequests: true,
      ...options,
    });

  return {
    requests: limiter('Too many requests. Try again in a minute.', {
      windowMs: MINUTE_MS,
      limit: settings.RATE_LIMIT_PER_MINUTE,
      ...byToken,
    }),
    tokens: limiter('Too many new devices on this network. Try again later.', {
      windowMs: HOUR_MS,
      limit: settings.TOKENS_PER_HOUR,
    }),
    linkCodes: limiter('Too many link codes. Try again later.', {
      windowMs: HOUR_MS,
      limit: settings.LINK_CODES_PER_HOUR,
      ...byToken,
    }),
    linkGuesses: [
      guesses({ limit: settings.LINK_GUESSES, ...byToken }),
      guesses({ limit: settings.LINK_GUESSES * GUESSERS_PER_ADDRESS }),
    ],
    close: () => stores.forEach((store) => store.shutdown()),
  };
}
