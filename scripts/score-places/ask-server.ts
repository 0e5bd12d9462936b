import type { Place } from '@skykept/core';
import { newDevice } from '@test/support/backend-client';
import { spawnServer } from '@test/support/backend-process';
import type { PlaceCase } from './read-cases';
import type { Answered } from './report';

export async function askServer(url: string, cases: PlaceCase[]): Promise<Answered[]> {
  const device = await newDevice(url.replace(/\/+$/, '')).catch(() => {
    throw new Error(`No Skykept server answers at ${url}.`);
  });
  const answered: Answered[] = [];
  for (const one of cases) {
    const query = new URLSearchParams({ q: one.input, mode: one.mode });
    const { status, body } = await device.get(`/geocode?${query}`);
    // Blank or overlong text is refused, which leaves the app with no town.
    if (status !== 200 && status !== 400) throw new Error(`/geocode gave ${status}: ${body.error}`);
    const places: Place[] = status === 200 ? body : [];
    answered.push({ ...one, answer: places[0] ?? null });
  }
  return answered;
}

/** Starts the production server on a free loopback port, with a database that is thrown away. */
export async function askOwnServer(cases: PlaceCase[]): Promise<Answered[]> {
  const server = spawnServer({ DATABASE_URL: ':memory:', RATE_LIMIT_PER_MINUTE: '1000000' });
  try {
    return await askServer(await server.listening, cases);
  } finally {
    await server.stop();
  }
}
