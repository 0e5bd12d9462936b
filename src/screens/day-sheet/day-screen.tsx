import { isIsoDate } from '@skykept/core';
import type { IsoDate } from '@skykept/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useStore } from '@/hooks/use-app';
import { UnknownLinkScreen } from '@/screens/root/unknown-link-screen';

import { DaySheet } from './day-sheet';
import { MissingDaySheet } from './missing-day-sheet';
import { useDay } from './use-day';
import type { Editing } from './use-day-editor';

function SheetFor({ date: asked }: { date: IsoDate }): ReactElement {
  // Edits outlast midnight, another link, and the day's deletion on another device.
  const [editing, setEditing] = useState<Editing | null>(null);
  const date = editing?.opened.date ?? asked;
  const loaded = useDay(date);
  const day = (loaded.status === 'ready' ? loaded.value : null) ?? editing?.opened;

  if (!day) return <MissingDaySheet date={date} loaded={loaded} />;
  return <DaySheet day={day} editing={editing} setEditing={setEditing} onStored={loaded.reload} />;
}

/** `/day/today` is the widget's link. */
export function DayScreen(): ReactElement {
  const params = useLocalSearchParams<{ date: string }>();
  const today = useStore('dayList', (state) => state.today);
  const date = params.date === 'today' ? today : params.date;

  return isIsoDate(date) ? <SheetFor date={date} /> : <UnknownLinkScreen />;
}
