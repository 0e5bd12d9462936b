import type { Express } from 'express';
import { z } from 'zod';
import type { Context } from '../context';
import { jsonBody } from '../http/json-body';
import type { RateLimits } from '../http/rate-limits';
import { validate } from '../http/validation';
import { issueToken, leaveLog } from './devices';
import type { Guards } from './guards';
import { createLinkCode, joinLog } from './linking';

const linkBody = z.object({ code: z.string('must be text') }, 'must be a JSON object with a code');

export function addAccessRoutes(
  app: Express,
  context: Context,
  { ownLog }: Guards,
  limits: RateLimits,
): void {
  app.post('/token', limits.tokens, async (_request, response) => {
    response.json({ token: await issueToken(context) });
  });

  app.post('/link-codes', ...ownLog, limits.linkCodes, async (_request, response) => {
    response.json(await createLinkCode(context, response.locals.tokenHash));
  });

  app.post('/link', ...ownLog, ...limits.linkGuesses, jsonBody, async (request, response) => {
    await joinLog(context, response.locals.tokenHash, validate(linkBody, request.body).code);
    response.json({ linked: true });
  });

  app.delete('/link', ...ownLog, async (_request, response) => {
    await leaveLog(context, response.locals.tokenHash);
    response.json({ linked: false });
  });
}
