import { Agent, request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { TestPhone } from '@test/support/phone';

export type Mishap = 'lostRequest' | 'lostReply' | 'lateReply' | 'lateRequest' | number;

/** Carries requests to the real server one at a time, so that a history always plays out alike. */
export function createNetwork() {
  const agent = new Agent({ keepAlive: true });
  const queue: (() => Promise<unknown>)[] = [];
  const held: (() => Promise<unknown>)[] = [];
  const mishaps = new Map<TestPhone, { how: Mishap; to: string; count: number }>();

  const send = (url: string, { method, headers, body }: RequestInit) =>
    new Promise<Response>((resolve, reject) => {
      httpRequest(url, { method, agent, headers: headers as Record<string, string> }, (reply) => {
        json(reply).then(
          (parsed) => resolve(replyOf(reply.statusCode!, parsed, reply.headers)),
          reject,
        );
      })
        .on('error', reject)
        .end(body ?? undefined);
    });

  const replyOf = (status: number, body: unknown, headers: Record<string, unknown>) =>
    ({
      status,
      json: async () => body,
      headers: { get: (name: string) => headers[name.toLowerCase()] ?? null },
    }) as Response;

  function takeMishap(phone: TestPhone, url: string) {
    const mishap = mishaps.get(phone);
    return mishap && url.includes(mishap.to) && mishap.count-- > 0 ? mishap.how : null;
  }

  return {
    mishaps,
    connect(phone: TestPhone) {
      phone.fetch = (url, init) =>
        new Promise((resolve, reject) => {
          const timeOut = () => reject(new Error('Timed out'));
          const how = takeMishap(phone, url);
          queue.push(async () => {
            if (typeof how === 'number')
              return resolve(replyOf(how, { error: 'Busy' }, { 'retry-after': '90' }));
            if (how === 'lateRequest') held.push(() => send(url, init));
            if (how === 'lateRequest' || how === 'lostRequest') return timeOut();
            const reply = await send(url, init);
            if (how === 'lateReply') return held.push(async () => resolve(reply));
            return how === 'lostReply' ? timeOut() : resolve(reply);
          });
        });
    },
    hold: () => new Promise<void>((resolve) => held.push(async () => resolve())),
    release: () => void queue.push(...held.splice(0)),
    /** Runs until every phone is idle, dead or waiting for something held. */
    async run() {
      for (await nextTurn(); queue.length > 0; await nextTurn()) await queue.shift()!();
    },
    close: () => agent.destroy(),
  };
}
