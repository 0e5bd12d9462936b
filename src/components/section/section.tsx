import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';

import { styles } from './section.styles';

interface Props {
  label?: string;
  /** For a name such as iCloud, which capitals would spoil. */
  keepCase?: boolean;
  children: ReactNode;
}

export function Section({ label, keepCase, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {label ? (
        <AppText role="heading" variant={keepCase ? 'detail' : 'label'} tone="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
