import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { text } from '@/localization';

import { AppFrame } from './app-frame';
import { TroubleScreen } from './trouble-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <TroubleScreen
        title={text.common.crashTitle}
        detail={text.common.crashDetail}
        onRetry={retry}
      />
    </AppFrame>
  );
}
