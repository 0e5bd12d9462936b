import express from 'express';
import type { RequestHandler } from 'express';
import { Refusal } from './refusal';

/** Holds the longest note even if JSON spends six bytes on every character. */
const MAX_KILOBYTES = 400;

// No route takes anything but JSON, so the declared type is not consulted.
const parse = express.json({ limit: `${MAX_KILOBYTES}kb`, type: () => true });

export const jsonBody: RequestHandler = (request, response, next) => {
  parse(request, response, (error?: { status?: number }) => {
    if (!error) return next();
    next(
      error.status === 413
        ? new Refusal(413, `The body is over the limit of ${MAX_KILOBYTES} kB.`)
        : new Refusal(400, 'The body is not valid JSON.'),
    );
  });
};
