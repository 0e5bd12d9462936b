import type { IsoDate } from '@skykept/core';

import { notify } from '@/components/notices/notify';
import { text } from '@/localization';

import { useAction } from './use-action';
import { useLogbook } from './use-app';

interface TripEnding {
  endTrip(since: IsoDate, homeName: string, onEnded?: () => void): void;
  busy: boolean;
}

/** Moves the days since a date to the default location, and says how that went. */
export function useEndTrip(): TripEnding {
  const { days } = useLogbook();
  const { run, busy } = useAction();

  function endTrip(since: IsoDate, homeName: string, onEnded?: () => void): void {
    void run(async () => {
      const { moved, failed, reason } = await days.endTrip(since);
      if (failed.length > 0) return notify.problem(text.places.notMoved(failed.length, reason));
      notify.done(text.places.moved(moved, homeName));
      onEnded?.();
    });
  }

  return { endTrip, busy };
}
