import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Notices } from '@/components/notices/notices';
import { paperTheme } from '@/styles/paper-theme';

import { styles } from './root.styles';

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="light" />
      <View testID="app" style={styles.ground}>
        {children}
        <Notices />
      </View>
    </PaperProvider>
  );
}
