import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { Layer } from './layer';
import { OpenOverlaysContext, SetOverlaysContext } from './overlay-context';

/** Holds one route with its sheets, dialogs and menus, so that a later route covers them all. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [open, setOpen] = useState<string[]>([]);

  return (
    <SetOverlaysContext value={setOpen}>
      <OpenOverlaysContext value={open}>
        <Layer onTop={focused}>
          <Portal.Host>
            <Layer onTop={open.length === 0}>{children}</Layer>
          </Portal.Host>
        </Layer>
      </OpenOverlaysContext>
    </SetOverlaysContext>
  );
}
