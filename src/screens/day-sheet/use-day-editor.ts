import { Failure } from '@skykept/core';
import type { DayRecord, Units } from '@skykept/core';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { notify } from '@/components/notices/notify';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { useSheetRoute } from '@/hooks/use-sheet-route';
import type { SheetRoute } from '@/hooks/use-sheet-route';
import { dateSpan, text } from '@/localization';

import { draftOf, readDraft } from './day-draft';
import type { Draft, DraftErrors, DraftReading } from './day-draft';

/** The day and units are held from the first change, so that a sync cannot alter what a typed value means. */
export interface Editing {
  opened: DayRecord;
  units: Units;
  draft: Draft;
}

export interface EditorProps {
  day: DayRecord;
  editing: Editing | null;
  setEditing(editing: Editing | null): void;
  /** The stored day changed while the sheet stays open. */
  onStored(): void;
}

export interface DayEditor extends Editing {
  reading: DraftReading;
  /** Empty until a save has been refused. */
  errors: DraftErrors;
  /** Grows with each refused save whose first error is in that field. */
  focusRequestFor(field: keyof DraftErrors): number;
  problem: string | null;
  saving: boolean;
  route: SheetRoute;
  change(change: Partial<Draft>): void;
  save(): void;
  fetchAgain(): void;
  remove(): void;
}

const words = text.daySheet;

export function useDayEditor({ day, editing, setEditing, onStored }: EditorProps): DayEditor {
  const { days } = useLogbook();
  const settings = useStore('settings', (state) => state.settings);
  const [refusal, setRefusal] = useState<{ count: number; field: string } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const navigation = useNavigation();
  // The sheet can be closed while a save goes on.
  const report = (sentence: string): void =>
    navigation.isFocused() ? setProblem(sentence) : notify.problem(sentence);
  const { run, busy } = useAction(report);

  const { opened, units, draft } = editing ?? {
    opened: day,
    units: settings,
    draft: draftOf(day, settings),
  };
  const reading = readDraft(draft, opened, units);
  const route = useSheetRoute(reading.changed && !busy);

  function attempt(work: () => Promise<void>): void {
    Keyboard.dismiss();
    setProblem(null);
    void run(work);
  }

  async function applyTrip(stored: DayRecord): Promise<void> {
    const { trip, place, showLocation } = draft;
    if (!trip || !place) return;
    // The day itself is saved, so only the trip is left to try again.
    setEditing({ opened: stored, units, draft: { ...draftOf(stored, units), trip } });
    const { failed, reason } = await days.applyTrip(trip, place, showLocation);
    if (failed.length > 0)
      throw new Failure('unavailable', text.places.notMoved(failed.length, reason));
  }

  async function store(): Promise<void> {
    const { record, unfetched } = await days.save(opened, reading.edit);
    if (unfetched) {
      // What needed the fetch stays picked, so that Save tries it again.
      const { source, place, trip } = draft;
      setEditing({
        opened: record,
        units,
        draft: { ...draftOf(record, units), source, place, trip },
      });
      onStored();
      return report(words.unfetched(unfetched));
    }
    await applyTrip(record);
    notify.done(draft.trip ? words.savedTrip(dateSpan(draft.trip)) : words.saved);
    route.finish();
  }

  function save(): void {
    const [first] = Object.entries(reading.errors);
    if (!first) return attempt(store);
    const [field, error] = first;
    setRefusal({ count: (refusal?.count ?? 0) + 1, field });
    notify.problem(words.invalid(error));
  }

  return {
    opened,
    units,
    draft,
    reading,
    errors: refusal ? reading.errors : {},
    focusRequestFor: (field) => (refusal?.field === field ? refusal.count : 0),
    problem,
    saving: busy,
    route,
    save,
    change: (change) => {
      if (!busy) setEditing({ opened, units, draft: { ...draft, ...change } });
    },
    fetchAgain: () =>
      attempt(async () => {
        const { unfetched } = await days.save(day, { values: 'forecast' });
        if (unfetched) report(unfetched);
        else onStored();
      }),
    remove: () =>
      attempt(async () => {
        // Holds the sheet on this day while its record goes.
        setEditing({ opened, units, draft });
        await days.remove(day.date);
        notify.done(words.deleted);
        route.finish();
      }),
  };
}
