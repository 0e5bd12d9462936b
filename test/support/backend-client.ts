import { PLACES } from '@dev/backend/fixed-places';
import { EPOCH, locationIdOf } from '@skykept/core';
import type { Coordinates, IsoDate, SyncPage } from '@skykept/core';

export interface Reply {
  status: number;
  headers: Headers;
  body: any;
}

export const EDITED_AT = '2027-01-07T12:00:00.000Z';

/** A day with only the fields that every client must send. */
export function aDay(changes: object = {}) {
  return {
    locationId: locationIdOf(PLACES.lisbon),
    source: 'forecast',
    showLocation: false,
    emojis: ['☀️', '🌧️'],
    highC: 24,
    lowC: 15,
    description: 'Sunny, then rain',
    userNote: '',
    hoursAvailable: 24,
    updatedAt: EDITED_AT,
    ...changes,
  };
}

export function someSettings(changes: object = {}) {
  return {
    defaultLocationId: locationIdOf(PLACES.lisbon),
    newDayRule: 'previousDay',
    tempUnit: 'C',
    precipUnit: 'mm',
    includePrecip: true,
    includeWind: true,
    updatedAt: EDITED_AT,
    ...changes,
  };
}

export function weatherPath({ latitude, longitude }: Coordinates, date: IsoDate): string {
  return `/weather?lat=${latitude}&lon=${longitude}&date=${date}`;
}

/** A plain HTTP client that shares no code with the phone's. A string body is sent as it is. */
export function clientOf(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  async function sync(since: string = EPOCH): Promise<SyncPage> {
    const { status, body } = await send('GET', `/sync?since=${since}`);
    if (status !== 200) throw new Error(`/sync answered ${status}: ${body.error}`);
    return body;
  }

  async function pages(since?: string): Promise<SyncPage[]> {
    const page = await sync(since);
    return page.more ? [page, ...(await pages(page.cursor))] : [page];
  }

  return {
    token,
    send,
    sync,
    pages,
    get: (path: string) => send('GET', path),
    putDay: (date: IsoDate, changes?: object) => send('PUT', `/days/${date}`, aDay(changes)),
    weather: (place: Coordinates, date: IsoDate) => send('GET', weatherPath(place, date)),
    linkCode: async (): Promise<string> => (await send('POST', '/link-codes')).body.code,
    link: (code: unknown) => send('POST', '/link', { code }),
  };
}

export type Client = ReturnType<typeof clientOf>;

export async function newDevice(url: string): Promise<Client> {
  return clientOf(url, (await clientOf(url).send('POST', '/token')).body.token);
}

/** Works through the items with a fixed number under way, as a phone's upload does. */
export async function inLanes<Item>(
  lanes: number,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const queue = items.values();
  const lane = async () => {
    for (const item of queue) await work(item);
  };
  await Promise.all(Array.from({ length: lanes }, lane));
}
