import type { Place } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { CalendarSheet } from '@/components/calendar-chooser/calendar-sheet';
import { ConfirmDialog } from '@/components/confirm-dialog/confirm-dialog';
import { PlaceSearchSheet } from '@/components/place-search/place-search-sheet';
import { ActionRow } from '@/components/rows/action-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { WorkProgress } from '@/components/work-progress/work-progress';
import { useLogbook, useStore } from '@/hooks/use-app';
import { useEndTrip } from '@/hooks/use-end-trip';
import { text } from '@/localization';
import type { CalendarState } from '@/store';

const words = text.settings;

function calendarStatus({ access, chosen, gone }: CalendarState): string {
  if (access !== null && access !== 'granted') return text.calendar.noAccessTitle;
  if (gone) return text.calendar.goneTitle;
  return chosen ? `${chosen.title} · ${chosen.accountName}` : text.calendar.noneTitle;
}

export function LogSection(): ReactElement {
  const { settings, days } = useLogbook();
  const calendar = useStore('calendar', calendarStatus);
  const home = useStore('settings', (state) => state.defaultLocation);
  const today = useStore('dayList', (state) => state.today);
  const linked = useStore('sync', (state) => state.devices > 1);
  const [sheet, setSheet] = useState<'calendar' | 'search' | null>(null);
  const [newHome, setNewHome] = useState<Place | null>(null);
  const { endTrip, busy } = useEndTrip();

  async function setHome(place: Place): Promise<void> {
    await settings.setDefaultLocation(place);
    const todayIsElsewhere = (await days.findTripStart()) !== null;
    if (todayIsElsewhere) setNewHome(place);
  }

  return (
    <Section label={words.log}>
      <RowGroup>
        <ActionRow
          icon="calendar"
          title={text.calendar.title}
          detail={calendar}
          onPress={() => setSheet('calendar')}
        />
        <ActionRow
          icon="pin"
          title={words.defaultLocation}
          detail={home ? `${home.name}, ${home.country}` : undefined}
          busy={busy}
          onPress={() => setSheet('search')}
        />
      </RowGroup>
      {linked && <Hint>{words.calendarPerDevice}</Hint>}
      <WorkProgress jobs={['changingCalendar', 'readingBack']} />
      {sheet === 'calendar' && <CalendarSheet onClose={() => setSheet(null)} />}
      {sheet === 'search' && <PlaceSearchSheet onPick={setHome} onClose={() => setSheet(null)} />}
      {newHome && (
        <ConfirmDialog
          title={words.moveTodayTitle(newHome.name)}
          detail={words.moveTodayDetail}
          confirmLabel={words.moveToday}
          cancelLabel={text.common.notNow}
          onConfirm={() => endTrip(today, newHome.name)}
          onClose={() => setNewHome(null)}
        />
      )}
    </Section>
  );
}
