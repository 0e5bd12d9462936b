import { createContext, use, useSyncExternalStore } from 'react';

import type { Logbook } from '@/logbook';
import type { Stores } from '@/store';

export interface App {
  logbook: Logbook;
  stores: Stores;
}

type StateOf<Name extends keyof Stores> = ReturnType<Stores[Name]['get']>;

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('Screens must be inside the root screen.');
  return app;
}

export function useLogbook(): Logbook {
  return useApp().logbook;
}

/** Redraws only when the selected value changes, so `select` must not build a new object. */
export function useStore<Name extends keyof Stores, Value>(
  name: Name,
  select: (state: StateOf<Name>) => Value,
): Value {
  const store = useApp().stores[name];
  return useSyncExternalStore(store.subscribe, () => select(store.get() as StateOf<Name>));
}
