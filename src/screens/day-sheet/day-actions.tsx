import type { DayRecord } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner/banner';
import { Button } from '@/components/button/button';
import { ConfirmDialog } from '@/components/confirm-dialog/confirm-dialog';
import { WorkProgress } from '@/components/work-progress/work-progress';
import { useAction } from '@/hooks/use-action';
import { useLogbook } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './day-sheet.styles';
import type { DayEditor } from './use-day-editor';

const words = text.daySheet;

export function DayActions({ day, editor }: { day: DayRecord; editor: DayEditor }): ReactElement {
  const { days } = useLogbook();
  const checking = useAction();
  const [confirming, setConfirming] = useState(false);
  const hasOwnWords = [day, editor.draft].some(
    ({ source, userNote }) => source === 'custom' || userNote.trim() !== '',
  );

  async function askOrRemove(): Promise<void> {
    if (hasOwnWords || (await days.mayHoldOutsideText(day.date))) setConfirming(true);
    else editor.remove();
  }

  return (
    <>
      {editor.problem && <Banner tone="danger" detail={editor.problem} />}
      {editor.saving && <WorkProgress />}
      <View style={styles.actions}>
        <Button
          kind="danger"
          label={words.delete}
          disabled={editor.saving}
          onPress={() => checking.run(askOrRemove)}
        />
        <Button label={words.save} busy={editor.saving} onPress={editor.save} style={styles.save} />
      </View>
      {confirming && (
        <ConfirmDialog
          destructive
          title={words.deleteTitle}
          detail={words.deleteDetail}
          confirmLabel={words.deleteConfirm}
          onConfirm={editor.remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
