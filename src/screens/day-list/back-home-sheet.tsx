import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Button } from '@/components/button/button';
import { DatePicker } from '@/components/date-picker/date-picker';
import { Sheet } from '@/components/sheet/sheet';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { WorkProgress } from '@/components/work-progress/work-progress';
import { useLogbook, useStore } from '@/hooks/use-app';
import { useEndTrip } from '@/hooks/use-end-trip';
import { useLoaded } from '@/hooks/use-loaded';
import { text } from '@/localization';

export function BackHomeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { days } = useLogbook();
  const today = useStore('dayList', (state) => state.today);
  const home = useStore('settings', (state) => state.defaultLocation?.name ?? '');
  const tripStart = useLoaded(useCallback(() => days.findTripStart(), [days]));
  const [since, setSince] = useState(today);
  const { endTrip, busy } = useEndTrip();

  const footer = (
    <>
      {busy && <WorkProgress />}
      <Button
        label={text.places.backSince(since, today)}
        busy={busy}
        onPress={() => endTrip(since, home, onClose)}
      />
    </>
  );

  return (
    <Sheet title={text.places.backIn(home)} onClose={onClose} footer={footer}>
      <WhenLoaded loaded={tripStart}>
        {(start) =>
          start !== null && start < today ? (
            <>
              <Hint>{text.places.backHint}</Hint>
              <DatePicker
                selected={{ from: since, to: today }}
                allowed={{ from: start, to: today }}
                onPick={setSince}
              />
            </>
          ) : (
            <Hint>{text.places.backTodayOnly(home)}</Hint>
          )
        }
      </WhenLoaded>
    </Sheet>
  );
}
