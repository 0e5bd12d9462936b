import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLogbook } from './use-app';

const DATE_CHECK_MS = 1_000;

/** Wakes the logbook at launch, on return to the foreground and when midnight passes. */
export function useLifecycle(): void {
  const logbook = useLogbook();

  useEffect(() => {
    void logbook.wake();
    const dateCheck = setInterval(() => logbook.checkDate(), DATE_CHECK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void logbook.wake();
    });
    return () => {
      clearInterval(dateCheck);
      foreground.remove();
    };
  }, [logbook]);
}
