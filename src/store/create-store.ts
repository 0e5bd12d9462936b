import { sameContent } from '@skykept/core';

import type { Store } from '@/services/app-state';

export function createStore<State extends object>(initial: State): Store<State> {
  let state = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    update: (change) => {
      const changed = Object.entries(change).filter(
        ([field, value]) => !sameContent(value, state[field as keyof State]),
      );
      if (changed.length === 0) return;
      state = { ...state, ...Object.fromEntries(changed) };
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
