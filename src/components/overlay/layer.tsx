import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { OnTopContext } from './overlay-context';

interface Props {
  onTop: boolean;
  children: ReactNode;
}

/** While covered, its content is out of reach of screen readers and the keyboard. */
export function Layer({ onTop, children }: Props): ReactElement {
  const reachable = use(OnTopContext) && onTop;
  return (
    <View
      aria-hidden={!onTop}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      {...Platform.select({ web: { inert: !onTop } })}
    >
      <OnTopContext value={reachable}>{children}</OnTopContext>
    </View>
  );
}
