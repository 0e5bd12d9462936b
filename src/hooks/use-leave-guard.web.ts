import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

/** A browser's Back and Reload go round the router, so they are held here as well. */
export function useLeaveGuard(guarded: boolean, onHeld: () => void): void {
  usePreventRemove(guarded, onHeld);
  const ownUrl = useRef<string>(null);

  const holdBack = useEffectEvent((event: NavigateEvent) => {
    // Closing a sheet that lies over this one is a step back too.
    if (event.navigationType !== 'traverse' || event.destination.url === ownUrl.current) return;
    event.preventDefault();
    onHeld();
  });

  useEffect(() => {
    if (!guarded) return;
    ownUrl.current ??= window.location.href;
    const listening = new AbortController();
    const { signal } = listening;
    window.navigation?.addEventListener('navigate', holdBack, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [guarded]);
}
