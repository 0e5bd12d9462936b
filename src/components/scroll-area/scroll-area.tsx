import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { styles } from './scroll-area.styles';

interface Props {
  /** Holds what is in view still while content above it grows, as a browser does by itself. */
  steady?: boolean;
  /** For typing in the last field: iOS lets the keyboard cover one of several lines. */
  endInView?: boolean;
  children: ReactNode;
}

/** The body of a sheet or a step. A tap reaches its buttons while the keyboard is open. */
export function ScrollArea({ steady, endInView, children }: Props): ReactElement {
  const view = useRef<ScrollView>(null);
  const followResize = (): void => {
    if (endInView) view.current?.scrollToEnd();
  };

  return (
    <ScrollView
      ref={view}
      onLayout={followResize}
      onContentSizeChange={followResize}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      tabIndex={0}
      maintainVisibleContentPosition={steady ? { minIndexForVisible: 0 } : undefined}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
