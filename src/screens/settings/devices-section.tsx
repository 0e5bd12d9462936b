import { useState } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Banner } from '@/components/banner/banner';
import { ConfirmDialog } from '@/components/confirm-dialog/confirm-dialog';
import { EnterCodeSheet } from '@/components/link-codes/enter-code-sheet';
import { ShowCodeSheet } from '@/components/link-codes/show-code-sheet';
import { Overlay } from '@/components/overlay/overlay';
import { ActionRow } from '@/components/rows/action-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text, timeOrDate } from '@/localization';

const words = text.devices;

export function DevicesSection(): ReactElement {
  const { devices } = useLogbook();
  const sync = useStore('sync', (state) => state);
  const today = useStore('dayList', (state) => state.today);
  const [sheet, setSheet] = useState<'show' | 'enter' | 'unlink' | null>(null);
  const syncing = useAction();
  const unlinking = useAction();
  const lastSynced = words.lastSynced(sync.lastSyncedAt && timeOrDate(sync.lastSyncedAt, today));
  const syncNow = (): void => void syncing.run(() => devices.syncNow());
  const closeSheet = (): void => setSheet(null);

  return (
    <Section label={words.title}>
      <RowGroup>
        <ActionRow
          title={words.syncNow}
          detail={`${lastSynced} · ${words.waiting(sync.waiting)}`}
          endIcon="refresh"
          busy={syncing.busy}
          onPress={syncNow}
        />
        <ActionRow title={words.showCode} onPress={() => setSheet('show')} />
        <ActionRow title={words.enterCode} onPress={() => setSheet('enter')} />
        {sync.devices > 1 && (
          <ActionRow
            tone="danger"
            title={words.unlink}
            busy={unlinking.busy}
            onPress={() => setSheet('unlink')}
          />
        )}
      </RowGroup>
      <Hint>{words.linked(sync.devices)}</Hint>
      {sync.refused > 0 && <Banner detail={words.refused(sync.refused)} />}
      {sheet === 'show' && (
        <Overlay>
          <ShowCodeSheet onClose={closeSheet} />
        </Overlay>
      )}
      {sheet === 'enter' && (
        <Overlay>
          <EnterCodeSheet onClose={closeSheet} />
        </Overlay>
      )}
      {sheet === 'unlink' && (
        <ConfirmDialog
          destructive
          title={words.unlinkTitle}
          detail={words.unlinkDetail}
          confirmLabel={words.unlinkConfirm}
          onConfirm={() => unlinking.run(() => devices.unlink())}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
