import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_SECONDS = 86_400;

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Phones need no CORS. Loopback pages are let in for the browser preview. */
export function standardHeaders(otherOrigins: string[]): RequestHandler[] {
  return [
    helmet(),
    cors({
      origin: [LOOPBACK_ORIGIN, ...otherOrigins],
      allowedHeaders: ['Authorization', 'Content-Type'],
      exposedHeaders: ['Retry-After', 'Weather-As-Of'],
      maxAge: PREFLIGHT_SECONDS,
    }),
    forbidCaching,
  ];
}
