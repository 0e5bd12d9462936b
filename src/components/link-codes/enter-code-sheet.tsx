import { useState } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Button } from '@/components/button/button';
import { notify } from '@/components/notices/notify';
import { Sheet } from '@/components/sheet/sheet';
import { TextField } from '@/components/text-field/text-field';
import { WorkProgress } from '@/components/work-progress/work-progress';
import { useAction } from '@/hooks/use-action';
import { useLogbook } from '@/hooks/use-app';
import { text } from '@/localization';

const words = text.devices;

export function EnterCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { devices } = useLogbook();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const { run, busy } = useAction(setError);

  async function link(): Promise<void> {
    if (!code.trim()) return setError(words.codeMissing);
    setError(null);
    await devices.link(code);
    notify.done(words.linkDone);
    onClose();
  }

  const footer = (
    <>
      {busy && <WorkProgress />}
      <Button label={words.link} busy={busy} onPress={() => run(link)} />
    </>
  );

  return (
    <Sheet title={words.enterCode} onClose={onClose} footer={footer}>
      <TextField
        autoFocus
        label={words.codeLabel}
        value={code}
        error={error}
        onChangeText={setCode}
        onSubmitEditing={() => run(link)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Hint>{words.enterDetail}</Hint>
    </Sheet>
  );
}
