import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { styles } from './scroll-area.styles';

/** The body of a sheet or a step. A tap reaches its buttons while the keyboard is open. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
