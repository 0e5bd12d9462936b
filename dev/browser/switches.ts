import type { CalendarPlatform } from '@/services/calendar/calendar-device';
import { createStore } from '@/store/create-store';

import { loadState, stateSaver } from './saved-state';

export type BackendState = 'working' | 'slow' | 'failing' | 'unreachable';

export interface Switches {
  profile: CalendarPlatform;
  online: boolean;
  backend: BackendState;
  hasMailApp: boolean;
  /** How many days the phone's clock stands ahead of the real one. */
  daysAhead: number;
  /** The app was removed, so its database goes before it is opened again. */
  uninstalled: boolean;
  keychain: Record<string, string>;
}

export const switches = createStore<Switches>({
  profile: 'ios',
  online: true,
  backend: 'working',
  hasMailApp: true,
  daysAhead: 0,
  uninstalled: false,
  keychain: {},
  ...loadState<Partial<Switches>>('switches'),
});

switches.subscribe(stateSaver('switches', switches.get));
