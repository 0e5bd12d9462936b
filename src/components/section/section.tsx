import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';

import { styles } from './section.styles';

interface Props {
  label?: string;
  children: ReactNode;
}

export function Section({ label, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {label ? (
        <AppText role="heading" variant="label" tone="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
