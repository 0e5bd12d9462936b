import type { TempUnit } from '@skykept/core';
import { useState } from 'react';

import { notify } from '@/components/notices/notify';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';
import type { CalendarRef, FoundLog } from '@/logbook';

export const NEW_CALENDAR = 'new';

export interface FoundLogAnswer {
  unit: TempUnit;
  link: boolean;
}

type Question =
  | { about: 'move'; calendar: CalendarRef; from: CalendarRef }
  | { about: 'foundLog'; calendar: CalendarRef; found: FoundLog }
  | { about: 'linkCode' };

interface CalendarChoice {
  question: Question | null;
  /** The id of the calendar being looked at, or `NEW_CALENDAR`. */
  busyWith: string | null;
  pick(calendar: CalendarRef): void;
  create(): void;
  confirm(calendar: CalendarRef, answer?: FoundLogAnswer): void;
  dismiss(): void;
}

/** From a tap on a calendar to its being chosen, with the questions that may come between. */
export function useCalendarChoice(onChosen: () => void): CalendarChoice {
  const actions = useLogbook().calendar;
  const current = useStore('calendar', (state) => (state.gone ? null : state.chosen));
  const { run, busy } = useAction();
  const [tapped, setTapped] = useState<string | null>(null);
  const [question, setQuestion] = useState<Question | null>(null);

  async function choose(calendar: CalendarRef, answer?: FoundLogAnswer): Promise<void> {
    await actions.choose(calendar, answer?.unit);
    if (answer?.link) setQuestion({ about: 'linkCode' });
    else onChosen();
  }

  async function consider(calendar: CalendarRef): Promise<void> {
    if (calendar.id === current?.id) return onChosen();
    const found = await actions.findLog(calendar);
    if (found) setQuestion({ about: 'foundLog', calendar, found });
    else if (current) setQuestion({ about: 'move', calendar, from: current });
    else await choose(calendar);
  }

  return {
    question,
    busyWith: busy ? tapped : null,
    pick: (calendar) =>
      void run(() => {
        setTapped(calendar.id);
        return consider(calendar);
      }),
    create: () =>
      void run(async () => {
        setTapped(NEW_CALENDAR);
        const created = await actions.createWeatherCalendar();
        if (created.phoneOnly) notify.done(text.calendar.createdOnPhone);
        await consider(created);
      }),
    confirm: (calendar, answer) => void run(() => choose(calendar, answer)),
    dismiss: () => setQuestion(null),
  };
}
