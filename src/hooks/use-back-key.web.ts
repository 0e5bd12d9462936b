import { useEffect, useEffectEvent } from 'react';

/** In a browser, Escape stands for Android's back button. */
export function useBackKey(enabled: boolean, onBack: () => void): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape') onBack();
  });

  useEffect(() => {
    if (!enabled) return;
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [enabled]);
}
