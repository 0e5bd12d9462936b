import { use, useId, useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { Layer } from './layer';
import { OpenOverlaysContext, SetOverlaysContext } from './overlay-context';

/**
 * Draws its children over the whole route. A portal passes props on one render late, which makes a
 * caret jump, so the state of a text field belongs inside the overlay.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const open = use(OpenOverlaysContext);
  const setOpen = use(SetOverlaysContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);

  return (
    <Portal>
      <Layer onTop={!open.includes(id) || open.at(-1) === id}>{children}</Layer>
    </Portal>
  );
}
