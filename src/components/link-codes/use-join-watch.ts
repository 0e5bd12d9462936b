import { useEffect, useEffectEvent, useState } from 'react';

import { useLogbook, useStore } from '@/hooks/use-app';

const CHECK_MS = 3_000;

/** Syncs now and then, and once more on leaving, to notice that another device used the code. */
export function useJoinWatch(onJoined: () => void): void {
  const { devices } = useLogbook();
  const count = useStore('sync', (state) => state.devices);
  const [countAtFirst] = useState(count);
  const joined = count > countAtFirst;
  const announce = useEffectEvent(onJoined);

  useEffect(() => {
    if (joined) announce();
  }, [joined]);

  useEffect(() => {
    // Nobody asked for these syncs, so one that fails needs no message.
    const check = (): void => void devices.syncNow().catch(() => undefined);
    const checks = setInterval(check, CHECK_MS);
    return () => {
      clearInterval(checks);
      check();
    };
  }, [devices]);
}
