import { backendUrl } from '@/services/device/build-settings';

import { isOnline } from './network';
import { switches } from './switches';

const SLOW_MS = 3_000;

/** Makes requests to the backend follow the dev panel's network and backend switches. */
export function interceptBackendRequests(): void {
  const realFetch = window.fetch.bind(window);
  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    if (!String(input).startsWith(backendUrl)) return realFetch(input, init);
    const { backend } = switches.get();
    if (!isOnline() || backend === 'unreachable') throw new TypeError('Network request failed');
    if (backend === 'failing') return Response.json({ error: 'Out of order.' }, { status: 503 });
    if (backend === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    return realFetch(input, init);
  };
}
