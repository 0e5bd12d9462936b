import { useState } from 'react';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { Button } from '@/components/button/button';
import { EventCard } from '@/components/event-card/event-card';
import { Section } from '@/components/section/section';
import { Segmented } from '@/components/segmented/segmented';
import { Sheet } from '@/components/sheet/sheet';
import { useStore } from '@/hooks/use-app';
import { fullDate, text } from '@/localization';
import type { CalendarRef, FoundLog } from '@/logbook';

import type { FoundLogAnswer } from './use-calendar-choice';

const words = text.calendar;

interface Props {
  calendar: CalendarRef;
  found: FoundLog;
  onConfirm(answer: FoundLogAnswer): void;
  onClose(): void;
}

export function FoundLogSheet({ calendar, found, onConfirm, onClose }: Props): ReactElement {
  const [unit, setUnit] = useState(found.likelyUnit);
  const alone = useStore('sync', (state) => state.devices <= 1);

  const footer = (
    <>
      <Button label={words.foundKeep} onPress={() => onConfirm({ unit, link: false })} />
      {alone && (
        <Button
          kind="secondary"
          label={words.foundLink}
          onPress={() => onConfirm({ unit, link: true })}
        />
      )}
    </>
  );

  return (
    <Sheet title={words.foundTitle} onClose={onClose} footer={footer}>
      <AppText>{words.foundDetail(calendar.title, found.days)}</AppText>
      <Section label={words.foundUnit}>
        <EventCard title={found.latestTitle} notes={fullDate(found.latestDate)} />
        <Segmented
          label={words.foundUnit}
          options={text.settings.tempUnits}
          value={unit}
          onChange={setUnit}
        />
      </Section>
      {alone && <Hint>{words.foundLinkDetail}</Hint>}
    </Sheet>
  );
}
