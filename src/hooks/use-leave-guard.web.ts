import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

/** A browser's Back and Reload go round the router, so they are held here as well. */
export function useLeaveGuard(guarded: boolean, onHeld: () => void): void {
  usePreventRemove(guarded, onHeld);

  const holdBack = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse') return;
    event.preventDefault();
    onHeld();
  });

  useEffect(() => {
    if (!guarded) return;
    const listening = new AbortController();
    const { signal } = listening;
    window.navigation?.addEventListener('navigate', holdBack, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [guarded]);
}
