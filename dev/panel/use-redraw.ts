import { useEffect, useReducer } from 'react';

/** Redraws the component whenever the source changes, and counts the changes. */
export function useRedraw(subscribe: (listener: () => void) => () => void): number {
  const [count, redraw] = useReducer((previous: number) => previous + 1, 0);
  useEffect(() => subscribe(redraw), [subscribe]);
  return count;
}
