import { use, useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/button/button';
import { CalendarChooser } from '@/components/calendar-chooser/calendar-chooser';
import { OnTopContext } from '@/components/overlay/overlay-context';
import { PlaceSearch } from '@/components/place-search/place-search';
import { Points } from '@/components/points/points';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { useBackKey } from '@/hooks/use-back-key';
import { text } from '@/localization';

import { Step } from './step';
import { WeekPicture } from './week-picture';

const words = text.onboarding;

export function OnboardingScreen(): ReactElement {
  const { calendar, settings } = useLogbook();
  const granted = useStore('calendar', (state) => state.access === 'granted');
  const skipping = useStore('calendar', (state) => granted && state.chosen === null);
  const [step, setStep] = useState(1);
  const { run, busy } = useAction();
  const goBack = (): void => setStep(step - 1);
  useBackKey(use(OnTopContext) && step > 1, goBack);

  async function askForAccess(): Promise<void> {
    await run(() => calendar.authorize());
    setStep(2);
  }

  if (step === 1) {
    return (
      <Step
        key={step}
        number={step}
        title={words.welcomeTitle}
        picture={<WeekPicture />}
        footer={
          <Button
            label={granted ? text.common.continue : words.allow}
            busy={busy}
            onPress={askForAccess}
          />
        }
      >
        <Points points={words.welcomePoints} />
      </Step>
    );
  }

  if (step === 2) {
    return (
      <Step
        key={step}
        number={step}
        title={words.calendarTitle}
        detail={words.calendarDetail}
        onBack={goBack}
        footer={
          <Button
            kind={skipping ? 'quiet' : 'primary'}
            label={skipping ? words.withoutCalendar : text.common.continue}
            onPress={() => setStep(3)}
          />
        }
      >
        <CalendarChooser onChosen={() => setStep(3)} />
      </Step>
    );
  }

  return (
    <Step
      key={step}
      number={step}
      title={words.placeTitle}
      detail={words.placeDetail}
      onBack={goBack}
    >
      <PlaceSearch onPick={(place) => settings.setDefaultLocation(place)} />
    </Step>
  );
}
