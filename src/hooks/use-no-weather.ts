import type { DayRecord } from '@skykept/core';

import { text } from '@/localization';

import { useStore } from './use-app';

export interface NoWeather {
  loading: boolean;
  title: string;
  detail: string;
}

/** Why a day has no weather; null when it has. */
export function useNoWeather({ weather, problem }: DayRecord): NoWeather | null {
  const pending = !weather && !problem;
  const offline = useStore('connection', (state) => pending && !state.online);
  const lapsed = useStore(
    'subscription',
    (state) => pending && state.entitlement?.active === false,
  );
  if (weather) return null;

  const reason = problem ?? (offline || lapsed ? 'waiting' : 'loading');
  return { loading: reason === 'loading', ...text.dayList.noWeather[reason] };
}
