import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLeaveGuard } from './use-leave-guard';

export interface SheetRoute {
  /** Leaves, or starts `asking` when something is unsaved. Every other way out does the same. */
  close(): void;
  /** Leaves without asking. It does nothing once the sheet is gone, so slow work may call it. */
  finish(): void;
  asking: boolean;
  stay(): void;
}

export function useSheetRoute(unsaved: boolean = false): SheetRoute {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [finished, setFinished] = useState(false);

  useLeaveGuard(unsaved && !finished, () => setAsking(true));

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return {
    close: () => navigation.goBack(),
    finish: () => setFinished(true),
    asking,
    stay: () => setAsking(false),
  };
}
