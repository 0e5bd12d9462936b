/** UTC with milliseconds, as `toISOString` writes it. Such instants sort as text. */
export type Instant = string;

export const EPOCH: Instant = '1970-01-01T00:00:00.000Z';

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function latest(first: Instant, ...others: Instant[]): Instant {
  return others.reduce((later, instant) => (instant > later ? instant : later), first);
}

/** Now, or just past `previous` when the clock is behind it, so a change outranks what it replaces. */
export function stampAfter(previous: Instant, nowMs: number = 0): Instant {
  return toInstant(Math.max(nowMs, Date.parse(previous) + 1));
}
