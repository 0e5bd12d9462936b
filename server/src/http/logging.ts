import type { Request, RequestHandler, Response } from 'express';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { Refusal } from './refusal';

/** A library's message may quote a note or a search, so only its kind and origin are kept. */
function describeError(error: Error & { code?: string }): object {
  if (error instanceof Refusal) return { message: error.message, cause: error.cause };
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm);
  return { type: error.name, code: error.code, frames };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** The route's pattern stands in for the address, which holds dates, coordinates and searches. */
function describeExchange(request: Request, response: Response, timing: object): object {
  return {
    ...timing,
    method: request.method,
    route: request.route?.path ?? null,
    status: response.statusCode,
  };
}

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined, res: () => undefined, err: describeError },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeExchange,
    customErrorObject: (request, response, _error, timing) =>
      describeExchange(request, response, timing),
  });
}
