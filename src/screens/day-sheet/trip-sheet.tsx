import { addDays, LIMITS } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { Button } from '@/components/button/button';
import { DatePicker } from '@/components/date-picker/date-picker';
import { Sheet } from '@/components/sheet/sheet';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

interface Props {
  date: IsoDate;
  placeName: string;
  trip: DateRange | null;
  onPick(trip: DateRange | null): void;
  onClose(): void;
}

/** The stay always holds the open day, so one tap sets either end. */
export function TripSheet({ date, placeName, trip, onPick, onClose }: Props): ReactElement {
  const today = useStore('dayList', (state) => state.today);
  const [range, setRange] = useState(trip ?? { from: date, to: date });
  const latest = addDays(range.from, LIMITS.daysPerTrip - 1);
  const allowed = {
    from: addDays(range.to, 1 - LIMITS.daysPerTrip),
    to: latest < today ? latest : today,
  };

  function stretchTo(picked: IsoDate): void {
    setRange({
      from: picked <= date ? picked : range.from,
      to: picked >= date ? picked : range.to,
    });
  }

  function finish(): void {
    onPick(range.from === range.to ? null : range);
    onClose();
  }

  const footer = (
    <>
      <AppText centered aria-live="polite" variant="strong">
        {text.places.tripSpan(range)}
      </AppText>
      <Button label={text.common.done} onPress={finish} />
    </>
  );

  return (
    <Sheet title={text.places.tripTitle(placeName)} onClose={onClose} footer={footer}>
      <Hint>{text.places.tripHint(date)}</Hint>
      <DatePicker selected={range} allowed={allowed} onPick={stretchTo} />
    </Sheet>
  );
}
