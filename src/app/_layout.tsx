import type { ReactElement } from 'react';

import { RootScreen } from '@/screens/root/root-screen';
import { startApp } from '@/startup/start-app';

export { CrashScreen as ErrorBoundary } from '@/screens/root/crash-screen';

/** A link straight to a sheet still has the Day List under it. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  return <RootScreen start={startApp} />;
}
