import type { ReactElement } from 'react';

import { AppContext } from '@/hooks/use-app';
import type { App } from '@/hooks/use-app';
import { useLoaded } from '@/hooks/use-loaded';
import { text } from '@/localization';

import { AppFrame } from './app-frame';
import { AppNavigator } from './app-navigator';
import { LaunchScreen } from './launch-screen';
import { TroubleScreen } from './trouble-screen';

/** Starts the app, and hands it to every screen. */
export function RootScreen({ start }: { start: () => Promise<App> }): ReactElement {
  const app = useLoaded(start);
  return (
    <AppFrame>
      {app.status === 'loading' && <LaunchScreen />}
      {app.status === 'failed' && (
        <TroubleScreen title={text.common.startTitle} detail={app.message} onRetry={app.reload} />
      )}
      {app.status === 'ready' && (
        <AppContext value={app.value}>
          <AppNavigator />
        </AppContext>
      )}
    </AppFrame>
  );
}
