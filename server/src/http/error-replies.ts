import type { ErrorRequestHandler, RequestHandler } from 'express';
import { Refusal } from './refusal';

export const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal(404, 'There is no such route.');
};

function toRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error.name === 'URIError') return new Refusal(400, 'The path is not properly encoded.');
  return new Refusal(500, 'The server failed. Try again later.');
}

export const replyWithError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const { status, message, details } = toRefusal(error);
  if (status >= 500) response.err = error;
  if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  response.status(status).json({ error: message, ...details });
};
