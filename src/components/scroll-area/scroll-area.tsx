import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { styles } from './scroll-area.styles';

interface Props {
  /** Holds what is in view still while content above it grows, as a browser does by itself. */
  steady?: boolean;
  children: ReactNode;
}

/** The body of a sheet or a step. A tap reaches its buttons while the keyboard is open. */
export function ScrollArea({ steady, children }: Props): ReactElement {
  return (
    <ScrollView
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
