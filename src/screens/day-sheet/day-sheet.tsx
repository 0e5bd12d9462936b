import { useState } from 'react';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner/banner';
import { ConfirmDialog } from '@/components/confirm-dialog/confirm-dialog';
import { Section } from '@/components/section/section';
import { Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/text-field/text-field';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { DayActions } from './day-actions';
import { dayHeading } from './day-heading';
import { DayPreview } from './day-preview';
import { LocationSection } from './location-section';
import { useDayEditor } from './use-day-editor';
import type { EditorProps } from './use-day-editor';
import { WeatherSection } from './weather-section';

const words = text.daySheet;

export function DaySheet(props: EditorProps): ReactElement {
  const { day } = props;
  const today = useStore('dayList', (state) => state.today);
  const entitlement = useStore('subscription', (state) => state.entitlement);
  const editor = useDayEditor(props);
  const { draft, route } = editor;
  const [typingNote, setTypingNote] = useState(false);

  return (
    <Sheet
      tall
      steady
      endInView={typingNote}
      {...dayHeading(day.date, today)}
      onClose={route.close}
      footer={<DayActions day={day} editor={editor} />}
    >
      {entitlement?.active === false && (
        <Banner
          tone="accent"
          title={text.subscription.inactive[entitlement.plan]}
          detail={text.subscription.inactiveDetail}
        />
      )}
      <DayPreview day={day} editor={editor} />
      <WeatherSection editor={editor} />
      <LocationSection day={day} editor={editor} />
      <Section label={words.note}>
        <TextField
          multiline
          labelHidden
          label={words.note}
          placeholder={words.notePlaceholder}
          value={draft.userNote}
          error={editor.reading.errors.note}
          focusRequest={editor.focusRequestFor('note')}
          onFocus={() => setTypingNote(true)}
          onBlur={() => setTypingNote(false)}
          onChangeText={(userNote) => editor.change({ userNote })}
        />
      </Section>
      {route.asking && (
        <ConfirmDialog
          destructive
          title={words.discardTitle}
          detail={words.discardDetail}
          confirmLabel={words.discard}
          cancelLabel={words.keepEditing}
          onConfirm={route.finish}
          onClose={route.stay}
        />
      )}
    </Sheet>
  );
}
