import { dayToWire, isDeleted } from '@skykept/core';
import type { Place } from '@skykept/core';

import type { Backend, WriteReply } from './backend-service';
import { bodyOf, createTransport, errorSentence } from './transport';
import type { BackendRequest, TransportOptions } from './transport';
import { withToken } from './with-token';
import type { TokenStore } from './with-token';

const NO_BASE = 'none';

export function createHttpBackend(options: TransportOptions & { tokens: TokenStore }): Backend {
  const send = withToken(createTransport(options), options.tokens, options.clock);
  const ask = async <Body>(request: BackendRequest): Promise<Body> => bodyOf(await send(request));
  const geocode = (query: Record<string, string>): Promise<Place[]> =>
    ask({ method: 'GET', path: '/geocode', query });
  const write = async <Row>(request: BackendRequest): Promise<WriteReply<Row>> => {
    const reply = await send(request);
    return reply.status === 409 ? (reply.body as WriteReply<Row>) : bodyOf(reply);
  };

  return {
    weather: {
      async fetchHours({ latitude, longitude }, date) {
        const query = { lat: latitude.toFixed(5), lon: longitude.toFixed(5), date };
        const reply = await send({ method: 'GET', path: '/weather', query });
        const noData = reply.status === 404 && errorSentence(reply) === 'No data';
        const asOf = reply.headers.get('Weather-As-Of');
        return {
          hours: noData ? [] : bodyOf(reply),
          asOfMs: asOf === null ? null : Date.parse(asOf),
        };
      },
    },
    places: {
      search: (q) => geocode({ q }),
      resolveEventText: async (q) => (await geocode({ q, mode: 'event' }))[0] ?? null,
    },
    sync: {
      pull: (since) => ask({ method: 'GET', path: '/sync', query: since ? { since } : undefined }),
      sendDay(day, base) {
        const path = `/days/${day.date}`;
        const baseVersion = base ?? NO_BASE;
        return isDeleted(day)
          ? write({ method: 'DELETE', path, query: { updatedAt: day.updatedAt, baseVersion } })
          : write({ method: 'PUT', path, body: { ...dayToWire(day), baseVersion } });
      },
      sendSettings: (settings, base) =>
        write({
          method: 'PUT',
          path: '/settings',
          body: { ...settings, baseVersion: base ?? NO_BASE },
        }),
      sendLocation: (location) =>
        ask({
          method: 'PUT',
          path: `/locations/${encodeURIComponent(location.id)}`,
          body: location,
        }),
      createLinkCode: () => ask({ method: 'POST', path: '/link-codes' }),
      link: (code) => ask({ method: 'POST', path: '/link', body: { code } }),
      unlink: () => ask({ method: 'DELETE', path: '/link' }),
    },
  };
}
