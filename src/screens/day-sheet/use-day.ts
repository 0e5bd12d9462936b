import type { DayRecord, IsoDate } from '@skykept/core';
import { useCallback } from 'react';

import { useLogbook, useStore } from '@/hooks/use-app';
import { useLoaded } from '@/hooks/use-loaded';
import type { Loaded } from '@/hooks/use-loaded';

/** A day in the list is at hand and stays current. Any other is read from the log. */
export function useDay(date: IsoDate): Loaded<DayRecord | null> {
  const { days } = useLogbook();
  const listed = useStore('dayList', (state) => state.records.find((day) => day.date === date));
  const isListed = listed !== undefined;
  const found = useLoaded(
    useCallback(async () => (isListed ? null : days.find(date)), [days, date, isListed]),
  );

  return listed ? { status: 'ready', value: listed, reload: found.reload } : found;
}
