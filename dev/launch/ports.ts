import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** A busy port is refused, not swapped for another: the browser keeps the app's data by port. */
export async function freePort(setting: 'PORT' | 'APP_PORT', fallback: number): Promise<number> {
  const port = Number(process.env[setting]?.trim() || fallback);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a whole number from 1 to 65535.`);
  }
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is not free. Stop what uses it, or set ${setting} to another.`);
  });
  await once(probe.close(), 'close');
  return port;
}
