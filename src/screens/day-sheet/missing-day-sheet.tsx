import type { IsoDate } from '@skykept/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button/button';
import { Message } from '@/components/message/message';
import { Sheet } from '@/components/sheet/sheet';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import type { Loaded } from '@/hooks/use-loaded';
import { useSheetRoute } from '@/hooks/use-sheet-route';
import { text } from '@/localization';

import { dayHeading } from './day-heading';

const words = text.daySheet;

interface Props {
  date: IsoDate;
  loaded: Loaded<unknown>;
}

export function MissingDaySheet({ date, loaded }: Props): ReactElement {
  const { days } = useLogbook();
  const today = useStore('dayList', (state) => state.today);
  const online = useStore('connection', (state) => state.online);
  const refreshing = useStore('activity', (state) => state.refreshing);
  const { close } = useSheetRoute();
  const { run, busy } = useAction();

  async function add(): Promise<void> {
    await days.add({ from: date, to: date });
    loaded.reload();
  }

  return (
    <Sheet {...dayHeading(date, today)} onClose={close}>
      <WhenLoaded loaded={loaded}>
        {() =>
          date > today ? (
            <Message icon="calendar" title={words.futureTitle} detail={words.futureDetail} />
          ) : (
            <Message
              icon="calendar"
              title={words.missingTitle}
              detail={online ? text.dayList.addHint : text.dayList.addOffline}
            >
              <Button
                label={date === today ? words.addToday : words.addDay}
                busy={busy || refreshing}
                disabled={!online}
                onPress={() => run(add)}
              />
            </Message>
          )
        }
      </WhenLoaded>
    </Sheet>
  );
}
