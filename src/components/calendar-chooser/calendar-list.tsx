import { isNamedWeather } from '@skykept/core';
import { useCallback } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { ActionRow } from '@/components/rows/action-row';
import { ChoiceRow } from '@/components/rows/choice-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { useLogbook, useStore } from '@/hooks/use-app';
import { useLoaded } from '@/hooks/use-loaded';
import { text } from '@/localization';
import type { CalendarInfo } from '@/logbook';
import { colors } from '@/styles';

import { NEW_CALENDAR } from './use-calendar-choice';

const words = text.calendar;

interface Props {
  busyWith: string | null;
  onPick(calendar: CalendarInfo): void;
  onCreate(): void;
}

function cautions({ hidden, phoneOnly }: CalendarInfo): string {
  return [hidden && words.hidden, phoneOnly && words.phoneOnly].filter(Boolean).join(' · ');
}

/** The writable calendars, grouped by account. */
export function CalendarList({ busyWith, onPick, onCreate }: Props): ReactElement {
  const actions = useLogbook().calendar;
  const chosenId = useStore('calendar', (state) => (state.gone ? null : state.chosen?.id));
  const loaded = useLoaded(useCallback(() => actions.listWritable(), [actions]));

  function drawAccounts(calendars: CalendarInfo[]): ReactElement[] {
    const accounts = new Map(calendars.map((one) => [one.accountKey, one.accountName]));
    return [...accounts].map(([key, name]) => (
      <Section key={key} keepCase label={name}>
        <RowGroup role="radiogroup" aria-label={name}>
          {calendars
            .filter((calendar) => calendar.accountKey === key)
            .map((calendar) => (
              <ChoiceRow
                key={calendar.id}
                title={calendar.title}
                detail={cautions(calendar)}
                swatch={calendar.color ?? colors.outline}
                chosen={calendar.id === chosenId}
                busy={calendar.id === busyWith}
                onPress={() => onPick(calendar)}
              />
            ))}
        </RowGroup>
      </Section>
    ));
  }

  return (
    <WhenLoaded loaded={loaded}>
      {(calendars) => (
        <>
          {calendars.length === 0 && <Hint>{words.noneWritable}</Hint>}
          {!calendars.some(isNamedWeather) && (
            <RowGroup>
              <ActionRow
                icon="plus"
                title={words.create}
                detail={words.createDetail}
                busy={busyWith === NEW_CALENDAR}
                onPress={onCreate}
              />
            </RowGroup>
          )}
          {drawAccounts(calendars)}
        </>
      )}
    </WhenLoaded>
  );
}
