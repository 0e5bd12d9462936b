import { useState } from 'react';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog/confirm-dialog';
import { useAction } from '@/hooks/use-action';
import { useLogbook } from '@/hooks/use-app';
import { text } from '@/localization';

interface Authorization {
  authorize(): void;
  /** Offers the system's Settings once it will not ask again. The caller draws it. */
  settingsOffer: ReactNode;
}

export function useAuthorize(onGranted?: () => void): Authorization {
  const { calendar, system } = useLogbook();
  const { run } = useAction();
  const [blocked, setBlocked] = useState(false);

  async function ask(): Promise<void> {
    const access = await calendar.authorize();
    setBlocked(access === 'blocked');
    if (access === 'granted') onGranted?.();
  }

  return {
    authorize: () => void run(ask),
    settingsOffer: blocked && (
      <ConfirmDialog
        title={text.calendar.blockedTitle}
        detail={text.calendar.blockedDetail}
        confirmLabel={text.calendar.openSettings}
        cancelLabel={text.common.notNow}
        onConfirm={() => run(() => system.openSystemSettings())}
        onClose={() => setBlocked(false)}
      />
    ),
  };
}
