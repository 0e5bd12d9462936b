import { useEffect, useState, useSyncExternalStore } from 'react';

/** The same width as in styles/stage.css. */
const wideWindow = window.matchMedia('(min-width: 960px)');
const openedByAddress = new URLSearchParams(window.location.search).has('panel');

function onWidthChange(listener: () => void): () => void {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

/** In a narrow window the panel shows only on request: `/?panel`, or Alt+Shift+D. */
export function usePanelMode(): { mode: 'beside' | 'over' | 'away'; close(): void } {
  const isWide = useSyncExternalStore(onWidthChange, () => wideWindow.matches);
  const [asked, setAsked] = useState(openedByAddress);

  useEffect(() => {
    const toggle = ({ altKey, shiftKey, code }: KeyboardEvent): void => {
      if (altKey && shiftKey && code === 'KeyD') setAsked((was) => !was);
    };
    window.addEventListener('keydown', toggle);
    return () => window.removeEventListener('keydown', toggle);
  }, []);

  const narrowMode = asked ? 'over' : 'away';
  return { mode: isWide ? 'beside' : narrowMode, close: () => setAsked(false) };
}
