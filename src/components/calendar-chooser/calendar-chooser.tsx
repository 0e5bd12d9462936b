import type { ReactElement } from 'react';

import { Banner } from '@/components/banner/banner';
import { useAuthorize } from '@/components/calendar-access/use-authorize';
import { ConfirmDialog } from '@/components/confirm-dialog/confirm-dialog';
import { EnterCodeSheet } from '@/components/link-codes/enter-code-sheet';
import { Overlay } from '@/components/overlay/overlay';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { CalendarList } from './calendar-list';
import { FoundLogSheet } from './found-log-sheet';
import { useCalendarChoice } from './use-calendar-choice';

const words = text.calendar;

export function CalendarChooser({ onChosen }: { onChosen(): void }): ReactElement {
  const granted = useStore('calendar', (state) => state.access === 'granted');
  const { authorize, settingsOffer } = useAuthorize();
  const choice = useCalendarChoice(onChosen);
  const { question } = choice;

  return (
    <>
      {granted ? (
        <CalendarList busyWith={choice.busyWith} onPick={choice.pick} onCreate={choice.create} />
      ) : (
        <Banner
          title={words.noAccessTitle}
          detail={words.noAccessDetail}
          action={{ label: words.authorize, onPress: authorize }}
        />
      )}
      {settingsOffer}
      {question?.about === 'move' && (
        <ConfirmDialog
          title={words.moveTitle(question.calendar.title)}
          detail={words.moveDetail(question.from.title)}
          confirmLabel={words.move}
          onConfirm={() => choice.confirm(question.calendar)}
          onClose={choice.dismiss}
        />
      )}
      {question?.about === 'foundLog' && (
        <Overlay>
          <FoundLogSheet
            calendar={question.calendar}
            found={question.found}
            onConfirm={(answer) => choice.confirm(question.calendar, answer)}
            onClose={choice.dismiss}
          />
        </Overlay>
      )}
      {question?.about === 'linkCode' && (
        <Overlay>
          <EnterCodeSheet onClose={onChosen} />
        </Overlay>
      )}
    </>
  );
}
