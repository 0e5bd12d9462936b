import type { Place } from '@skykept/core';
import { useCallback, useEffect, useState } from 'react';

import { useLogbook, useStore } from './use-app';
import { useLoaded } from './use-loaded';
import type { Loaded } from './use-loaded';

const PAUSE_MS = 300;

export type PlaceSearchState = Loaded<Place[]> | 'blank' | 'offline';

/** Searches once the typing pauses, and again when the network returns. */
export function usePlaceSearch(typed: string): PlaceSearchState {
  const { places } = useLogbook();
  const online = useStore('connection', (state) => state.online);
  const query = typed.trim();
  const [asked, setAsked] = useState('');

  useEffect(() => {
    const pause = setTimeout(() => setAsked(query), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [query]);

  const results = useLoaded(
    useCallback(async () => (asked && online ? places.search(asked) : []), [asked, online, places]),
  );

  if (!online) return 'offline';
  if (!query) return 'blank';
  return query === asked ? results : { status: 'loading', reload: results.reload };
}
