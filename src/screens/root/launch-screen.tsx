import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { Skeleton } from '@/components/skeleton/skeleton';
import { text } from '@/localization';

import { styles } from './root.styles';

/** The outline of the Day List, while the database opens. */
export function LaunchScreen(): ReactElement {
  return (
    <SafeAreaView style={styles.launch}>
      <AppText centered variant="heading" style={styles.launchTitle}>
        {text.common.appName}
      </AppText>
      <Skeleton widths={['100%']} height={240} />
      <Skeleton height={66} />
    </SafeAreaView>
  );
}
