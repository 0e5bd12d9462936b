import { Failure } from '@skykept/core';

import type { Clock } from '@/services/clock';

export interface BackendRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: object;
}

export interface BackendReply {
  status: number;
  headers: Headers;
  body: unknown;
}

export type Transport = (request: BackendRequest, token?: string) => Promise<BackendReply>;

export interface TransportOptions {
  url: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  clock: Clock;
}

const TIMEOUT_MS = 10_000;
const DEFAULT_PAUSE_SECONDS = 60;
const PASSING_STATUSES = [401, 408];

export function unavailable(cause?: unknown): Failure {
  return new Failure('unavailable', 'Skykept’s server is not answering. Try again in a moment.', {
    cause,
  });
}

export function errorSentence({ body }: BackendReply): string | null {
  const sentence = (body as { error?: unknown } | null)?.error;
  return typeof sentence === 'string' ? sentence : null;
}

/** The body of a successful reply. Only our own server's word counts as a refusal. */
export function bodyOf<Body>(reply: BackendReply): Body {
  if (reply.status < 300) return reply.body as Body;
  const sentence = errorSentence(reply);
  const refused =
    sentence !== null && reply.status < 500 && !PASSING_STATUSES.includes(reply.status);
  throw refused ? new Failure('refused', sentence) : unavailable(sentence);
}

export function createTransport({ url, fetch, clock }: TransportOptions): Transport {
  // The server limits tokens and link codes apart from everything else.
  const pauses = new Map<string, { fromMs: number; untilMs: number; failure: Failure }>();
  const limitOf = ({ method, path }: BackendRequest): string => (method === 'POST' ? path : '');

  const exchange: Transport = async ({ method, path, query, body }, token) => {
    const search = query ? `?${new URLSearchParams(query).toString()}` : '';
    const response = await fetch(`${url.replace(/\/+$/, '')}${path}${search}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const { status, headers } = response;
    // A proxy's error page is no JSON, yet its status counts.
    const parsed = status === 200 ? await response.json() : await response.json().catch(() => null);
    return { status, headers, body: parsed };
  };

  return async (request, token) => {
    const pause = pauses.get(limitOf(request));
    if (pause && clock.now() >= pause.fromMs && clock.now() < pause.untilMs) throw pause.failure;

    const reply = await exchange(request, token).catch((cause: unknown) => {
      throw unavailable(cause);
    });
    if (reply.status !== 429) return reply;

    const seconds = Number(reply.headers.get('Retry-After')) || DEFAULT_PAUSE_SECONDS;
    const failure = new Failure('unavailable', errorSentence(reply) ?? unavailable().message);
    pauses.set(limitOf(request), {
      fromMs: clock.now(),
      untilMs: clock.now() + seconds * 1000,
      failure,
    });
    throw failure;
  };
}
