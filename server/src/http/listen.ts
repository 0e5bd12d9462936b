import { once } from 'node:events';
import { createServer } from 'node:http';
import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than a proxy's usual minute, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_MS = 65_000;
const IDLE_CHECK_MS = 50;

export interface Listener {
  url: string;
  /** Requests under way get `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

export async function listen(
  app: RequestListener,
  port: number = 0,
  host: string = '127.0.0.1',
): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');
  const bound = server.address() as AddressInfo;
  const address = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;

  async function close(graceMs: number = 0): Promise<void> {
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(idleCheck);
    clearTimeout(deadline);
  }

  return { url: `http://${address}:${bound.port}`, close };
}
