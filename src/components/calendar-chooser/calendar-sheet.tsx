import type { ReactElement } from 'react';

import { Overlay } from '@/components/overlay/overlay';
import { Sheet } from '@/components/sheet/sheet';
import { text } from '@/localization';

import { CalendarChooser } from './calendar-chooser';

export function CalendarSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Overlay>
      <Sheet tall title={text.calendar.choose} onClose={onClose}>
        <CalendarChooser onChosen={onClose} />
      </Sheet>
    </Overlay>
  );
}
